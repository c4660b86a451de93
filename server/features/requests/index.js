import { addDays } from 'date-fns/addDays';

import { sql } from '../../platform/database/index.js';
import { KEPT_DAYS, withholdMessage } from '../chat/edits.js';
import { resyncMembers } from '../chat/resync.js';
import { canSee } from '../members/visibility.js';
import { withdrawBetween } from './answer.js';
import { endFriendship } from './friends.js';
import { joinCounterpart } from './read.js';
import { isWaiting } from './relation.js';
import { routes } from './routes.js';

const keptSince = ({ clock }) => addDays(clock.now(), -KEPT_DAYS);

async function evidence(context, reporter, id) {
  const request = await context.db.row(sql`
    select from_id, coalesce(first_message, '') as text from requests
    where id = ${id} and to_id = ${reporter.id} and (settled_at is null or settled_at > ${keptSince(context)})`);
  return request && { authorId: request.fromId, text: request.text, mediaIds: [], surrounding: [] };
}

async function withhold(context, id, withheld) {
  const request = await context.db.row(sql`
    update requests set withheld = ${withheld} where id = ${id}
    returning to_id, (select id from messages where sender_id = from_id and client_id = requests.id::text) as message_id`);
  if (!request) return;
  await resyncMembers(context, [request.toId]);
  if (request.messageId) await withholdMessage(context, request.messageId, withheld);
}

const visible = (id) => sql`exists (
  select from requests request ${joinCounterpart} where request.id = ${id} and ${isWaiting} and ${canSee('counterpart')})`;

async function blocked(context, { blockerId, blockedId }) {
  await endFriendship(context, blockerId, blockedId);
  await withdrawBetween(context, sql`(from_id, to_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`);
}

/** Their requests may have left or returned to other members' boxes. */
async function visibilityChanged({ db, live }, { memberId }) {
  const otherIds = await db.column(sql`
    select to_id from requests where from_id = ${memberId} and state = 'pending'
    union select from_id from requests where to_id = ${memberId} and state in ('pending', 'declined')`);
  live.send(otherIds, 'chat.resync', {});
}

async function deleted(context, { memberId }) {
  const { db, clock, live } = context;
  await visibilityChanged(context, { memberId });
  await db.rows(sql`
    update requests set state = 'withdrawn', settled_at = ${clock.now()}
    where (from_id = ${memberId} or to_id = ${memberId}) and state in ('pending', 'declined')`);
  const friendIds = await db.column(sql`
    delete from friendships where member_id = ${memberId} or friend_id = ${memberId} returning member_id`);
  live.send([...new Set(friendIds)], 'friends.update', {});
}

/** A declined request stays, since to its sender it is still waiting. One that was withdrawn takes its text along. */
const forgetSettled = (context) =>
  context.db.rows(sql`
    with forgotten as (
      delete from requests where state in ('accepted', 'withdrawn') and settled_at <= ${keptSince(context)} returning id)
    delete from messages where request_id in (select id from forgotten)`);

/** Says `pending` for a declined request, as everything else does. */
async function exportData({ db }, memberId) {
  return {
    requestsSent: await db.rows(sql`
      select kind, to_id, first_message, created_at, case state when 'declined' then 'pending' else state end as state
      from requests where from_id = ${memberId} order by created_at`),
    friends: await db.rows(sql`
      select friend_id, created_at from friendships where member_id = ${memberId} order by created_at`),
  };
}

export const requests = {
  routes,
  subjects: { request: { visible, evidence, withhold } },
  sweeps: [forgetSettled],
  exportData,
  on: { blocked, visibilityChanged, deleted },
};
