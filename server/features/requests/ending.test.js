import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { askToChat, befriend, chattingPair, openChat, say, textsOf, trySay } from '../../testing/chat.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const idsIn = async (member, path) => (await member.get(path)).items.map((item) => item.id);

test('either side can end a conversation, and only a new request opens it again', async () => {
  const { ana, ben, id } = await chattingPair(server);
  assert.equal((await ben.post(`/conversations/${id}/end`)).state, 'ended');
  for (const { socket } of [ana, ben]) assert.equal((await trySay(socket, id, 'Hi')).code, 'conversation_ended');

  assert.equal(await openChat(ben, ana, 'Sorry, try again?'), id);
  await say(ana.socket, id, 'Of course');
  assert.deepEqual(await textsOf(ben, id), ['Hello', 'Sorry, try again?', 'Of course']);
});

test('a block ends friendship, chat and requests, and unblocking restores none of them', async () => {
  const { ana, ben, id } = await chattingPair(server);
  const asker = await server.join();
  await befriend(ana, ben);
  await askToChat(asker, ana);
  for (const blocked of [ben, asker]) await ana.put(`/blocks/${blocked.id}`);
  for (const member of [ana, ben]) {
    assert.equal((await trySay(member.socket, id, 'Hi')).code, 'not_found');
    assert.deepEqual(await idsIn(member, '/conversations'), ['community']);
  }

  for (const blocked of [ben, asker]) await ana.delete(`/blocks/${blocked.id}`);
  assert.equal((await trySay(ben.socket, id, 'Hi')).code, 'conversation_ended');
  assert.deepEqual([await idsIn(ben, '/friends'), await idsIn(ana, '/requests?box=in')], [[], []]);
});

test('a block that races an acceptance leaves nothing open', async () => {
  for (let round = 0; round < 5; round++) {
    const [ana, ben] = [await server.join(), await server.join()];
    const waiting = [await askToChat(ana, ben), await ana.post('/requests', { kind: 'friend', toId: ben.id })];
    const answers = await Promise.all([
      ...waiting.map(({ id }) => ben.try.post(`/requests/${id}/accept`)),
      ana.try.put(`/blocks/${ben.id}`),
    ]);
    assert.ok(answers.every(({ status }) => status < 500));
    await ana.delete(`/blocks/${ben.id}`);
    const { relation } = await ana.get(`/members/${ben.id}`);
    assert.deepEqual([relation.friend, relation.chat], ['none', 'none']);
  }
});

test('a request stays reportable after a block, by its recipient alone', async () => {
  const [ana, ben] = [await server.join(), await server.join()];
  const { id } = await askToChat(ana, ben, 'Something unwelcome');
  await ben.put(`/blocks/${ana.id}`);
  const report = (member) => member.try.post('/reports', { targetType: 'request', targetId: id, reason: 'other' });
  assert.equal((await report(await server.join())).status, 404);
  assert.equal((await report(ben)).status, 200);
  const moderator = await server.joinAsModerator();
  assert.match(JSON.stringify(await moderator.get('/moderation/reports')), /Something unwelcome/);
});
