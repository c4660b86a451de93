import { email as emailSchema } from '../../../rules/auth.js';
import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';
import { OperatorError } from '../../platform/errors.js';

/** The id of the account with this address, which is created if need be. */
export function accountFor(context, email) {
  return context.transaction(async (context) => {
    const { db, clock, config } = context;
    const now = clock.now();
    const created = await db.row(sql`
      insert into members (email, configured_moderator, created_at, last_active_at)
      values (${email}, ${config.moderatorEmails.includes(email)}, ${now}, ${now})
      on conflict (email) do nothing returning id`);
    if (created) await raise(context, 'accountCreated', { memberId: created.id, email });
    return (created ?? (await db.row(sql`select id from members where email = ${email}`))).id;
  });
}

/** An address as an operator typed it on the command line. */
export function readEmailArgument(typed) {
  const { data } = emailSchema.safeParse(typed);
  if (!data) throw new OperatorError(`"${typed}" is not an email address.`);
  return data;
}
