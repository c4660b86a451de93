import { randomUUID } from 'node:crypto';

import { befriend } from '../server/testing/chat.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { addFacePhoto } from './support/joining.js';

const LONG_NAME = 'Wolfeschlegelsteinhausenberger';
const BERLIN = { latitude: 52.5163, longitude: 13.3777 };

const person = (page, name) => page.getByRole('link', { name: new RegExp(`^${name}`) });
const searchBox = (page) => page.getByRole('searchbox', { name: 'Search by name or username' });
const segment = (page, name) => page.getByRole('tab', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 5: a couple cannot find a woman who hides from couples', async ({ server, openApp }) => {
  const woman = await server.join('Marta', { accountType: 'single_woman', username: 'marta_sun' });
  const page = await openApp(await server.join('Jo and Al', { accountType: 'couple' }), 'people');
  await searchBox(page).fill('marta_sun');
  await expect(segment(page, 'Active')).toBeHidden();
  await expect(person(page, 'Marta')).toBeVisible();

  const hers = await openApp(woman, 'settings');
  await hers.getByRole('switch', { name: 'Hide from couples' }).click();
  await expect.poll(async () => (await woman.get('/me')).profile.hideFromCouples).toBe(true);

  await button(page, 'Clear').click();
  await searchBox(page).fill('marta_sun');
  await expect(text(page, 'No members found')).toBeVisible();
  await expect(person(page, 'Marta')).toHaveCount(0);
  await page.goto(`${server.url}/app/members/${woman.id}`);
  await expect(text(page, 'Not available')).toBeVisible();
});

test('a member browses People, opens a profile, asks to be friends, reports and blocks', async ({
  server,
  openApp,
}) => {
  server.clock.advance({ days: -40 });
  const bio = 'Sea swimmer and slow reader. Happy to keep a first-timer company, on a beach or over a coffee first.';
  const zoe = await server.join('Zoë Åström', { accountType: 'single_woman', experience: 'long_time', bio });
  server.clock.advance({ days: 40 });
  const [viewer, friend] = [await server.join('Robin'), await server.join('Alder', { experience: 'curious' })];
  await server.join(LONG_NAME, { username: 'w'.repeat(24), approved: false, bio: 'W'.repeat(300) });
  for (const member of [viewer, zoe]) await befriend(member, friend);
  await zoe.post('/posts', { clientId: randomUUID(), text: 'The lake is warm at last.' });

  const page = await openApp(viewer, 'people');
  await expect(person(page, 'Zoë')).toContainText('Active today');
  await inspect(page, 'people');
  await segment(page, 'New').click();
  await expect(person(page, 'Zoë')).toHaveCount(0);
  await person(page, LONG_NAME).click();
  await expect(heading(page, LONG_NAME)).toBeVisible();
  await inspect(page, 'member-long');
  await button(page, 'Back').click();

  await searchBox(page).fill('@ZOE a');
  await person(page, 'Zoë').click();
  await expect(text(page, 'The lake is warm at last.')).toBeVisible();
  await inspect(page, 'member');
  await button(page, 'Add friend').click();
  await expect(button(page, 'Add friend')).toBeHidden();
  expect((await zoe.get('/requests?box=in')).items).toHaveLength(1);

  await button(page, '1 mutual friend').click();
  await expect(person(page.getByRole('dialog'), 'Alder')).toBeVisible();
  await inspect(page, 'mutual-friends');
  await person(page.getByRole('dialog'), 'Alder').click();
  await expect(heading(page, 'Alder')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Block or report').click();
  await button(page, 'Report').click();
  await button(page, /^Spam/).click();
  await expect(text(page, 'You reported this member')).toBeVisible();
  await button(page, 'Block or report').click();
  await button(page, 'Block').click();
  await button(page.getByRole('dialog', { name: 'Block Zoë Åström?' }), 'Block').click();
  await expect(text(page, 'No members found')).toBeVisible();
  expect((await zoe.try.get(`/members/${viewer.id}`)).status).toBe(404);
});

test('Nearby asks first, sends only a geohash, and follows the device', async ({ server, openApp }) => {
  const [viewer, neighbour] = [await server.join('Robin'), await server.join('Alder')];
  await neighbour.patch('/me/profile', { showInNearby: true, approxGeohash: 'u33db' });
  const page = await openApp(viewer, 'people', { geolocation: BERLIN, permissions: ['geolocation'] });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  const area = async () => (await viewer.get('/me')).profile.approxGeohash;

  await segment(page, 'Nearby').click();
  await inspect(page, 'nearby-off');
  expect(await area()).toBeNull();
  await button(page, 'Show me in Nearby').click();
  await expect(person(page, 'Alder')).toContainText('Close by');
  expect(await area()).toBe('u33db');

  await page.context().setGeolocation({ latitude: 42.605, longitude: -5.603 });
  await page.reload();
  await expect.poll(area).toBe('ezs42');
  await segment(page, 'Nearby').click();
  await expect(text(page, 'Nobody nearby yet')).toBeVisible();
  expect(sent.join()).toContain('{"approxGeohash":"ezs42"}');
  expect(sent.join()).not.toMatch(/52\.5|13\.3|42\.6|5\.60/);
});

test('a member edits their profile and photo, and loses nothing on the way', async ({ server, openApp }) => {
  await server.join('Wren', { username: 'wren' });
  const robin = await server.join('Robin', { experience: 'newcomer' });
  const page = await openApp(robin, 'people');
  await button(page, 'My profile').click();
  await expect(text(page, 'Premium')).toBeVisible();
  await button(page, 'Edit profile').click();

  await field(page, 'Display name').fill('Robin Redbreast');
  await field(page, 'Username').fill('Wren');
  await field(page, 'Bio').fill('Early bird. 🌞');
  await button(page, 'Save').click();
  await expect(text(page, 'This username is taken.')).toBeVisible();
  await inspect(page, 'profile-editor');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await field(page, 'Username').fill('redbreast');
  await page.getByRole('radio', { name: 'Rather not say' }).click();
  await addFacePhoto(page);
  await expect(button(page, 'Use this photo')).toBeHidden();
  await button(page, 'Save').click();
  await expect(heading(page, 'Robin Redbreast')).toBeVisible();
  await expect(text(page, 'Your photo is in review')).toBeVisible();
  await inspect(page, 'my-profile');
  expect((await robin.get('/me')).profile).toMatchObject({
    username: 'redbreast',
    bio: 'Early bird. 🌞',
    experience: null,
    photoStatus: 'pending',
  });
});
