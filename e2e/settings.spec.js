import { button, expect, field, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

test('settings save as they are chosen, and spring back when they cannot', async ({ server, openApp }) => {
  const robin = await server.join('Robin');
  const page = await openApp(robin, 'settings');
  await expect(toggle(page, 'Messages')).toBeChecked();
  await inspect(page, 'settings');

  for (const name of ['Hide from single men', 'Show when I was active', 'Read receipts'])
    await toggle(page, name).click();
  await choice(page, 'Friends of friends').click();
  await expect
    .poll(async () => (await robin.get('/me')).profile)
    .toMatchObject({
      hideFromSingleMen: true,
      showActivity: false,
      readReceipts: false,
      requestsFrom: 'friends_of_friends',
    });

  await choice(page, 'Dark').click();
  await page.reload();
  await expect(choice(page, 'Dark')).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(toggle(page, 'Hide from single men')).toBeChecked();
  await choice(page, 'System').click();

  await page.context().setOffline(true);
  await toggle(page, 'Hide from couples').click();
  await expect(text(page, 'This needs a connection.')).toBeVisible();
  await expect(toggle(page, 'Hide from couples')).not.toBeChecked();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(toggle(page, 'Hide from couples')).toBeChecked();

  await expect(button(page, 'Membership')).toContainText('Yearly, active');
  await expect(button(page, 'Moderation')).toHaveCount(0);
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await inspect(page, 'settings-foot');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
});

test('a lapsed member can still hide, leave Nearby and unblock', async ({ server, openApp }) => {
  const [robin, alder] = [await server.join('Robin', { plan: 'weekly' }), await server.join('Alder')];
  await robin.patch('/me/profile', { showInNearby: true, approxGeohash: 'u33db' });
  await robin.put(`/blocks/${alder.id}`);
  server.clock.advance({ days: 11 });

  const page = await openApp(robin, 'settings');
  await toggle(page, 'Hide from couples').click();
  await toggle(page, 'Show me in Nearby').click();
  await expect
    .poll(async () => (await robin.get('/me')).profile)
    .toMatchObject({ hideFromCouples: true, approxGeohash: null });
  await expect(toggle(page, 'Show me in Nearby')).toHaveCount(0);
  await expect(toggle(page, 'Messages')).toHaveCount(0);

  await button(page, 'Blocked members').click();
  await expect(text(page, `@${alder.username}`)).toBeVisible();
  await inspect(page, 'blocked');
  await button(page, 'Unblock Alder').click();
  await button(page.getByRole('dialog'), 'Unblock').click();
  await expect(text(page, 'You have not blocked anyone')).toBeVisible();
});
