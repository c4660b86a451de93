import { createHistory } from './history.js';
import { createLanes } from './lanes.js';
import { createOutbox } from './outbox.js';
import { createTyping } from './typing.js';

/**
 * Everything that chat does, without React or a device. `socket` has `on` and `send`, and `uploads` has `keep`,
 * `upload` and `discard`. Its state is in three zustand `stores`: `outbox` (`{pending: []}`), `history`
 * (`{threads: {}}`) and `passing` (`{typing: [], progress: {}, wishedReactions: {}}`).
 */
export function createChatEngine({ socket, api, uploads, stores, memberId, newId, pageSize = 50 }) {
  const reactionLanes = createLanes();

  function note(table, key, value) {
    const { [key]: before, ...others } = stores.passing.getState()[table];
    if (before !== value)
      stores.passing.setState({ [table]: value === undefined ? others : { ...others, [key]: value } });
  }

  const onProgress = (clientId, fraction) => note('progress', clientId, fraction);
  const outbox = createOutbox({ socket, uploads, newId, onProgress, store: stores.outbox });
  const acknowledge = (message) => message.senderId === memberId() && outbox.remove(message.clientId);
  const onFetched = (messages) => messages.forEach(acknowledge);
  const history = createHistory({ api, pageSize, onFetched, store: stores.history });
  const typing = createTyping({ socket, store: stores.passing });

  // One call at a time for a message, and only the latest wish is sent.
  async function sendReaction(messageId) {
    const wish = () => stores.passing.getState().wishedReactions[messageId];
    const kind = wish();
    if (kind === undefined) return;
    const path = `/messages/${messageId}/reaction`;
    try {
      history.receive(await (kind ? api.put(path, { kind }) : api.delete(path)));
    } finally {
      if (wish() === kind) note('wishedReactions', messageId, undefined);
    }
  }

  function goQuiet() {
    outbox.pause();
    typing.clear();
  }

  const listeners = {
    open() {
      outbox.resume();
      history.syncWatched();
    },
    close: goQuiet,
    'message.new'(message) {
      history.receive(message);
      acknowledge(message);
      typing.remove({ conversationId: message.conversationId, memberId: message.senderId });
    },
    'message.update': history.receive,
    'message.stored': ({ clientId }) => outbox.remove(clientId),
    'message.rejected': outbox.refuse,
    typing: typing.hear,
    receipt(receipt) {
      history.advance(receipt.conversationId, receipt.memberId === memberId() ? 'readSeq' : 'peerReadSeq', receipt.seq);
      history.syncIfFetching(receipt.conversationId);
    },
    'conversation.update': ({ conversationId }) => history.reconsider(conversationId),
    'chat.resync'() {
      typing.clear();
      history.distrust();
    },
  };

  return {
    watch: history.watch,
    sync: history.sync,
    loadOlder: history.loadOlder,
    retry: outbox.retry,
    discard: outbox.remove,
    announceTyping: typing.announce,

    send(conversationId, content) {
      typing.announce(conversationId, false);
      return outbox.add(conversationId, content);
    },

    /** A mark that does not reach the server is undone by the next catch-up, and can then be made again. */
    markRead({ conversationId, id, seq }) {
      if (!(history.threadOf(conversationId).conversation?.readSeq < seq)) return;
      history.advance(conversationId, 'readSeq', seq);
      socket.send('message.read', { conversationId, messageId: id });
    },

    react(messageId, kind) {
      note('wishedReactions', messageId, kind);
      return reactionLanes.run(messageId, sendReaction);
    },

    deleteForEveryone: async (messageId) => history.receive(await api.delete(`/messages/${messageId}`)),

    /** Call before the socket opens. Returns the function that stops it. */
    start() {
      const stops = Object.entries(listeners).map(([event, listener]) => socket.on(event, listener));
      return () => {
        stops.forEach((stop) => stop());
        goQuiet();
        history.stop();
      };
    },
  };
}
