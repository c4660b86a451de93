import { askToChat, openChat } from '../server/testing/chat.js';
import { share } from '../server/testing/feed.js';
import { sendAs } from './support/chat.js';
import { button, expect, openTab, test, text } from './support/fixtures.js';
import { signInAs } from './support/joining.js';
import { holdRequests } from './support/states.js';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const cutOffServer = (page) =>
  page.route(
    (url) => url.protocol === 'http:' && !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );

test('posts of someone who blocks the viewer leave a loaded feed and the device, just as a deleted post does', async ({
  server,
  openApp,
}) => {
  const [ana, ben, cy] = [await server.join('Ana'), await server.join('Ben'), await server.join('Cy')];
  await share(cy, { text: 'Stays' });
  const deleted = await share(cy, { text: 'Gone by deletion' });
  await share(cy, { text: 'Gone with its original', repostOfId: (await share(ben, { text: 'Gone by a block' })).id });
  const page = await openApp(ana, 'feed');
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('article')).toHaveCount(4);
  await expect.poll(() => stored(page)).toContain('Gone by a block');

  await ben.put(`/blocks/${ana.id}`);
  await cy.delete(`/posts/${deleted.id}`);
  await page.clock.runFor(30_000);
  await expect(page.getByRole('article').filter({ visible: true })).toHaveText([/Stays/]);
  await expect.poll(() => stored(page)).not.toContain('Gone');
});

test('a post that is open on its own page goes too', async ({ server, openApp }) => {
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  const post = await share(ben, { text: 'Gone by a block' });
  const page = await openApp(ana, `posts/${post.id}`);
  await page.clock.install();
  await page.reload();
  await expect(text(page, post.text)).toBeVisible();

  await ben.put(`/blocks/${ana.id}`);
  await page.clock.runFor(30_000);
  await expect(text(page, post.text)).toHaveCount(0);
});

test('after a device loses its token, the next member sees nothing that the last had loaded', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  const post = await share(ana, { text: 'For friends only', audience: 'friends' });
  const page = await openApp(ana, 'feed');
  await expect.poll(() => stored(page)).toContain(post.text);
  await page.evaluate(() => localStorage.removeItem('community.token.v1'));
  await page.reload();

  await holdRequests(page, /^\/feed/);
  await signInAs(page, server, ben.email);
  await openTab(page, 'Feed');
  await expect(button(page, 'Write a post')).toBeVisible();
  await expect(text(page, post.text)).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toContain(post.text);
});

test('with no server, Places shows its saved copy under the Offline bar, and a purchase says it needs a connection', async ({
  server,
  openApp,
}) => {
  const robin = await server.join('Robin', { plan: 'weekly' });
  const { membership } = await robin.get('/me');
  const page = await openApp(robin, 'places');
  const card = page.getByTestId('place-pager').getByRole('button').first();
  await expect(card).toBeVisible();
  await expect.poll(() => stored(page)).toContain(robin.email);
  await cutOffServer(page);
  await page.reload();
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(card).toBeVisible();

  await page.goto(`${server.url}/app/membership`);
  await button(page, 'Buy Yearly').click();
  await expect(text(page, 'This needs a connection')).toBeVisible();
  expect((await robin.get('/me')).membership).toEqual(membership);
});

test('chats and requests are saved, and kept current, though their tab was never opened', async ({
  server,
  openApp,
}) => {
  const [ana, ben, cleo, dan] = await server.joinAll('Ana', 'Ben', 'Cleo', 'Dan');
  const chatId = await openChat(ben, ana, 'Hello there');
  await askToChat(cleo, ana, 'May I ask something?');
  await askToChat(dan, ana, 'Gone by a block');
  const page = await openApp(ana, 'places');
  await expect.poll(() => stored(page)).toContain('Gone by a block');
  await dan.put(`/blocks/${ana.id}`);
  await sendAs(ben, chatId, 'See you at the lake');
  await expect.poll(() => page.evaluate(() => localStorage['community.cache.v1'])).toContain('See you at the lake');
  await expect.poll(() => stored(page)).not.toContain('Gone by a block');

  await cutOffServer(page);
  await page.reload();
  await openTab(page, 'Chats');
  await expect(text(page, 'See you at the lake')).toBeVisible();
  await openTab(page, 'Requests');
  await expect(text(page, 'May I ask something?')).toBeVisible();
});
