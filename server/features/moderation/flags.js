import { z } from 'zod';

import { sql } from '../../platform/database/index.js';
import { audit } from './audit.js';
import { fileSchema, memberFile } from './memberFile.js';
import { claim } from './queues.js';
import { impose, isSanction } from './sanctions.js';

/** An account that runs into a daily cap waits in the queue once, however often it happens. */
export const flagAccount = ({ db, clock }, { memberId, allowance }) =>
  db.rows(sql`
    insert into account_flags as known (member_id, allowances, created_at)
    values (${memberId}, ${[allowance]}, ${clock.now()})
    on conflict (member_id) do update
    set times = known.times + 1, allowances = array_remove(known.allowances, ${allowance}) || excluded.allowances`);

export const dropFlag = ({ db }, { memberId }) => db.rows(sql`delete from account_flags where member_id = ${memberId}`);

async function decide(context, moderator, id, decision) {
  const { memberId } = await claim(context, moderator, flagQueue, id);
  await dropFlag(context, { memberId });
  if (isSanction(decision.action)) await impose(context, moderator, memberId, decision);
  else await audit(context, moderator.id, 'flag_dismissed', { memberId, reason: decision.reason });
}

export const flagQueue = {
  table: 'account_flags',
  waiting: sql`item.member_id <> viewer.id`,
  since: 'created_at',
  columns: sql`item.allowances, item.times, ${memberFile('item.member_id')} as member`,
  fields: { allowances: z.array(z.string()), times: z.number(), member: fileSchema },
  decide,
};
