import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { plainPhoto } from '../testing/pictures.js';
import { readAll } from '../testing/reading.js';

const photo = await plainPhoto({ width: 1200, height: 900 });

/** Random ideographs, which take three bytes each and do not compress. */
const bulk = (length) => String.fromCharCode(...Array.from(randomBytes(length), (byte) => 0x4e00 + byte * 64));

const isWholePicture = (bytes) =>
  sharp(bytes)
    .stats()
    .then(
      () => true,
      () => false,
    );

/**
 * Chats, posts and uploads as one member, noting what the server acknowledged, and retrying what it did not.
 * Each text is its `clientId` and `padding` more characters.
 */
export function createLedger(member, conversationId, { padding = 0 } = {}) {
  const acknowledged = { messages: [], posts: [], uploads: [] };
  const unanswered = {};

  function newDraft() {
    const clientId = randomUUID();
    return { clientId, text: clientId + bulk(padding) };
  }

  /** Repeats `write` until it fails, as it does when the server goes, or until `isOver`. */
  async function keepWriting(kind, isOver, write) {
    do {
      unanswered[kind] ??= newDraft();
      acknowledged[kind].push(await write(unanswered[kind]));
      unanswered[kind] = null;
    } while (!isOver());
  }

  async function chat(client, isOver) {
    const socket = await client.connect();
    await keepWriting('messages', isOver, async (draft) => {
      socket.frames.length = 0;
      socket.send('message.send', { conversationId, ...draft });
      const answer = await socket.next(/^message\./, ({ clientId }) => clientId === draft.clientId);
      if (answer.code) throw new Error(`The message was rejected: ${JSON.stringify(answer)}`);
      return answer.text;
    }).finally(socket.close);
  }

  /** Resolves once each of the three has failed or is over. */
  function write(server, isOver) {
    const client = server.as(member);
    return Promise.allSettled([
      chat(client, isOver),
      keepWriting('posts', isOver, async (draft) => (await client.post('/posts', draft)).text),
      keepWriting('uploads', isOver, async () => (await client.upload(photo)).url),
    ]);
  }

  /** Finishes the retries, then counts what is there against what was acknowledged. */
  async function audit(server) {
    const failure = (await write(server, () => true)).find(({ reason }) => reason);
    if (failure) throw failure.reason;

    const client = server.as(member);
    const stored = [
      ...(await readAll(client, `/conversations/${conversationId}/messages`)),
      ...(await readAll(client, `/members/${member.id}/posts`)),
    ].map(({ text }) => text);
    const distinct = new Set(stored);

    let brokenFiles = 0;
    for (const url of acknowledged.uploads)
      if (!(await isWholePicture((await client.try.get(url)).body))) brokenFiles++;
    return {
      acknowledged: Object.values(acknowledged).flat().length,
      lost: [...acknowledged.messages, ...acknowledged.posts].filter((text) => !distinct.has(text)).length,
      doubled: stored.length - distinct.size,
      brokenFiles,
    };
  }

  return { write, audit };
}
