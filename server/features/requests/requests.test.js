import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import {
  askToChat,
  befriend,
  joinConnected,
  messagesOf,
  openChat,
  received,
  textsOf,
  trySay,
} from '../../testing/chat.js';
import { startTestServer } from '../../testing/server.js';
import { requests } from './index.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const strangers = async () => [await joinConnected(server, 'Ana'), await joinConnected(server, 'Ben')];
const bodyOf = (kind, to) => ({ kind, toId: to.id, ...(kind === 'chat' && { firstMessage: 'Hello' }) });
const idsIn = async (member, path) => (await member.get(path)).items.map((item) => item.id);

async function outcome(from, to, kind = 'friend') {
  const { status, body } = await from.try.post('/requests', bodyOf(kind, to));
  return [status, body.code ?? body.state];
}

test('a request arrives live with enough about its sender to decide', async () => {
  const [ana, ben] = await strangers();
  const mutual = await server.join('Mutual');
  await befriend(mutual, ana);
  await befriend(mutual, ben);
  await ana.patch('/me/profile', { bio: 'Lakes, mostly' });

  const sent = await askToChat(ana, ben, 'Going on Sunday?');
  const arrived = await ben.socket.next('request.new', (request) => request.id === sent.id);
  assert.deepEqual((await ben.get('/requests?box=in')).items, [arrived]);
  assert.deepEqual((await ana.get('/requests?box=out')).items, [sent]);
  const { id, bio, mutualFriends } = arrived.member;
  assert.deepEqual([id, bio, mutualFriends, arrived.firstMessage], [ana.id, 'Lakes, mostly', 1, 'Going on Sunday?']);
  assert.deepEqual(await ben.get('/conversations/unread'), { messages: 0, requests: 1 });
});

test('a request tells each side the month in which the other joined, as a profile does, and no time', async () => {
  const [ana, ben] = await strangers();
  const sent = await askToChat(ana, ben, 'Hello');
  const arrived = await ben.socket.next('request.new', (request) => request.id === sent.id);
  for (const [reader, { member }] of [
    [ana, sent],
    [ben, arrived],
  ]) {
    assert.match(member.memberSince, /^\d{4}-\d\d$/);
    assert.equal(member.memberSince, (await reader.get(`/members/${member.id}`)).memberSince);
    assert.doesNotMatch(JSON.stringify(member), /\d\d:\d\d/);
  }
});

test('a chat request may leave out its first message', async () => {
  const [ana, ben] = await strangers();
  const { id, conversationId } = await ana.post('/requests', { kind: 'chat', toId: ben.id });
  const stateOfChat = async () => (await ana.get(`/conversations/${conversationId}`)).state;
  assert.equal(await stateOfChat(), 'requested');

  await ben.post(`/requests/${id}/accept`);
  assert.equal(await stateOfChat(), 'open');
  assert.deepEqual(await messagesOf(ben, conversationId), []);
});

test('until it is accepted nothing more can be sent, and no typing or read tick passes', async () => {
  const [ana, ben] = await strangers();
  const { id: requestId, conversationId: id } = await askToChat(ana, ben);
  const [first] = await messagesOf(ben, id);

  async function tryEverything() {
    ben.socket.send('typing.start', { conversationId: id });
    ben.socket.send('message.read', { conversationId: id, messageId: first.id });
    await ben.socket.drain();
    return {
      refusal: (await trySay(ana.socket, id, 'Again')).code,
      typing: (await received(ana.socket, 'typing')).length,
      receipts: (await received(ana.socket, 'receipt')).length,
      states: [(await ana.get(`/conversations/${id}`)).state, (await ben.get(`/conversations/${id}`)).state],
      listedForBen: (await idsIn(ben, '/conversations')).includes(id),
    };
  }
  const states = ['requested', 'invited'];
  assert.deepEqual(await tryEverything(), {
    refusal: 'not_accepted',
    typing: 0,
    receipts: 0,
    states,
    listedForBen: false,
  });
  await ben.post(`/requests/${requestId}/accept`);
  assert.deepEqual(await tryEverything(), {
    refusal: undefined,
    typing: 1,
    receipts: 1,
    states: ['open', 'open'],
    listedForBen: true,
  });
  assert.deepEqual(await textsOf(ben, id), ['Hello', 'Again']);
});

for (const kind of ['friend', 'chat']) {
  test(`a declined ${kind} request cannot be told from a waiting one`, async () => {
    const [ana, ben] = await strangers();
    const { id, conversationId } = await ana.post('/requests', bodyOf(kind, ben));
    const paths = [
      '/requests?box=out',
      '/conversations',
      '/conversations/unread',
      '/notifications',
      `/members/${ben.id}`,
    ];
    if (conversationId)
      paths.push(...['', '/messages', '/changes?since=0'].map((end) => `/conversations/${conversationId}${end}`));

    const look = async () => ({
      pages: await Promise.all(paths.map((path) => ana.get(path))),
      repeat: (await ana.try.post('/requests', bodyOf(kind, ben))).body,
      exported: await requests.exportData(server.context, ana.id),
      frames: (await ana.socket.drain(), ana.socket.frames.filter((frame) => frame.event !== 'pong')),
    });
    const waiting = await look();
    assert.equal((await ben.post(`/requests/${id}/decline`)).state, 'declined');
    assert.deepEqual(await look(), waiting);
    assert.deepEqual(await idsIn(ben, '/requests?box=in'), []);
    assert.deepEqual(await idsIn(ben, '/notifications'), []);
    assert.equal((await ben.try.post(`/requests/${id}/accept`)).status, 404);
  });

  test(`crossed ${kind} requests accept each other, even when sent at once`, async () => {
    const [ana, ben] = await strangers();
    const answers = await Promise.all([outcome(ana, ben, kind), outcome(ben, ana, kind)]);
    assert.deepEqual(answers.sort(), [
      [200, 'accepted'],
      [200, 'pending'],
    ]);
    assert.deepEqual(await outcome(ana, ben, kind), [409, kind === 'chat' ? 'already_chatting' : 'already_friends']);
    const { relation } = await ana.get(`/members/${ben.id}`);
    assert.deepEqual([relation.friend, relation.chat], kind === 'chat' ? ['none', 'open'] : ['friends', 'none']);
    if (kind === 'chat') assert.deepEqual(await textsOf(ben, relation.conversationId), ['Hello', 'Hello']);
  });
}

for (const [fate, settle] of Object.entries({
  ignored: () => {},
  declined: ({ ben, id }) => ben.post(`/requests/${id}/decline`),
  withdrawn: ({ ana, id }) => ana.delete(`/requests/${id}`),
})) {
  test(`a request that was ${fate} can be repeated 7 days after it was sent`, async () => {
    const [ana, ben] = await strangers();
    const { id, conversationId } = await askToChat(ana, ben, 'First try');
    server.clock.advance({ days: 6, hours: 23 });
    await settle({ ana, ben, id });
    assert.deepEqual(await outcome(ana, ben, 'chat'), [409, 'too_soon']);
    server.clock.advance({ hours: 1 });
    await openChat(ana, ben, 'Second try');
    for (const member of [ana, ben]) assert.deepEqual(await textsOf(member, conversationId), ['Second try']);
  });
}

test('withdrawing takes the request, its notification and its conversation away', async () => {
  const [ana, ben] = await strangers();
  const { id, conversationId } = await askToChat(ana, ben);
  assert.equal((await idsIn(ben, '/notifications')).length, 1);
  await ana.delete(`/requests/${id}`);
  assert.equal((await ben.socket.next('request.update')).state, 'withdrawn');
  assert.deepEqual([await idsIn(ben, '/requests?box=in'), await idsIn(ben, '/notifications')], [[], []]);
  for (const member of [ana, ben]) assert.equal((await member.try.get(`/conversations/${conversationId}`)).status, 404);
});

test('only its recipient answers a request, and only its sender withdraws it', async () => {
  const [ana, ben] = await strangers();
  const outsider = await server.join();
  const { id } = await ana.post('/requests', bodyOf('friend', ben));
  const refused = [ana, outsider].flatMap((member) =>
    ['accept', 'decline'].map((verb) => member.try.post(`/requests/${id}/${verb}`)),
  );
  refused.push(ben.try.delete(`/requests/${id}`), outsider.try.delete(`/requests/${id}`));
  for (const { status } of await Promise.all(refused)) assert.equal(status, 404);

  const twice = await Promise.all([1, 2].map(() => ben.post(`/requests/${id}/accept`)));
  assert.deepEqual(
    twice.map((request) => request.state),
    ['accepted', 'accepted'],
  );
  assert.deepEqual(
    (await ana.get('/notifications')).items.map((entry) => entry.kind),
    ['friend_accepted'],
  );
  assert.deepEqual(await idsIn(ana, '/friends'), [ben.id]);
  assert.deepEqual(await idsIn(ana, '/conversations'), ['community']);
  await ben.delete(`/friends/${ana.id}`);
  assert.deepEqual(await idsIn(ana, '/friends'), []);
});

test('"Who can send me requests" lets in only those it names', async () => {
  const [mutual, verified, friendOfFriend, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.join()));
  await server.db.query('update members set verified = true where id = $1', [verified.id]);
  await befriend(mutual, friendOfFriend);
  const expected = {
    everyone: [200, 200, 200],
    verified: [200, 403, 403],
    friends_of_friends: [403, 200, 403],
    nobody: [403, 403, 403],
  };

  for (const [requestsFrom, statuses] of Object.entries(expected)) {
    const target = await server.join();
    await befriend(target, mutual);
    await target.patch('/me/profile', { requestsFrom });
    const answers = await Promise.all([verified, friendOfFriend, stranger].map((from) => outcome(from, target)));
    assert.deepEqual(
      answers,
      statuses.map((status) => [status, status === 200 ? 'pending' : 'requests_closed']),
    );
  }
});

test('someone who hides from couples is unknown to them, and is told why she cannot ask one', async () => {
  const woman = await server.join('Wanda', { accountType: 'single_woman' });
  const couple = await server.join('Pair', { accountType: 'couple' });
  const { id } = await couple.post('/requests', bodyOf('friend', woman));
  await woman.patch('/me/profile', { hideFromCouples: true });

  assert.deepEqual(await outcome(couple, woman, 'chat'), [404, 'not_found']);
  assert.deepEqual(await idsIn(couple, '/requests?box=out'), []);
  assert.deepEqual(await outcome(woman, couple, 'chat'), [403, 'hidden_from_them']);
  assert.match((await woman.try.post(`/requests/${id}/accept`)).body.message, /hide your profile from couples/);
});
