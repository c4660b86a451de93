import { raise } from '../../platform/context.js';
import { empty, sql } from '../../platform/database/index.js';
import { invalid } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { haveAgreed } from '../members/agreements.js';
import { canSee, isTakingPart } from '../members/visibility.js';
import { lockPair } from '../requests/pair.js';

const addToBlockList = ({ db }, blockerId, blockedId, now) =>
  db.rows(sql`
    insert into block_list (blocker_id, blocked_id, display_name, username, created_at)
    select viewer.id, ${blockedId}, member.display_name, member.username, ${now}
    from members viewer left join members member on member.id = ${blockedId}
      and ${isTakingPart('viewer', now)} and ${canSee('member', { agreed: haveAgreed('member') })}
    where viewer.id = ${blockerId}
    on conflict do nothing`);

/** Answers alike whether or not the member exists or can be seen, so that it tells nothing and always works. */
export function block(context, blockerId, blockedId) {
  if (blockerId === blockedId) throw invalid({ memberId: 'You cannot block yourself.' });
  return context.transaction(async (context) => {
    await lockPair(context, blockerId, blockedId);
    const now = context.clock.now();
    // First, while the block does not yet hide the name.
    await addToBlockList(context, blockerId, blockedId, now);
    const added = await context.db.row(sql`
      insert into blocks (blocker_id, blocked_id, created_at)
      select ${blockerId}, id, ${now} from members where id = ${blockedId}
      on conflict do nothing returning blocked_id`);
    if (added) await raise(context, 'blocked', { blockerId, blockedId });
  });
}

export function unblock(context, blockerId, blockedId) {
  return context.transaction(async (context) => {
    await lockPair(context, blockerId, blockedId);
    const pair = sql`blocker_id = ${blockerId} and blocked_id = ${blockedId}`;
    const listed = await context.db.row(sql`delete from block_list where ${pair} returning blocked_id`);
    const removed = listed && (await context.db.row(sql`delete from blocks where ${pair} returning blocked_id`));
    if (removed) await raise(context, 'unblocked', { blockerId, blockedId });
  });
}

const blockListOf = (blockerId) => sql`
  select blocked_id as id, display_name, username, created_at from block_list where blocker_id = ${blockerId}`;

export async function listBlocks({ db }, viewer, { cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    ${blockListOf(viewer.id)}
      ${after ? sql`and (created_at, blocked_id) < (${new Date(after[0])}, ${after[1]})` : empty}
    order by created_at desc, blocked_id desc limit ${limit + 1}`);
  return toPage(rows, limit);
}

export const exportBlocks = async ({ db }, memberId) => ({ blocks: await db.rows(blockListOf(memberId)) });

/** A deleted member's name goes. A nameless row stays, as it would for an id that never existed. */
export const forgetName = ({ db }, { memberId }) =>
  db.rows(sql`delete from block_list where blocked_id = ${memberId} and username is not null`);
