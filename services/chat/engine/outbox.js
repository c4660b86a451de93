import { PASSING_REJECTIONS } from '../../../rules/chat.js';
import { waitAfter } from '../../../utils/backOff.js';

const ACKNOWLEDGEMENT_MS = 15_000;
const WAITS = { firstMs: 1000, longestMs: 60_000 };

const frameOf = ({ conversationId, clientId, text, mediaId, gif, planId, replyTo, viewOnce, nudity }) => ({
  conversationId,
  clientId,
  text,
  mediaId,
  gifId: gif?.id,
  planId,
  replyToId: replyTo?.id,
  viewOnce,
  nudity,
});

/**
 * Holds each message until the server has it. A conversation has one message on its way at a time, which keeps the
 * order; a repeat carries the same `clientId`, which keeps it to one copy. A refused message waits for the member.
 */
export function createOutbox({ socket, uploads, store, newId, onProgress }) {
  // By conversation: `{clientId, upload, timer, setbacks}`.
  const attempts = new Map();
  let connected = false;

  const pending = () => store.getState().pending;
  const find = (clientId) => pending().find((item) => item.clientId === clientId);
  const allBut = (clientId) => pending().filter((item) => item.clientId !== clientId);
  const amend = (clientId, fields) =>
    store.setState({ pending: pending().map((item) => (item.clientId === clientId ? { ...item, ...fields } : item)) });

  function callOff(conversationId) {
    const attempt = attempts.get(conversationId);
    clearTimeout(attempt.timer);
    attempt.upload.abort();
    attempts.delete(conversationId);
    onProgress(attempt.clientId, undefined);
  }

  function moveOn({ conversationId, clientId }) {
    if (attempts.get(conversationId)?.clientId === clientId) callOff(conversationId);
    pump();
  }

  function tryAgainIn(attempt, delay) {
    clearTimeout(attempt.timer);
    attempt.timer = setTimeout(deliver, delay, attempt);
  }

  const backOff = (attempt) => tryAgainIn(attempt, waitAfter(attempt.setbacks++, WAITS));

  function fail(item, { code, message }) {
    amend(item.clientId, { failure: { code, message } });
    moveOn(item);
  }

  async function deliver(attempt) {
    const { clientId, upload } = attempt;
    const item = find(clientId);
    if (!item) return;
    if (item.local && !item.mediaId) {
      try {
        const report = (fraction) => upload.signal.aborted || onProgress(clientId, fraction);
        const media = await uploads.upload(item.local, { signal: upload.signal, onProgress: report });
        amend(clientId, { mediaId: media.id });
      } catch (error) {
        if (upload.signal.aborted) return;
        return error.temporary ? backOff(attempt) : fail(item, error);
      }
      if (!upload.signal.aborted) deliver(attempt);
      return;
    }
    tryAgainIn(attempt, ACKNOWLEDGEMENT_MS);
    socket.send('message.send', frameOf(item));
  }

  function pump() {
    for (const { conversationId, clientId, failure } of connected ? pending() : []) {
      if (failure || attempts.has(conversationId)) continue;
      const attempt = { clientId, upload: new AbortController(), setbacks: 0 };
      attempts.set(conversationId, attempt);
      deliver(attempt);
    }
  }

  return {
    /** `content` has any of `text`, `local` (media on the device), `gif`, `planId`, `replyTo`, `viewOnce`, `nudity`. */
    async add(conversationId, content) {
      const local = content.local && (await uploads.keep(content.local));
      const item = { ...content, local, conversationId, clientId: newId(), createdAt: new Date().toISOString() };
      store.setState({ pending: [...pending(), item] });
      pump();
    },

    /** The message has arrived, or the member has given up on it. */
    remove(clientId) {
      const item = find(clientId);
      if (!item) return;
      store.setState({ pending: allBut(clientId) });
      moveOn(item);
      if (item.local) uploads.discard(item.local);
    },

    /** It goes to the back of the queue, and uploads afresh in case its file was the trouble. */
    retry(clientId) {
      const { failure, mediaId, ...item } = find(clientId) ?? {};
      if (!failure) return;
      store.setState({ pending: [...allBut(clientId), item] });
      pump();
    },

    refuse(rejection) {
      const item = find(rejection.clientId);
      const attempt = attempts.get(item?.conversationId);
      if (!item || attempt?.clientId !== item.clientId) return;
      if (PASSING_REJECTIONS.includes(rejection.code)) backOff(attempt);
      else fail(item, rejection);
    },

    resume() {
      connected = true;
      pump();
    },

    pause() {
      connected = false;
      [...attempts.keys()].forEach(callOff);
    },
  };
}
