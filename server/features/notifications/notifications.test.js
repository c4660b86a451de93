import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { MANY_OTHERS } from '../../../rules/notifications.js';
import { commentOn, share } from '../../testing/feed.js';
import { walk } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';
import { notify } from './notify.js';

const server = await startTestServer();
after(server.stop);

const react = (member, post) => member.put(`/posts/${post.id}/reaction`, { kind: 'like' });

/** What a member is shown: each entry in brief, and the badge. */
async function inbox(member) {
  const { items } = await walk(member, '/notifications');
  const { count } = await member.get('/notifications/unread');
  return { entries: items.map(({ kind, actor, otherCount }) => [kind, actor?.displayName, otherCount]), count };
}
const EMPTY = { entries: [], count: 0 };

async function heardBy(socket) {
  await socket.drain();
  return socket.frames.splice(0).filter(({ event }) => event.startsWith('notification.'));
}

async function authorWithPost(profile) {
  const author = await server.join('Author', profile);
  return { author, post: await share(author), socket: await author.connect() };
}

const [ann, ben, cat] = [await server.join('Ann'), await server.join('Ben'), await server.join('Cat')];

test('responses to a post are grouped by kind, and the live event is the entry that a fetch gives', async () => {
  const { author, post, socket } = await authorWithPost();
  const other = await share(author);
  await react(ann, post);
  await commentOn(ann, post);
  await commentOn(ann, post);
  await react(ben, other);
  await react(author, post);
  await react(ben, post);
  await react(cat, post);

  assert.deepEqual(await inbox(author), {
    entries: [
      ['reaction', 'Cat', 2],
      ['reaction', 'Ben', 0],
      ['comment', 'Ann', 0],
    ],
    count: 3,
  });
  const [newest] = (await author.get('/notifications')).items;
  assert.deepEqual((await heardBy(socket)).at(-1), { event: 'notification.new', data: newest });
});

test('reading clears what was seen, and a later response makes its entry unread again', async () => {
  const { author, post } = await authorWithPost();
  await react(ann, post);
  const [{ createdAt: upTo }] = (await author.get('/notifications')).items;
  await commentOn(ben, post);
  assert.deepEqual(await author.post('/notifications/read', { upTo }), { count: 1 });
  assert.deepEqual(await author.post('/notifications/read'), { count: 0 });

  await react(cat, post);
  const { items } = await author.get('/notifications');
  assert.deepEqual(
    items.map(({ kind, unread }) => [kind, unread]),
    [
      ['reaction', true],
      ['comment', false],
    ],
  );
});

test('a blocked member who comments in the same thread causes no entry, event or badge, even after an unblock', async () => {
  const [robin, blocked] = [await server.join('Robin'), await server.join('Blocked')];
  const post = await share(cat);
  const [robins, socket] = [await commentOn(robin, post), await robin.connect()];
  await commentOn(blocked, post, { parentId: robins.id });
  assert.deepEqual(await inbox(robin), { entries: [['reply', 'Blocked', 0]], count: 1 });
  assert.equal((await heardBy(socket)).length, 1);

  await robin.put(`/blocks/${blocked.id}`);
  await commentOn(blocked, post);
  await assert.rejects(commentOn(blocked, post, { parentId: robins.id }), /404/);
  const aboutPost = { kind: 'comment', subjectType: 'post', subjectId: post.id };
  await notify(server.context, { recipientIds: [robin.id], actorId: blocked.id, ...aboutPost });
  assert.deepEqual([await inbox(robin), await heardBy(socket)], [EMPTY, []]);

  await robin.delete(`/blocks/${blocked.id}`);
  assert.deepEqual(await inbox(robin), EMPTY);
});

test('an actor who hides leaves the entry, its count and its place in the list', async () => {
  const { author, post } = await authorWithPost({ accountType: 'couple' });
  const shy = await server.join('Shy');
  await react(ann, post);
  await commentOn(ben, post);
  const before = await author.get('/notifications');
  await react(shy, post);
  assert.deepEqual((await inbox(author)).entries[0], ['reaction', 'Shy', 1]);

  await shy.patch('/me/profile', { hideFromCouples: true });
  assert.deepEqual(await author.get('/notifications'), before);
});

test('an entry goes with its subject, or when its cause is taken back', async () => {
  const { author, post, socket } = await authorWithPost();
  await react(ann, post);
  await commentOn(ben, post);
  const request = await cat.post('/requests', { kind: 'friend', toId: author.id });
  assert.equal((await inbox(author)).count, 3);

  await ann.delete(`/posts/${post.id}/reaction`);
  await socket.next('notification.update');
  await cat.delete(`/requests/${request.id}`);
  assert.deepEqual(await inbox(author), { entries: [['comment', 'Ben', 0]], count: 1 });
  await author.delete(`/posts/${post.id}`);
  assert.deepEqual(await inbox(author), EMPTY);
});

test('nothing points at a subject that the member cannot open, or that no feature vouches for', async () => {
  const { author, post, socket } = await authorWithPost();
  const forFriends = await ann.post('/posts', { clientId: randomUUID(), text: 'Just us', audience: 'friends' });
  const point = (subjectType, { id }) =>
    notify(server.context, { recipientIds: [author.id], actorId: ben.id, kind: 'repost', subjectType, subjectId: id });
  await point('post', forFriends);
  await point('unheard_of', ben);
  assert.deepEqual([await inbox(author), await heardBy(socket)], [EMPTY, []]);
  await point('post', post);
  assert.equal((await inbox(author)).count, 1);
});

test('a choice silences its own kinds in the list, the badge and the socket', async () => {
  const { author, post, socket } = await authorWithPost();
  await author.patch('/me/notification-choices', { reactions: false });
  const choices = await author.patch('/me/notification-choices', { requests: false });
  assert.deepEqual([choices.reactions, choices.comments, choices.messagePreviews], [false, true, false]);
  await heardBy(socket);

  await react(ann, post);
  await ann.post('/requests', { kind: 'friend', toId: author.id });
  assert.deepEqual([await inbox(author), await heardBy(socket)], [EMPTY, []]);
  await commentOn(ann, post);
  assert.deepEqual(await inbox(author), { entries: [['comment', 'Ann', 0]], count: 1 });
  assert.equal((await author.try.patch('/me/notification-choices', { everything: true })).status, 400);
});

test('switching plans off does not silence a cancellation', async () => {
  const robin = await server.join('Robin');
  await robin.patch('/me/notification-choices', { plans: false });
  for (const kind of ['plan_changed', 'plan_cancelled']) {
    await notify(server.context, { recipientIds: [robin.id], kind, subjectType: 'user', subjectId: ann.id });
  }
  assert.deepEqual(await inbox(robin), { entries: [['plan_cancelled', undefined, 0]], count: 1 });
});

test('a popular post stays one entry, and entries are forgotten after 90 days', async () => {
  const { author, post } = await authorWithPost();
  await commentOn(ann, post);
  for (let count = 0; count < MANY_OTHERS + 2; count++) await react(await server.join('Fan'), post);
  assert.deepEqual((await inbox(author)).entries, [
    ['reaction', 'Fan', MANY_OTHERS],
    ['comment', 'Ann', 0],
  ]);

  server.clock.advance({ days: 50 });
  await server.sweep();
  assert.equal((await inbox(author)).count, 2);
  server.clock.advance({ days: 41 });
  await server.sweep();
  assert.deepEqual(await inbox(author), EMPTY);
});
