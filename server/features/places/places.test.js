import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { PLACE_TYPES } from '../../../rules/places.js';
import { uploadPhoto, write } from '../../testing/feed.js';
import { decide, report } from '../../testing/moderation.js';
import { idsIn, readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
server.clock.set('2027-03-28T08:00:00Z');
const moderator = await server.joinAsModerator();
const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];

async function addPlace() {
  const place = await moderator.post('/places', { name: 'Lake', type: 'beach', lat: 52.44, lng: 13.17 });
  return { ...place, path: `/places/${place.id}` };
}

test('the starter directory is loaded once, with every type', async () => {
  const { columns } = await ana.get('/places/index');
  assert.ok(columns.id.length >= 150 && new Set(columns.countryCode).size >= 25);
  assert.deepEqual(new Set(columns.type), new Set(PLACE_TYPES));
  assert.equal((await ana.get(`/places/${columns.id[0]}`)).confirmed, false);

  await moderator.delete(`/places/${columns.id[0]}`);
  await server.restart();
  assert.deepEqual((await ana.get('/places/index')).columns.id, columns.id.slice(1));
});

test('drop-ins expire by the clock of the place, and a new one replaces the old', async () => {
  const { path, timeZone, countryCode } = await addPlace();
  assert.deepEqual([timeZone, countryCode], ['Europe/Berlin', 'DE']);
  const expiryOf = async (when) => (await ana.put(`${path}/drop-in`, { when })).expiresAt;
  // The clocks go forward on this Sunday.
  assert.equal(await expiryOf('today'), '2027-03-28T22:00:00.000Z');
  assert.equal(await expiryOf('weekend'), '2027-03-28T22:00:00.000Z');
  server.clock.set('2027-03-30T08:00:00Z');
  assert.equal(await expiryOf('weekend'), '2027-04-04T22:00:00.000Z');
  assert.match(await expiryOf('now'), /^2027-03-30T14:00/);

  assert.deepEqual(
    (await ben.get(`${path}/drop-ins`)).items.map(({ when }) => when),
    ['now'],
  );
  await ana.delete(`${path}/drop-in`);
  assert.deepEqual((await ben.get(`${path}/drop-ins`)).items, []);
});

test('each member has one rating, and the average follows every change', async () => {
  const { path } = await addPlace();
  const average = async () => {
    const { ratingAvg, ratingCount } = await ana.get(path);
    return [ratingAvg, ratingCount];
  };
  await Promise.all([ana.put(`${path}/rating`, { rating: 5 }), ben.put(`${path}/rating`, { rating: 2 })]);
  assert.deepEqual(await average(), [3.5, 2]);
  const { id } = await ben.put(`${path}/rating`, { rating: 4, text: 'Better today' });
  assert.deepEqual(await average(), [4.5, 2]);

  assert.equal((await ana.try.delete(`${path}/comments/${id}`)).status, 404);
  await ben.delete(`${path}/comments/${id}`);
  assert.deepEqual(await average(), [5, 1]);
});

test('a repeated comment is stored once', async () => {
  const { path } = await addPlace();
  const comment = { clientId: 'once', text: 'Bring shade' };
  assert.equal((await ana.post(`${path}/comments`, comment)).id, (await ana.post(`${path}/comments`, comment)).id);
  assert.equal((await ben.get(`${path}/comments`)).items.length, 1);
});

test('a suggestion carries no point, and shows once a moderator has set one and approved', async () => {
  const suggestion = { name: 'Cove', type: 'beach', countryCode: 'PT', description: 'South of town' };
  assert.ok((await ana.try.post('/places', { ...suggestion, lat: 37.1, lng: -8.6 })).body.fields.lat);
  const { id, status } = await ana.post('/places', suggestion);
  assert.equal(status, 'pending');
  assert.equal((await ben.try.get(`/places/${id}`)).status, 404);

  const approve = () => moderator.try.post(`/moderation/places/${id}/decision`, { action: 'approve' });
  assert.ok((await approve()).body.fields.lat);
  assert.equal((await ana.try.patch(`/places/${id}`, { lat: 37.1, lng: -8.68 })).status, 403);
  await moderator.patch(`/places/${id}`, { lat: 37.1, lng: -8.68 });
  assert.deepEqual((await Promise.all([approve(), approve()])).map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await ben.get(`/places/${id}`)).timeZone, 'Europe/Lisbon');
});

test('an offered picture shows once approved, follows blocks, and leaves with its post', async () => {
  const { id: placeId, path } = await addPlace();
  async function offer(details) {
    const mediaId = await uploadPhoto(ana);
    const post = await write(ana, '/posts', { text: '', mediaIds: [mediaId], placeId, ...details });
    return { post, mediaId, ...(await ana.try.post(`${path}/gallery`, { mediaId })) };
  }
  for (const unfit of [{ audience: 'friends' }, { nudity: true }, { isStory: true }, { placeId: undefined }]) {
    assert.equal((await offer(unfit)).status, 400, Object.keys(unfit).join());
  }

  const { post, mediaId } = await offer();
  const galleryOf = async (member) => (await member.get(path)).mediaIds;
  assert.deepEqual(await galleryOf(ben), []);
  const [waiting] = (await moderator.get('/moderation/gallery')).items;
  await moderator.post(`/moderation/gallery/${waiting.id}/decision`, { action: 'approve' });
  assert.deepEqual(await galleryOf(ben), [mediaId]);

  const blocked = await server.join('Blocked');
  await ana.put(`/blocks/${blocked.id}`);
  assert.deepEqual(await galleryOf(blocked), []);
  await ana.delete(`/posts/${post.id}`);
  assert.deepEqual(await galleryOf(ben), []);
});

test('a moderator’s picture shows at once with its credit, until it is removed', async () => {
  const { path } = await addPlace();
  const mediaId = await uploadPhoto(moderator);
  assert.equal((await ana.try.post(`${path}/gallery`, { mediaId: await uploadPhoto(ana) })).status, 400);
  await moderator.post(`${path}/gallery`, { mediaId, credit: 'The club' });
  assert.equal((await ana.get(path)).media[0].credit, 'The club');
  assert.equal((await ana.try.get(`/media/${mediaId}`)).status, 200);

  assert.equal((await ana.try.delete(`${path}/gallery/${mediaId}`)).status, 404);
  await moderator.delete(`${path}/gallery/${mediaId}`);
  assert.equal((await ana.try.get(`/media/${mediaId}`)).status, 404);
});

test('the index is sent again only when it has changed, as by a report', async () => {
  const { id, path } = await addPlace();
  const { version } = await ana.get('/places/index');
  const changes = async (member) => (await member.get(`/places/index?version=${version}`)).columns;
  assert.equal(await changes(ana), null);
  await ana.post('/reports', { targetType: 'place', targetId: id, reason: 'other' });
  assert.ok(!(await changes(ana)).id.includes(id));
  assert.deepEqual([(await ana.try.get(path)).status, (await ben.try.get(path)).status], [404, 200]);
});

const opens = async (member, place) => (await member.try.get(place.path)).status === 200;

test('upholding wrong details keeps the place, and its reporter gets it back', async () => {
  const place = await addPlace();
  const filed = await report(ana, 'place', place.id, 'wrong_details');
  assert.deepEqual([await opens(ana, place), await opens(ben, place)], [false, true]);
  await decide(moderator, 'reports', filed, 'approve');
  assert.deepEqual([await opens(ana, place), await opens(ben, place)], [true, true]);
});

async function addPicture(place, author) {
  const mediaId = await uploadPhoto(author);
  await write(author, '/posts', { text: '', mediaIds: [mediaId], placeId: place.id });
  await author.post(`${place.path}/gallery`, { mediaId });
  const offer = (await readAll(moderator, '/moderation/gallery')).find(({ media }) => media.id === mediaId);
  await decide(moderator, 'gallery', offer, 'approve');
  return mediaId;
}

test('a place’s cover is the newest picture that the viewer may see', async () => {
  const [place, first, second] = [await addPlace(), await server.join(), await server.join()];
  const [older, newer] = [await addPicture(place, first), await addPicture(place, second)];
  async function coverFor(member) {
    const { columns } = await member.get('/places/index');
    return columns.coverUrl[columns.id.indexOf(place.id)];
  }
  await second.put(`/blocks/${ana.id}`);
  assert.deepEqual([await coverFor(ana), await coverFor(ben)], [`/media/${older}`, `/media/${newer}`]);
  await ana.put(`/blocks/${first.id}`);
  assert.equal(await coverFor(ana), null);
});

test('a place in quarantine shows its offered pictures to the moderator, who can take one out and keep the place', async () => {
  const [place, author] = [await addPlace(), await server.join()];
  const mediaId = await addPicture(place, author);

  const filed = await report(ana, 'place', place.id, 'minor');
  assert.equal(await opens(ben, place), false);
  const { snapshot } = (await readAll(moderator, '/moderation/reports')).find(({ id }) => id === filed.id);
  assert.equal(snapshot.media[0].id, mediaId);
  assert.equal((await moderator.get(place.path)).status, 'withheld');
  await moderator.delete(`${place.path}/gallery/${mediaId}`);
  await decide(moderator, 'reports', filed, 'approve', { removeContent: false });
  assert.deepEqual((await ben.get(place.path)).mediaIds, []);
});

test('a place removed by a report can be restored, but no report brings back one that a moderator removed', async () => {
  const place = await addPlace();
  const filed = await report(ana, 'place', place.id, 'spam');
  await decide(moderator, 'reports', filed, 'approve');
  assert.equal(await opens(ben, place), false);
  await moderator.post(`/moderation/reports/${filed.id}/restore`, { reason: 'It is real.' });
  assert.equal(await opens(ben, place), true);

  await moderator.delete(place.path);
  await decide(moderator, 'reports', await report(ana, 'place', place.id, 'minor'), 'reject');
  assert.equal(await opens(ben, place), false);
});

test('a moderator restores a removed place with its ratings, but not past a report that hides it', async () => {
  const place = await addPlace();
  const restore = () => moderator.try.post(`/moderation/places/${place.id}/restore`);
  const isListed = async () => (await idsIn(moderator, '/moderation/removed-places')).includes(place.id);
  await ana.put(`${place.path}/rating`, { rating: 4 });
  await moderator.delete(place.path);
  assert.deepEqual([await isListed(), await opens(ben, place)], [true, false]);

  assert.equal((await restore()).status, 200);
  assert.deepEqual([await isListed(), (await ben.get(place.path)).ratingAvg], [false, 4]);
  assert.equal((await restore()).status, 404);

  const filed = await report(ana, 'place', place.id, 'minor');
  await moderator.delete(place.path);
  await restore();
  assert.equal(await opens(ben, place), false);
  await decide(moderator, 'reports', filed, 'reject');
  assert.equal(await opens(ben, place), true);
});

test('a moderator can set the zone, which stays until the point moves to another', async () => {
  const { path } = await addPlace();
  const zoneAfter = async (changes) => (await moderator.patch(path, changes), (await ana.get(path)).timeZone);
  assert.equal(await zoneAfter({ timeZone: 'Europe/Warsaw' }), 'Europe/Warsaw');
  assert.equal(await zoneAfter({ lat: 52.45, lng: 13.18 }), 'Europe/Warsaw');
  assert.equal(await zoneAfter({ lat: 37.1, lng: -8.68 }), 'Europe/Lisbon');
  for (const timeZone of ['Europe/Atlantis', 'europe/lisbon', '+01:00', 'SystemV/AST4']) {
    assert.ok((await moderator.try.patch(path, { timeZone })).body.fields.timeZone, timeZone);
  }
});
