import { drawClip } from '../scripts/demo/drawings.js';
import { preparePlans } from '../server/testing/plans.js';
import { readAll } from '../server/testing/reading.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

test('a place’s page has its directions, its visitors, and its upcoming and past Sun Plans', async ({
  server,
  openApp,
}) => {
  const { place, hostPlan, inHours } = await preparePlans(server);
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  await hostPlan(ana, { title: 'Dawn dip', startsAt: inHours(1), endsAt: inHours(2) });
  await hostPlan(ana, { title: 'Picnic' });
  server.clock.advance({ hours: 3 });
  await ana.put(`/places/${place.id}/drop-in`, { when: 'today' });
  const page = await openApp(ben, `places/${place.id}`);
  await expect(text(page, place.description)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Ana' }).first()).toContainText('Today');

  for (const when of ['Here now', 'This weekend']) {
    await page.getByRole('checkbox', { name: when }).click();
    await expect(page.getByRole('link', { name: 'Ben' })).toHaveText([new RegExp(when)]);
  }

  await page.evaluate(() => void (window.open = (address) => (window.handedOver = address)));
  await button(page, 'Directions').click();
  expect(await page.evaluate(() => window.handedOver)).toContain(`destination=${place.lat},${place.lng}`);

  await expect(text(page, /Picnic|Dawn dip/)).toHaveText(['Picnic']);
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(text(page, /Picnic|Dawn dip/)).toHaveText(['Dawn dip']);
  await button(page, 'Create a Sun Plan').click();
  await expect(field(page, 'Title')).toBeVisible();
  await expect(text(page, place.name)).toBeVisible();
});

test('a clip posted from a place’s page carries its tag, which leads back there', async ({ server, openApp }) => {
  const { place } = await preparePlans(server);
  const robin = await server.join('Robin');
  const page = await openApp(robin, `places/${place.id}`);
  await button(page, 'Post a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await chooser).setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer: await drawClip('waves') });
  await page.getByRole('switch', { name: 'Everyone pictured is an adult' }).click();
  await button(page, 'Share').click();
  await expect.poll(() => readAll(robin, '/feed')).toMatchObject([{ placeId: place.id, media: [{ kind: 'video' }] }]);

  await page.goto(`${server.url}/app/feed`);
  await page.getByRole('article').getByText(place.name).click();
  await expect(button(page, 'Directions')).toBeVisible();
});

test('a reported comment and a reported place go at once for their reporter, and wait in the queue', async ({
  server,
  openApp,
}) => {
  const { place, moderator } = await preparePlans(server);
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  const comment = await ana.put(`/places/${place.id}/rating`, { rating: 1, text: 'Buy my towels' });
  const page = await openApp(ben, 'places', {
    geolocation: { latitude: place.lat, longitude: place.lng },
    permissions: ['geolocation'],
  });
  const card = button(page, new RegExp(`^${place.name}`));
  await card.click();
  await button(page, 'More about the comment by Ana').click();
  await button(page, 'Report').click();
  await button(page, /^Spam/).click();
  await expect(text(page, 'Buy my towels')).toHaveCount(0);

  await button(page, 'More about this place').click();
  await button(page, 'Report this place').click();
  await button(page, /^Wrong place details/).click();
  await expect(button(page, 'Showing: Nearby')).toBeVisible();
  await expect(card).toHaveCount(0);
  expect(await readAll(moderator, '/moderation/reports')).toMatchObject([
    { targetId: comment.id },
    { targetId: place.id },
  ]);
});

test('a moderator removes a place and restores it from the console', async ({ server, openApp }) => {
  const { place, moderator } = await preparePlans(server);
  const robin = await server.join('Robin');
  const status = async () => (await robin.try.get(`/places/${place.id}`)).status;
  const page = await openApp(moderator, `places/${place.id}`);
  await button(page, 'More about this place').click();
  await button(page, 'Remove from the directory').click();
  await button(page, 'Remove').click();
  await expect.poll(status).toBe(404);

  await page.goto(`${server.url}/app/moderation`);
  await openTab(page, 'Places');
  await openTab(page, 'Removed');
  await expect(text(page, place.name)).toBeVisible();
  await inspect(page, 'places-removed');
  await button(page, `Restore ${place.name}`).click();
  await expect(text(page, 'No place has been removed')).toBeVisible();
  expect(await status()).toBe(200);
});
