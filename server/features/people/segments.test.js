import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { geohashOf } from '../../../rules/geohash.js';
import { idsOf, walk } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

// Each test moves to a time of its own, which leaves the members of the others out of Active and New.
async function joinAt(time) {
  server.clock.set(time);
  return server.join('Member', { plan: 'lifetime' });
}

async function visitAt(time, member) {
  server.clock.set(time);
  await member.get('/me');
}

async function joinIn(approxGeohash) {
  const member = await server.join('Member');
  await member.patch('/me/profile', { showInNearby: true, approxGeohash });
  return member;
}

const byId = (listed, field) => Object.fromEntries(listed.items.map((item) => [item.id, item[field]]));

test('Active lists today, then this week, then this month, and drops those away for longer', async () => {
  await joinAt('2030-01-01T12:00Z');
  const month = await joinAt('2030-01-20T12:00Z');
  const week = await joinAt('2030-02-07T12:00Z');
  const today = await joinAt('2030-02-10T00:30Z');
  const viewer = await joinAt('2030-02-10T12:00Z');
  const { items } = await walk(viewer, '/members?segment=active');
  assert.deepEqual(
    items.map(({ id, activity }) => [id, activity]),
    [
      [today.id, 'today'],
      [week.id, 'this_week'],
      [month.id, 'this_month'],
    ],
  );
});

test('visits within a band change nothing in the answer, order and cursors included', async () => {
  const members = [];
  for (let count = 0; count < 5; count++) members.push(await joinAt('2031-03-04T08:00Z'));
  const viewer = await joinAt('2031-03-10T08:00Z');
  async function look() {
    server.clock.set('2031-03-10T23:00Z');
    return walk(viewer, '/members?segment=active');
  }

  const before = await look();
  assert.equal(new Set(idsOf(before)).size, 5);
  for (const [index, member] of members.entries()) await visitAt(`2031-03-0${9 - index}T10:00Z`, member);
  assert.deepEqual(await look(), before);

  for (const member of members) await visitAt('2031-03-10T01:00Z', member);
  const allToday = await look();
  assert.deepEqual(new Set(Object.values(byId(allToday, 'activity'))), new Set(['today']));
  for (const [index, member] of members.entries()) await visitAt(`2031-03-10T1${index}:00Z`, member);
  assert.deepEqual(await look(), allToday);
});

test('hidden activity leaves Active, and shows nowhere else', async () => {
  const [quiet, viewer] = [await joinAt('2032-01-01T12:00Z'), await joinAt('2032-01-01T13:00Z')];
  assert.deepEqual(byId(await viewer.get('/members?segment=active'), 'activity'), { [quiet.id]: 'today' });

  await quiet.patch('/me/profile', { showActivity: false });
  assert.deepEqual(idsOf(await viewer.get('/members?segment=active')), []);
  for (const query of ['segment=new', `q=${quiet.username}`]) {
    assert.deepEqual(byId(await viewer.get(`/members?${query}`), 'activity'), { [quiet.id]: null });
  }
  assert.equal((await viewer.get(`/members/${quiet.id}`)).activity, null);
});

test('New lists the last 30 days, newest first', async () => {
  const joined = [];
  for (const day of ['01-01', '01-20', '01-25', '02-01', '02-05']) joined.push(await joinAt(`2033-${day}T12:00Z`));
  const viewer = await joinAt('2033-02-10T12:00Z');
  assert.deepEqual(idsOf(await walk(viewer, '/members?segment=new')), idsOf({ items: joined.slice(1).reverse() }));
});

test('New’s cursor holds no time, and goes on after its last member blocks the viewer', async () => {
  const joined = [];
  for (const day of [1, 2, 3, 4]) joined.unshift(await joinAt(`2034-01-0${day}T12:00Z`));
  const viewer = await joinAt('2034-01-10T12:00Z');
  const { next } = await viewer.get('/members?segment=new&limit=2');
  assert.deepEqual(JSON.parse(Buffer.from(next, 'base64url')), [joined[0].id, joined[1].id]);

  await joined[1].put(`/blocks/${viewer.id}`);
  assert.deepEqual(idsOf(await viewer.get(`/members?segment=new&cursor=${next}`)), [joined[2].id, joined[3].id]);
});

test('Nearby lists coarse bands from the closest out, and no cell', async () => {
  const northOfBerlin = (km) => geohashOf({ lat: 52.52 + km / 111, lng: 13.4 });
  const members = [];
  for (const km of [900, 150, 40, 15, 4]) members.push(await joinIn(northOfBerlin(km)));
  const listed = await walk(await joinIn(northOfBerlin(0)), '/members?segment=nearby');

  assert.deepEqual(idsOf(listed), idsOf({ items: members.slice(1).reverse() }));
  assert.deepEqual(Object.values(byId(listed, 'distance')), ['close', 'short_trip', 'day_trip', 'region']);
  const cursors = listed.cursors.map((cursor) => cursor && Buffer.from(cursor, 'base64url').toString());
  assert.doesNotMatch(JSON.stringify([listed.items, cursors]), /u3\w{3}/);
});

test('moving between the cells of a band changes nothing in the answer', async () => {
  const members = [];
  for (let count = 0; count < 5; count++) members.push(await joinIn('ezs42'));
  const viewer = await joinIn('ezs42');
  const before = await walk(viewer, '/members?segment=nearby');
  assert.equal(new Set(idsOf(before)).size, 5);

  for (const [index, approxGeohash] of ['ezs49', 'ezefp', 'ezs43'].entries()) {
    await members[index].patch('/me/profile', { approxGeohash });
  }
  assert.deepEqual(await walk(viewer, '/members?segment=nearby'), before);
});

test('Nearby is off until switched on, works both ways, and switching off erases the area', async () => {
  const [local, newcomer] = [await joinIn('r3gx2'), await server.join('Newcomer')];
  const seenBy = async (viewer) => idsOf(await viewer.get('/members?segment=nearby'));
  await newcomer.patch('/me/profile', { approxGeohash: 'r3gx2' });
  assert.deepEqual([await seenBy(local), await seenBy(newcomer)], [[], []]);

  await newcomer.patch('/me/profile', { showInNearby: true, approxGeohash: 'r3gx2' });
  assert.deepEqual([await seenBy(local), await seenBy(newcomer)], [[newcomer.id], [local.id]]);

  await newcomer.patch('/me/profile', { showInNearby: false });
  assert.equal((await newcomer.patch('/me/profile', { showInNearby: true })).profile.approxGeohash, null);
  assert.deepEqual(await seenBy(local), []);
});

test('coordinates and finer geohashes are refused as a location', async () => {
  const member = await joinIn('gcpvj');
  const finer = [{ approxGeohash: 'gcpvj0' }, { approxGeohash: '51.5,-0.1' }, { lat: 51.5, lng: -0.12 }];
  for (const body of finer) assert.equal((await member.try.patch('/me/profile', body)).status, 400);
  assert.equal((await member.get('/me')).profile.approxGeohash, 'gcpvj');
});
