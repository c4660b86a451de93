import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { sql } from '../../platform/database/index.js';
import { befriend } from '../../testing/chat.js';
import { commentOn, share, uploadPhoto } from '../../testing/feed.js';
import { idsIn, readAll, statusOf } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.joinAsModerator();

const report = async (member, { id }, targetType = 'post') =>
  (await member.try.post('/reports', { targetType, targetId: id, reason: 'other' })).status;
const caseOf = async ({ id }) =>
  (await readAll(moderator, '/moderation/reports')).find(({ targetId }) => targetId === id);
const decide = async (target, action) =>
  moderator.post(`/moderation/reports/${(await caseOf(target)).id}/decision`, { action, reason: 'Against the rules.' });

test('a moderator still sees a reported story after it expires, and can decide', async () => {
  const [ana, ben, cy] = await server.joinAll('Ana', 'Ben', 'Cy');
  const story = await share(ana, { isStory: true, text: 'Fleeting', mediaIds: [await uploadPhoto(ana)] });
  assert.equal(await report(ben, story), 200);
  server.clock.advance({ hours: 25 });
  await server.sweep();
  assert.equal(await report(cy, story), 200);

  server.clock.advance({ days: 31 });
  await server.sweep();
  const { snapshot } = await caseOf(story);
  assert.equal(snapshot.text, 'Fleeting');
  assert.equal(await statusOf(moderator, snapshot.media[0].url), 200);
  await decide(story, 'approve');
  assert.equal(await caseOf(story), undefined);
});

test('deleting, editing, narrowing, hiding or blocking does not escape a report', async () => {
  const escapes = [
    (author, post) => author.delete(`/posts/${post.id}`),
    (author, post) => author.patch(`/posts/${post.id}`, { text: 'Kind words' }),
    (author, post) => author.patch(`/posts/${post.id}`, { audience: 'friends' }),
    (author) => author.patch('/me/profile', { hideFromOthers: true }),
    (author, _post, reader) => author.put(`/blocks/${reader.id}`),
  ];
  for (const escape of escapes) {
    const [author, reader] = await server.joinAll('Author', 'Reader');
    const post = await share(author, { text: 'Cruel words' });
    await escape(author, post, reader);
    assert.equal(await report(reader, post), 200);
    assert.match(JSON.stringify((await caseOf(post)).snapshot), /Cruel words/);
  }
});

test('a friends-only post stays reportable by those who were friends while it stood', async () => {
  const [ana, unfriended, blocked, stranger] = await server.joinAll('Ana', 'Unfriended', 'Blocked', 'Stranger');
  await befriend(ana, unfriended);
  await befriend(ana, blocked);
  const during = await share(ana, { audience: 'friends' });
  const comment = await commentOn(ana, during);
  const repost = await share(blocked, { repostOfId: during.id });
  await ana.delete(`/friends/${unfriended.id}`);
  await ana.put(`/blocks/${blocked.id}`);
  const since = await share(ana, { audience: 'friends' });

  for (const former of [unfriended, blocked]) {
    assert.deepEqual([await report(former, during), await report(former, comment, 'comment')], [200, 200]);
    assert.equal(await report(former, since), 404);
  }
  const attempts = [report(stranger, during), report(stranger, repost), report(stranger, comment, 'comment')];
  assert.deepEqual(await Promise.all(attempts), [404, 404, 404]);
});

test('what was written after a block, or while hidden, cannot be reported', async () => {
  const [ana, blocked, other] = await server.joinAll('Ana', 'Blocked', 'Other');
  const couple = await server.join('Pair', { accountType: 'couple' });
  await ana.put(`/blocks/${blocked.id}`);
  await ana.patch('/me/profile', { hideFromCouples: true });
  const post = await share(ana);
  assert.deepEqual(
    [await report(blocked, post), await report(couple, post), await report(other, post)],
    [404, 404, 200],
  );
});

test('an upheld report removes a comment or a post for everyone', async () => {
  const [ana, ben, cy] = await server.joinAll('Ana', 'Ben', 'Cy');
  const post = await share(ana, { text: 'The post', mediaIds: [await uploadPhoto(ana)] });
  const comment = await commentOn(ben, post, { text: 'The comment' });
  await report(ana, comment, 'comment');
  assert.deepEqual(
    (await caseOf(comment)).snapshot.surrounding.map(({ text, reported }) => [text, reported]),
    [
      ['The post', false],
      ['The comment', true],
    ],
  );
  await decide(comment, 'approve');
  assert.deepEqual(await idsIn(cy, `/posts/${post.id}/comments`), []);

  await report(ben, post);
  await decide(post, 'approve');
  assert.deepEqual([await statusOf(cy, `/posts/${post.id}`), await statusOf(cy, post.media[0].url)], [404, 404]);
});

test('deleted posts, expired stories and their files are purged after 30 days', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const withPhoto = async (post) => share(ana, { mediaIds: [await uploadPhoto(ana)], ...post });
  const [kept, deleted] = [await withPhoto(), await withPhoto()];
  await withPhoto({ isStory: true });
  const comment = await commentOn(ana, kept);
  await ana.delete(`/posts/${deleted.id}`);
  await ana.delete(`/posts/${kept.id}/comments/${comment.id}`);
  const remaining = () =>
    server.db.row(sql`
      select (select count(*) from posts where author_id = ${ana.id}) as posts,
        (select count(*) from post_comments where author_id = ${ana.id}) as comments,
        (select count(*) from media where owner_id = ${ana.id} and id <> ${ana.photoId}) as files`);

  server.clock.advance({ days: 29 });
  await server.sweep();
  assert.deepEqual(await remaining(), { posts: 3, comments: 1, files: 3 });
  server.clock.advance({ days: 2, minutes: 1 });
  assert.equal(await report(ben, deleted), 404);
  await server.sweep();
  assert.deepEqual(await remaining(), { posts: 1, comments: 0, files: 1 });
});
