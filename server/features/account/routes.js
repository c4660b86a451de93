import { z } from 'zod';

import { idParams, instant, pageOf } from '../../../rules/fields.js';
import { found } from '../../platform/errors.js';
import { endSession } from '../auth/sessions.js';
import { deleteAccount } from './deletion.js';
import { listSessions } from './devices.js';
import { buildExport } from './export.js';

const config = { access: 'account' };
const deviceSchema = z.object({
  id: z.string(),
  device: z.string(),
  createdAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});

export function routes(app, context) {
  app.get(
    '/me/devices',
    { config, schema: { summary: 'Where you are signed in', response: { 200: pageOf(deviceSchema) } } },
    async ({ viewer }) => {
      const sessions = await listSessions(context, viewer.id);
      return {
        items: sessions.map((session) => ({ ...session, current: session.id === viewer.sessionId })),
        next: null,
      };
    },
  );

  app.delete(
    '/me/devices/:id',
    { config, schema: { summary: 'Sign a device out', params: idParams } },
    async ({ viewer, params }) => {
      found(await endSession(context, viewer.id, params.id));
      return {};
    },
  );

  app.get(
    '/me/export',
    { config: { ...config, allowance: 'exports' }, schema: { summary: 'Your data and media, as a ZIP archive' } },
    async ({ viewer }, reply) => {
      const archive = await buildExport(context, viewer.id);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="my-data.zip"')
        .send(archive);
    },
  );

  app.delete('/me', { config, schema: { summary: 'Delete your account' } }, async ({ viewer }) => {
    await deleteAccount(context, viewer.id);
    return {};
  });
}
