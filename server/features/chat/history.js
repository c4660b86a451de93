import { empty, raw, sql } from '../../platform/database/index.js';
import { found, invalid } from '../../platform/errors.js';
import { joinViewer } from '../members/visibility.js';
import { fromVisibleMessage, joinSeat, seesConversation, seesMessage } from './sight.js';
import { messageColumns, toMessage } from './view.js';

/** `columns` of the message with this id, if the viewer can see it. */
export const findVisible = ({ db }, viewer, messageId, columns) =>
  db.row(sql`
    select visible.* from members viewer, lateral (select ${columns} ${fromVisibleMessage(messageId)}) visible
    where viewer.id = ${viewer.id}`);

export async function readMessage(context, viewer, messageId) {
  return toMessage(found(await findVisible(context, viewer, messageId, messageColumns(context.clock.now()))));
}

/** Read before the messages, so that catching up from it can repeat a change but never miss one. */
async function readPosition({ db }, viewer, conversationId) {
  return found(
    await db.row(sql`
      select conversation.version, conversation.epoch + viewer.chat_epoch as epoch
      from conversations conversation ${joinViewer(viewer.id)} ${joinSeat}
      where conversation.id = ${conversationId} and ${seesConversation}`),
  );
}

/** The first `limit` messages of `conversation` that `viewer` sees, as rows of `messages`. */
export const visibleMessages = ({ where = empty, order, limit }) => sql`
  select message.* from messages message left join members sender on sender.id = message.sender_id
  where message.conversation_id = conversation.id and ${seesMessage()} ${where}
  order by ${raw(order)} limit ${limit}`;

const readChosen = ({ db, clock }, viewer, conversationId, chosen, order) =>
  db.rows(sql`
    select ${messageColumns(clock.now())}
    from conversations conversation ${joinViewer(viewer.id)} ${joinSeat}
    cross join lateral (${chosen}) message left join members sender on sender.id = message.sender_id
    where conversation.id = ${conversationId} order by ${raw(order)}`);

/** The last-seen message may since have been hidden, and must still work as a place to go on from. */
async function seqOf({ db }, conversationId, [field, messageId]) {
  const anchor = await db.row(sql`
    select seq from messages where id = ${messageId} and conversation_id = ${conversationId}`);
  if (!anchor) throw invalid({ [field]: 'Give the id of a message in this conversation.' });
  return anchor.seq;
}

/** A `cursor` goes on in the direction that `after` or `before` began. */
export async function listMessages(context, viewer, conversationId, { after, before, cursor, limit }) {
  const position = await readPosition(context, viewer, conversationId);
  const order = after ? 'message.seq' : 'message.seq desc';
  const anchor = Object.entries({ cursor, after, before }).find(([, messageId]) => messageId);
  const where =
    anchor && sql`and message.seq ${raw(after ? '>' : '<')} ${await seqOf(context, conversationId, anchor)}`;

  const chosen = visibleMessages({ where, order, limit: limit + 1 });
  const rows = await readChosen(context, viewer, conversationId, chosen, order);
  const items = rows.slice(0, limit).map(toMessage);
  const next = rows.length > limit ? items.at(-1).id : null;
  return { items: after ? items : items.reverse(), next, ...position };
}

export async function listChanges(context, viewer, conversationId, { since, limit }) {
  const position = await readPosition(context, viewer, conversationId);
  // Only changed messages are indexed by version, which spares every send an index.
  const firstOf = (where, order) => visibleMessages({ where, order, limit: limit + 1 });
  const untouched = firstOf(sql`and message.seq > ${since} and message.version <= message.seq`, 'message.seq');
  const changed = firstOf(sql`and message.version > ${since} and message.version > message.seq`, 'message.version');
  const chosen = sql`(${untouched}) union all (${changed}) order by version limit ${limit + 1}`;

  const rows = await readChosen(context, viewer, conversationId, chosen, 'message.version');
  const items = rows.slice(0, limit).map(toMessage);
  const more = rows.length > limit;
  return { items, more, version: more ? items.at(-1).version : position.version, epoch: position.epoch };
}
