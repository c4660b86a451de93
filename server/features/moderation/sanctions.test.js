import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { decide, notificationKinds, report, sanction, waitingAbout } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const [moderator, onlooker] = [await server.joinAsModerator(), await server.join()];

const gateOf = async (member) => (await member.get('/me')).gate;
const sanctionsOf = async (member) => (await member.get('/me/sanctions')).items;

async function appealLatest(member, text = 'This was a misunderstanding.') {
  const [{ id }] = await sanctionsOf(member);
  return member.try.post(`/me/sanctions/${id}/appeal`, { text });
}

async function pass(duration) {
  server.clock.advance(duration);
  await server.sweep();
}

test('a warning reaches the member with its reason, and names no moderator', async () => {
  const member = await server.join();
  await sanction(moderator, member, 'warn', { reason: 'Keep comments kind.' });
  const sanctions = await sanctionsOf(member);
  assert.deepEqual(
    sanctions.map(({ kind, reason }) => [kind, reason]),
    [['warning', 'Keep comments kind.']],
  );
  assert.deepEqual(await notificationKinds(member), ['moderation_warning']);
  assert.ok(!JSON.stringify([sanctions, await member.get('/notifications')]).includes(moderator.id));
  assert.equal(await gateOf(member), 'open');
});

test('a suspension closes open sockets and routes at once, and hides the member', async () => {
  const member = await server.join();
  const socket = await member.connect();
  assert.equal((await onlooker.try.get(`/media/${member.photoId}`)).status, 200);
  await sanction(moderator, member, 'suspend');

  assert.equal(await socket.closed, 4403);
  assert.equal((await member.try.get('/me/verification')).body.code, 'suspended');
  assert.equal((await onlooker.try.get(`/media/${member.photoId}`)).status, 404);
  assert.equal((await report(member, 'user', onlooker.id)).state, 'open');
});

test('timed suspensions end with the last of them, and an open-ended one only when lifted', async () => {
  const [timed, openEnded] = [await server.join(), await server.join()];
  await sanction(moderator, timed, 'suspend', { days: 3 });
  await sanction(moderator, timed, 'suspend', { days: 1 });
  await sanction(moderator, openEnded, 'suspend');

  await pass({ days: 2, hours: 23 });
  assert.equal(await gateOf(timed), 'suspended');
  await pass({ hours: 1 });
  assert.deepEqual([await gateOf(timed), await gateOf(openEnded)], ['open', 'suspended']);

  const lift = () => moderator.try.post(`/moderation/members/${openEnded.id}/lift`, { reason: 'Talked it over.' });
  assert.equal((await lift()).body.status, 'active');
  assert.equal((await lift()).body.code, 'not_suspended');
  assert.equal((await sanctionsOf(openEnded))[0].state, 'lifted');
});

test('a served suspension ends at the member’s next call, and otherwise at the sweep', async () => {
  const [eager, absent] = [await server.join(), await server.join()];
  for (const member of [eager, absent]) await sanction(moderator, member, 'suspend', { days: 1 });
  const shows = async ({ id }) => (await onlooker.try.get(`/members/${id}`)).status === 200;

  server.clock.advance({ days: 1 });
  const atOnce = await Promise.all([1, 2, 3].map(async () => (await eager.try.get('/feed')).status));
  assert.deepEqual(atOnce, [200, 200, 200]);
  assert.deepEqual([(await sanctionsOf(eager))[0].state, await shows(eager)], ['served', true]);
  await server.sweep();
  assert.equal(await shows(absent), true);
});

test('a decision can be appealed once, by its member alone, and a retry is not a second appeal', async () => {
  const member = await server.join();
  await sanction(moderator, member, 'suspend');
  const [{ id }] = await sanctionsOf(member);
  assert.equal((await onlooker.try.post(`/me/sanctions/${id}/appeal`, { text: 'Mine.' })).status, 404);
  assert.deepEqual([(await appealLatest(member)).status, (await appealLatest(member)).status], [200, 200]);
  assert.equal((await appealLatest(member, 'One more thing.')).body.code, 'already_appealed');

  await decide(moderator, 'appeals', await waitingAbout(moderator, 'appeals', member), 'reject', {
    reason: 'It stands.',
  });
  assert.equal((await appealLatest(member)).body.code, 'already_appealed');
  assert.equal((await sanctionsOf(member))[0].appeal.answer, 'It stands.');
  assert.equal(await gateOf(member), 'suspended');
});

test('an appeal goes to a different moderator where there is one, and approving it lets the member back in', async () => {
  const member = await server.join();
  await sanction(moderator, member, 'suspend');
  await appealLatest(member);
  const item = await waitingAbout(moderator, 'appeals', member);

  const colleague = await server.joinAsModerator();
  assert.equal(await waitingAbout(moderator, 'appeals', member), undefined);
  assert.equal((await decide(moderator, 'appeals', item, 'reject')).status, 409);
  assert.equal((await decide(colleague, 'appeals', item, 'approve')).status, 200);
  assert.equal(await gateOf(member), 'open');
  assert.equal((await moderator.get(`/moderation/members/${member.id}`)).history.suspensions, 0);
});

test('moderators cannot hear their own appeal or act on themselves', async () => {
  const warned = await server.joinAsModerator();
  await sanction(moderator, warned, 'warn');
  await appealLatest(warned);
  assert.equal(await waitingAbout(warned, 'appeals', warned), undefined);
  const grant = (granter) =>
    granter.try.post(`/moderation/members/${warned.id}/membership`, { plan: 'lifetime', reason: 'Thanks.' });
  assert.equal((await grant(warned)).status, 404);
  assert.equal((await grant(moderator)).body.membership.plan, 'lifetime');
});

test('deleting and signing up again does not escape a suspension, even after the purge', async () => {
  const [suspended, served, innocent] = [await server.join(), await server.join(), await server.join()];
  await sanction(moderator, suspended, 'suspend');
  await sanction(moderator, served, 'suspend', { days: 7 });
  for (const member of [suspended, served, innocent]) await member.delete('/me');
  await pass({ days: 31 });

  const gateOnReturn = async ({ email }) => gateOf(await server.signIn(email));
  assert.deepEqual([await gateOnReturn(served), await gateOnReturn(innocent)], ['setup', 'setup']);
  const returned = await server.signIn(suspended.email);
  assert.equal(await gateOf(returned), 'suspended');
  await returned.delete('/me');
  assert.equal(await gateOnReturn(suspended), 'suspended');
});

test('deleting before the report is decided does not escape its suspension', async () => {
  const member = await server.join();
  const filed = await report(onlooker, 'user', member.id, 'harassment');
  await member.delete('/me');
  assert.equal((await decide(moderator, 'reports', filed, 'suspend', { days: 30 })).status, 200);

  const returned = await server.signIn(member.email);
  assert.equal(await gateOf(returned), 'suspended');
  await pass({ days: 30 });
  assert.equal(await gateOf(returned), 'setup');
});

test('nor does signing up again before the report is decided', async () => {
  const member = await server.join();
  const filed = await report(onlooker, 'user', member.id, 'harassment');
  await member.delete('/me');
  const returned = await server.signIn(member.email);
  assert.equal(await gateOf(returned), 'setup');
  await decide(moderator, 'reports', filed, 'suspend');
  assert.equal(await gateOf(returned), 'suspended');
});
