import { MOST_UNREAD } from '../../../rules/chat.js';
import { empty, raw, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard } from '../members/card.js';
import { canSee, joinViewer } from '../members/visibility.js';
import { isInInbox, isInOutbox, isWaiting } from '../requests/relation.js';
import { visibleMessages } from './history.js';
import { publicId } from './ids.js';
import { hasDeparted, isIntact, joinSeat, seesConversation } from './sight.js';
import { messageColumns, toMessage } from './view.js';

const fromSeats = (viewer) => sql`from conversations conversation ${joinViewer(viewer.id)} ${joinSeat}`;

// The Community group comes first, at a time that a cursor can still hold.
const listedAt = sql`(case when conversation.kind = 'group' then '2999-01-01Z' else conversation.active_at end)`;

const unreadMessages = visibleMessages({
  where: sql`and message.seq > seat.read_seq and message.sender_id is distinct from viewer.id
    and message.request_id is null and ${isIntact('message')}`,
  order: 'message.seq',
  limit: raw(String(MOST_UNREAD)),
});

export const unreadCount = sql`
  case when conversation.version > seat.read_seq then (select count(*) from (${unreadMessages}) unread) else 0 end`;

/** Brings in `waiting`: the chat request, if any, that keeps `conversation` locked. */
export const joinWaiting = sql`left join lateral (
  select request.id, request.from_id = viewer.id as sent from requests request
  where not conversation.open and request.conversation_id = conversation.id and ${isWaiting} limit 1) waiting on true`;

export const conversationState = sql`
  case when conversation.open then 'open' when waiting.sent then 'requested' when not waiting.sent then 'invited'
  else 'ended' end`;

// The last message's columns keep their names, so the conversation's own are gathered under one.
const readSummaries = ({ db, clock }, viewer, chosenIds, now = clock.now()) =>
  db.rows(sql`
    select ${messageColumns(now)}, ${listedAt} as listed_at, conversation.active_at, json_build_object(
      'id', conversation.id, 'kind', conversation.kind, 'title', conversation.title,
      'member', case when not ${hasDeparted('peer')} then ${memberCard('peer', now)} end,
      'state', ${conversationState}, 'requestId', waiting.id, 'muted', seat.muted, 'unread', ${unreadCount},
      'readSeq', seat.read_seq,
      'peerReadSeq', coalesce((
        select receipt_seq from participants
        where conversation_id = conversation.id and member_id = peer.id and viewer.read_receipts and peer.read_receipts), 0),
      'version', conversation.version, 'epoch', conversation.epoch + viewer.chat_epoch) as summary
    from (${chosenIds}) chosen join conversations conversation on conversation.id = chosen.id
    ${joinViewer(viewer.id)} ${joinSeat} ${joinWaiting}
    left join lateral (${visibleMessages({ order: 'message.seq desc', limit: raw('1') })}) message on true
    left join members sender on sender.id = message.sender_id
    order by listed_at desc, conversation.id desc`);

function toConversation(row) {
  const lastMessage = row.id ? toMessage(row) : null;
  const activeAt = lastMessage?.createdAt ?? row.activeAt;
  return { ...row.summary, id: publicId(row.summary.id), lastMessage, activeAt };
}

export async function readConversation(context, viewer, conversationId) {
  const chosen = sql`
    select conversation.id ${fromSeats(viewer)} where conversation.id = ${conversationId} and ${seesConversation}`;
  const [row] = await readSummaries(context, viewer, chosen);
  return toConversation(found(row));
}

export async function listConversations(context, viewer, { cursor, limit }) {
  const after = readCursor(cursor);
  // Sorted first, so that visibility is asked only of as many as fill the page.
  const chosen = sql`
    select conversation.id from (
      select conversation.*, ${listedAt} as listed_at
      from participants mine join conversations conversation on conversation.id = mine.conversation_id
      where mine.member_id = ${viewer.id}
        ${after ? sql`and (${listedAt}, conversation.id) < (${after[0]}, ${after[1]})` : empty}
      order by listed_at desc, conversation.id desc offset 0) conversation
    where exists (
      select from members viewer ${joinSeat}
      where viewer.id = ${viewer.id} and ${seesConversation} and (conversation.ever_opened or exists (
        select from requests request where request.conversation_id = conversation.id and ${isInOutbox})) offset 0)
    order by listed_at desc, conversation.id desc limit ${limit + 1}`;
  const page = toPage(await readSummaries(context, viewer, chosen), limit, (row) => [row.listedAt, row.summary.id]);
  return { ...page, items: page.items.map(toConversation) };
}

export const countUnread = ({ db }, viewer) =>
  db.row(sql`
    select (
      select coalesce(sum(${unreadCount}), 0) ${fromSeats(viewer)}
      where not seat.muted and conversation.version > seat.read_seq and ${seesConversation}
    ) as messages, (
      select count(*) from requests request ${joinViewer(viewer.id)} join members asker on asker.id = request.from_id
      where ${isInInbox} and ${canSee('asker')}
    ) as requests`);

export async function setMuted(context, viewer, conversationId, muted) {
  const conversation = await readConversation(context, viewer, conversationId);
  await context.db.rows(sql`
    update participants set muted = ${muted} where conversation_id = ${conversationId} and member_id = ${viewer.id}`);
  context.live.send([viewer.id], 'conversation.update', { conversationId: conversation.id });
  return { ...conversation, muted };
}
