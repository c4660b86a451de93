import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { plainPhoto } from '../testing/pictures.js';

const photo = await plainPhoto({ width: 1200, height: 900 });

async function collect(member, path, cursorName) {
  const items = [];
  for (let next = ''; next !== null;) {
    const page = await member.get(`${path}?limit=100${next && `&${cursorName}=${next}`}`);
    items.push(...page.items);
    next = page.next;
  }
  return items;
}

const isWholePicture = (bytes) =>
  sharp(bytes)
    .stats()
    .then(
      () => true,
      () => false,
    );

/** Chats, posts and uploads as one member, noting what the server acknowledged, and retrying what it did not. */
export function createLedger(member, conversationId) {
  const acknowledged = { messages: [], posts: [], uploads: [] };
  const unanswered = {};

  /** Repeats `write` until it fails, as it does when the server goes, or until `isOver`. */
  async function keepWriting(kind, isOver, write) {
    do {
      unanswered[kind] ??= randomUUID();
      acknowledged[kind].push(await write(unanswered[kind]));
      unanswered[kind] = null;
    } while (!isOver());
  }

  async function chat(client, isOver) {
    const socket = await client.connect();
    await keepWriting('messages', isOver, async (clientId) => {
      socket.frames.length = 0;
      socket.send('message.send', { conversationId, clientId, text: clientId });
      return (await socket.next('message.new', (message) => message.clientId === clientId)).text;
    }).finally(socket.close);
  }

  function write(server, isOver) {
    const client = server.as(member);
    return Promise.allSettled([
      chat(client, isOver),
      keepWriting(
        'posts',
        isOver,
        async (clientId) => (await client.post('/posts', { clientId, text: clientId })).text,
      ),
      keepWriting('uploads', isOver, async () => (await client.upload(photo)).url),
    ]);
  }

  /** Finishes the retries, then counts what is there against what was acknowledged. */
  async function audit(server) {
    const failure = (await write(server, () => true)).find(({ reason }) => reason);
    if (failure) throw failure.reason;

    const client = server.as(member);
    const stored = [
      ...(await collect(client, `/conversations/${conversationId}/messages`, 'before')),
      ...(await collect(client, `/members/${member.id}/posts`, 'cursor')),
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
