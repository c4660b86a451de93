import { hash } from 'node:crypto';

import { ALLOWANCES } from '../../rules/allowances.js';
import { sql } from './database/index.js';
import { Refusal } from './errors.js';

/** Counts one use by `who` and says whether it fits. The count is in the database, so all processes share it. */
export async function trySpend({ db, clock, config }, name, who) {
  if (!config.rateLimits) return true;
  const { uses, per } = ALLOWANCES[name];
  const now = clock.now();
  const { used } = await db.row(sql`
    insert into allowance_use as use (key, used, resets_at)
    values (${hash('sha256', `${name} ${who}`)}, 1, ${new Date(now.getTime() + per)})
    on conflict (key) do update set
      used = case when use.resets_at > ${now} then use.used + 1 else 1 end,
      resets_at = case when use.resets_at > ${now} then use.resets_at else excluded.resets_at end
    returning used`);
  return used <= uses;
}

export async function spend(context, name, who) {
  if (await trySpend(context, name, who)) return;
  throw new Refusal(429, 'rate_limited', 'That was a lot at once. Please wait a little and try again.');
}

export const forgetOldUse = ({ db, clock }) =>
  db.rows(sql`delete from allowance_use where resets_at <= ${clock.now()}`);
