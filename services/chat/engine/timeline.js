/**
 * A thread is what the device knows of one conversation. `messages` are in order and reach the present;
 * `version` is how far they are known to be complete, and is null until a page has been fetched.
 */
export const EMPTY_THREAD = { conversation: null, messages: [], version: null, epoch: null, hasOlder: true };

const bySeq = (a, b) => a.seq - b.seq;

function merge(messages, incoming) {
  const byId = new Map(messages.map((message) => [message.id, message]));
  for (const message of incoming) {
    if (!(byId.get(message.id)?.version > message.version)) byId.set(message.id, message);
  }
  return [...byId.values()].sort(bySeq);
}

/** Whether the message is older than all that are held, so that taking it would leave a gap. */
export function isOutOfReach({ messages, hasOlder }, message) {
  return hasOlder && (messages.length > 0 ? message.seq < messages[0].seq : message.version > message.seq);
}

export function withChanges(thread, changed) {
  const wanted = changed.filter((message) => !isOutOfReach(thread, message));
  return wanted.length > 0 ? { ...thread, messages: merge(thread.messages, wanted) } : thread;
}

/** A fetch has the last word on all that came before it: a late event must not bring back a hidden message. */
export function withLiveMessage(thread, message) {
  const overtaken = thread.version !== null && message.version <= thread.version;
  return overtaken && !thread.messages.some(({ id }) => id === message.id) ? thread : withChanges(thread, [message]);
}

/** Starts again from the latest page, keeping only what arrived live after it was read. */
export function withLatestPage(thread, { items, next, version, epoch }) {
  const newer = thread.messages.filter((message) => message.version > version);
  return withChanges({ ...thread, messages: items, hasOlder: next !== null, version, epoch }, newer);
}

export const withOlderPage = (thread, { items, next }) => ({
  ...thread,
  messages: merge(thread.messages, items),
  hasOlder: next !== null,
});

export const trimmed = (thread, most) =>
  thread.messages.length > most ? { ...thread, messages: thread.messages.slice(-most), hasOlder: true } : thread;

/** The message as it will be once the member's reaction is `kind`, or none if that is null. */
export function withReaction(message, kind) {
  const counts = new Map(message.reactions.map((reaction) => [reaction.kind, reaction.count]));
  if (message.myReaction) counts.set(message.myReaction, counts.get(message.myReaction) - 1);
  if (kind) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  const reactions = [...counts].filter(([, count]) => count > 0).map(([kind, count]) => ({ kind, count }));
  return { ...message, reactions, myReaction: kind };
}
