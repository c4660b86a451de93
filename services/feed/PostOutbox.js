import { randomUUID } from 'expo-crypto';

import { createOutboxStore, EMPTY_DRAFT, useSendingStore } from '../../stores/feed/feedStores';
import { waitAfter } from '../../utils/backOff';
import { api } from '../ApiService';
import { onBackOnline } from '../ConnectionService';
import { describeError } from '../ErrorService';
import { UploadService } from '../media/UploadService';
import { discardFiles } from './drafts';
import { addOwnPost } from './postCache';

const WAITS = { firstMs: 2000, longestMs: 60_000 };

export const useOutboxStore = createOutboxStore(({ items }) =>
  Promise.all(items.map(({ draft }) => discardFiles(draft))),
);

let running = false;
let attempt = null;
let failures = 0;
let timer;

const changeItem = (id, changes) =>
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  }));

function forget({ id, draft }) {
  useOutboxStore.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  return discardFiles(draft);
}

function bodyOf({ id, draft: { media, place, consent: _consent, ...fields } }, mediaIds) {
  const mediaDescriptions = media.map(({ description }) => description);
  return { ...fields, clientId: id, placeId: place?.id, mediaIds, mediaDescriptions };
}

/** Remembers each finished upload, so that a later attempt goes on from there. */
async function deliver(item, signal) {
  const { media } = item.draft;
  let { mediaIds } = item;
  for (const { local } of media.slice(mediaIds.length)) {
    const onProgress = (part) => useSendingStore.setState({ progress: (mediaIds.length + part) / media.length });
    mediaIds = [...mediaIds, (await UploadService.upload(local, { onProgress, signal })).id];
    if (signal.aborted) return;
    changeItem(item.id, { mediaIds });
  }
  const post = await api.post('/posts', bodyOf(item, mediaIds));
  if (!running) return;
  addOwnPost(post);
  await forget(item);
}

async function sendNext() {
  const item = useOutboxStore.getState().items.find(({ failure }) => !failure);
  if (!running || attempt || !item) return;

  clearTimeout(timer);
  attempt = new AbortController();
  const { signal } = attempt;
  let wait = 0;
  useSendingStore.setState({ id: item.id, progress: 0 });
  try {
    await deliver(item, signal);
    failures = 0;
  } catch (error) {
    if (signal.aborted) return;
    if (error.temporary) wait = waitAfter(failures++, WAITS);
    else changeItem(item.id, { failure: describeError(error) });
  } finally {
    attempt = null;
    useSendingStore.setState({ id: null });
    if (running) timer = setTimeout(sendNext, wait);
  }
}

/** Sends posts in the order they were written. A post that is refused for good waits for the member's choice. */
export const PostOutbox = {
  add(draft) {
    const item = { id: randomUUID(), draft: { ...EMPTY_DRAFT, ...draft }, mediaIds: [], failure: null };
    useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
    sendNext();
  },

  retry({ id, failure }) {
    // The server clears away uploads that nothing uses, so a refused post sends its files afresh.
    if (failure) changeItem(id, { failure: null, mediaIds: [] });
    sendNext();
  },

  remove(item) {
    if (useSendingStore.getState().id === item.id) attempt.abort();
    return forget(item);
  },

  start() {
    running = true;
    const stopListening = onBackOnline(sendNext);
    sendNext();
    return () => {
      running = false;
      attempt?.abort();
      clearTimeout(timer);
      stopListening();
    };
  },
};
