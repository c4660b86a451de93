import { randomUUID } from 'node:crypto';

import multipart from '@fastify/multipart';
import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';

import { idParams } from '../../../rules/fields.js';
import { sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { findVisibleMedia } from './access.js';
import { mediaCard, mediaSchema } from './attachments.js';

const config = { access: 'account' };

function routes(app, context) {
  const { db, files, clock } = context;
  app.post('/media', { config, schema: { summary: 'Upload', response: { 200: mediaSchema } } }, async (request) => {
    const upload = await (await request.file()).toBuffer();
    const { data, info } = await sharp(upload).autoOrient().webp().toBuffer({ resolveWithObject: true });
    const id = randomUUID();
    await files.write(id, data);
    const { card } = await db.row(sql`
      insert into media (id, owner_id, kind, width, height, erase_after, created_at)
      values (${id}, ${request.viewer.id}, 'photo', ${info.width}, ${info.height}, ${addDays(clock.now(), 2)}, ${clock.now()})
      returning ${mediaCard('media')} as card`);
    return card;
  });

  app.get('/media/:id', { config, schema: { summary: 'Download', params: idParams } }, async (request, reply) =>
    sendMedia(context, request, reply, found(await findVisibleMedia(context, request.viewer, request.params.id))),
  );
}

async function sendMedia({ files }, request, reply, media) {
  return reply.type('image/webp').send(await files.read(media.id));
}

export const media = { routes, plugins: (app) => app.register(multipart, { limits: { fileSize: 50e6 } }) };
