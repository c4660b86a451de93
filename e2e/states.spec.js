import { report, sanction } from '../server/testing/moderation.js';
import { button, expect, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { layoutFaults } from './support/layout.js';
import { dropRequests, failRequests, holdRequests, LONG, RIGHT_TO_LEFT } from './support/states.js';

const nameOf = (path) => path.replace(/\/[\w-]{36}/, '-one').replaceAll('/', '-');

test('each screen waits, says why it failed, and fills once the server answers', async ({ server, openApp }) => {
  test.slow();
  const [moderator, robin] = [await server.joinAsModerator(), await server.join('Robin')];
  const [place] = (await robin.get('/places?limit=1')).items;
  const page = await openApp(moderator, 'settings');
  // The address, the call that it waits for, and words that show once that has come.
  const screens = [
    ['places', /^\/places\/index/, 'Share the first photo'],
    [`places/${place.id}`, /^\/places\/[\w-]{36}$/, 'No ratings yet'],
    ['people', /^\/members$/, 'Robin'],
    [`members/${robin.id}`, /^\/members\//, 'Member since'],
    ['notifications', /^\/notifications$/, 'Nothing yet'],
    ['settings/blocked', /^\/blocks/, 'You have not blocked anyone'],
    ['devices', /^\/me\/devices/, 'This device'],
    ['about/privacy', /^\/policies/, 'Privacy'],
    ['standing', /^\/me\/sanctions/, 'You are in good standing'],
    ['verification', /^\/me\/verification/, 'Show that you are you'],
    ['moderation', /^\/moderation\/reports/, 'Nothing is waiting'],
    ['moderation/members', /^\/moderation\/members/, 'Search by part of a name'],
    [`moderation/members/${robin.id}`, /^\/moderation\/members/, '@robin'],
    ['moderation/decided', /^\/moderation\/decided/, 'Decided reports stay here'],
    ['moderation/log', /^\/moderation\/audit/, 'Every action by a moderator'],
  ];

  for (const [path, calls, words] of screens) {
    await test.step(path, async () => {
      const stopFailing = await failRequests(page, calls);
      const release = await holdRequests(page, calls);
      await page.goto(`${server.url}/app/${path}`);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      release();
      await expect(text(page, 'Something went wrong. Please try again.')).toBeVisible();

      const reconnect = await dropRequests(page);
      await button(page, 'Retry').click();
      await expect(text(page, 'You are offline.')).toBeVisible();
      if (path === 'people') await inspect(page, 'people-offline');
      await stopFailing();
      await reconnect();
      // The app would find the connection by itself within seconds; this is what a phone tells it.
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
      await expect(text(page, words).first()).toBeVisible();
      await inspect(page, `bare-${nameOf(path)}`);
    });
  }
});

test('the paywall, a suspension and the GIF library keep their own words while they wait and fail', async ({
  server,
  openApp,
}) => {
  const [moderator, rude] = [await server.joinAsModerator(), await server.join('Rude')];
  await sanction(moderator, rude, 'suspend', { days: 3 });
  // Who, the address, the call that it waits for, words that show throughout, and the button that comes with the answer.
  const screens = [
    [await server.join('Una', { plan: null }), 'join', /^\/server$/, 'A place just for members', 'Buy Yearly'],
    [rude, 'suspended', /^\/me\/sanctions/, 'you cannot take part for now', 'Appeal this decision'],
    [moderator, 'moderation/gifs', /^\/gifs$/, 'Every member can send these', /^Remove /],
  ];

  for (const [member, path, calls, words, arrival] of screens) {
    await test.step(path, async () => {
      // The app is not loaded yet, so it has no saved answer to show.
      const page = await openApp(member, 'metadata.json');
      const stopFailing = await failRequests(page, calls);
      const release = await holdRequests(page, calls);
      await page.goto(`${server.url}/app/${path}`);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await expect(text(page, words)).toBeVisible();
      release();
      await expect(text(page, 'This did not load')).toBeVisible();
      await expect(text(page, words)).toBeVisible();
      await inspect(page, `failed-${nameOf(path)}`, { everySize: true });

      await stopFailing();
      await button(page, 'Retry').click();
      await expect(button(page, arrival).first()).toBeVisible();
    });
  }
});

test('long and right-to-left words fit every size of screen and of text', async ({ server, openApp }) => {
  test.slow();
  const join = (name, username) =>
    server.join(name, { username, bio: `${name} ${LONG}${LONG} ${name}`, experience: 'long_time' });
  const [long, arabic, rude] = [
    await join(LONG, 'w'.repeat(20)),
    await join(RIGHT_TO_LEFT, 'rahman'),
    await join(LONG, 'm'.repeat(20)),
  ];
  const moderator = await server.joinAsModerator(LONG);
  const place = await moderator.post('/places', {
    name: `${LONG} ${LONG}`,
    type: 'campground',
    description: LONG.repeat(3),
    lat: 1.6,
    lng: 10.5,
  });
  for (const member of [long, arabic]) {
    await member.put(`/places/${place.id}/rating`, { rating: 4, text: `${member.displayName} `.repeat(3) });
    await member.put(`/places/${place.id}/drop-in`, { when: 'weekend' });
    await member.post('/requests', { kind: 'friend', toId: moderator.id });
    await report(member, 'user', rude.id, 'harassment', { note: member.displayName.repeat(2) });
  }
  await moderator.put(`/blocks/${rude.id}`);
  await sanction(moderator, rude, 'suspend', { days: 30, reason: LONG.repeat(2) });
  const screens = [
    [moderator, 'people', RIGHT_TO_LEFT],
    [moderator, `members/${long.id}`, 'Member since'],
    [moderator, `members/${arabic.id}`, 'Member since'],
    [moderator, `places/${place.id}`, RIGHT_TO_LEFT],
    [moderator, 'notifications', RIGHT_TO_LEFT],
    [moderator, 'settings/blocked', 'Unblock'],
    [moderator, 'moderation', RIGHT_TO_LEFT],
    [moderator, `moderation/members/${rude.id}`, 'Joined'],
    [moderator, 'moderation/log', 'Member suspended'],
    [long, 'me', 'Edit profile'],
    [long, 'devices', 'This device'],
    [long, 'membership', 'Lifetime'],
    [rude, 'suspended', 'Appeal'],
  ];

  const pages = new Map();
  for (const [member, path, words] of screens) {
    if (pages.has(member)) await pages.get(member).goto(`${server.url}/app/${path}`);
    else pages.set(member, await openApp(member, path));
    await expect(text(pages.get(member), words).first()).toBeVisible();
    await inspect(pages.get(member), `long-${nameOf(path)}${path.includes(arabic.id) ? '-rtl' : ''}`, {
      everySize: true,
    });
  }
});

test('the sky drifts, unless the member asks for less motion', async ({ server, openApp }) => {
  const member = await server.join();
  async function animationsWith(reducedMotion) {
    const page = await openApp(member, 'people', { reducedMotion });
    await expect(text(page, 'It is quiet here')).toBeVisible();
    return page.evaluate(() => document.getAnimations().length);
  }
  expect(await animationsWith('no-preference')).toBeGreaterThan(0);
  expect(await animationsWith('reduce')).toBe(0);
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <button style="width: 30px; height: 50px">Go</button>
    <div style="overflow: hidden; width: 100px"><p style="width: 200px">Too wide</p></div>
    <div style="overflow-x: auto; width: 100px"><p style="width: 200px">Scrolls</p></div>
    <p>empty.title</p><p>rate_limited</p><p>Hello {{name}}</p>`);
  expect(await page.evaluate(layoutFaults)).toEqual([
    'small target: Go, 30×50',
    'cut off: Too wide',
    'untranslated: empty.title',
    'untranslated: rate_limited',
    'untranslated: Hello {{name}}',
  ]);
});
