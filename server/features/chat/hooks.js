import { sql } from '../../platform/database/index.js';
import { closeDirect } from './direct.js';
import { COMMUNITY } from './ids.js';
import { resyncConversations, resyncMembers } from './resync.js';

const joinCommunity = ({ db }, { memberId }) =>
  db.rows(sql`
    insert into participants (conversation_id, member_id, read_seq)
    select id, ${memberId}, version from conversations where id = ${COMMUNITY} on conflict do nothing`);

/** Resyncs wherever the member shows: their direct chats, and the groups in which they have written or reacted. */
async function resyncAround(context, { memberId }) {
  await resyncMembers(context, [memberId]);
  const conversationIds = await context.db.column(sql`
    select conversation_id from participants where member_id = ${memberId} and peer_id is not null
    union select conversation_id from messages where sender_id = ${memberId}
    union select conversation_id from message_reactions join messages on id = message_id where member_id = ${memberId}`);
  await resyncConversations(context, conversationIds);
}

async function blocked(context, { blockerId, blockedId }) {
  await resyncMembers(context, [blockerId, blockedId]);
  await closeDirect(context, blockerId, blockedId);
}

/** Message text stays with those who could see it, and must not surface for anyone else once the member has gone. */
async function deleted(context, { memberId }) {
  await context.db.rows(sql`
    with barred as (
      select blocked_id as id from blocks where blocker_id = ${memberId}
      union select blocker_id from blocks where blocked_id = ${memberId}
    ), author as (
      select hidden_from, status = 'suspended' or profile_withheld as unseen from members where id = ${memberId}
    ), sealed as (
      update messages set hidden_from = author.hidden_from || array(select id::text from barred)
      from author, conversations conversation
      where sender_id = ${memberId} and not author.unseen and conversation.id = conversation_id and kind <> 'direct'
    ), unseated as (
      update participants set left_at = ${context.clock.now()}
      from author, members peer, conversations conversation
      where peer_id = ${memberId} and peer.id = member_id and conversation.id = conversation_id and (
        author.unseen or peer.id in (select id from barred)
        or (not conversation.open and peer.account_type = any (author.hidden_from)))
    )
    update conversations set open = false
    where id in (select conversation_id from participants where peer_id = ${memberId})`);
}

/** Leaves only the text that others can still read: a direct chat that nobody else can open goes whole. */
async function purged({ db }, { memberId }) {
  await db.rows(sql`
    delete from conversations conversation
    where kind = 'direct' and id in (select conversation_id from participants where member_id = ${memberId})
      and not (ever_opened and exists (
        select from participants
        where conversation_id = conversation.id and member_id <> ${memberId} and left_at is null))`);
  await db.rows(sql`
    update messages set text = '', deleted_at = coalesce(deleted_at, created_at)
    from conversations conversation
    where sender_id = ${memberId} and conversation.id = conversation_id
      and (deleted_at is not null or withheld or request_id is not null or (kind <> 'direct' and hidden_from is null))`);
}

async function reported(context, { reporterId, targetType }) {
  if (['message', 'request'].includes(targetType)) await resyncMembers(context, [reporterId]);
}

export const on = {
  accountCreated: joinCommunity,
  blocked,
  unblocked: (context, { blockerId, blockedId }) => resyncMembers(context, [blockerId, blockedId]),
  visibilityChanged: resyncAround,
  reported,
  deleted,
  purged,
};
