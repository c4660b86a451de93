import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { commentOn, share } from '../../testing/feed.js';
import { idsIn, readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const noticesOf = async (member) => (await readAll(member, '/notifications')).map(({ kind }) => kind).sort();

test('a member has one reaction to a post, which they can change or take back', async () => {
  const [ana, ben, cy] = await server.joinAll('Ana', 'Ben', 'Cy');
  const path = `/posts/${(await share(ana)).id}`;
  await Promise.all([1, 2, 3].map(() => ben.put(`${path}/reaction`, { kind: 'like' })));
  await cy.put(`${path}/reaction`, { kind: 'like' });
  const changed = await ben.put(`${path}/reaction`, { kind: 'sun' });
  assert.deepEqual([changed.myReaction, changed.reactionCount], ['sun', 2]);
  assert.deepEqual(changed.reactions, [
    { kind: 'like', count: 1 },
    { kind: 'sun', count: 1 },
  ]);
  const who = (await readAll(ana, `${path}/reactions`, 1)).map(({ member, kind }) => `${member.displayName} ${kind}`);
  assert.deepEqual(who, ['Cy like', 'Ben sun']);
  assert.deepEqual(await noticesOf(ana), ['reaction']);

  await cy.delete(`${path}/reaction`);
  const withdrawn = await ben.delete(`${path}/reaction`);
  assert.deepEqual([withdrawn.myReaction, withdrawn.reactionCount, await noticesOf(ana)], [null, 0, []]);
});

test('replies follow their comment, one level deep, across pages', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const post = await share(ana);
  const first = await commentOn(ben, post);
  const second = await commentOn(ben, post);
  const reply = await commentOn(ana, post, { parentId: first.id });
  const answer = await commentOn(ben, post, { parentId: reply.id });
  assert.equal(answer.parentId, first.id);
  for (const limit of [1, 3, 100]) {
    assert.deepEqual(await idsIn(ana, `/posts/${post.id}/comments`, limit), [first.id, reply.id, answer.id, second.id]);
  }

  const elsewhere = { clientId: 'elsewhere', text: 'Hi', parentId: first.id };
  assert.equal((await ben.try.post(`/posts/${(await share(ana)).id}/comments`, elsewhere)).status, 404);
});

test('a retried comment is stored once, even after comments are switched off', async () => {
  const [ana, ben] = await server.joinAll('Ana', 'Ben');
  const post = await share(ana);
  const answers = await Promise.all([1, 2, 3].map(() => commentOn(ben, post, { clientId: 'once' })));
  await ana.patch(`/posts/${post.id}`, { allowComments: false });
  answers.push(await commentOn(ben, post, { clientId: 'once' }));
  for (const answer of answers) assert.deepEqual(answer, answers[0]);

  assert.equal((await ben.try.post(`/posts/${post.id}/comments`, { clientId: 'new', text: 'Hi' })).status, 403);
  assert.deepEqual(await idsIn(ana, `/posts/${post.id}/comments`), [answers[0].id]);
});

test('a comment is removed by its writer or the post’s author, and takes its replies with it', async () => {
  const [ana, ben, cy] = await server.joinAll('Ana', 'Ben', 'Cy');
  const post = await share(ana);
  const path = `/posts/${post.id}/comments`;
  const [first, second] = [await commentOn(ben, post), await commentOn(ben, post)];
  await commentOn(cy, post, { parentId: first.id });
  assert.equal((await cy.try.delete(`${path}/${first.id}`)).status, 403);

  await ana.delete(`${path}/${first.id}`);
  assert.deepEqual(await idsIn(cy, path), [second.id]);
  await ben.delete(`${path}/${second.id}`);
  assert.deepEqual([await idsIn(cy, path), await noticesOf(ana), await noticesOf(ben)], [[], [], []]);
});

test('each response tells whom it concerns, once, and never the one who made it', async () => {
  const [ana, ben, cy] = await server.joinAll('Ana', 'Ben', 'Cy');
  const post = await share(ana);
  const own = await commentOn(ana, post);
  await commentOn(ben, post, { parentId: own.id });
  assert.deepEqual(await noticesOf(ana), ['reply']);

  await commentOn(cy, post, { parentId: (await commentOn(ben, post)).id });
  await share(cy, { repostOfId: post.id });
  assert.deepEqual(new Set(await noticesOf(ana)), new Set(['comment', 'reply', 'repost']));
  assert.deepEqual([await noticesOf(ben), await noticesOf(cy)], [['reply'], []]);

  await ana.delete(`/posts/${post.id}`);
  assert.deepEqual([await noticesOf(ana), await noticesOf(ben)], [[], []]);
});
