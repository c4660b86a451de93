import { seedPlaces } from '../scripts/demo/places.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

// Inland Iceland, far from every starter place. A degree of latitude is 111.2 km.
const HERE = { latitude: 64.8123, longitude: -18.5678 };
const located = { geolocation: HERE, permissions: ['geolocation'], locale: 'en-IE' };
const north = (km) => ({ lat: HERE.latitude + km / 111.195, lng: HERE.longitude + 0.0001 });

const addPlace = (moderator, name, point) =>
  moderator.post('/places', { name, type: 'hot_spring', description: 'Warm.', ...point });
const cards = (page) => page.getByTestId('place-pager').getByRole('button');

test('acceptance check 3: with location denied the scope is Everywhere, under the enable banner', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.join(), 'places');
  await expect(button(page, 'Showing: Everywhere')).toBeVisible();
  await expect(button(page, 'Enable')).toBeVisible();
  await expect(cards(page).first()).toBeInViewport();
  await inspect(page, 'places');

  await button(page, 'Enable').click();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(HERE);
  await button(page, 'Continue').click();
  await expect(button(page, 'Showing: Nearby')).toBeVisible();
  await expect(button(page, 'Enable')).toHaveCount(0);
});

test('acceptance check 4: Nearby puts the 2 km place before the 40 km one, and sends no coordinates', async ({
  server,
  openApp,
}) => {
  const moderator = await server.joinAsModerator();
  await addPlace(moderator, 'Far Pool', north(40));
  await addPlace(moderator, 'Near Pool', north(2));
  const page = await openApp(await server.join(), 'feed', located);
  const sent = [];
  page.on('request', (request) => sent.push(JSON.stringify([request.url(), request.headers(), request.postData()])));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
  await page.goto(`${server.url}/app/places`);

  await expect(cards(page).nth(0)).toHaveAccessibleName(/^Near Pool, .* 2 km away$/);
  await expect(cards(page).nth(1)).toHaveAccessibleName(/^Far Pool, .* 40 km away$/);
  await cards(page).first().click();
  await expect(button(page, 'Directions')).toBeVisible();
  expect(sent.join()).toContain('/places/index');
  expect(sent.join()).not.toMatch(/64\.8|18\.5|geohash/i);
});

test('acceptance check 8: a drop-in "now" set at 10:00 is gone at 16:01', async ({ server, openApp }) => {
  server.clock.set('2030-07-10T10:00:00Z');
  const place = await addPlace(await server.joinAsModerator(), 'Near Pool', north(2));
  const page = await openApp(await server.join('Robin'), `places/${place.id}`);
  await page.getByRole('checkbox', { name: 'Here now' }).click();
  await expect(page.getByRole('link', { name: 'Robin' })).toBeVisible();
  await inspect(page, 'place');

  server.clock.set('2030-07-10T15:59:00Z');
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('link', { name: 'Robin' })).toBeVisible();
  server.clock.set('2030-07-10T16:01:00Z');
  await page.clock.fastForward('02:00');
  await expect(text(page, 'Nobody has dropped in')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Today' }).click();
  await expect(text(page, 'This needs a connection')).toBeVisible();
});

test('only the card in view plays its clip, and a place takes one editable rating', async ({ server, openApp }) => {
  const members = [];
  while (members.length < 11) members.push(await server.join('Visitor'));
  await seedPlaces({ members, places: [], moderator: await server.joinAsModerator() });
  const page = await openApp(members[0], 'places', { ...located, geolocation: { latitude: 43.29, longitude: 3.53 } });
  const playing = () =>
    page.evaluate(
      () =>
        [...document.querySelectorAll('video')].filter((clip) => !clip.paused && clip.muted && clip.currentTime > 0)
          .length,
    );

  await expect.poll(playing).toBe(1);
  await inspect(page, 'places-clip');
  await openTab(page, 'People');
  await expect.poll(playing).toBe(0);
  await openTab(page, 'Places');
  await expect.poll(playing).toBe(1);
  await cards(page).nth(1).scrollIntoViewIfNeeded();
  await expect.poll(playing).toBe(0);

  await cards(page).first().click();
  await expect(text(page, '4.7 from 3 ratings')).toBeVisible();
  await inspect(page, 'place-gallery');
  await page.getByRole('radio', { name: '2 stars' }).click();
  await field(page, 'Comment').fill('Windy today');
  await button(page, 'Post').click();
  await expect(text(page, '4.0 from 4 ratings')).toBeVisible();
  await inspect(page, 'place-comments');
  await button(page, 'Edit your rating').click();
  await expect(field(page, 'Comment')).toHaveValue('Windy today');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Post').click();
  await expect(text(page, '4.5 from 4 ratings')).toBeVisible();
});

test('an empty country takes a suggestion, which a moderator places and publishes', async ({ server, openApp }) => {
  const member = await server.join('Robin');
  const page = await openApp(member, 'places');
  await button(page, 'Showing: Everywhere').click();
  await inspect(page, 'places-scope');
  await page.getByRole('searchbox').fill('mongol');
  await button(page, 'Mongolia').click();
  await expect(text(page, 'No places listed yet')).toBeVisible();
  await button(page, 'Suggest a place').click();
  await field(page, 'Name').fill('Steppe Spring');
  await page.getByRole('radio', { name: 'Hot spring' }).click();
  await field(page, 'What it is and how to get there').fill('An hour south of town.');
  await inspect(page, 'place-suggest');
  await button(page, 'Send suggestion').click();
  await expect(text(page, 'No places listed yet')).toBeVisible();

  const desk = await openApp(await server.joinAsModerator(), 'moderation');
  await desk.getByRole('tab', { name: /^Places/ }).click();
  await expect(text(desk, 'An hour south of town.')).toBeVisible();
  await inspect(desk, 'place-queue');
  await button(desk, 'Set the point of Steppe Spring').click();
  await field(desk, 'Latitude').fill('47,32');
  await field(desk, 'Longitude').fill('101.65');
  await inspect(desk, 'place-editor');
  await button(desk, 'Publish').click();
  await expect(text(desk, 'No suggestions are waiting')).toBeVisible();
  expect((await member.get('/places?country=MN')).items).toMatchObject([
    { name: 'Steppe Spring', lat: 47.32, timeZone: 'Asia/Ulaanbaatar' },
  ]);
});
