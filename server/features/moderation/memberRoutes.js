import { z } from 'zod';

import { idParams, instant, pageOf, pageQuery } from '../../../rules/fields.js';
import { appealBody, selfieBody } from '../../../rules/moderation.js';
import { reportBody } from '../../../rules/reports.js';
import { appeal } from './appeals.js';
import { fileReport } from './reports.js';
import { listSanctions, sanctionSchema } from './sanctions.js';
import { readVerification, startVerification, submitSelfie, verificationSchema } from './verification.js';

const config = { access: 'account' };

const receiptSchema = z.object({
  id: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  reason: z.string(),
  state: z.string(),
  createdAt: instant,
});

export function memberRoutes(app, context) {
  app.post(
    '/reports',
    {
      config: { ...config, allowance: 'reports' },
      schema: { summary: 'Report something that reached you', body: reportBody, response: { 200: receiptSchema } },
    },
    ({ viewer, body }) => fileReport(context, viewer, body),
  );

  app.get(
    '/me/sanctions',
    {
      config,
      schema: {
        summary: 'Your warnings, removals and suspensions',
        querystring: pageQuery,
        response: { 200: pageOf(sanctionSchema) },
      },
    },
    ({ viewer, query }) => listSanctions(context, viewer.id, query),
  );

  app.post(
    '/me/sanctions/:id/appeal',
    {
      config,
      schema: {
        summary: 'Appeal a decision, once',
        params: idParams,
        body: appealBody,
        response: { 200: z.object({}) },
      },
    },
    async ({ viewer, params, body }) => {
      await appeal(context, viewer.id, params.id, body);
      return {};
    },
  );

  const response = { 200: verificationSchema };
  app.get('/me/verification', { schema: { summary: 'Where your verification stands', response } }, ({ viewer }) =>
    readVerification(context, viewer.id),
  );

  app.post('/me/verification', { schema: { summary: 'Get a pose', response } }, async ({ viewer }) => {
    await startVerification(context, viewer.id);
    return readVerification(context, viewer.id);
  });

  app.put(
    '/me/verification/selfie',
    { schema: { summary: 'Send your selfie in that pose', body: selfieBody, response } },
    async ({ viewer, body }) => {
      await submitSelfie(context, viewer.id, body.mediaId);
      return readVerification(context, viewer.id);
    },
  );
}
