import { purchaseBody, simulatedLapseBody } from '../../../rules/membership.js';
import { accountSchema, readAccount } from '../profile/account.js';
import { redeemReceipt, simulateLapse } from './membership.js';

export function routes(app, context) {
  app.post(
    '/me/membership',
    {
      config: { access: 'account' },
      schema: { summary: 'Redeem a receipt', body: purchaseBody, response: { 200: accountSchema } },
    },
    async ({ viewer, body }) => {
      await redeemReceipt(context, viewer, body);
      return readAccount(context, viewer.id);
    },
  );

  app.post(
    '/me/membership/simulated-lapse',
    {
      config: { access: 'account' },
      schema: {
        summary: 'With simulated billing, act out a failed renewal',
        body: simulatedLapseBody,
        response: { 200: accountSchema },
      },
    },
    async ({ viewer, body }) => {
      await simulateLapse(context, viewer, body);
      return readAccount(context, viewer.id);
    },
  );
}
