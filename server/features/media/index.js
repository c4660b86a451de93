import multipart from '@fastify/multipart';

import { idParams } from '../../../rules/fields.js';
import { mediaQuery } from '../../../rules/media.js';
import { notFound } from '../../platform/errors.js';
import { findVisibleMedia } from './access.js';
import { mediaSchema } from './attachments.js';
import { eraseAllOwned, eraseDueMedia, eraseUnattached } from './erase.js';
import { sendMedia } from './send.js';
import { MOST_BODY_BYTES, receiveUpload } from './upload.js';

const config = { access: 'account' };

async function download(context, request, reply) {
  const { viewer, params } = request;
  const media = await findVisibleMedia(context, viewer, params.id);
  if (!media) {
    for (const feature of context.features) await feature.refuseMedia?.(context, viewer, params.id);
    throw notFound();
  }
  for (const feature of context.features) await feature.onDownload?.(context, viewer, media, request);
  return sendMedia(context, request, reply, media);
}

function routes(app, context) {
  app.post(
    '/media',
    {
      config,
      schema: { summary: 'Upload a photo or a clip, as the multipart part `file`', response: { 200: mediaSchema } },
    },
    (request) => receiveUpload(context, request),
  );

  app.get(
    '/media/:id',
    {
      config,
      schema: { summary: 'A photo in one of its sizes, or a clip', params: idParams, querystring: mediaQuery },
    },
    (request, reply) => download(context, request, reply),
  );
}

export const media = {
  plugins: (app) =>
    app.register(multipart, { limits: { fileSize: MOST_BODY_BYTES, files: 1, fields: 5, fieldSize: 1024 } }),
  routes,
  sweeps: [eraseDueMedia],
  on: { deleted: eraseUnattached, purged: eraseAllOwned },
};
