import { z } from 'zod';

import { id, instant, pageOf, pageQuery } from '../../../rules/fields.js';
import { block, listBlocks, unblock } from './blocks.js';

const config = { access: 'account' };
const params = z.object({ memberId: id });
const blockedSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable().describe('As it was at the block; null if you could not see the member then'),
  username: z.string().nullable(),
  createdAt: instant,
});

export function routes(app, context) {
  app.get(
    '/blocks',
    {
      config,
      schema: { summary: 'Whom you have blocked', querystring: pageQuery, response: { 200: pageOf(blockedSchema) } },
    },
    ({ viewer, query }) => listBlocks(context, viewer, query),
  );

  app.put('/blocks/:memberId', { config, schema: { summary: 'Block', params } }, async ({ viewer, params }) => {
    await block(context, viewer.id, params.memberId);
    return {};
  });

  app.delete('/blocks/:memberId', { config, schema: { summary: 'Unblock', params } }, async ({ viewer, params }) => {
    await unblock(context, viewer.id, params.memberId);
    return {};
  });
}
