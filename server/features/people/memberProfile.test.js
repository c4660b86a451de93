import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { befriend, openChat } from '../../testing/chat.js';
import { decide, waitingAbout } from '../../testing/moderation.js';
import { idsOf, walk } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const report = async (reporter, { id }) =>
  (await reporter.try.post('/reports', { targetType: 'user', targetId: id, reason: 'other' })).status;

test('a profile holds what others may know and nothing more', async () => {
  server.clock.set('2030-05-20T12:00Z');
  const robin = await server.join('Robin', { accountType: 'couple', bio: 'We swim.', experience: 'newcomer' });
  await robin.patch('/me/profile', { showInNearby: true, approxGeohash: 'u33db' });
  const { relation, ...profile } = await (await server.join('Viewer')).get(`/members/${robin.id}`);
  assert.deepEqual([relation.friend, relation.chat], ['none', 'none']);
  assert.deepEqual(profile, {
    id: robin.id,
    displayName: 'Robin',
    username: robin.username,
    accountType: 'couple',
    photoUrl: `/media/${robin.photoId}`,
    verified: false,
    premium: true,
    bio: 'We swim.',
    experience: 'newcomer',
    activity: 'today',
    memberSince: '2030-05',
    mutualFriendCount: 0,
    planCounts: { hosted: 0, attended: 0 },
    reported: false,
  });
});

test('a photo in review is not shown to others', async () => {
  const [fresh, viewer] = [await server.join('Fresh', { approved: false }), await server.join('Viewer')];
  assert.equal((await viewer.get(`/members/${fresh.id}`)).photoUrl, null);
  assert.equal((await viewer.get(`/members?q=${fresh.username}`)).items[0].photoUrl, null);
});

test('after a block, each side gets the answer for an unknown id', async () => {
  const [one, other] = [await server.join('One'), await server.join('Other')];
  const answers = (viewer, id) =>
    Promise.all(['', '/mutual-friends'].map(async (tail) => (await viewer.try.get(`/members/${id}${tail}`)).body));
  const unknown = await answers(one, randomUUID());
  assert.notDeepEqual(await answers(one, other.id), unknown);
  await one.put(`/blocks/${other.id}`);
  assert.deepEqual([await answers(one, other.id), await answers(other, one.id)], [unknown, unknown]);
});

test('mutual friends are counted and listed only as far as the viewer may see them', async () => {
  const [viewer, robin] = [await server.join('Viewer', { accountType: 'couple' }), await server.join('Robin')];
  const friends = [];
  for (let count = 0; count < 4; count++) {
    friends.push(await server.join('Friend'));
    for (const member of [viewer, robin]) await befriend(member, friends.at(-1));
  }
  await befriend(robin, await server.join('Not shared'));
  assert.equal((await viewer.get(`/members/${robin.id}`)).mutualFriendCount, 4);

  await friends.pop().patch('/me/profile', { hideFromCouples: true });
  assert.equal((await viewer.get(`/members/${robin.id}`)).mutualFriendCount, 3);
  assert.deepEqual(idsOf(await walk(viewer, `/members/${robin.id}/mutual-friends`)), idsOf({ items: friends }).sort());
});

test('a reported member’s profile still opens, and says so to the reporter alone', async () => {
  const [reporter, robin, other] = [await server.join('One'), await server.join('Robin'), await server.join('Other')];
  assert.equal(await report(reporter, robin), 200);
  assert.equal((await reporter.get(`/members/${robin.id}`)).reported, true);
  assert.equal((await other.get(`/members/${robin.id}`)).reported, false);
});

test('hiding or blocking is no escape from a report for 30 days, but who was never in sight cannot be reported', async () => {
  const couple = () => server.join('Couple', { accountType: 'couple' });
  const [prompt, late, chatPartner] = [await couple(), await couple(), await couple()];
  const [hider, blocker] = [await server.join('Hider'), await server.join('Blocker')];
  const neverSeen = await server.join('Never seen', { hideFromCouples: true });
  await openChat(chatPartner, hider);
  await hider.patch('/me/profile', { hideFromCouples: true });
  for (const { id } of [prompt, late]) await blocker.put(`/blocks/${id}`);
  await neverSeen.patch('/me/profile', { hideFromOthers: true });

  server.clock.advance({ days: 29 });
  assert.deepEqual([await report(prompt, hider), await report(prompt, blocker)], [200, 200]);
  assert.equal(await report(prompt, neverSeen), 404);
  server.clock.advance({ days: 2 });
  assert.deepEqual([await report(late, hider), await report(late, blocker)], [404, 404]);
  assert.equal(await report(chatPartner, hider), 200);
});

test('a profile reported as a minor’s is out of everyone’s sight until a moderator clears it', async () => {
  const [reporter, robin, other] = [await server.join('One'), await server.join('Robin'), await server.join('Other')];
  const moderator = await server.joinAsModerator();
  const sight = async () => [
    (await other.try.get(`/members/${robin.id}`)).status,
    (await other.try.get(`/media/${robin.photoId}`)).status,
    idsOf(await other.get(`/members?q=${robin.username}`)),
  ];
  await reporter.post('/reports', { targetType: 'user', targetId: robin.id, reason: 'minor' });
  assert.deepEqual(await sight(), [404, 404, []]);
  await decide(moderator, 'reports', await waitingAbout(moderator, 'reports', robin), 'reject');
  assert.deepEqual(await sight(), [200, 200, [robin.id]]);
});
