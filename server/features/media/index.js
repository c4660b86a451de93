import multipart from '@fastify/multipart';

import { idParams } from '../../../rules/fields.js';
import { notFound } from '../../platform/errors.js';
import { findVisibleMedia } from './access.js';
import { mediaSchema } from './attachments.js';
import { sendMedia } from './send.js';
import { storeMedia } from './store.js';

const config = { access: 'account' };

function routes(app, context) {
  app.post('/media', { config, schema: { summary: 'Upload', response: { 200: mediaSchema } } }, async (request) =>
    storeMedia(context, { ownerId: request.viewer.id, bytes: await (await request.file()).toBuffer() }),
  );

  app.get('/media/:id', { config, schema: { summary: 'Download', params: idParams } }, async (request, reply) => {
    const { viewer, params } = request;
    const media = await findVisibleMedia(context, viewer, params.id);
    if (!media) {
      for (const feature of context.features) await feature.refuseMedia?.(context, viewer, params.id);
      throw notFound();
    }
    const options = {};
    for (const feature of context.features) Object.assign(options, await feature.onDownload?.(context, viewer, media));
    return sendMedia(context, request, reply, media, options);
  });
}

export const media = { routes, plugins: (app) => app.register(multipart, { limits: { fileSize: 50e6 } }) };
