import { createLanes } from './lanes.js';
import {
  EMPTY_THREAD,
  isOutOfReach,
  trimmed,
  withChanges,
  withLatestPage,
  withLiveMessage,
  withOlderPage,
} from './timeline.js';

// Further behind than this, the latest page is quicker, and the rest is reached by scrolling back.
const MOST_CHANGES_TO_REPLAY = 300;
const KEPT_WHEN_CLOSED = 50;
const RETRY_MS = 3000;

/** Keeps each conversation's thread equal to the server's. `onFetched` sees every message that a fetch brings. */
export function createHistory({ api, store, pageSize, onFetched }) {
  const lanes = createLanes();
  const watchers = new Map();
  const retries = new Map();
  let calls = new AbortController();

  const threadOf = (id) => store.getState().threads[id] ?? EMPTY_THREAD;

  function change(id, transform) {
    const next = transform(threadOf(id));
    const thread = watchers.has(id) ? next : trimmed(next, KEPT_WHEN_CLOSED);
    store.setState({ threads: { ...store.getState().threads, [id]: thread } });
  }

  const patch = (id, fields) => change(id, (thread) => ({ ...thread, ...fields }));

  async function read(id, path, query) {
    const { signal } = calls;
    const answer = await api.get(`/conversations/${id}${path}`, query && { ...query, limit: pageSize });
    if (signal.aborted) throw Object.assign(new Error('Chat has stopped.'), { stale: true });
    return answer;
  }

  function take(id, page, transform) {
    change(id, (thread) => transform(thread, page));
    onFetched(page.items);
  }

  const startOver = async (id) => take(id, await read(id, '/messages', {}), withLatestPage);

  async function replayChanges(id) {
    for (let more = true; more;) {
      const page = await read(id, '/changes', { since: threadOf(id).version ?? 0 });
      if (page.epoch !== threadOf(id).epoch) return startOver(id);
      take(id, page, (thread) => ({ ...withChanges(thread, page.items), version: page.version }));
      more = page.more;
    }
  }

  async function catchUp(id) {
    try {
      const conversation = await read(id, '');
      const { version, epoch } = threadOf(id);
      if (epoch !== conversation.epoch || conversation.version - version > MOST_CHANGES_TO_REPLAY) await startOver(id);
      else await replayChanges(id);
      const newSince = threadOf(id).newSince ?? (conversation.unread > 0 ? conversation.readSeq : Infinity);
      patch(id, { conversation, newSince: watchers.has(id) ? newSince : undefined, error: null, gone: false });
    } catch (error) {
      if (error.stale) return;
      if ([400, 404].includes(error.status)) return change(id, () => ({ ...EMPTY_THREAD, gone: true }));
      patch(id, { error });
      clearTimeout(retries.get(id));
      if (watchers.has(id)) retries.set(id, setTimeout(sync, RETRY_MS, id));
    }
  }

  async function fetchOlder(id) {
    const { messages, hasOlder, version } = threadOf(id);
    if (!hasOlder || version === null) return;
    const page = await read(id, '/messages', { before: messages[0]?.id });
    const now = threadOf(id);
    if (page.epoch !== now.epoch) await startOver(id);
    else if (now.messages[0]?.id === messages[0]?.id) take(id, page, withOlderPage);
  }

  const sync = (id) => lanes.run(id, catchUp);
  const syncWatched = () => Promise.all([...watchers.keys()].map(sync));
  // A fetch under way may have been answered before this event happened.
  const syncIfFetching = (id) => lanes.isBusy(id) && sync(id);

  return {
    threadOf,
    sync,
    syncWatched,
    syncIfFetching,
    loadOlder: (id) => lanes.run(id, fetchOlder),

    /** Keeps a thread current until the returned function is called. `newSince` marks what was unread at the start. */
    watch(id) {
      watchers.set(id, (watchers.get(id) ?? 0) + 1);
      sync(id);
      return () => {
        if (watchers.get(id) > 1) return void watchers.set(id, watchers.get(id) - 1);
        watchers.delete(id);
        clearTimeout(retries.get(id));
        if (store.getState().threads[id]) patch(id, { newSince: undefined, error: null });
      };
    },

    receive(message) {
      const id = message.conversationId;
      if (isOutOfReach(threadOf(id), message)) syncIfFetching(id);
      change(id, (thread) => withLiveMessage(thread, message));
    },

    /** `mark` is `readSeq` or `peerReadSeq`. */
    advance(id, mark, seq) {
      const { conversation } = threadOf(id);
      if (conversation?.[mark] < seq) patch(id, { conversation: { ...conversation, [mark]: seq } });
    },

    /** A closed thread is fetched too, in case the member has lost the right to it. */
    reconsider: (id) => (watchers.has(id) || store.getState().threads[id]) && sync(id),

    /** After a change in who may see whom, no closed thread can be trusted. */
    distrust() {
      const open = Object.entries(store.getState().threads).filter(([id]) => watchers.has(id));
      store.setState({ threads: Object.fromEntries(open) });
      return syncWatched();
    },

    /** Answers still on their way belong to the account that asked, so they are dropped. */
    stop() {
      calls.abort();
      calls = new AbortController();
      retries.forEach((timer) => clearTimeout(timer));
    },
  };
}
