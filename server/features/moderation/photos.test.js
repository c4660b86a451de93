import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { decide, notificationKinds, requestVerification, sanction, waitingAbout } from '../../testing/moderation.js';
import { plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const [moderator, colleague, onlooker] = [
  await server.joinAsModerator(),
  await server.joinAsModerator(),
  await server.join(),
];

const statusOf = async (client, mediaId) => (await client.try.get(`/media/${mediaId}`)).status;
const profileOf = async (member) => (await member.get('/me')).profile;

async function isErased(mediaId) {
  await server.sweep();
  return !(await server.context.files.keys()).some((key) => key.includes(mediaId));
}

async function changePhoto(member) {
  const { id: photoId } = await member.upload(await plainPhoto());
  await member.patch('/me/profile', { photoId });
  return photoId;
}

async function joinVerified() {
  const member = await server.join();
  await requestVerification(member);
  await decide(moderator, 'verifications', await waitingAbout(moderator, 'verifications', member), 'approve');
  return member;
}

test('a pending photo shows to a moderator despite a block, and to members once approved', async () => {
  const member = await server.join('Pat', { approved: false, hideFromOthers: true, accountType: 'couple' });
  const couple = await server.join('Cal', { accountType: 'couple' });
  await member.put(`/blocks/${moderator.id}`);
  assert.deepEqual([await statusOf(moderator, member.photoId), await statusOf(couple, member.photoId)], [200, 404]);

  await decide(moderator, 'photos', await waitingAbout(moderator, 'photos', member), 'approve', { reason: undefined });
  assert.equal(await statusOf(couple, member.photoId), 200);
  assert.equal(await waitingAbout(moderator, 'photos', member), undefined);
});

test('a rejected photo leads back to Setup with the reason, and closes the socket', async () => {
  const member = await server.join('Pat', { approved: false });
  const socket = await member.connect();
  const item = await waitingAbout(moderator, 'photos', member);
  assert.equal(
    (await decide(moderator, 'photos', item, 'reject', { reason: ' ' })).body.fields.reason,
    'Give a reason.',
  );
  await decide(moderator, 'photos', item, 'reject', { reason: 'No face.' });

  const { status, gate, profile } = await member.get('/me');
  assert.deepEqual([status, gate, profile.photoRejection], ['pending_photo', 'setup', 'No face.']);
  assert.equal(await socket.closed, 4403);
  assert.ok(await isErased(member.photoId));
});

test('a suspension over a photo ends in Setup, not at Home', async () => {
  const member = await server.join('Pat', { approved: false });
  await decide(moderator, 'photos', await waitingAbout(moderator, 'photos', member), 'suspend');
  assert.equal((await member.get('/me')).gate, 'suspended');
  await moderator.post(`/moderation/members/${member.id}/lift`, { reason: 'Enough.' });
  assert.equal((await member.get('/me')).gate, 'setup');
});

test('a photo swapped in after the moderator looked is not approved', async () => {
  const member = await server.join('Pat', { approved: false });
  const seen = await waitingAbout(moderator, 'photos', member);
  await changePhoto(member);
  assert.equal((await decide(moderator, 'photos', seen, 'approve')).body.code, 'photo_changed');
  assert.equal((await profileOf(member)).photoStatus, 'pending');
});

test('of two moderators who decide one photo at once, one is refused', async () => {
  const member = await server.join('Pat', { approved: false });
  const item = await waitingAbout(moderator, 'photos', member);
  const answers = await Promise.all([
    decide(moderator, 'photos', item, 'approve'),
    decide(colleague, 'photos', item, 'reject'),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("a moderator's own photo goes to a colleague", async () => {
  await changePhoto(moderator);
  const item = await waitingAbout(colleague, 'photos', moderator);
  assert.equal(await waitingAbout(moderator, 'photos', moderator), undefined);
  assert.equal((await decide(moderator, 'photos', item, 'approve')).status, 409);
  assert.equal((await decide(colleague, 'photos', item, 'approve')).status, 200);
});

test('a new photo keeps the badge only if confirmed as the same person, and the old file goes', async () => {
  for (const samePerson of [true, false, undefined]) {
    const member = await joinVerified();
    await changePhoto(member);
    await decide(moderator, 'photos', await waitingAbout(moderator, 'photos', member), 'approve', { samePerson });
    assert.equal((await profileOf(member)).verified, samePerson === true);
    assert.ok(await isErased(member.photoId));
  }
});

test('confirming the same person does not verify someone who never was', async () => {
  const member = await server.join('Pat', { approved: false });
  await decide(moderator, 'photos', await waitingAbout(moderator, 'photos', member), 'approve', { samePerson: true });
  assert.equal((await profileOf(member)).verified, false);
});

test('only moderators see a selfie, and either decision erases it', async () => {
  for (const [action, state] of [
    ['approve', 'verified'],
    ['reject', 'rejected'],
  ]) {
    const member = await server.join();
    const selfieId = await requestVerification(member);
    assert.deepEqual([await statusOf(moderator, selfieId), await statusOf(onlooker, selfieId)], [200, 404]);
    assert.equal(await isErased(selfieId), false);

    await decide(moderator, 'verifications', await waitingAbout(moderator, 'verifications', member), action);
    assert.equal(await statusOf(moderator, selfieId), 404);
    assert.ok(await isErased(selfieId));
    assert.equal((await member.get('/me/verification')).state, state);
    assert.equal((await profileOf(member)).verified, action === 'approve');
    assert.match((await notificationKinds(member))[0], /^moderation_verification/);
  }
});

test('the pose cannot be drawn again, and a picture from before it is refused', async () => {
  const member = await server.join();
  const { id: mediaId } = await member.upload(await plainPhoto());
  assert.equal((await member.try.put('/me/verification/selfie', { mediaId })).body.code, 'no_pose');

  const poses = new Set();
  for (let draw = 0; draw < 8; draw++) poses.add((await member.post('/me/verification')).pose);
  assert.equal(poses.size, 1);
  assert.match((await member.try.put('/me/verification/selfie', { mediaId })).body.fields.mediaId, /after/);
  await requestVerification(member);
  assert.ok(poses.has((await waitingAbout(moderator, 'verifications', member)).pose));
});

test('verification waits for an approved photo, and is refused if that changes under the moderator', async () => {
  const unapproved = await server.join('Pat', { approved: false });
  assert.equal((await unapproved.try.post('/me/verification')).body.code, 'photo_not_approved');

  const member = await server.join();
  await requestVerification(member);
  const seen = await waitingAbout(moderator, 'verifications', member);
  await changePhoto(member);
  await decide(colleague, 'photos', await waitingAbout(colleague, 'photos', member), 'approve');
  assert.equal((await decide(moderator, 'verifications', seen, 'approve')).body.code, 'photo_changed');
});

test("a suspended member's photo leaves the queue", async () => {
  const member = await server.join('Pat', { approved: false });
  await sanction(moderator, member, 'suspend');
  assert.equal(await waitingAbout(moderator, 'photos', member), undefined);
});
