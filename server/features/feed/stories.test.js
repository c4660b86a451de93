import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { befriend } from '../../testing/chat.js';
import { share, tryToShare, uploadPhoto } from '../../testing/feed.js';
import { idsIn, readAll, statusOf } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

test('after 24 hours a story and its media cannot be had by any route, even by its author', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const story = await share(ana, { isStory: true, mediaIds: [await uploadPhoto(ana)] });
  await ben.put(`/posts/${story.id}/reaction`, { kind: 'sun' });
  const [path, { url }] = [`/posts/${story.id}`, story.media[0]];
  const paths = [path, `${path}/comments`, `${path}/reactions`, url, `${url}?size=thumb`, `${url}?size=small`];
  const statuses = async (member) => new Set(await Promise.all(paths.map((each) => statusOf(member, each))));

  server.clock.advance({ hours: 23, minutes: 59 });
  for (const member of [ana, ben]) assert.deepEqual(await statuses(member), new Set([200]));
  assert.deepEqual(await idsIn(ben, '/stories'), [story.id]);
  assert.equal((await ben.try.get(url)).headers.get('cache-control'), 'no-store');
  assert.equal((await idsIn(ana, '/notifications')).length, 1);

  server.clock.advance({ minutes: 1 });
  for (const member of [ana, ben]) assert.deepEqual(await statuses(member), new Set([404]));
  assert.deepEqual([await idsIn(ana, '/stories'), await idsIn(ana, '/notifications')], [[], []]);
  assert.equal((await ana.try.patch(path, { text: 'Back' })).status, 404);
  assert.equal((await tryToShare(ana, { mediaIds: story.mediaIds })).status, 400);
});

test('a story stays out of feeds and profiles, and cannot be reposted', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const story = await share(ana, { isStory: true });
  for (const path of ['/feed', '/feed?scope=friends', `/members/${ana.id}/posts`]) {
    assert.deepEqual(await idsIn(ana, path), []);
  }
  assert.equal((await tryToShare(ben, { repostOfId: story.id })).status, 403);
  await ana.delete(`/posts/${story.id}`);
});

test('the rail follows audience and scope', async () => {
  const [reader, friend, stranger] = await server.joinAll('Reader', 'Friend', 'Stranger');
  await befriend(reader, friend);
  const own = await share(reader, { isStory: true });
  const close = await share(friend, { isStory: true, audience: 'friends' });
  const open = await share(stranger, { isStory: true });
  await share(stranger, { isStory: true, audience: 'friends' });
  assert.deepEqual(await idsIn(reader, '/stories', 1), [open.id, close.id, own.id]);
  assert.deepEqual(await idsIn(reader, '/stories?scope=friends'), [close.id, own.id]);
});

test('only its author sees who looked at a story', async () => {
  const [ana, ben, cy] = await server.joinAll('Ana', 'Ben', 'Cy');
  const { id } = await share(ana, { isStory: true });
  const asSeenBy = async (member) => (await readAll(member, '/stories')).find((story) => story.id === id);
  assert.equal((await asSeenBy(ben)).seen, false);

  for (const member of [ana, ben, ben, cy]) await member.put(`/stories/${id}/view`);
  const { seen, viewCount } = await asSeenBy(ben);
  assert.deepEqual([seen, viewCount, await statusOf(ben, `/stories/${id}/viewers`)], [true, null, 403]);
  assert.deepEqual(await idsIn(ana, `/stories/${id}/viewers`, 1), [cy.id, ben.id]);

  await cy.put(`/blocks/${ana.id}`);
  assert.deepEqual([(await asSeenBy(ana)).viewCount, await idsIn(ana, `/stories/${id}/viewers`)], [1, [ben.id]]);
  assert.equal((await cy.try.put(`/stories/${id}/view`)).status, 404);
});
