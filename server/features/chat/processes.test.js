import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { SOCKET_CLOSE } from '../../../rules/chat.js';
import { askToChat, openChat, received, say, textsOf, trySay } from '../../testing/chat.js';
import { sanction } from '../../testing/moderation.js';
import { plainPhoto } from '../../testing/pictures.js';
import { spawnServer } from '../../testing/process.js';
import { createStorage } from '../../testing/storage.js';

// On PostgreSQL, Ana and Ben are served by different processes. The embedded store allows one, so there they share it.
let storage;
let env;
let servers;
let pairs = 0;

async function startServers() {
  const first = await spawnServer(env);
  servers = [first, env.DATABASE_URL ? await spawnServer(env) : first];
}
const stopServers = (signal) => Promise.all([...new Set(servers)].map((server) => server.stop(signal)));

before(async () => {
  storage = await createStorage();
  env = { ...storage.env, MODERATOR_EMAILS: 'keeper@example.com' };
  await startServers();
});
after(() => stopServers().then(storage.remove));

async function pairApart() {
  const names = [`ana_${++pairs}`, `ben_${pairs}`];
  const members = await Promise.all(servers.map((server, index) => server.join(names[index])));
  for (const member of members) await (member.socket = await member.connect()).drain();
  return members;
}

test('requests, messages, typing, receipts and blocks reach a member on another process', async () => {
  const [ana, ben] = await pairApart();
  const { conversationId } = await askToChat(ana, ben);
  await ben.post(`/requests/${(await ben.socket.next('request.new')).id}/accept`);
  assert.equal((await ana.socket.next('request.update')).state, 'accepted');

  ana.socket.send('typing.start', { conversationId });
  assert.equal((await ben.socket.next('typing')).memberId, ana.id);
  const long = await say(ana.socket, conversationId, '👩‍👩‍👧‍👦'.repeat(2000));
  assert.deepEqual(await ben.socket.next('message.new'), long);
  ben.socket.send('message.read', { conversationId, messageId: long.id });
  assert.equal((await ana.socket.next('receipt')).messageId, long.id);

  await ben.put(`/blocks/${ana.id}`);
  assert.equal((await trySay(ana.socket, conversationId, 'Hello?')).code, 'not_found');
  await say(ana.socket, 'community', 'Not for Ben');
  const witness = await (await servers[0].join('witness')).connect();
  await say(witness, 'community', 'For all');
  await ben.socket.next('message.new', ({ text }) => text === 'For all');
  assert.deepEqual(
    (await received(ben.socket, 'message.new')).map(({ text }) => text),
    [long.text, 'For all'],
  );
});

test('a suspension closes a socket on another process', async () => {
  const [, ben] = await pairApart();
  await sanction(await servers[0].join('keeper'), ben, 'suspend');
  assert.equal(await ben.socket.closed, SOCKET_CLOSE.gateClosed);
});

// Only PostgreSQL can have a second process to lose.
if (process.env.TEST_DATABASE_URL) {
  test('sockets are asked to catch up when another process dies, but not when it stops cleanly', async () => {
    const [ana, ben] = await pairApart();
    const id = await openChat(ana, ben);

    await (await spawnServer(env)).stop();
    // A process that starts looks for dead ones at once.
    const third = await spawnServer(env);
    await say(await third.as(ana).connect(), id, 'Still there?');
    await ben.socket.next('message.new', ({ text }) => text === 'Still there?');

    await third.stop('SIGKILL');
    assert.deepEqual([await ana.socket.closed, await ben.socket.closed], [SOCKET_CLOSE.catchUp, SOCKET_CLOSE.catchUp]);
  });
}

test('view-once media opened through two processes at once is given once', async () => {
  const [ana, ben] = await pairApart();
  const { id: mediaId } = await ana.upload(await plainPhoto());
  const { id } = await say(ana.socket, 'community', { mediaId, viewOnce: true });
  const answers = await Promise.all(servers.map((server) => server.as(ben).try.get(`/messages/${id}/view-once`)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 410]);
});

test('writers on two processes who are cut off by kill -9 lose nothing and double nothing', async () => {
  const chats = [];
  for (let count = 0; count < 4; count++) {
    const members = await pairApart();
    chats.push({ members, id: await openChat(...members) });
  }
  const textsBy = (side) => Array.from({ length: 40 }, (_, index) => `${side}-${index}`);
  function sendAll(socket, conversationId, side) {
    for (const text of textsBy(side)) socket.send('message.send', { conversationId, clientId: text, text });
  }

  for (const { members, id } of chats) members.forEach(({ socket }, side) => sendAll(socket, id, side));
  await chats[0].members[0].socket.next('message.new', ({ text }) => text === '0-10');
  await stopServers('SIGKILL');
  await startServers();

  for (const { members, id } of chats) {
    const returned = members.map((member, side) => servers[side].as(member));
    const survived = await textsOf(returned[0], id);
    const announced = members.flatMap(({ socket }) => socket.frames).filter(({ event }) => event === 'message.new');
    assert.deepEqual(
      announced.filter(({ data }) => !survived.includes(data.text)),
      [],
    );

    const sockets = await Promise.all(returned.map((member) => member.connect()));
    sockets.forEach((socket, side) => sendAll(socket, id, side));
    await Promise.all(sockets.map((socket) => socket.drain()));
    const texts = await textsOf(returned[1], id);
    for (const side of [0, 1])
      assert.deepEqual(
        texts.filter((text) => text.startsWith(`${side}-`)),
        textsBy(side),
      );
  }
});
