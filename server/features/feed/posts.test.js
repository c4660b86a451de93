import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { befriend } from '../../testing/chat.js';
import { plainClip } from '../../testing/clips.js';
import { share, tryToShare, uploadPhoto } from '../../testing/feed.js';
import { idsIn, readAll, statusOf } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.joinAsModerator();
const beach = { name: 'Long Dune', type: 'beach', description: 'Sand and wind.', lat: 52.5, lng: 13.4 };
const place = await moderator.post('/places', beach);

test('a post keeps its photos in order, with their descriptions and its place', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const mediaIds = [await uploadPhoto(ana), await uploadPhoto(ana)].reverse();
  const post = await share(ana, { mediaIds, mediaDescriptions: ['Dunes', 'Waves'], placeId: place.id, nudity: true });

  const [seen] = (await ben.get('/feed')).items;
  assert.deepEqual(seen, { ...post, clientId: null });
  assert.deepEqual(seen.mediaIds, mediaIds);
  assert.deepEqual(
    seen.media.map(({ description }) => description),
    ['Dunes', 'Waves'],
  );
  assert.deepEqual([seen.place.name, seen.nudity, seen.author.displayName], ['Long Dune', true, 'Ana']);
  assert.equal(await statusOf(ben, seen.media[0].url), 200);
});

test('retries of a post, even at once, store one and answer alike', async () => {
  const [ana] = await server.joinAll('Ana');
  const body = { clientId: 'once', mediaIds: [await uploadPhoto(ana)] };
  const answers = [...(await Promise.all([1, 2, 3, 4].map(() => share(ana, body)))), await share(ana, body)];
  for (const answer of answers) assert.deepEqual(answer, answers[0]);
  assert.deepEqual(await idsIn(ana, `/members/${ana.id}/posts`), [answers[0].id]);
});

test('a post past a limit is refused, and leaves its uploads usable', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const photos = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto(ana)));
  const clip = (await ana.upload(await plainClip({ seconds: 1 }))).id;
  const refused = [
    ['text', { text: ' ' }],
    ['text', { text: '🌞'.repeat(2001) }],
    ['mediaIds', { mediaIds: photos }],
    ['mediaIds', { mediaIds: [photos[0], clip] }],
    ['mediaIds', { mediaIds: [photos[0], photos[0]] }],
    ['mediaIds', { mediaIds: [await uploadPhoto(ben)] }],
    ['mediaIds', { mediaIds: [ana.photoId] }],
    ['placeId', { placeId: ana.id }],
    ['repostOfId', { repostOfId: (await share(ben)).id, isStory: true }],
  ];
  for (const [field, post] of refused) {
    const { status, body } = await tryToShare(ana, post);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  assert.deepEqual(await idsIn(ana, `/members/${ana.id}/posts`), []);

  assert.equal((await share(ana, { text: '🌞'.repeat(2000), mediaIds: photos.slice(0, 10) })).media.length, 10);
  assert.equal((await share(ana, { text: '', mediaIds: [clip] })).media[0].kind, 'video');
});

test('paging is stable while posts arrive and go', async () => {
  const [ana] = await server.joinAll('Ana');
  const ids = [];
  for (let count = 0; count < 6; count++) ids.unshift((await share(ana)).id);
  const first = await ana.get('/feed?limit=3');
  await share(ana);
  await ana.delete(`/posts/${ids[2]}`);
  const second = await ana.get(`/feed?limit=3&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids,
  );
});

test('the Friends feed is the Everyone feed less the strangers, at every page size', async () => {
  const [reader, stranger, ...friends] = await server.joinAll('Reader', 'Stranger', 'Ana', 'Ben', 'Cy', 'Di', 'Ed');
  for (const friend of friends) await befriend(reader, friend);
  const unseen = await share(stranger, { audience: 'friends' });
  await befriend(stranger, friends[0]);
  const writers = [reader, stranger, ...friends];
  for (let turn = 0; turn < 40; turn++) {
    await share(writers[(turn * turn + (turn >> 2)) % writers.length], { audience: turn % 3 ? 'members' : 'friends' });
    // A friend whose latest post the reader cannot open still has earlier ones that they can.
    if (turn % 4 === 3) await share(friends[0], { repostOfId: unseen.id });
  }
  await friends[1].patch('/me/profile', { hideFromOthers: true });

  const expected = (await readAll(reader, '/feed'))
    .filter(({ authorId }) => [reader, ...friends].some(({ id }) => id === authorId))
    .map(({ id }) => id);
  assert.ok(expected.length > 20);
  for (const limit of [1, 2, 3, 7, 100]) assert.deepEqual(await idsIn(reader, '/feed?scope=friends', limit), expected);
});

test('only its author edits or deletes a post', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const post = await share(ana, { mediaIds: [await uploadPhoto(ana)], placeId: place.id });
  const path = `/posts/${post.id}`;
  const changes = { text: 'Better', mediaDescriptions: ['A gull'], placeId: null, allowComments: false };
  assert.equal((await ben.try.patch(path, changes)).status, 403);
  assert.equal((await ben.try.delete(path)).status, 403);

  await ana.patch(path, changes);
  const { text, media, placeId, allowComments, editedAt } = await ben.get(path);
  assert.deepEqual([text, media[0].description, placeId, allowComments], ['Better', 'A gull', null, false]);
  assert.ok(editedAt > post.createdAt);

  await ana.delete(path);
  for (const member of [ana, ben]) {
    assert.deepEqual([await statusOf(member, path), await statusOf(member, media[0].url)], [404, 404]);
  }
});

test('an edit cannot empty a post', async () => {
  const [ana] = await server.joinAll('Ana');
  const post = await share(ana);
  assert.equal((await ana.try.patch(`/posts/${post.id}`, { text: '' })).status, 400);
  assert.equal((await ana.patch(`/posts/${post.id}`, {})).editedAt, null);
});

test('a shared plan shows its card only to those who may see the plan', async () => {
  const [host, friend, outsider] = await server.joinAll('Host', 'Friend', 'Outsider');
  const at = (hours) => new Date(server.clock.now().getTime() + hours * 3_600_000).toISOString();
  const picnic = { placeId: place.id, title: 'Picnic', description: 'Bring fruit.', startsAt: at(24), endsAt: at(26) };
  const plan = await host.post('/plans', picnic);
  await host.put(`/blocks/${outsider.id}`);
  assert.equal((await tryToShare(outsider, { planId: plan.id })).status, 404);

  const post = await share(friend, { text: '', planId: plan.id });
  const repost = await share(moderator, { repostOfId: post.id });
  assert.deepEqual([post.plan.title, repost.repostOf.plan.title, repost.plan], ['Picnic', 'Picnic', null]);
  assert.equal((await outsider.get(`/posts/${post.id}`)).plan, null);
});
