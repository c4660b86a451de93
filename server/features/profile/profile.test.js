import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

let newcomers = 0;
async function trySetup(changes) {
  const newcomer = await server.signIn(`newcomer${++newcomers}@example.com`);
  const { id: photoId } = await newcomer.upload(await plainPhoto());
  const setup = {
    displayName: 'Robin',
    username: `robin${newcomers}`,
    accountType: 'other',
    birthDate: '1990-01-01',
    bio: '',
    photoId,
    acceptGuidelines: true,
    ...changes,
  };
  return { newcomer, setup, ...(await newcomer.try.put('/me/profile', setup)) };
}

test('the gate leads from Setup to the Paywall to Home, on routes and the socket', async () => {
  const fresh = await server.signIn('fresh@example.com');
  assert.equal((await fresh.get('/me')).gate, 'setup');
  assert.equal((await fresh.try.get('/socket')).body.code, 'setup_required');

  const { newcomer, body } = await trySetup();
  assert.equal(body.gate, 'paywall');
  await assert.rejects(newcomer.connect(), /403/);

  const paid = await newcomer.post('/me/membership', { plan: 'weekly', receipt: 'sim_gate' });
  assert.equal(paid.gate, 'open');
  assert.equal(paid.profile.premium, true);
  const socket = await newcomer.connect();
  await newcomer.post('/auth/sign-out');
  assert.equal(await socket.closed, 4401);
});

test('18 today passes and 18 tomorrow does not', async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  assert.equal((await trySetup({ birthDate: '2009-03-10' })).body.profile.birthDate, '2009-03-10');
  assert.match((await trySetup({ birthDate: '2009-03-11' })).body.fields.birthDate, /18 or older/);
});

test('a birthday begins at the member’s own midnight', async () => {
  const statusAt = async (hours, birthDate) => (await trySetup({ birthDate, utcOffsetMinutes: hours * 60 })).status;
  server.clock.set('2027-03-10T12:00:00Z');
  assert.deepEqual([await statusAt(13, '2009-03-11'), await statusAt(13, '2009-03-12')], [200, 400]);
  assert.equal(await statusAt(48, '2009-03-12'), 400);
  server.clock.set('2027-03-11T02:00:00Z');
  assert.deepEqual([await statusAt(-8, '2009-03-10'), await statusAt(-8, '2009-03-11')], [200, 400]);
});

test('a moderator sees 18 for someone whose birthday has not yet reached UTC', async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  const moderator = await server.joinAsModerator();
  const { body: member } = await trySetup({ birthDate: '2009-03-11', utcOffsetMinutes: 13 * 60 });
  assert.equal((await moderator.get(`/moderation/members/${member.id}`)).age, 18);
});

test('one of two spellings of a username wins, and look-alikes are refused', async () => {
  const rivals = await Promise.all(['Sunny', 'sunny'].map((username) => trySetup({ username })));
  assert.deepEqual(rivals.map(({ status }) => status).sort(), [200, 409]);
  for (const username of ['ѕunny', 'sun\u200bny', '\u212Aite', 'Admin']) {
    assert.ok((await trySetup({ username })).body.fields.username, username);
  }
});

test('a bio counts emoji and line breaks as one character each', async () => {
  for (const unit of ['👩‍👩‍👧‍👦👩‍👩‍👧‍👦', 'a\r\n']) {
    const atLimit = `${unit.repeat(149)}ab`;
    assert.equal((await trySetup({ bio: atLimit })).status, 200);
    assert.equal((await trySetup({ bio: `${atLimit}c` })).body.fields.bio, 'Use at most 300 characters.');
  }
});

test('a refusal names each field at fault', async () => {
  const { status, body } = await trySetup({ displayName: 'x', photoId: undefined, colour: 'red' });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields).sort(), ['colour', 'displayName', 'photoId']);
});

test('account type is fixed once Setup succeeds', async () => {
  const { newcomer, setup } = await trySetup();
  assert.equal((await newcomer.try.put('/me/profile', setup)).status, 200);
  assert.ok((await newcomer.try.put('/me/profile', { ...setup, accountType: 'couple' })).body.fields.accountType);
});

test('a member at the Paywall can change privacy choices and nothing else', async () => {
  const { newcomer } = await trySetup();
  assert.equal((await newcomer.patch('/me/profile', { hideFromCouples: true })).profile.hideFromCouples, true);
  assert.equal((await newcomer.try.patch('/me/profile', { bio: 'Hello' })).body.code, 'membership_required');
});

test('only a 5-character geohash is kept, and only while Nearby is on', async () => {
  const member = await server.join();
  for (const change of [{ approxGeohash: 'u33db2' }, { lat: 52.5, lng: 13.4 }]) {
    assert.equal((await member.try.patch('/me/profile', change)).status, 400);
  }
  const geohashAfter = async (change) => (await member.patch('/me/profile', change)).profile.approxGeohash;
  assert.equal(await geohashAfter({ showInNearby: true, approxGeohash: 'u33db' }), 'u33db');
  assert.equal(await geohashAfter({ showInNearby: false }), null);
});

test('a profile photo reaches others only once approved', async () => {
  const [pending, approved] = [await server.join('Pat', { approved: false }), await server.join('Ash')];
  assert.equal((await pending.try.get(`/media/${pending.photoId}`)).status, 200);
  assert.equal((await approved.try.get(`/media/${pending.photoId}`)).status, 404);
  assert.equal((await pending.try.get(`/media/${approved.photoId}`)).status, 200);
  assert.equal((await server.visitor.try.get(`/media/${approved.photoId}`)).status, 401);
});
