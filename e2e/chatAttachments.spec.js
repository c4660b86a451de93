import sharp from 'sharp';

import { drawClip } from '../scripts/demo/drawings.js';
import { say } from '../server/testing/chat.js';
import { preparePlans } from '../server/testing/plans.js';
import { attach, attachPhoto, bubble, pair, write } from './support/chat.js';
import { button, expect, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

test('acceptance check 12: a view-once photo in the group opens once and never again', async ({ server, openApp }) => {
  const [ann, ben] = [await server.join('Ann'), await server.join('Ben')];
  const [annPage, benPage] = [await openApp(ann, 'chats/community'), await openApp(ben, 'chats/community')];
  const fetches = [];
  benPage.on('request', (request) => request.url().endsWith('/view-once') && fetches.push(request.url()));

  await write(annPage, 'Good morning, everyone');
  await attachPhoto(annPage);
  await annPage.getByRole('checkbox', { name: 'View once' }).click();
  await inspect(annPage, 'chat-tray');
  await button(annPage, 'Send').click();

  const tile = button(benPage, /^View-once photo/);
  await expect(tile).toBeVisible();
  await inspect(benPage, 'chat-group');
  expect(fetches).toEqual([]);
  await tile.click();
  await expect(benPage.getByRole('img', { name: 'View-once photo' })).toBeVisible();
  await expect(text(benPage, `@${ben.username}`).first()).toBeVisible();
  await inspect(benPage, 'chat-view-once');
  await button(benPage, 'Close').click();

  await expect(text(benPage, 'Opened')).toBeVisible();
  await expect(tile).toHaveCount(0);
  await benPage.reload();
  await expect(text(benPage, 'Opened')).toBeVisible();
  await expect(tile).toHaveCount(0);
  expect(fetches).toHaveLength(1);
  expect((await ben.try.get(new URL(fetches[0]).pathname)).status).toBe(410);

  await benPage.getByRole('link', { name: 'Ann', exact: true }).click();
  await expect(button(benPage, 'Request chat')).toBeVisible();
});

test('a clip plays in the group, and a view-once clip closes when the app is left', async ({ server, openApp }) => {
  const [ann, ben] = [await server.join('Ann'), await server.join('Ben')];
  const [annPage, page] = [await openApp(ann, 'chats/community'), await openApp(ben, 'chats/community')];
  const buffer = await drawClip(1);
  const expectPlaying = () =>
    expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);

  await attach(annPage, { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
  await write(annPage, 'The tide coming in');
  await button(page, 'Play clip').click();
  await expectPlaying();
  await button(page, 'Close').click();

  await say(await ann.connect(), 'community', { mediaId: (await ann.upload(buffer)).id, viewOnce: true });
  await button(page, /^View-once clip/).click();
  await expectPlaying();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.locator('video')).toHaveCount(0);
  await expect(text(page, 'Opened')).toBeVisible();
});

test('a photo marked as nudity arrives covered until it is tapped', async ({ server, openApp }) => {
  const { ann, ben, path } = await pair(server);
  const [page, benPage] = [await openApp(ann, path), await openApp(ben, path)];

  await attachPhoto(page);
  await page.getByRole('checkbox', { name: 'Contains nudity' }).click();
  await button(page, 'Send').click();
  await expect(button(benPage, /nudity/i)).toBeVisible();
  await expect(button(benPage, 'Open photo')).toHaveCount(0);
  await button(benPage, /nudity/i).click();
  await expect(button(benPage, 'Open photo')).toBeVisible();
});

test("a GIF is found by a keyword, and a member's own GIF still moves", async ({ server, openApp }) => {
  const { ann, ben, path } = await pair(server);
  const [page, benPage] = [await openApp(ann, path), await openApp(ben, path)];
  const [gif] = (await ann.get('/gifs?q=sun')).items;
  await button(page, 'Attach').click();
  await button(page, 'GIF').click();
  await page.getByRole('searchbox').fill('sun');
  await button(page, new RegExp(gif.title)).first().click();
  await expect(benPage.getByRole('img', { name: gif.title })).toBeInViewport();
  await inspect(benPage, 'chat-pictures');

  await attach(page, { name: 'own.gif', mimeType: 'image/gif', buffer: await ann.get(gif.url) });
  const shown = benPage.waitForRequest(/\/media\/.*size=small/);
  await button(page, 'Send').click();
  const served = await ben.get((await shown).url().replace(server.url, ''));
  expect((await sharp(served).metadata()).pages).toBeGreaterThan(1);
});

test("a shared plan arrives as its card, and a plan's chat closes on leaving", async ({ server, openApp }) => {
  const { ann, ben, id } = await pair(server);
  const plan = await (await preparePlans(server)).hostPlan(ben, {}, [ann]);
  await say(await ben.connect(), id, { planId: plan.id });
  const page = await openApp(ann, 'chats');

  await button(page, 'Ben, 2 unread, Sun Plan').click();
  await expect(page.getByRole('link', { name: /^Morning swim/ })).toBeVisible();
  await inspect(page, 'chat-plan-card');
  await button(page, 'Back').click();

  await button(page, /^Morning swim/).click();
  await write(page, 'I will bring a flask');
  await expect(bubble(page, 'I will bring a flask', 'Sent')).toBeVisible();
  await ann.delete(`${plan.path}/attendance`);
  await expect(text(page, 'This conversation is no longer available.')).toBeVisible();
  await expect(bubble(page, 'I will bring a flask')).toHaveCount(0);
});
