import { purchaseBody } from '../../../rules/membership.js';
import { accountSchema, readAccount } from '../profile/account.js';
import { redeemReceipt } from './membership.js';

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
}
