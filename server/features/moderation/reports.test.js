import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { sql } from '../../platform/database/index.js';
import { chattingPair, joinConnected, say, textsOf } from '../../testing/chat.js';
import { decide, notificationKinds, publish, report, sanction, waitingAbout } from '../../testing/moderation.js';
import { plainPhoto } from '../../testing/pictures.js';
import { readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const [moderator, colleague] = [await server.joinAsModerator(), await server.joinAsModerator()];

const sees = async (member, post) => (await member.try.get(`/posts/${post.id}`)).status === 200;
const caseAbout = (member, reader = moderator) => waitingAbout(reader, 'reports', member);
const unreadIn = async (member, id) =>
  (await member.get('/conversations')).items.find((item) => item.id === id)?.unread ?? 0;

async function scene(fields) {
  const [author, reporter, onlooker] = [
    await server.join('Author'),
    await server.join('Reporter'),
    await server.join(),
  ];
  const { id: mediaId } = await author.upload(await plainPhoto());
  return {
    author,
    reporter,
    onlooker,
    mediaId,
    post: await publish(author, 'Buy my book', { mediaIds: [mediaId], ...fields }),
  };
}

test('reports on one item are grouped, hide it from their senders alone, and are answered together', async () => {
  const { author, reporter, onlooker, post } = await scene();
  const second = await server.join();
  const first = await report(reporter, 'post', post.id, 'spam', { note: 'Third time today.' });
  assert.equal((await report(reporter, 'post', post.id, 'spam')).id, first.id);
  const later = await report(second, 'post', post.id, 'solicitation');
  assert.deepEqual([await sees(reporter, post), await sees(onlooker, post)], [false, true]);

  const { targetId, snapshot, reports } = await caseAbout(author);
  assert.deepEqual([targetId, snapshot.text], [post.id, 'Buy my book']);
  assert.deepEqual(
    reports.map(({ reason, note }) => [reason, note]),
    [
      ['spam', 'Third time today.'],
      ['solicitation', ''],
    ],
  );

  await decide(moderator, 'reports', later, 'approve');
  assert.equal(await sees(onlooker, post), false);
  for (const member of [reporter, second]) assert.deepEqual(await notificationKinds(member), ['moderation_upheld']);
  const told = JSON.stringify([await author.get('/me/sanctions'), await author.get('/notifications')]);
  assert.match(told, /removal/);
  for (const secret of [reporter.id, reporter.username, 'Third time']) assert.ok(!told.includes(secret));
});

test('what never reached the reporter answers like an unknown id', async () => {
  const { author, reporter, post } = await scene({ audience: 'friends' });
  const { ana, id } = await chattingPair(server);
  const message = await say(ana.socket, id, 'Between us');
  const answer = async (targetType, targetId) =>
    (await reporter.try.post('/reports', { targetType, targetId, reason: 'minor', alsoBlock: true })).body;

  const unknown = await answer('post', randomUUID());
  assert.equal(unknown.code, 'not_found');
  assert.deepEqual([await answer('post', post.id), await answer('message', message.id)], [unknown, unknown]);
  assert.equal(await caseAbout(author), undefined);
  assert.deepEqual((await reporter.get('/blocks')).items, []);
});

test('reporting works at the Paywall and can also block, but not before Setup or against oneself', async () => {
  const [member, unpaid, fresh] = [
    await server.join(),
    await server.join('Una', { plan: null }),
    await server.signIn('fresh@example.com'),
  ];
  const reportBy = (reporter) =>
    reporter.try.post('/reports', { targetType: 'user', targetId: member.id, reason: 'other', alsoBlock: true });
  assert.equal((await reportBy(fresh)).body.code, 'setup_required');
  assert.equal((await reportBy(member)).body.code, 'invalid');
  assert.equal((await reportBy(unpaid)).status, 200);
  assert.deepEqual(
    (await unpaid.get('/blocks')).items.map(({ id }) => id),
    [member.id],
  );
});

test('abuse that its sender deleted, behind a block, can be reported and is shown in context', async () => {
  const { ana, ben, id } = await chattingPair(server);
  const abuse = await say(ben.socket, id, 'Something vile');
  await ben.delete(`/messages/${abuse.id}`);
  await ben.put(`/blocks/${ana.id}`);
  await report(ana, 'message', abuse.id, 'harassment');

  const { snapshot } = await caseAbout(ben);
  assert.equal(snapshot.text, 'Something vile');
  assert.deepEqual(
    snapshot.surrounding.map(({ authorName, text, reported }) => [authorName, text, reported]),
    [
      ['Ana', 'Hello', false],
      ['Ben', 'Something vile', true],
    ],
  );
});

test("a suspension hides the member's posts and takes their messages off the badge, until it is lifted", async () => {
  const { ana, ben, id } = await chattingPair(server);
  await say(ben.socket, id, 'Unread');
  const post = await publish(ben, 'Hello all');
  assert.equal(await unreadIn(ana, id), 1);
  await sanction(moderator, ben, 'suspend');
  assert.deepEqual([await unreadIn(ana, id), await sees(ana, post)], [0, false]);
  await moderator.post(`/moderation/members/${ben.id}/lift`, { reason: 'A mistake.' });
  assert.deepEqual([await textsOf(ana, id), await sees(ana, post)], [['Hello', 'Unread'], true]);
});

test('a report about a minor hides the item from everyone until it is rejected, and not a second time', async () => {
  const { author, reporter, onlooker, post, mediaId } = await scene();
  const filed = await report(reporter, 'post', post.id, 'minor');
  assert.deepEqual([await sees(onlooker, post), (await onlooker.try.get(`/media/${mediaId}`)).status], [false, 404]);
  assert.equal((await moderator.get('/moderation/reports')).items[0].id, filed.id);

  await decide(moderator, 'reports', filed, 'reject');
  assert.equal(await sees(onlooker, post), true);
  assert.deepEqual([await notificationKinds(reporter), await notificationKinds(author)], [['moderation_reviewed'], []]);
  await report(reporter, 'post', post.id, 'minor');
  assert.equal(await sees(onlooker, post), true);
});

test('a report that a member may be a minor hides their profile until it is decided', async () => {
  const { author, reporter, onlooker } = await scene();
  const filed = await report(reporter, 'user', author.id, 'minor');
  assert.equal((await onlooker.try.get(`/members/${author.id}`)).status, 404);
  await decide(moderator, 'reports', filed, 'reject');
  assert.equal((await onlooker.try.get(`/members/${author.id}`)).status, 200);
});

test('withdrawing the power to quarantine frees what only that member hid, and keeps the reports urgent', async () => {
  const { author, reporter, onlooker, post } = await scene();
  const [shared, later] = [await publish(author, 'Reported by two'), await publish(author, 'Reported later')];
  for (const { id } of [post, shared]) await report(reporter, 'post', id, 'minor');
  await report(await server.join(), 'post', shared.id, 'minor');

  await moderator.post(`/moderation/members/${reporter.id}/quarantine-power`, { allowed: false, reason: 'Misuse.' });
  await report(reporter, 'post', later.id, 'minor');
  assert.deepEqual(
    [await sees(onlooker, post), await sees(onlooker, shared), await sees(onlooker, later)],
    [true, false, true],
  );
  assert.equal((await caseAbout(author)).urgent, true);
});

test('rejecting a later report does not undo a removal, but restoring or an appeal does', async () => {
  for (const undo of ['restore', 'appeal']) {
    const { author, reporter, onlooker, post } = await scene();
    const second = await server.join();
    const filed = await report(reporter, 'post', post.id);
    await decide(moderator, 'reports', filed, 'approve');
    await decide(moderator, 'reports', await report(second, 'post', post.id, 'minor'), 'reject');
    assert.equal(await sees(onlooker, post), false);

    if (undo === 'restore') {
      await moderator.post(`/moderation/reports/${filed.id}/restore`, { reason: 'Harmless.' });
    } else {
      await author.post(`/me/sanctions/${(await author.get('/me/sanctions')).items[0].id}/appeal`, {
        text: 'Harmless.',
      });
      await decide(colleague, 'appeals', await waitingAbout(colleague, 'appeals', author), 'approve');
    }
    assert.equal(await sees(onlooker, post), true, undo);
    assert.equal((await author.get('/me/sanctions')).items[0].state, 'overturned');
  }
});

test('simultaneous reports make one case, and simultaneous decisions one sanction', async () => {
  const { author, reporter, onlooker, post } = await scene();
  await Promise.all([reporter, reporter, onlooker].map((member) => report(member, 'post', post.id)));
  const item = await caseAbout(author);
  assert.equal(item.reportCount, 2);
  const answers = await Promise.all([moderator, colleague].map((decider) => decide(decider, 'reports', item, 'warn')));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await author.get('/me/sanctions')).items.length, 1);
});

test('an upheld report can take down a profile photo and bio', async () => {
  const [member, reporter] = [await server.join('Fay', { bio: 'Call me' }), await server.join()];
  await decide(moderator, 'reports', await report(reporter, 'user', member.id, 'fake_profile'), 'approve', {
    removeContent: true,
  });
  const { gate, profile } = await member.get('/me');
  assert.deepEqual([gate, profile.bio, profile.photoStatus], ['setup', '', 'rejected']);
  assert.equal((await (await server.join()).try.get(`/media/${member.photoId}`)).status, 404);
});

test('evidence files show to moderators, but not to the one reported', async () => {
  const [reported, reporter] = [await server.joinAsModerator(), await server.join()];
  const { id: mediaId } = await reported.upload(await plainPhoto());
  const post = await publish(reported, '', { mediaIds: [mediaId] });
  await reported.delete(`/posts/${post.id}`);
  const statusFor = async (reader) => (await reader.try.get(`/media/${mediaId}`)).status;
  assert.equal(await statusFor(moderator), 404);
  await report(reporter, 'post', post.id);
  assert.deepEqual([await statusFor(moderator), await statusFor(reported), await statusFor(reporter)], [200, 404, 404]);
});

test('reported view-once media can be looked at repeatedly, and after its day is up', async () => {
  const [sender, reporter] = [await joinConnected(server), await server.join()];
  const { id: mediaId } = await sender.upload(await plainPhoto());
  await report(reporter, 'message', (await say(sender.socket, 'community', { mediaId, viewOnce: true })).id, 'sexual');
  const look = async () => (await moderator.try.get((await caseAbout(sender)).snapshot.media[0].url)).status;
  assert.deepEqual([await look(), await look()], [200, 200]);
  server.clock.advance({ days: 2 });
  await server.sweep();
  assert.equal(await look(), 200);
});

test('a reported story outlives its expiry and its author, until 90 days after the decision', async () => {
  const { author, reporter, post, mediaId } = await scene({ isStory: true });
  const filed = await report(reporter, 'story', post.id, 'sexual', { note: 'Look at this.' });
  await author.delete('/me');
  async function keptAfter(days) {
    server.clock.advance({ days });
    await server.sweep();
    await server.sweep();
    const listed = [
      ...(await readAll(moderator, '/moderation/reports')),
      ...(await readAll(moderator, '/moderation/decided-reports')),
    ];
    return [
      listed.find(({ id }) => id === filed.id)?.snapshot.text,
      (await moderator.try.get(`/media/${mediaId}`)).status,
    ];
  }

  assert.deepEqual(await keptAfter(60), ['Buy my book', 200]);
  assert.equal((await decide(moderator, 'reports', filed, 'approve')).status, 200);
  assert.deepEqual(await keptAfter(89), ['Buy my book', 200]);
  assert.deepEqual(await keptAfter(1), [undefined, 404]);
  assert.deepEqual(await server.db.row(sql`select snapshot, note from reports where id = ${filed.id}`), {
    snapshot: null,
    note: '',
  });
  assert.ok(!(await server.context.files.keys()).some((key) => key.includes(mediaId)));
});
