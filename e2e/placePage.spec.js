import { preparePlans } from '../server/testing/plans.js';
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
