import { randomUUID } from 'node:crypto';

import { sql } from '../../platform/database/index.js';
import { forbidden, found } from '../../platform/errors.js';
import { readConversation } from './conversations.js';
import { announce } from './fanOut.js';
import { lockConversation, raiseVersions, storeMessages } from './store.js';

// Two members have one direct conversation, which requests open and either of them can end.

const tellBoth = ({ live }, memberIds, conversationId) =>
  live.send(memberIds, 'conversation.update', { conversationId });

/** The pair's conversation, made if need be. The caller holds the lock on the pair. */
export async function directConversation({ db, clock }, oneId, otherId) {
  const [id] = await db.column(sql`
    with existing as (
      select conversation_id as id from participants where member_id = ${oneId} and peer_id = ${otherId}
    ), created as (
      insert into conversations (kind, open, ever_opened, active_at)
      select 'direct', false, false, ${clock.now()} where not exists (select from existing) returning id
    ), seated as (
      insert into participants (conversation_id, member_id, peer_id)
      select id, member_id, peer_id
      from created, (values (${oneId}::uuid, ${otherId}::uuid), (${otherId}, ${oneId})) pair (member_id, peer_id)
    )
    select id from existing union all select id from created`);
  return id;
}

export async function storeFirstMessage(context, { id: requestId, conversationId, fromId, firstMessage }) {
  await lockConversation(context, conversationId);
  const draft = {
    id: randomUUID(),
    conversationId,
    senderId: fromId,
    clientId: requestId,
    text: firstMessage,
    requestId,
  };
  const [stored] = await storeMessages(context, [draft], context.clock.now());
  tellBoth(context, [fromId, found(stored).peerId], conversationId);
}

/** Unlocks a conversation, and makes the first messages of the accepted requests ordinary ones. */
export async function openDirect(context, { conversationId, fromId, toId }, requestIds) {
  const { db } = context;
  await db.rows(sql`update conversations set open = true, ever_opened = true where id = ${conversationId}`);
  const messageIds = await db.column(sql`
    with released as (update messages set request_id = null where request_id = any (${requestIds}::uuid[]) returning id, seq)
    select id from released order by seq`);
  await raiseVersions(context, conversationId, messageIds);
  tellBoth(context, [fromId, toId], conversationId);
  for (const messageId of messageIds) announce(context, { event: 'message.update', conversationId, messageId });
}

export async function closeDirect(context, oneId, otherId) {
  const closed = await context.db.row(sql`
    update conversations set open = false
    where open and id = (select conversation_id from participants where member_id = ${oneId} and peer_id = ${otherId})
    returning id`);
  if (closed) tellBoth(context, [oneId, otherId], closed.id);
}

export async function endConversation(context, viewer, conversationId) {
  const conversation = await readConversation(context, viewer, conversationId);
  if (conversation.kind !== 'direct') throw forbidden('Only a direct conversation can be ended.');
  if (conversation.state !== 'open') return conversation;
  await closeDirect(context, viewer.id, conversation.member.id);
  return { ...conversation, state: 'ended' };
}
