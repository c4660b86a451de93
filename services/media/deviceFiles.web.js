import { randomUUID } from 'expo-crypto';
import { clear, createStore, del, get, set } from 'idb-keyval';

const kept = createStore('outbox', 'files');

const blobOf = ({ keptAs, uri }) => (keptAs ? get(keptAs, kept) : fetch(uri).then((response) => response.blob()));

export function lend(blob) {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const deviceFiles = {
  async keep(local) {
    const picked = await blobOf(local);
    const keptAs = randomUUID();
    // A picked file is only a pointer to the disk, so its bytes are copied.
    const copy = new Blob([await picked.arrayBuffer()], { type: picked.type });
    await set(keptAs, copy, kept);
    // The camera gives a data address, which is too long to keep in a store.
    return { ...local, keptAs, uri: lend(copy).uri };
  },

  async discard({ keptAs, uri }) {
    URL.revokeObjectURL(uri);
    if (keptAs) await del(keptAs, kept);
  },

  sizeOf: (local) =>
    blobOf(local).then(
      (blob) => blob?.size ?? null,
      () => null,
    ),

  open: async (local) => lend(await blobOf(local)),

  // `fetch` reports no upload progress.
  async send(local, url, { headers, onProgress, signal }) {
    const form = new FormData();
    form.append('file', await blobOf(local), 'upload');
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, text: request.responseText });
      request.onerror = request.onabort = reject;
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  // What a page borrows goes with the page.
  clearLeftovers() {},

  wipe: () => clear(kept),
};
