import { randomUUID } from 'node:crypto';

import { sql } from '../../platform/database/index.js';
import { forbidden, found, invalid } from '../../platform/errors.js';
import { attachMedia } from '../media/attachments.js';
import { joinViewer } from '../members/visibility.js';
import { sharedPlanCard } from '../plans/card.js';
import { batcherOf } from './batches.js';
import { conversationState, joinWaiting } from './conversations.js';
import { announce, delivered } from './fanOut.js';
import { findVisible } from './history.js';
import { storedId } from './ids.js';
import { joinSeat, seesConversation, seesMessage } from './sight.js';
import { lockConversation, storeMessages } from './store.js';
import { messageColumns, toMessage, VIEW_ONCE_MS } from './view.js';

export function requireOpen(state) {
  if (state === 'open') return;
  if (state === 'ended') throw forbidden('This conversation has ended.', 'conversation_ended');
  throw forbidden('You can chat once the request is accepted.', 'not_accepted');
}

async function checkDraft({ db, clock }, draft) {
  const { state, hasQuote, hasGif, hasPlan } = found(
    await db.row(sql`
      select ${conversationState} as state,
        exists (select from gifs where id = ${draft.gifId}) as has_gif,
        ${sharedPlanCard(sql`${draft.planId}::uuid`, clock.now())} is not null as has_plan,
        exists (
          select from messages message left join members sender on sender.id = message.sender_id
          where message.id = ${draft.replyToId} and message.conversation_id = conversation.id and ${seesMessage()}
        ) as has_quote
      from conversations conversation ${joinViewer(draft.senderId)} ${joinSeat} ${joinWaiting}
      where conversation.id = ${draft.conversationId} and ${seesConversation}`),
  );
  requireOpen(state);
  if (draft.gifId && !hasGif) throw invalid({ gifId: 'This GIF is not available.' });
  if (draft.planId && !hasPlan) throw invalid({ planId: 'This plan is not available.' });
  if (draft.replyToId && !hasQuote) throw invalid({ replyToId: 'This message is not available.' });
}

async function attach(context, { id, senderId, mediaId, viewOnce }) {
  const [media] = await attachMedia(context, {
    ownerId: senderId,
    mediaIds: [mediaId],
    subjectType: viewOnce ? 'view_once' : 'message',
    subjectId: id,
    eraseAfter: viewOnce ? new Date(context.clock.now().getTime() + VIEW_ONCE_MS) : null,
    field: 'mediaId',
  });
  return media.kind;
}

/** Waits for the conversation, and says why if it refuses. Returns the id of the first copy if this is a repeat. */
function sendAlone(context, draft) {
  const { conversationId, senderId, clientId } = draft;
  return context.transaction(async (context) => {
    await lockConversation(context, conversationId);
    const first = await context.db.row(sql`
      select id from messages where sender_id = ${senderId} and client_id = ${clientId}`);
    if (first) return first.id;

    await checkDraft(context, draft);
    const mediaKind = draft.mediaId && (await attach(context, draft));
    const [stored] = await storeMessages(context, [{ ...draft, mediaKind }], context.clock.now());
    announce(context, { event: 'message.new', conversationId, messageId: found(stored).id });
  });
}

/** The first copy did arrive, even if its conversation has since gone out of the sender's sight. */
async function acknowledgeRepeat(context, viewer, firstId, clientId, reply) {
  const first = await findVisible(context, viewer, firstId, messageColumns(context.clock.now()));
  if (first) reply('message.new', toMessage(first));
  else reply('message.stored', { clientId });
}

export async function sendMessage(context, viewer, frame, reply) {
  const { clientId, text, mediaId, gifId, planId, replyToId } = frame;
  const conversationId = storedId(frame.conversationId);
  const draft = { id: randomUUID(), conversationId, senderId: viewer.id, clientId, text };

  const isPlainText = !(mediaId || gifId || planId || replyToId);
  const stored = isPlainText && (await batcherOf(context)(draft));
  if (!stored) {
    const firstId = await sendAlone(context, { ...frame, ...draft, nudity: frame.nudity && Boolean(mediaId) });
    if (firstId) await acknowledgeRepeat(context, viewer, firstId, clientId, reply);
  } else if (stored.peerId) {
    // Storing it showed that these two may chat, and text looks the same to both.
    const message = toMessage(Object.assign(stored, draft, { version: stored.seq }));
    context.live.send([viewer.id, stored.peerId], 'message.new', message);
  } else {
    announce(context, { event: 'message.new', conversationId, messageId: draft.id, alikeForAll: true });
  }
  await delivered(context, conversationId);
}

export function rejectMessage(frame, { code, message }, reply) {
  const echo = (value) => (typeof value === 'string' && value.length <= 100 ? value : null);
  reply('message.rejected', {
    clientId: echo(frame?.clientId),
    conversationId: echo(frame?.conversationId),
    code,
    message,
  });
}
