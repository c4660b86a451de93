import { Argument } from 'commander';

import { MEMBERSHIP_PLANS } from '../../../rules/membership.js';
import { accountFor, readEmailArgument } from '../auth/accounts.js';
import { readAccount } from '../profile/account.js';
import { extendMembership } from './membership.js';

export const grantCommand = {
  declare: (command) =>
    command
      .description('give a membership, or add a period to one')
      .argument('<email>')
      .addArgument(new Argument('<plan>').choices(MEMBERSHIP_PLANS)),

  async run(context, { email, plan }) {
    const memberId = await accountFor(context, readEmailArgument(email));
    await extendMembership(context, memberId, plan, 'granted');
    const account = await readAccount(context, memberId);
    const until = account.periodEnd ? ` until ${account.periodEnd.toISOString().slice(0, 10)}` : '';
    context.print(`${account.email} has a ${account.plan} membership${until}.`);
  },
};
