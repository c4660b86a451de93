import { seedDemo } from '../scripts/demo/index.js';
import { button, expect, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

test('every main screen of the demo opens from a link, is accessible and leads back', async ({ server, openApp }) => {
  test.slow();
  const { members, moderator, places, plans } = await seedDemo(server);
  const tabs = [
    ['places', 'Demo Cove'],
    ['feed', 'First swim of the year'],
    ['plans', 'First-timers’ picnic'],
    ['people', 'Active today'],
    ['chats', 'I will bring a flask of tea.'],
  ];
  const innerScreens = [
    [`places/${places[0].id}`, 'A fictional beach'],
    [`plans/${plans[0].id}`, 'Look for the yellow parasol.'],
    [`members/${members[1].id}`, 'Twenty years of camping'],
    ['chats/community', 'The lake is 14 degrees'],
    ['notifications', 'would like to chat'],
    ['settings', 'Hide from couples'],
  ];

  async function visit(page, path, words) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(text(page, words).first()).toBeVisible();
    await inspect(page, `tour-${path.replace('/', '-')}`);
  }

  const page = await openApp(members[0]);
  for (const [path, words] of tabs) await visit(page, path, words);
  for (const [path, words] of innerScreens) {
    await visit(page, path, words);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/app\/places$/);
  }
  await visit(await openApp(moderator), 'moderation', 'two sun hats');
});
