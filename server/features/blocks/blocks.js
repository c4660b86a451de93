import { raise } from '../../platform/context.js';
import { empty, sql } from '../../platform/database/index.js';
import { invalid } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';

/** Answers alike whether or not the member exists or can be seen, so that it tells nothing and always works. */
export function block(context, blockerId, blockedId) {
  if (blockerId === blockedId) throw invalid({ memberId: 'You cannot block yourself.' });
  return context.transaction(async (context) => {
    const added = await context.db.row(sql`
      insert into blocks (blocker_id, blocked_id, created_at)
      select ${blockerId}, id, ${context.clock.now()} from members where id = ${blockedId}
      on conflict do nothing returning blocked_id`);
    if (added) await raise(context, 'blocked', { blockerId, blockedId });
  });
}

export function unblock(context, blockerId, blockedId) {
  return context.transaction(async (context) => {
    const removed = await context.db.row(sql`
      delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId} returning blocked_id`);
    if (removed) await raise(context, 'unblocked', { blockerId, blockedId });
  });
}

export async function listBlocks({ db }, viewer, { cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    select member.id, display_name, username, blocks.created_at
    from blocks join members member on member.id = blocked_id
    where blocker_id = ${viewer.id} and member.status <> 'deleted' and member.joined_at is not null
      ${after ? sql`and (blocks.created_at, member.id) < (${after[0]}, ${after[1]})` : empty}
    order by blocks.created_at desc, member.id desc limit ${limit + 1}`);
  return toPage(rows, limit);
}
