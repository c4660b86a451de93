import { drawClip } from '../scripts/demo/drawings.js';
import { befriend } from '../server/testing/chat.js';
import { commentOn, share, uploadPhoto } from '../server/testing/feed.js';
import { plainPhoto } from '../server/testing/pictures.js';
import { readAll } from '../server/testing/reading.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const LONG_NAME = 'Maximiliana Featherstonehaughs';
const card = (page, words) => page.getByRole('article').filter({ hasText: words }).filter({ visible: true });
const toggle = (page, name) => page.getByRole('switch', { name });
const sheet = (page, name) => page.getByRole('dialog', { name });

async function addPhotos(page, ...colours) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  const files = colours.map(async (background, index) => ({
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await plainPhoto({ background, width: 400 + index, height: 300 }),
  }));
  await (await chooser).setFiles(await Promise.all(files));
  await expect(field(page, `Describe photo ${colours.length}`)).toBeVisible();
}

test('a post with photos is composed over two visits, edited and deleted', async ({ server, openApp }) => {
  const moderator = await server.joinAsModerator();
  await moderator.post('/places', { name: 'Long Dune', type: 'beach', description: 'Sand.', lat: 52.5, lng: 13.4 });
  const ana = await server.join('Ana');
  const page = await openApp(ana, 'feed');
  await expect(button(page, 'Say hello')).toBeVisible();
  await inspect(page, 'feed-empty');

  await button(page, 'Add story').click();
  await button(page, 'Back').click();
  await button(page, 'Write a post').click();
  await field(page, 'Your words').fill('A calm morning');
  await addPhotos(page, 'teal', 'gold', 'navy');
  await field(page, 'Describe photo 2').fill('Sunrise');
  await button(page, 'Move photo 2 earlier').click();
  await button(page, 'Remove photo 3').click();
  await button(page, 'Back').click();
  await button(page, 'Write a post').click();
  await expect(field(page, 'Your words')).toHaveValue('A calm morning');

  await button(page, 'Tag a place').click();
  await page.getByRole('dialog').locator('input').fill('long du');
  await button(page, 'Long Dune').click();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await inspect(page, 'composer');
  await button(page, 'Share').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Confirm that everyone' }).first()).toBeVisible();
  await toggle(page, 'Everyone pictured is an adult').click();
  await button(page, 'Share').click();
  await expect(card(page, 'A calm morning')).toContainText('Long Dune');
  const [post] = await readAll(ana, '/feed');
  expect(post).toMatchObject({ audience: 'friends', media: [{ description: 'Sunrise', width: 401 }, { width: 400 }] });

  await button(page, 'More about Ana’s post').click();
  await button(page, 'Edit').click();
  await field(page, 'Your words').fill('A calm evening');
  await inspect(page, 'post-editor');
  await button(page, 'Save').click();
  await expect(card(page, 'A calm evening')).toContainText('Edited');

  await button(page, 'More about Ana’s post').click();
  await button(page, 'Delete').click();
  await button(sheet(page, 'Delete this post?'), 'Delete').click();
  await expect(button(page, 'Say hello')).toBeVisible();
});

test('a member reacts, comments, replies and reposts', async ({ server, openApp }) => {
  const [ana, ben] = [await server.join(LONG_NAME), await server.join('Ben')];
  const post = await share(ana, { text: 'First swim of the year', mediaIds: [await uploadPhoto(ana)] });
  await commentOn(ana, post, { text: 'It was cold' });
  await share(ana, { text: 'Off to the lake', isStory: true });
  const page = await openApp(ben, 'feed');

  await button(page, 'React').click();
  await inspect(page, 'feed-reacting');
  await button(page, 'Sunny').click();
  await expect.poll(async () => (await ben.get(`/posts/${post.id}`)).myReaction).toBe('sun');
  await button(page, '1 reaction').click();
  await expect(sheet(page, 'Reactions').getByRole('link', { name: 'Ben' })).toBeVisible();
  await inspect(page, 'reactions');
  await button(page, 'Close').click();

  await button(page, '1 comment').click();
  await field(page, 'Add a comment').fill('Brave!');
  await button(page, 'Close').click();
  await button(page, '1 comment').click();
  await expect(field(page, 'Add a comment')).toHaveValue('Brave!');
  await button(page, 'Send comment').click();
  await expect(field(page, 'Add a comment')).toHaveValue('');
  await button(page, `Reply to ${LONG_NAME}`).click();
  await field(page, 'Add a comment').pressSequentially('How cold?');
  await button(page, 'Send comment').click();
  await expect(field(page, 'Add a comment')).toHaveValue('');
  await inspect(page, 'comments');
  const comments = await readAll(ana, `/posts/${post.id}/comments`);
  expect(comments.map((comment) => comment.text)).toEqual(['It was cold', 'How cold?', 'Brave!']);
  await button(page, 'Close').click();
  await expect(button(page, '3 comments')).toBeVisible();

  await button(page, 'Repost').click();
  await field(page, 'Note (optional)').fill('Worth a look');
  await inspect(page, 'repost');
  await button(sheet(page, 'Repost'), 'Repost').click();
  await expect(card(page, 'Worth a look')).toContainText('First swim of the year');
  await inspect(page, 'feed');

  const authorsPage = await openApp(ana, `posts/${post.id}`);
  await expect(text(authorsPage, 'Brave!')).toBeVisible();
  await inspect(authorsPage, 'post');
  await button(authorsPage, 'More about Ben’s comment').last().click();
  await button(authorsPage, 'Remove').click();
  await button(sheet(authorsPage, 'Remove this comment?'), 'Remove').click();
  await expect.poll(async () => (await ana.get(`/posts/${post.id}`)).commentCount).toBe(2);
});

test('a post written offline survives a reload and a lost answer, and lands once', async ({ server, openApp }) => {
  const ana = await server.join('Ana');
  await share(ana, { text: 'From before' });
  const page = await openApp(ana, 'feed');
  await expect(card(page, 'From before')).toBeVisible();
  const api = (url) => url.protocol === 'http:' && !url.pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());

  await button(page, 'Write a post').click();
  await field(page, 'Your words').fill('No signal here');
  await addPhotos(page, 'teal');
  await toggle(page, 'Everyone pictured is an adult').click();
  await button(page, 'Share').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage['community.cache.v1'])).toContain('From before');
  await page.reload();
  await expect(text(page, 'No signal here')).toBeVisible();
  await expect(card(page, 'From before')).toBeVisible();
  await expect(text(page, /^Offline/)).toBeVisible();
  await inspect(page, 'feed-offline');

  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.unroute(api);
  await expect(text(page, /Waiting to send|Sending/)).toBeHidden({ timeout: 20_000 });
  await expect(card(page, 'No signal here')).toHaveCount(1);
  expect(await readAll(ana, '/feed')).toMatchObject([{ text: 'No signal here', media: [{}] }, { text: 'From before' }]);
});

test('a queued post and a draft do not pass to the next member on the device', async ({ server, openApp }) => {
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  const page = await openApp(ana, 'feed');
  await page.route('**/posts', (route) => route.abort());
  await button(page, 'Write a post').click();
  await field(page, 'Your words').fill('Secret post');
  await button(page, 'Share').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await button(page, 'Write a post').click();
  await field(page, 'Your words').fill('Secret draft');

  await ana.post('/auth/sign-out');
  await field(page, 'Email').fill(ben.email);
  await page.unroute('**/posts');
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(server.codeFor(ben.email));
  await button(page, 'Sign in').click();
  await openTab(page, 'Feed');
  await button(page, 'Write a post').click();
  await expect(field(page, 'Your words')).toHaveValue('');
  await field(page, 'Your words').fill('Hello from Ben');
  await button(page, 'Share').click();

  await expect(card(page, 'Hello from Ben')).toBeVisible();
  expect(await readAll(ben, '/feed')).toMatchObject([{ text: 'Hello from Ben' }]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Secret');
});

test('newer posts wait behind a pill, and Report and Block take posts away', async ({ server, openApp }) => {
  const [ana, ben, cy] = [await server.join('Ana'), await server.join('Ben'), await server.join('Cy')];
  await befriend(ana, ben);
  await share(ben, { text: 'Being read' });
  const page = await openApp(ana, 'feed');
  await expect(card(page, 'Being read')).toBeVisible();
  await openTab(page, 'People');
  await share(cy, { text: 'Just in' });
  await openTab(page, 'Feed');
  await expect(button(page, 'New posts')).toBeVisible();
  await expect(card(page, 'Just in')).toBeHidden();
  await button(page, 'New posts').click();
  await expect(card(page, 'Just in')).toBeVisible();
  await expect(button(page, 'New posts')).toBeHidden();

  await openTab(page, 'Friends');
  await expect(page.getByRole('article')).toHaveText([/Being read/]);
  await openTab(page, 'Everyone');
  await button(page, 'More about Cy’s post').click();
  await button(page, 'Report').click();
  await button(page, /spam/i).click();
  await expect(card(page, 'Just in')).toBeHidden();
  await button(page, 'More about Ben’s post').click();
  await button(page, 'Block Ben').click();
  await button(page, 'Block').click();
  await expect(button(page, 'Say hello')).toBeVisible();
});

test('acceptance check 11: a story is not shown after 24 hours', async ({ server, openApp }) => {
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  await share(ana, { text: 'The view', isStory: true, mediaIds: [await uploadPhoto(ana)] });
  const own = await openApp(ana, 'feed');
  await button(own, 'Add story').click();
  await field(own, 'Your words').fill('At the lake today');
  await button(own, 'Share').click();
  await expect.poll(() => readAll(ana, '/stories')).toHaveLength(2);

  const page = await openApp(ben, 'feed');
  await button(page, 'Ana’s story, new').click();
  await button(page, 'Pause').click();
  await expect(text(page, 'The view')).toBeVisible();
  await inspect(page, 'story-photo');
  await button(page, 'Next').click();
  await expect(text(page, 'At the lake today')).toBeVisible();
  await inspect(page, 'story-text');
  await button(page, 'More').click();
  await expect(button(page, 'Report')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Play').click();
  await expect(button(page, 'Ana’s story, seen')).toBeVisible({ timeout: 10_000 });

  await own.reload();
  await button(own, 'Your story').click();
  await button(own, 'Seen by 1').click();
  await expect(sheet(own, 'Who looked').getByRole('link', { name: 'Ben' })).toBeVisible();

  server.clock.advance({ hours: 24 });
  const answered = page.waitForResponse(/\/stories/);
  await page.reload();
  expect((await (await answered).json()).items).toEqual([]);
  await expect(button(page, 'Add story')).toBeVisible();
  await expect(button(page, /Ana’s story/)).toBeHidden();
});

test('a story closes with a swipe down', async ({ server, openApp }) => {
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  await share(ana, { text: 'At the lake', isStory: true });
  const page = await openApp(ben, 'feed');
  await button(page, 'Ana’s story, new').click();
  await button(page, 'Pause').click();
  await page.mouse.move(60, 250);
  await page.mouse.down();
  await page.mouse.move(60, 480, { steps: 8 });
  await page.mouse.up();
  await expect(button(page, 'Ana’s story, seen')).toBeVisible();
});

test('a video plays, muted, only while it is on screen in the focused tab', async ({ server, openApp }) => {
  const ana = await server.join('Ana');
  for (let count = 0; count < 12; count++) await share(ana, { text: `Older ${count}` });
  await share(ana, { text: 'Waves', mediaIds: [(await ana.upload(await drawClip('waves'))).id] });
  const page = await openApp(ana, 'feed');
  const mutedOfPlaying = () =>
    page.locator('video').evaluateAll((videos) => videos.filter((video) => !video.paused).map((video) => video.muted));
  await expect.poll(mutedOfPlaying).toEqual([true]);

  await openTab(page, 'People');
  await expect.poll(mutedOfPlaying).toEqual([]);
  await openTab(page, 'Feed');
  await expect.poll(mutedOfPlaying).toEqual([true]);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 900);
  await expect.poll(mutedOfPlaying).toEqual([]);
});

test('a refused post stays in view, with its reason, until it is deleted', async ({ server, openApp }) => {
  const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
  const post = await share(ana);
  const page = await openApp(ben, 'feed');
  await button(page, 'Repost').click();
  await field(page, 'Note (optional)').fill('Too late');
  await ana.patch(`/posts/${post.id}`, { allowReposts: false });
  await button(sheet(page, 'Repost'), 'Repost').click();
  await expect(text(page, 'Not sent. This cannot be reposted.')).toBeVisible();
  await expect(button(page, 'Retry')).toBeEnabled();

  await button(page, 'Delete').click();
  await button(sheet(page, 'Delete this unsent post?'), 'Delete').click();
  await expect(text(page, 'Too late')).toBeHidden();
});
