import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import fc from 'fast-check';

import { ALLOWANCES } from '../../../rules/allowances.js';
import { SOCKET_CLOSE } from '../../../rules/chat.js';
import { chattingPair, joinConnected, received, say, trySay } from '../../testing/chat.js';
import { sanction } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';
import { connectionsOf, MOST_SOCKETS_EACH } from './connections.js';
import { beat } from './heartbeat.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test('the handshake needs a member whose gate is open', async () => {
  await assert.rejects(server.visitor.connect(), /401/);
  await assert.rejects((await server.join('Unpaid', { plan: null })).connect(), /403/);
});

for (const [change, { happen, code }] of Object.entries({
  'signs out': { code: SOCKET_CLOSE.signedOut, happen: (member) => member.post('/auth/sign-out') },
  'has signed out offline': {
    code: SOCKET_CLOSE.signedOut,
    happen: ({ token }) => server.visitor.post('/auth/revoke', { tokenHash: hash('sha256', token) }),
  },
  'deletes the account': { code: SOCKET_CLOSE.signedOut, happen: (member) => member.delete('/me') },
  'is suspended': {
    code: SOCKET_CLOSE.gateClosed,
    happen: async (member) => sanction(await server.joinAsModerator(), member, 'suspend'),
  },
  'lets membership lapse': { code: SOCKET_CLOSE.gateClosed, happen: () => server.clock.advance({ days: 11 }) },
})) {
  test(`delivery stops at once when a member ${change}`, async () => {
    const [speaker, leaver] = [
      await joinConnected(server, 'Speaker'),
      await joinConnected(server, 'Leaver', { plan: 'weekly' }),
    ];
    await say(speaker.socket, 'community', 'Before');
    await happen(leaver);
    await say(speaker.socket, 'community', 'After');

    assert.equal(await leaver.socket.closed, code);
    const messages = leaver.socket.frames.filter(({ event }) => event === 'message.new');
    assert.deepEqual(
      messages.map(({ data }) => data.text),
      ['Before'],
    );
  });
}

test('signing out on one device leaves the other connected', async () => {
  const phone = await joinConnected(server, 'Phone');
  const tablet = await (await server.signIn(phone.email)).connect();
  await phone.post('/auth/sign-out');
  assert.equal(await phone.socket.closed, SOCKET_CLOSE.signedOut);
  assert.equal((await say(tablet, 'community', 'Still here')).text, 'Still here');
});

test('a sign-out during the handshake leaves no socket open', async (t) => {
  const member = await server.join();
  const { row } = server.db;
  // The handshake's check finds the session, which then ends before there is a socket to close.
  const checkThenSignOut = async (query) => {
    spy.mock.restore();
    const viewer = await row(query);
    await member.post('/auth/sign-out');
    return viewer;
  };
  const spy = t.mock.method(server.db, 'row', checkThenSignOut);
  assert.equal(await (await member.connect()).closed, SOCKET_CLOSE.signedOut);
});

test('a malformed frame is refused with a reason, and the socket goes on', async () => {
  const { ana, id } = await chattingPair(server);
  const malformed = [
    'not json',
    'null',
    '[]',
    '{"event":"constructor"}',
    '{"event":"message.read"}',
    Buffer.from([255, 0]),
  ];
  for (const frame of malformed) ana.socket.raw.send(frame);
  assert.deepEqual(
    (await received(ana.socket, 'error')).map(({ code }) => code),
    malformed.map(() => 'invalid'),
  );

  for (const content of [' ', 'a\0b', '\ud800', 'x'.repeat(2001), { text: 'Hi', senderId: ana.id }, { mediaId: 7 }]) {
    assert.equal((await trySay(ana.socket, id, content)).code, 'invalid');
  }
  await say(ana.socket, id, '🌞'.repeat(2000));
});

test('junk in any field of any frame is never a fault of ours', async () => {
  const { ana, id } = await chattingPair(server);
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.uuid(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(id, 'community', '\0', true),
  );
  const optional = [
    'text',
    'mediaId',
    'gifId',
    'planId',
    'replyToId',
    'viewOnce',
    'nudity',
    'messageId',
    'clientId',
    'conversationId',
  ];
  const valid = {
    'message.send': () => ({ conversationId: id, clientId: `junk-${ana.socket.frames.length}`, text: 'Hi' }),
    'message.read': () => ({ conversationId: id, messageId: id }),
    'typing.start': () => ({ conversationId: id }),
  };
  const cases = fc.tuple(fc.constantFrom(...Object.keys(valid)), fc.constantFrom(...optional), junk);
  for (const [event, field, value] of fc.sample(cases, { seed: 3, numRuns: 500 })) {
    ana.socket.send(event, { ...valid[event](), [field]: value });
    await ana.socket.drain();
  }
  const codes = new Set(ana.socket.frames.map(({ data }) => data.code).filter(Boolean));
  assert.deepEqual([...codes].sort(), ['invalid', 'not_found']);
});

test('an oversized frame closes its own socket and no other', async () => {
  const { ana, ben, id } = await chattingPair(server);
  ana.socket.raw.send('x'.repeat(200_000));
  assert.equal(await ana.socket.closed, 1009);
  await say(ben.socket, id, 'Unharmed');
});

test('a flood is refused, and then cut off', async (t) => {
  const { ana, ben, id } = await chattingPair(server);
  server.context.config.rateLimits = true;
  t.after(() => (server.context.config.rateLimits = false));
  const frozen = server.clock.now();
  t.mock.method(server.clock, 'now', () => frozen);
  const flood = () => Array.from({ length: ALLOWANCES.framesPerSocket.uses }, () => ana.socket.send('ping', {}));

  flood();
  ana.socket.send('message.send', { conversationId: id, clientId: 'late', text: 'One too many' });
  const { clientId, code } = await ana.socket.next('message.rejected');
  assert.deepEqual([clientId, code], ['late', 'rate_limited']);
  flood();
  assert.equal(await ana.socket.closed, SOCKET_CLOSE.flooding);
  await say(ben.socket, id, 'Unharmed');
});

test('one socket too many drops that member’s oldest', async () => {
  const member = await joinConnected(server, 'Collector');
  const later = [];
  while (later.length < MOST_SOCKETS_EACH) later.push(await member.connect());
  assert.equal(await member.socket.closed, 1006);
  await say(later[0], 'community', 'Still here');
});

test('a reader that falls far behind is dropped', async () => {
  const slow = await joinConnected(server, 'Slow');
  await slow.socket.drain();
  slow.socket.raw.pause();
  const filler = 'x'.repeat(100_000);
  for (let sent = 0; sent < 300; sent++) server.context.live.send([slow.id], 'filler', filler);
  slow.socket.raw.resume();
  assert.equal(await slow.socket.closed, 1006);
  assert.ok(slow.socket.frames.length < 300);
});

test('a socket that misses a heartbeat is dropped, and one that answers is kept', async () => {
  const [silent, alive] = [await joinConnected(server, 'Silent'), await joinConnected(server, 'Alive')];
  for (const { socket } of [silent, alive]) await socket.drain();
  silent.socket.raw.pause();
  const answered = once(connectionsOf(server.context).of(alive.id)[0].socket, 'pong');
  beat(server.context);
  await answered;
  beat(server.context);

  silent.socket.raw.resume();
  assert.equal(await silent.socket.closed, 1006);
  await say(alive.socket, 'community', 'Still here');
});
