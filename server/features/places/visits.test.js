import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { dropInExpiry } from '../../../rules/dropIns.js';
import { readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.joinAsModerator();
const [robin, sam] = [await server.join('Robin'), await server.join('Sam')];

const lake = { name: 'Lake', type: 'beach', lat: 52.44, lng: 13.17 };
const newPlace = async () => `/places/${(await moderator.post('/places', lake)).id}`;
const membersAt = async (viewer, list) => (await readAll(viewer, list, 2)).map(({ userId }) => userId);
async function ratingOf(place) {
  const { ratingAvg, ratingCount } = await sam.get(place);
  return [ratingAvg, ratingCount];
}

test("drop-ins end by the place's calendar", () => {
  for (const [when, now, zone, end] of [
    ['now', '2027-03-28T00:30Z', 'Europe/Berlin', '2027-03-28T06:30Z'],
    ['today', '2027-07-10T13:00Z', 'Pacific/Auckland', '2027-07-11T12:00Z'],
    ['today', '2027-09-04T15:00Z', 'America/Santiago', '2027-09-05T04:00Z'],
    ['weekend', '2027-07-11T21:59Z', 'Europe/Berlin', '2027-07-11T22:00Z'],
    ['weekend', '2027-07-11T22:00Z', 'Europe/Berlin', '2027-07-18T22:00Z'],
    ['weekend', '2027-07-12T05:00Z', 'Pacific/Honolulu', '2027-07-12T10:00Z'],
  ]) {
    assert.deepEqual(dropInExpiry(when, new Date(now), zone), new Date(end), `${when} at ${now} in ${zone}`);
  }
});

test('blocks and hide rules hold in drop-ins and comments', async () => {
  const place = await newPlace();
  const couple = await server.join('Couple', { accountType: 'couple' });
  const [hiding, blocking] = [await server.join('Hiding', { hideFromCouples: true }), await server.join('Blocking')];
  await blocking.put(`/blocks/${couple.id}`);
  for (const member of [robin, hiding, blocking]) {
    await member.put(`${place}/drop-in`, { when: 'now' });
    await member.post(`${place}/comments`, { clientId: 'seen', text: 'Calm today' });
  }
  const oldestFirst = [robin.id, hiding.id, blocking.id];
  for (const [list, everyone] of Object.entries({ 'drop-ins': oldestFirst, comments: oldestFirst.toReversed() })) {
    assert.deepEqual(await membersAt(sam, `${place}/${list}`), everyone);
    assert.deepEqual(await membersAt(couple, `${place}/${list}`), [robin.id]);
  }
});

test('the drop-ins’ cursor holds only what the page shows', async () => {
  const place = await newPlace();
  for (const member of [robin, sam]) await member.put(`${place}/drop-in`, { when: 'weekend' });
  const { items, next } = await sam.get(`${place}/drop-ins?limit=1`);
  assert.deepEqual(JSON.parse(Buffer.from(next, 'base64url')), [items[0].expiresAt, items[0].id]);
  assert.equal((await readAll(sam, `${place}/drop-ins`, 1)).length, 2);
});

test('ratings given at once all count, and one goes with its account', async () => {
  const place = await newPlace();
  const raters = [];
  for (let count = 0; count < 5; count++) raters.push(await server.join('Rater'));
  await Promise.all([...raters, ...raters].map((rater, at) => rater.put(`${place}/rating`, { rating: (at % 5) + 1 })));
  assert.deepEqual(await ratingOf(place), [3, 5]);
  await raters[0].delete('/me');
  assert.deepEqual(await ratingOf(place), [3.5, 4]);
});

test('words that were edited away stay reportable for 30 days', async () => {
  const place = await newPlace();
  const { id } = await robin.put(`${place}/rating`, { rating: 1, text: 'Something unkind' });
  await robin.put(`${place}/rating`, { rating: 1, text: 'Not for me' });
  const report = (member) =>
    member.try.post('/reports', { targetType: 'place_comment', targetId: id, reason: 'other' });
  assert.equal((await report(sam)).status, 200);
  assert.match(JSON.stringify(await moderator.get('/moderation/reports')), /Something unkind/);
  server.clock.advance({ days: 31 });
  assert.equal((await report(await server.join('Late'))).status, 404);
});
