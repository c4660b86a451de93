import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

const RUN_MINUTES = 5;
const ENOUGH_TO_FILL_A_SCREEN = 30;

/** An unsent message in the shape of a sent one. */
function asMessage(item, myId) {
  const { local, viewOnce } = item;
  return {
    ...item,
    senderId: myId,
    reactions: [],
    media: local && !viewOnce ? local : null,
    viewOnce: viewOnce ? { kind: local.kind, state: 'ready' } : null,
  };
}

function statusOf(message, peerReadSeq) {
  if (!message.id) return message.failure ? 'failed' : 'sending';
  return message.seq <= peerReadSeq ? 'read' : 'sent';
}

function makeRow(facts) {
  const { message, before, mine, startsNew } = facts;
  const startsDay = Boolean(message.id) && !(before && isSameDay(before.createdAt, message.createdAt));
  const follows =
    before?.senderId === message.senderId && differenceInMinutes(message.createdAt, before.createdAt) < RUN_MINUTES;
  return {
    ...facts,
    key: mine ? `mine ${message.clientId}` : message.id,
    startsDay,
    startsRun: startsDay || startsNew || !follows,
  };
}

/**
 * The rows of a conversation. Unsent messages come last whatever the device's clock says, and keep their key when
 * they arrive. `newSince` is the `seq` that had been read when the conversation was opened. Given the same `known`
 * each time, a row that has not changed stays the same object, which the list does not redraw.
 */
export function layOutRows({ messages, pending, hasOlder, newSince, peerReadSeq, myId }, known = new WeakMap()) {
  const arrived = new Set(messages.filter(({ senderId }) => senderId === myId).map(({ clientId }) => clientId));
  const unsent = pending.filter(({ clientId }) => !arrived.has(clientId)).map((item) => asMessage(item, myId));
  const all = [...messages, ...unsent];
  const firstNew = messages.find(({ seq, senderId }) => seq > newSince && senderId !== myId);
  const newStartsHere = !hasOlder || messages[0]?.seq <= newSince;

  const rows = all.map((message, index) => {
    const before = all[index - 1];
    const mine = message.senderId === myId;
    const status = mine ? statusOf(message, peerReadSeq) : null;
    const startsNew = newStartsHere && message === firstNew;
    const row = known.get(message);
    if (row && row.before === before && row.status === status && row.startsNew === startsNew) return row;
    known.set(message, makeRow({ message, before, mine, status, startsNew }));
    return known.get(message);
  });

  // A row's height depends on the one above it. Holding back the oldest means that none changes as more are loaded.
  return hasOlder && messages.length > ENOUGH_TO_FILL_A_SCREEN ? rows.slice(1) : rows;
}
