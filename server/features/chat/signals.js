import { sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { joinViewer } from '../members/visibility.js';
import { unreadCount } from './conversations.js';
import { announce, delivered } from './fanOut.js';
import { storedId } from './ids.js';
import { joinSeat, seesConversation } from './sight.js';

const fromSeat = (viewer, conversationId) => sql`
  from conversations conversation ${joinViewer(viewer.id)} ${joinSeat}
  where conversation.id = ${conversationId} and ${seesConversation}`;

/** Says nothing when refused, and shows nothing until a request is accepted. */
export async function signalTyping(context, viewer, frame, typing) {
  const conversationId = storedId(frame.conversationId);
  const seat = await context.db.row(sql`
    select viewer.display_name, seat.peer_id ${fromSeat(viewer, conversationId)} and conversation.open`);
  if (!seat) return;

  const { displayName, peerId } = seat;
  if (peerId)
    return context.live.send([peerId], 'typing', { conversationId, memberId: viewer.id, displayName, typing });
  announce(context, { event: 'typing', conversationId, actorId: viewer.id, displayName, typing });
  await delivered(context, conversationId);
}

export async function markRead({ db, live }, viewer, frame) {
  const conversationId = storedId(frame.conversationId);
  const { seq, peerId, moved, shared } = found(
    await db.row(sql`
      with reader as (
        select message.seq, message.request_id is null as counts, seat.peer_id, peer.read_receipts as peer_wants,
          conversation.open and viewer.read_receipts as tells
        from messages message, conversations conversation ${joinViewer(viewer.id)} ${joinSeat}
        where conversation.id = ${conversationId} and ${seesConversation}
          and message.id = ${frame.messageId} and message.conversation_id = conversation.id
      ), moved as (
        update participants set read_seq = reader.seq, receipt_seq = case when tells then reader.seq else receipt_seq end
        from reader
        where conversation_id = ${conversationId} and member_id = ${viewer.id} and counts and read_seq < reader.seq
        returning true
      )
      select seq, peer_id, exists (select from moved) as moved, tells and peer_wants as shared from reader`),
  );
  if (!moved) return;

  const receipt = { conversationId: frame.conversationId, memberId: viewer.id, messageId: frame.messageId, seq };
  if (shared) live.send([peerId], 'receipt', receipt);
  const left = await db.row(sql`select ${unreadCount} as unread ${fromSeat(viewer, conversationId)}`);
  live.send([viewer.id], 'receipt', { ...receipt, unread: left?.unread ?? 0 });
}
