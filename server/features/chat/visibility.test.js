import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { chattingPair, joinConnected, messagesOf, received, say, textsOf, trySay } from '../../testing/chat.js';
import { report, sanction, waitingAbout } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const inCommunity = async (member, { id }) =>
  (await messagesOf(member, 'community')).find((message) => message.id === id);
const badge = async (member) => (await member.get('/conversations/unread')).messages;

const WAYS_TO_HIDE = {
  'blocked by the viewer': ({ viewer, hidden }) => viewer.put(`/blocks/${hidden.id}`),
  'who blocked the viewer': ({ viewer, hidden }) => hidden.put(`/blocks/${viewer.id}`),
  'who hides from couples': ({ hidden }) => hidden.patch('/me/profile', { hideFromCouples: true }),
};

for (const [way, hide] of Object.entries(WAYS_TO_HIDE)) {
  test(`a member ${way} leaves no trace in the Community group, live or fetched`, async () => {
    const viewer = await joinConnected(server, 'Viewer', { accountType: 'couple' });
    const [hidden, witness] = [await joinConnected(server, 'Secret'), await joinConnected(server, 'Witness')];
    await hide({ viewer, hidden });

    hidden.socket.send('typing.start', { conversationId: 'community' });
    const secret = await say(hidden.socket, 'community', 'Secret words');
    const reply = await say(witness.socket, 'community', { text: 'Agreed', replyToId: secret.id });
    await hidden.put(`/messages/${reply.id}/reaction`, { kind: 'love' });
    await say(hidden.socket, 'community', 'Secret again');

    const seenBy = async (member) => ({
      typing: (await received(member.socket, 'typing')).length,
      live: (await received(member.socket, 'message.new')).map((message) => [message.text, message.replyTo?.kind]),
      updates: (await received(member.socket, 'message.update')).length,
      reactions: (await inCommunity(member, reply)).reactions.length,
      preview: (await member.get('/conversations')).items[0].lastMessage.text,
      badge: await badge(member),
    });
    const live = [
      ['Secret words', undefined],
      ['Agreed', 'text'],
      ['Secret again', undefined],
    ];
    assert.deepEqual(await seenBy(witness), {
      typing: 1,
      live,
      updates: 1,
      reactions: 1,
      preview: 'Secret again',
      badge: 2,
    });
    assert.deepEqual(await seenBy(viewer), {
      typing: 0,
      live: [['Agreed', 'unavailable']],
      updates: 0,
      reactions: 0,
      preview: 'Agreed',
      badge: 1,
    });
    assert.doesNotMatch(
      JSON.stringify([viewer.socket.frames, await messagesOf(viewer, 'community')]),
      new RegExp(hidden.id),
    );
    assert.equal((await viewer.try.put(`/messages/${secret.id}/reaction`, { kind: 'like' })).status, 404);
    assert.equal((await trySay(viewer.socket, 'community', { text: 'Hm', replyToId: secret.id })).code, 'invalid');
  });

  test(`devices are told to fetch afresh about a member ${way}`, async () => {
    const viewer = await joinConnected(server, 'Viewer', { accountType: 'couple' });
    const hidden = await joinConnected(server, 'Secret');
    const message = await say(hidden.socket, 'community', 'Seen at first');
    const { version, epoch } = await viewer.get('/conversations/community/messages');
    await hide({ viewer, hidden });

    await viewer.socket.next('chat.resync');
    assert.notEqual((await viewer.get(`/conversations/community/changes?since=${version}`)).epoch, epoch);
    assert.equal(await inCommunity(viewer, message), undefined);
    assert.deepEqual((await viewer.get(`/conversations/community/messages?after=${message.id}`)).items, []);
  });

  test(`a member ${way} does not surface by deleting their account`, async () => {
    const [viewer, witness] = [await server.join('Viewer', { accountType: 'couple' }), await server.join()];
    const hidden = await joinConnected(server, 'Secret');
    await hide({ viewer, hidden });
    const message = await say(hidden.socket, 'community', 'Last words');
    await hidden.delete('/me');

    for (const days of [0, 30]) {
      server.clock.advance({ days });
      await server.sweep();
      const { text, sender, senderId } = await inCommunity(witness, message);
      assert.deepEqual([text, sender, senderId], ['Last words', null, null]);
      assert.equal(await inCommunity(viewer, message), undefined);
    }
  });
}

test('an agreed chat goes on, with its faces, when one side starts hiding from the other', async () => {
  const { ana, ben, id } = await chattingPair(server, [{}, { accountType: 'couple' }]);
  await ana.patch('/me/profile', { hideFromCouples: true });
  await say(ana.socket, id, 'Still here');
  assert.deepEqual(await textsOf(ben, id), ['Hello', 'Still here']);
  assert.equal((await ben.try.get(`/media/${ana.photoId}`)).status, 200);

  await ana.post(`/conversations/${id}/end`);
  for (const path of [`/conversations/${id}`, `/media/${ana.photoId}`])
    assert.equal((await ben.try.get(path)).status, 404);
});

for (const [fate, { happen, left }] of Object.entries({
  blocked: { left: 0, happen: ({ ana, ben }) => ben.put(`/blocks/${ana.id}`) },
  suspended: { left: 0, happen: async ({ ana }) => sanction(await server.joinAsModerator(), ana, 'suspend') },
  deleted: { left: 2, happen: ({ ana }) => ana.delete('/me') },
})) {
  test(`when the sender is ${fate}, the badge equals the unread that can be seen`, async () => {
    const { ana, ben } = await chattingPair(server);
    await say(ana.socket, 'community', 'Hello all');
    assert.equal(await badge(ben), 2);
    await happen({ ana, ben });

    const { items } = await ben.get('/conversations');
    const readable = await Promise.all(
      items.map(async ({ id, readSeq }) => (await messagesOf(ben, id)).filter(({ seq }) => seq > readSeq).length),
    );
    assert.deepEqual(
      items.map(({ unread }) => unread),
      readable,
    );
    assert.deepEqual([await badge(ben), readable.reduce((sum, count) => sum + count)], [left, left]);
  });
}

test('a direct chat keeps its text after the other member is purged, unless they were blocked', async () => {
  const [kept, blocked] = [await chattingPair(server), await chattingPair(server)];
  await blocked.ben.put(`/blocks/${blocked.ana.id}`);
  for (const { ana } of [kept, blocked]) await ana.delete('/me');
  server.clock.advance({ days: 30 });
  await server.sweep();

  const { member, state, lastMessage } = await kept.ben.get(`/conversations/${kept.id}`);
  assert.deepEqual([member, state, lastMessage.text, lastMessage.sender], [null, 'ended', 'Hello', null]);
  assert.equal((await trySay(kept.ben.socket, kept.id, 'Anyone?')).code, 'conversation_ended');
  assert.equal((await blocked.ben.try.get(`/conversations/${blocked.id}`)).status, 404);
});

test('abuse that was deleted can be reported for 30 days, and the moderator sees what was sent', async () => {
  const { ana, ben, id } = await chattingPair(server);
  const [abuse, forgotten] = [await say(ana.socket, id, 'Abuse'), await say(ana.socket, id, 'More abuse')];
  for (const message of [abuse, forgotten]) await ana.delete(`/messages/${message.id}`);
  await ana.put(`/blocks/${ben.id}`);
  await report(ben, 'message', abuse.id);

  const filed = await waitingAbout(await server.joinAsModerator(), 'reports', ana);
  assert.equal(filed.snapshot.text, 'Abuse');
  assert.deepEqual(
    filed.snapshot.surrounding.map(({ text }) => text),
    ['Hello', 'Abuse', 'More abuse'],
  );

  server.clock.advance({ days: 30 });
  await server.sweep();
  await assert.rejects(report(ben, 'message', forgotten.id), /404/);
  assert.deepEqual((await server.db.query('select text from messages where id = $1', [forgotten.id])).rows, [
    { text: '' },
  ]);
});

test('a reported message goes for its reporter at once, and for everyone once it is upheld', async () => {
  const [author, reporter] = [await joinConnected(server, 'Author'), await joinConnected(server, 'Reporter')];
  const moderator = await server.joinAsModerator();
  const message = await say(author.socket, 'community', 'Spam');
  await report(reporter, 'message', message.id);
  await reporter.socket.next('chat.resync');
  assert.equal(await inCommunity(reporter, message), undefined);
  assert.equal((await inCommunity(moderator, message)).text, 'Spam');

  const { id } = await waitingAbout(moderator, 'reports', author);
  await moderator.post(`/moderation/reports/${id}/decision`, { action: 'approve', reason: 'Spam.' });
  assert.deepEqual(await author.socket.next('message.update'), await inCommunity(author, message));
  assert.equal((await inCommunity(moderator, message)).deleted, true);
});
