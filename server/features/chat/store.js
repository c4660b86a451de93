import { sql } from '../../platform/database/index.js';
import { memberCard } from '../members/card.js';
import { isTakingPart } from '../members/visibility.js';
import { announce } from './fanOut.js';
import { joinSeat, seesConversation } from './sight.js';

/**
 * Checks, numbers and stores messages in one statement, and returns a row for each that went in.
 * It leaves out what is refused, what is a repeat, and what is for a conversation that someone else has locked:
 * as it never waits for one, it cannot deadlock with another batch or hold up the other conversations in this one.
 * `is true` keeps the planner from finding the sender through an index of all active members.
 */
export function storeMessages({ db }, drafts, now) {
  return db.rows(sql`
    with draft as (
      select * from rows from (json_to_recordset(${JSON.stringify(drafts)}) as (
        id uuid, "conversationId" uuid, "senderId" uuid, "clientId" text, text text, "mediaId" uuid, "mediaKind" text,
        "gifId" text, "planId" uuid, "replyToId" uuid, nudity boolean, "viewOnce" boolean, "requestId" uuid
      )) with ordinality
    ), allowed as (
      select draft.*, checked.*,
        checked.version + row_number() over (partition by draft."conversationId" order by draft.ordinality) as seq
      from draft cross join lateral (
        select conversation.version, seat.peer_id, ${memberCard('viewer', now)} as sender
        from conversations conversation join members viewer on viewer.id = draft."senderId" ${joinSeat}
        where conversation.id = draft."conversationId" and (conversation.open or draft."requestId" is not null)
          and ${isTakingPart('viewer', now)} is true and ${seesConversation}
        for no key update of conversation skip locked) checked
    ), stored as (
      insert into messages (
        id, conversation_id, seq, version, sender_id, client_id, text, media_id, media_kind, gif_id, plan_id,
        reply_to_id, nudity, view_once, request_id, created_at)
      select id, "conversationId", seq, seq, "senderId", "clientId", text, "mediaId", "mediaKind", "gifId", "planId",
        "replyToId", nudity is true, "viewOnce" is true, "requestId", ${now}
      from allowed on conflict (sender_id, client_id) do nothing
      returning id, conversation_id, seq
    ), counted as (
      update conversations set active_at = ${now},
        version = (select max(seq) from stored where conversation_id = conversations.id)
      where id = any (array(select conversation_id from stored))
    )
    select id, seq, peer_id, sender from allowed where id in (select id from stored)`);
}

/** Whoever changes a conversation or its messages holds this lock until they commit. */
export const lockConversation = ({ db }, conversationId) =>
  db.row(sql`select id from conversations where id = ${conversationId} for no key update`);

/** Gives messages of one conversation new versions, so that those who catch up fetch them again. */
export const raiseVersions = ({ db }, conversationId, messageIds) =>
  db.rows(sql`
    with counted as (
      update conversations set version = version + ${messageIds.length} where id = ${conversationId} returning version)
    update messages set version = counted.version - ${messageIds.length} + changed.position
    from counted, unnest(${messageIds}::uuid[]) with ordinality changed (id, position) where messages.id = changed.id`);

/** Also tells those who are connected. With an `actorId`, only those who can see that member. */
export async function markChanged(context, conversationId, messageIds, { actorId } = {}) {
  await raiseVersions(context, conversationId, messageIds);
  for (const messageId of messageIds)
    announce(context, { event: 'message.update', conversationId, messageId, actorId });
}
