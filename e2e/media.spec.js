import sharp from 'sharp';

import { MEDIA_REFUSALS } from '../rules/media.js';
import { drawClip, drawLandscape } from '../scripts/demo/drawings.js';
import { chattingPair, messagesOf, say } from '../server/testing/chat.js';
import { plainClip } from '../server/testing/clips.js';
import { animatedPhoto } from '../server/testing/pictures.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { failRequests } from './support/states.js';

const jpeg = (buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

async function pick(page, opener, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(file);
}

async function drag(page, [x, y], [dx, dy]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 12 });
  await page.mouse.up();
}

async function uploadedBy(page, member, act) {
  const answer = page.waitForResponse((response) => response.url().endsWith('/media'));
  await act();
  return sharp(await member.get((await (await answer).json()).url));
}

const hasLoaded = (image) => expect.poll(() => image.last().evaluate((img) => img.naturalWidth > 20)).toBe(true);

const countKeptFiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('outbox').onsuccess = ({ target: { result } }) => {
          result.transaction('files').objectStore('files').count().onsuccess = ({ target }) => resolve(target.result);
        };
      }),
  );

test('only the square that a member frames is uploaded as their face', async ({ server, openApp }) => {
  const member = await server.signIn('new@example.com');
  const page = await openApp(member);
  const corner =
    '<svg width="900" height="600"><path d="M0 0h900v600H0z" fill="#00f"/><path d="M0 0h320v320H0z" fill="#f00"/></svg>';
  await pick(page, 'Choose a photo', jpeg(await sharp(Buffer.from(corner)).jpeg().toBuffer()));
  for (let step = 0; step < 4; step++) await button(page, 'Zoom in').click();
  for (let step = 0; step < 3; step++) await drag(page, [40, 200], [300, 300]);

  const face = await uploadedBy(page, member, () => button(page, 'Use this photo').click());
  expect(await face.metadata()).toMatchObject({ width: 245, height: 245 });
  const [red, , blue] = (await face.stats()).channels;
  expect([red.min > 230, blue.max < 25]).toEqual([true, true]);
  await hasLoaded(page.getByRole('img', { name: 'Your photo' }));
});

test('a face photo can be taken with the camera, and a failed upload keeps the crop', async ({ server, openApp }) => {
  const member = await server.signIn('new@example.com');
  const page = await openApp(member, '', { permissions: ['camera'] });
  await button(page, 'Take a photo').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await inspect(page, 'camera');
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();

  await page.context().setOffline(true);
  await button(page, 'Use this photo').click();
  await expect(text(page, 'You are offline. This needs a connection.')).toBeVisible();
  await inspect(page, 'face-crop');
  await page.context().setOffline(false);
  const { width, height } = await (
    await uploadedBy(page, member, () => button(page, 'Use this photo').click())
  ).metadata();
  expect(width).toBe(height);
});

test('a refused camera says what to do instead', async ({ server, openApp }) => {
  const page = await openApp(await server.signIn('new@example.com'), '', { permissions: [] });
  await button(page, 'Take a photo').click();
  await expect(text(page, 'The camera is not allowed')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Choose a photo')).toBeEnabled();
});

test('a GIF can be searched for and sent', async ({ server, openApp }) => {
  const { ana, ben, id } = await chattingPair(server);
  const page = await openApp(ana, `chats/${id}`);
  await button(page, 'Attach').click();
  await button(page, 'GIF').click();
  await hasLoaded(button(page, 'Hug').locator('img'));
  await inspect(page, 'gifs');
  await page.getByRole('searchbox').fill('zzz');
  await expect(text(page, 'No GIFs found')).toBeVisible();
  await page.getByRole('searchbox').fill('thanks');
  await button(page, 'Thank you').click();
  await expect.poll(async () => (await messagesOf(ben, id)).at(-1).gif?.title).toBe('Thank you');
});

test('a moderator adds a GIF to the library and removes it again', async ({ server, openApp }) => {
  const page = await openApp(await server.joinAsModerator(), 'moderation/gifs');
  await pick(page, 'Add a GIF', { name: 'a.gif', mimeType: 'image/gif', buffer: await animatedPhoto() });
  await button(page, 'Add to the library').click();
  await expect(text(page, 'This cannot be empty.')).toBeVisible();
  await field(page, 'Title').fill('Boules');
  await inspect(page, 'gif-new');
  await button(page, 'Add to the library').click();
  await hasLoaded(button(page, 'Remove Boules').locator('img'));
  await inspect(page, 'gif-library');
  await button(page, 'Remove Boules').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Boules')).toBeHidden();
});

test('a file that is not media, or a clip that is too long, is turned down at once', async ({ server, openApp }) => {
  const page = await openApp(await server.join('Ana'), 'chats/community');
  const files = [
    [{ name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') }, MEDIA_REFUSALS.type],
    [{ name: 'a.mp4', mimeType: 'video/mp4', buffer: await plainClip({ seconds: 75 }) }, MEDIA_REFUSALS.length],
  ];
  for (const [file, refusal] of files) {
    await button(page, 'Attach').click();
    await pick(page, 'Choose a photo or clip', file);
    await expect(text(page, refusal)).toBeVisible();
  }
});

test('a photo that waits to be sent outlives a restart, and then leaves the device', async ({ server, openApp }) => {
  const { ana, ben, id } = await chattingPair(server);
  const page = await openApp(ana, `chats/${id}`);
  await page.route('**/media', (route) => route.abort());
  await button(page, 'Attach').click();
  await pick(page, 'Choose a photo', jpeg(await drawLandscape(1)));
  await button(page, 'Send').click();
  await expect.poll(() => countKeptFiles(page)).toBe(1);

  await page.reload();
  await page.unroute('**/media');
  await expect.poll(async () => (await messagesOf(ben, id)).at(-1).media?.width).toBe(1200);
  await expect.poll(() => countKeptFiles(page)).toBe(0);
});

test('signing out erases a photo that was never sent', async ({ server, openApp }) => {
  const { ana, id } = await chattingPair(server);
  const page = await openApp(ana, `chats/${id}`);
  await page.route('**/media', (route) => route.abort());
  await button(page, 'Attach').click();
  await pick(page, 'Choose a photo', jpeg(await drawLandscape(1)));
  await button(page, 'Send').click();
  await expect.poll(() => countKeptFiles(page)).toBe(1);

  await page.goto(`${server.url}/app/settings`);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), /^Sign out/).click();
  await expect.poll(() => countKeptFiles(page)).toBe(0);
});

test('a clip plays in the viewer with no token in any address', async ({ server, openApp }) => {
  const { ana, ben } = await chattingPair(server);
  await say(ana.socket, 'community', { mediaId: (await ana.upload(await drawClip(1))).id });
  const page = await openApp(ben, 'chats/community');
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url()));
  await button(page, /clip/i).click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.2);
  expect(addresses.join()).not.toContain(ben.token);
  await inspect(page, 'viewer-clip');
});

test('a post’s photos swipe without opening, and a tap opens the viewer there', async ({ server, openApp }) => {
  const ana = await server.join('Ana');
  const mediaIds = [];
  for (const seed of [1, 2, 3]) mediaIds.push((await ana.upload(await drawLandscape(seed))).id);
  const post = await ana.post('/posts', { clientId: 'three', text: 'Three days away', mediaIds });
  const page = await openApp(await server.join('Ben'), `posts/${post.id}`);

  // On a busy machine a drag just after loading is sometimes missed.
  await expect(async () => {
    const { y, height } = await button(page, 'Open: Photo 1 of 3').boundingBox();
    await drag(page, [290, y + height / 4], [-230, 0]);
    await expect(button(page, 'Previous picture')).toBeVisible({ timeout: 4000 });
  }).toPass({ timeout: 15_000 });
  await inspect(page, 'carousel');
  await button(page, 'Open: Photo 2 of 3').tap();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  await button(page, 'Next picture').click();
  await expect(page.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible();
  await inspect(page, 'viewer');

  const photo = page.getByRole('img', { name: 'Photo 3 of 3' }).last();
  await page.mouse.dblclick(195, 420, { delay: 30 });
  await expect.poll(async () => Math.round((await photo.boundingBox()).width)).toBe(975);
  await drag(page, [100, 420], [200, 0]);
  await expect(page.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(text(page, 'Three days away')).toBeVisible();
});

test('a photo that failed to load says so, and comes back with the connection', async ({ server, openApp }) => {
  const { ana, ben, id } = await chattingPair(server);
  await say(ana.socket, id, { mediaId: (await ana.upload(await drawLandscape(2))).id });
  const page = await openApp(ben, `chats/${id}`);
  await hasLoaded(button(page, /photo/i).locator('img'));
  await page.context().setOffline(true);
  await button(page, /photo/i).click();
  await expect(text(page, 'This photo did not load.')).toBeVisible();
  await inspect(page, 'viewer-offline');
  await page.context().setOffline(false);
  await expect(text(page, 'This photo did not load.')).toBeHidden();
  await hasLoaded(page.getByRole('img', { name: 'Photo', exact: true }));
});

test('a photo or clip that the server failed to send can be asked for again', async ({ server, openApp }) => {
  const { ana, ben, id } = await chattingPair(server);
  for (const file of [await drawLandscape(2), await drawClip(1)]) {
    await say(ana.socket, id, { mediaId: (await ana.upload(file)).id });
  }
  const page = await openApp(ben, `chats/${id}`);
  async function openAfterFailure(kind) {
    const mend = await failRequests(page, /^\/media\//);
    await button(page, new RegExp(kind, 'i')).click();
    await expect(button(page, 'Retry')).toBeVisible();
    await inspect(page, `viewer-failed-${kind}`);
    await mend();
    await button(page, 'Retry').click();
  }

  await openAfterFailure('photo');
  await hasLoaded(page.getByRole('img', { name: 'Photo', exact: true }));
  await button(page, 'Close').click();
  await openAfterFailure('clip');
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.2);
});
