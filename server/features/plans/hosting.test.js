import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { planForm } from '../../../rules/plans.js';
import { fromWallClock, toWallClock } from '../../../rules/wallClock.js';
import { startServer } from '../../app.js';
import { readConfig } from '../../config.js';
import { befriend } from '../../testing/chat.js';
import {
  BERLIN_LAKE,
  guestNames,
  makeCohost,
  noticesOf,
  preparePlans,
  refusal,
  statusOf,
} from '../../testing/plans.js';
import { readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
server.clock.set('2027-03-17T09:00:00Z');
const { moderator, place, inHours, draft, hostPlan } = await preparePlans(server);
const [host, ana, ben, cleo] = await server.joinAll('Hana', 'Ana', 'Ben', 'Cleo');
const BERLIN = 'Europe/Berlin';

test('a reading of the place’s clocks is one instant, even where they skip or repeat', () => {
  const resolve = (date, time, zone = BERLIN) => fromWallClock({ date, time }, zone)?.toISOString();
  assert.equal(resolve('2027-07-10', '14:00'), '2027-07-10T12:00:00.000Z');
  assert.equal(resolve('2027-03-28', '02:30'), undefined);
  assert.equal(resolve('2027-10-31', '02:30'), '2027-10-31T00:30:00.000Z');
  assert.equal(resolve('2027-10-03', '02:15', 'Australia/Lord_Howe'), undefined);
  assert.equal(resolve('2027-01-01', '00:00', 'Pacific/Kiritimati'), '2026-12-31T10:00:00.000Z');
  assert.deepEqual(toWallClock('2027-07-09T22:05:00Z', BERLIN), { date: '2027-07-10', time: '00:05' });
});

test('the form turns the place’s times into the body, and refuses a time that the clocks skip', async (t) => {
  const plan = await hostPlan(host);
  const typed = (date, time) => ({
    ...plan,
    meetingPoint: '',
    capacity: ' 4 ',
    startsAt: { date, time },
    endsAt: { date, time: '18:00' },
  });
  t.mock.timers.enable({ apis: ['Date'], now: server.clock.now() });
  const body = planForm().parse(typed('2027-07-10', '14:00'));
  const [skipped] = planForm().safeParse(typed('2027-03-28', '02:30')).error.issues;
  t.mock.timers.reset();

  const made = await host.post('/plans', body);
  assert.deepEqual([made.startsAt, made.place.timeZone, made.capacity], ['2027-07-10T12:00:00.000Z', BERLIN, 4]);
  assert.deepEqual(skipped.path, ['startsAt']);
  assert.match(skipped.message, /clocks go forward/);
});

test('a plan needs a published place and sensible times, and a retry makes no second one', async () => {
  for (const [field, fields] of [
    ['startsAt', { startsAt: inHours(-1) }],
    ['startsAt', { startsAt: '0000-01-01T00:00:00Z' }],
    ['startsAt', { startsAt: '2099-01-01T00:00:00Z', endsAt: '2099-01-01T01:00:00Z' }],
    ['endsAt', { endsAt: inHours(71) }],
    ['endsAt', { endsAt: inHours(24 * 40) }],
    ['capacity', { capacity: 0 }],
    ['title', { title: ' ' }],
  ]) {
    assert.deepEqual(Object.keys((await host.try.post('/plans', draft(fields))).body.fields), [field]);
  }
  const suggested = await ana.post('/places', {
    name: 'A cove',
    type: 'beach',
    description: 'Past the pines.',
    countryCode: 'DE',
  });
  assert.equal((await ana.try.post('/plans', draft({ placeId: suggested.id }))).status, 404);

  const [one, other] = await Promise.all([1, 2].map(() => host.post('/plans', draft({ clientId: 'same' }))));
  assert.equal(one.id, other.id);
  assert.deepEqual([one.myStatus, one.audience, one.photoRule, one.attendeeCount], ['host', 'members', 'none', 0]);
});

test('a repeat keeps the local hour across a clock change, and takes no guests along', async () => {
  const plan = await hostPlan(host, { startsAt: '2027-03-27T13:00:00Z', endsAt: '2027-03-28T08:00:00Z', capacity: 3 }, [
    ana,
  ]);
  const repeat = () => host.post(`${plan.path}/repeat`, { clientId: 'again', dates: ['2027-04-03'] });
  const [copy] = (await repeat()).items;
  assert.deepEqual(
    [copy.startsAt, copy.endsAt, copy.capacity, copy.attendeeCount],
    ['2027-04-03T12:00:00.000Z', '2027-04-04T08:00:00.000Z', 3, 0],
  );
  assert.equal((await repeat()).items[0].id, copy.id);
  assert.equal((await ana.try.post(`${plan.path}/repeat`, { dates: ['2027-04-03'] })).status, 403);

  const night = await hostPlan(cleo, { startsAt: '2027-03-21T01:30:00Z', endsAt: '2027-03-21T05:00:00Z' });
  const refused = await cleo.try.post(`${night.path}/repeat`, { dates: ['2027-03-25', '2027-03-28'] });
  assert.match(refused.body.fields.dates, /clocks go forward/);
  assert.equal((await cleo.get('/me/plans')).items.length, 1);
});

test('an edit tells those it concerns, promotes when there is room, and cannot unseat anyone', async () => {
  const plan = await hostPlan(host, { capacity: 1 }, [ana, ben, cleo]);
  await host.patch(plan.path, { title: 'Late swim', startsAt: plan.startsAt });
  await host.patch(plan.path, { meetingPoint: 'By the kiosk' });
  await host.patch(plan.path, { startsAt: inHours(73) });
  await host.patch(plan.path, { capacity: 2 });
  assert.deepEqual(await noticesOf(ana, plan), ['plan_meeting_point_changed', 'plan_time_changed']);
  assert.deepEqual(await noticesOf(ben, plan), ['plan_time_changed', 'plan_promoted']);
  assert.equal(await statusOf(cleo, plan), 'waiting');
  assert.equal((await ana.get(`/conversations/${plan.id}`)).title, 'Late swim');

  assert.deepEqual(refusal(await host.try.patch(plan.path, { capacity: 1 })), [409, 'capacity_too_low']);
  assert.equal((await host.try.patch(plan.path, { startsAt: inHours(-1) })).status, 400);
  assert.equal((await ana.try.patch(plan.path, { title: 'Mine now' })).status, 403);
});

test('cancelling tells each active attendee once, and later joins fail', async () => {
  const plan = await hostPlan(host, {}, [ana, ben]);
  await ben.delete(`${plan.path}/attendance`);
  assert.equal((await ana.try.post(`${plan.path}/cancel`)).status, 403);
  await Promise.all([1, 2].map(() => host.post(`${plan.path}/cancel`, { reason: 'Storm warning' })));

  assert.deepEqual(await noticesOf(ana, plan), ['plan_cancelled']);
  assert.deepEqual(await noticesOf(ben, plan), []);
  assert.equal((await ana.get(plan.path)).cancelReason, 'Storm warning');
  for (const way of ['attendance', 'waitlist']) {
    assert.deepEqual(refusal(await cleo.try.put(`${plan.path}/${way}`)), [409, 'plan_cancelled']);
  }
  assert.ok(!(await readAll(cleo, '/plans')).some(({ id }) => id === plan.id));
});

test('a co-host must accept, frees their seat, and takes over when the lead leaves', async () => {
  const plan = await hostPlan(host, { capacity: 1 }, [ana, ben]);
  assert.deepEqual(refusal(await host.try.delete(`${plan.path}/attendance`)), [409, 'only_host']);
  assert.equal((await ana.try.put(`${plan.path}/hosting`)).status, 403);
  assert.equal((await host.try.put(`${plan.path}/invitations/${cleo.id}`, { role: 'cohost' })).status, 404);
  await host.put(`${plan.path}/invitations/${ana.id}`, { role: 'cohost' });
  assert.equal((await ana.try.patch(plan.path, { bring: 'A towel' })).status, 403);

  await ana.put(`${plan.path}/hosting`);
  await ana.patch(plan.path, { bring: 'A towel' });
  assert.deepEqual(await guestNames(ana, plan), ['Ben']);
  assert.equal((await ana.try.delete(`${plan.path}/hosts/${host.id}`)).status, 403);

  await host.delete(`${plan.path}/attendance`);
  assert.equal((await ben.get(plan.path)).hostId, ana.id);
  await makeCohost(ana, plan, ben);
  await ana.delete(`${plan.path}/hosts/${ben.id}`);
  assert.equal(await statusOf(ben, plan), 'none');
});

test('a host invites friends only, once each, and the invitation shows among their plans', async () => {
  const [lead, friend] = await server.joinAll('Lead', 'Zoë');
  await befriend(lead, friend);
  const plan = await hostPlan(lead);
  assert.equal((await lead.try.put(`${plan.path}/invitations/${ana.id}`)).status, 404);
  for (let times = 0; times < 2; times++) await lead.put(`${plan.path}/invitations/${friend.id}`);
  assert.deepEqual(await noticesOf(friend, plan), ['plan_invitation']);
  assert.equal((await lead.get(`${plan.path}/invitees?q=zoe`)).items[0].invitation, 'guest');
  assert.equal((await friend.get('/me/plans')).items[0].invitation, 'guest');
  await friend.delete(`${plan.path}/invitation`);
  assert.deepEqual((await friend.get('/me/plans')).items, []);
});

test('the list filters by the place’s weekend, newcomers and friends, and pages by date', async () => {
  const { id: placeId } = await moderator.post('/places', { ...BERLIN_LAKE, name: 'Second lawn' });
  const [viewer, friend] = await server.joinAll('Vera', 'Fritz');
  await befriend(viewer, friend);
  const at = (title, startsAt, fields, guests) =>
    hostPlan(
      host,
      { placeId, title, startsAt, endsAt: new Date(Date.parse(startsAt) + 1200_000).toISOString(), ...fields },
      guests,
    );
  await at('Monday', '2027-03-21T23:10:00Z', {}, [friend]);
  await at('Saturday', '2027-03-19T23:10:00Z');
  await at('Friday', '2027-03-19T22:10:00Z', { newcomerFriendly: true });

  const titles = async (filter) =>
    (await readAll(viewer, `/plans?placeId=${placeId}&${filter}`, 1)).map(({ title }) => title);
  assert.deepEqual(await titles('weekend=false'), ['Friday', 'Saturday', 'Monday']);
  assert.deepEqual(await titles('weekend=true'), ['Saturday']);
  assert.deepEqual(await titles('newcomerFriendly=true'), ['Friday']);
  assert.deepEqual(await titles('friendsGoing=true'), ['Monday']);
  const { friendsGoing } = (await viewer.get(`/plans?placeId=${placeId}`)).items[2];
  assert.deepEqual([friendsGoing.count, friendsGoing.faces[0].id], [1, friend.id]);
});

test('the weekend begins first where clocks are 14 hours ahead', async () => {
  const { id: placeId, timeZone } = await moderator.post('/places', { ...BERLIN_LAKE, lat: 1.87, lng: -157.4 });
  assert.equal(timeZone, 'Pacific/Kiritimati');
  const endingAt = (title, endsAt) => hostPlan(host, { placeId, title, startsAt: '2027-03-19T09:00:00Z', endsAt });
  await endingAt('Until midnight', '2027-03-19T10:00:00Z');
  await endingAt('Past midnight', '2027-03-19T10:01:00Z');
  const { items } = await ana.get(`/plans?placeId=${placeId}&weekend=true`);
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Past midnight'],
  );
});

test('a card counts every friend who is going, and shows the first three', async () => {
  const [viewer, ...friends] = await server.joinAll('Vera', 'One', 'Two', 'Three', 'Four');
  for (const friend of friends) await befriend(viewer, friend);
  const plan = await hostPlan(host, {}, [ana, ...friends]);
  const { count, faces } = (await viewer.get(plan.path)).friendsGoing;
  assert.deepEqual([count, faces.map((face) => face.displayName)], [4, ['One', 'Two', 'Three']]);
});

test('each reminder is sent once across restarts and servers, and follows a new time', async (t) => {
  const plan = await hostPlan(host, { capacity: 1 }, [ana, ben]);
  // The embedded store admits one server, so there the one server races with itself.
  const second = server.settings.DATABASE_URL
    ? await startServer(readConfig({ ...server.settings, PORT: '0' }, { local: true }), {
        clock: server.clock,
        jobs: false,
      })
    : null;
  t.after(() => second?.stop());
  async function afterHours(hours) {
    server.clock.advance({ hours });
    await Promise.all([server, second ?? server].map((each) => each.sweep()));
    return noticesOf(ana, plan);
  }

  assert.deepEqual(await afterHours(47), []);
  assert.deepEqual(await afterHours(2), ['plan_reminder_day']);
  await server.restart();
  assert.deepEqual(await afterHours(1), ['plan_reminder_day']);
  await host.patch(plan.path, { startsAt: inHours(10), endsAt: inHours(12) });
  assert.deepEqual((await afterHours(9)).slice(1), ['plan_time_changed', 'plan_reminder_soon']);
  await server.restart();
  assert.deepEqual((await afterHours(4)).slice(2), ['plan_reminder_soon', 'plan_ended']);
  assert.deepEqual(await noticesOf(ben, plan), ['plan_time_changed']);
});

test('afterwards a plan is past, is counted on profiles, and turns a concern into a report', async () => {
  const [lead, guest, shy] = await server.joinAll('Lead', 'Gus', 'Shy');
  const plan = await hostPlan(lead, {}, [guest]);
  await shy.put(`${plan.path}/attendance`, { unlisted: true });
  assert.equal((await guest.try.post(`${plan.path}/all-well`)).status, 403);
  server.clock.advance({ hours: 77 });

  assert.deepEqual(refusal(await ana.try.put(`${plan.path}/attendance`)), [409, 'plan_ended']);
  assert.deepEqual((await guest.get('/me/plans')).items, []);
  assert.equal((await guest.get('/me/plans?when=past')).items[0].id, plan.id);
  assert.equal((await ana.get(`/plans?when=past&placeId=${place.id}`)).items[0].id, plan.id);
  assert.deepEqual((await ana.get(`/members/${lead.id}`)).planCounts, { hosted: 1, attended: 0 });
  assert.deepEqual((await ana.get(`/members/${guest.id}`)).planCounts, { hosted: 0, attended: 1 });
  const companions = (await guest.get(`${plan.path}/companions`)).items;
  assert.deepEqual(
    companions.map(({ id, relation }) => [id, relation.friend]),
    [[lead.id, 'none']],
  );
  assert.equal((await ana.try.get(`${plan.path}/companions`)).status, 403);

  await shy.post(`${plan.path}/all-well`);
  assert.deepEqual([(await shy.get(plan.path)).allWell, (await lead.get(plan.path)).allWell], [true, null]);
  await lead.post(`${plan.path}/concern`, { note: 'Took photos.', aboutId: guest.id });
  await guest.post(`${plan.path}/concern`, { note: 'Not as described.' });
  const reported = (await readAll(moderator, '/moderation/reports')).map(({ targetId }) => targetId);
  assert.deepEqual(reported.sort(), [guest.id, plan.id].sort());
});
