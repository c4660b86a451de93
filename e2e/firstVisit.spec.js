import { bubble, write } from './support/chat.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { addFacePhoto, fillSetup, pickPhoto, signInAs } from './support/joining.js';

test('two people join, approve each other, chat, post and plan a visit, and a restart loses nothing', async ({
  server,
  openApp,
}) => {
  test.slow();
  async function join(name) {
    const page = await openApp(null);
    await signInAs(page, server, `${name}@example.com`.toLowerCase());
    await addFacePhoto(page);
    await fillSetup(page, { name, username: name });
    await button(page, 'Continue').click();
    await button(page, 'Buy Yearly').click();
    await expect(button(page, /^Showing:/)).toBeVisible();
    return page;
  }
  const [ann, ben] = [await join('Ann'), await join('Ben')];

  await openTab(ann, 'People');
  await ann.getByRole('searchbox').fill('ben');
  await text(ann, '@ben').click();
  await button(ann, 'Request chat').click();
  await field(ann, 'First message').fill('Hello Ben');
  await button(ann, 'Send request').click();
  await button(ann, 'Chat requested').click();
  await openTab(ben, 'Chats');
  await openTab(ben, 'Requests, 1');
  await button(ben, 'Accept: Chat request, Ann').click();
  await write(ben, 'Hello Ann');
  await expect(bubble(ann, 'Hello Ann')).toBeVisible();
  await write(ann, 'Beach on Saturday');
  await expect(bubble(ben, 'Beach on Saturday')).toBeVisible();
  const conversation = ben.url();

  await ann.goto(`${server.url}/app/feed`);
  await button(ann, 'Write a post').click();
  await field(ann, 'Your words').fill('The sea today');
  await pickPhoto(ann, button(ann, 'Library'));
  await ann.getByRole('switch', { name: 'Everyone pictured is an adult' }).click();
  await button(ann, 'Share').click();
  await expect(ann.getByRole('article')).toContainText('The sea today');
  async function expectPost() {
    await ben.goto(`${server.url}/app/feed`);
    const photo = button(ben.getByRole('article').filter({ hasText: 'The sea today' }), /^Open: Photo/).locator('img');
    await expect(photo.last()).toHaveJSProperty('naturalWidth', 900);
  }
  await expectPost();

  await openTab(ann, 'Places');
  await ann.getByTestId('place-pager').getByRole('button').first().click();
  await button(ann, 'Create a Sun Plan').click();
  await field(ann, 'Title').fill('First swim');
  await ann.getByLabel('Start date').fill(`${new Date().getFullYear() + 1}-07-10`);
  await ann.getByLabel('Start time').fill('14:00');
  await ann.getByLabel('End time').fill('18:00');
  await button(ann, 'Create plan').click();
  await expect(ann.getByRole('heading', { name: 'First swim' })).toBeVisible();
  await openTab(ben, 'Plans');
  await ben.getByRole('link', { name: /^First swim/ }).click();
  await button(ben, 'Join').click();
  await button(ben, 'Count me in').click();
  await expect(ann.getByRole('link', { name: 'Ben' })).toBeVisible();

  await server.restart();
  await ben.evaluate(() => localStorage.removeItem('community.cache.v1'));
  await ben.reload();
  await expect(button(ben, 'Leave')).toBeVisible();
  await expectPost();
  await ben.goto(conversation);
  await expect(bubble(ben, 'Beach on Saturday')).toBeVisible();
});
