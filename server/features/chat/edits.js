import { addDays } from 'date-fns/addDays';

import { sql } from '../../platform/database/index.js';
import { forbidden, found, notFound } from '../../platform/errors.js';
import { eraseMediaOf } from '../media/attachments.js';
import { delivered } from './fanOut.js';
import { findVisible, readMessage } from './history.js';
import { requireOpen } from './send.js';
import { isIntact } from './sight.js';
import { lockConversation, markChanged } from './store.js';

/** How long what was deleted is kept for moderators, and what arrived can be reported. */
export const KEPT_DAYS = 30;

const facts = sql`
  message.id, message.conversation_id, message.sender_id, message.request_id, conversation.open,
  ${isIntact('message')} as intact`;

async function changeMessage(context, viewer, messageId, change) {
  const message = found(await findVisible(context, viewer, messageId, facts));
  await context.transaction(async (context) => {
    await lockConversation(context, message.conversationId);
    await change(context, message);
  });
  await delivered(context, message.conversationId);
  return readMessage(context, viewer, messageId);
}

/** Replies quote a message, so they change with it. */
async function markChangedWithReplies(context, { id, conversationId }) {
  const replyIds = await context.db.column(sql`select id from messages where reply_to_id = ${id} order by seq`);
  await markChanged(context, conversationId, [id, ...replyIds]);
}

export const deleteMessage = (context, viewer, messageId) =>
  changeMessage(context, viewer, messageId, async (context, message) => {
    if (message.senderId !== viewer.id) throw forbidden('You can delete only your own messages.');
    if (message.requestId) throw forbidden('Withdraw the request to take this back.', 'not_accepted');
    const now = context.clock.now();
    const deleted = await context.db.row(sql`
      update messages set deleted_at = ${now} where id = ${messageId} and deleted_at is null returning id`);
    if (!deleted) return;
    await eraseMediaOf(context, [messageId], addDays(now, KEPT_DAYS));
    await markChangedWithReplies(context, message);
  });

export const react = (context, viewer, messageId, kind) =>
  changeMessage(context, viewer, messageId, async (context, message) => {
    if (!message.intact) throw notFound();
    if (!message.open) requireOpen(message.requestId ? 'requested' : 'ended');
    const changed = await context.db.row(sql`
      insert into message_reactions as reaction (message_id, member_id, kind) values (${messageId}, ${viewer.id}, ${kind})
      on conflict (message_id, member_id) do update set kind = excluded.kind where reaction.kind <> excluded.kind
      returning kind`);
    if (changed) await markChanged(context, message.conversationId, [messageId], { actorId: viewer.id });
  });

export const removeReaction = (context, viewer, messageId) =>
  changeMessage(context, viewer, messageId, async (context, message) => {
    const changed = await context.db.row(sql`
      delete from message_reactions where message_id = ${messageId} and member_id = ${viewer.id} returning kind`);
    if (changed) await markChanged(context, message.conversationId, [messageId], { actorId: viewer.id });
  });

export function withholdMessage(context, messageId, withheld) {
  return context.transaction(async (context) => {
    const message = await context.db.row(sql`select id, conversation_id from messages where id = ${messageId}`);
    if (!message) return;
    await lockConversation(context, message.conversationId);
    await context.db.rows(sql`update messages set withheld = ${withheld} where id = ${messageId}`);
    await markChangedWithReplies(context, message);
  });
}

export const purgeDeletedText = ({ db, clock }) =>
  db.rows(sql`update messages set text = '' where deleted_at <= ${addDays(clock.now(), -KEPT_DAYS)} and text <> ''`);
