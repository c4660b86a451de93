import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { reportBody } from '../../../rules/reports.js';
import { fileReport } from './reports.js';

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
      config: { access: 'account', allowance: 'reports' },
      schema: { summary: 'Report something that reached you', body: reportBody, response: { 200: receiptSchema } },
    },
    ({ viewer, body }) => fileReport(context, viewer, body),
  );
}
