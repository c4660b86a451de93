import { openChat, textsOf } from '../server/testing/chat.js';
import { attachPhoto, bubble, pair, sendAs, write } from './support/chat.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

/** Takes effect from the page's next load, until the returned function is called. */
async function cutSocket(page) {
  let reachable = false;
  await page.routeWebSocket('**/socket', (socket) => (reachable ? socket.connectToServer() : socket.close()));
  return () => (reachable = true);
}

async function choose(page, words, action) {
  await bubble(page, words).click();
  await button(page.getByRole('dialog'), action).click();
}

test('messages written offline, with the clock set back, outlive both restarts and arrive once, in order', async ({
  server,
  openApp,
}) => {
  const { ann, ben, id, path } = await pair(server);
  const page = await openApp(ann, path);
  await expect(bubble(page, 'Hello there')).toBeVisible();
  await page.clock.setSystemTime(Date.now() - 86_400_000);

  await expect.poll(() => page.evaluate(() => localStorage['community.chatHistory.v1'])).toContain('Hello there');

  const outsideTheApp = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/');
  let restoreSocket;
  await server.restart(async () => {
    await expect(text(page, /^Offline$/)).toBeVisible();
    await write(page, 'One');
    await attachPhoto(page);
    await expect(button(page, 'Remove attachment 1')).toBeVisible();
    await write(page, 'Two');
    await expect(bubble(page, 'Two', 'Sending')).toBeVisible();
    await write(page, 'Three');
    await field(page, 'Message').fill('Half a thought');
    // From here only the app's own files can be reached, as when it is installed.
    await page.route(outsideTheApp, (route) => route.abort());
    restoreSocket = await cutSocket(page);
  });

  await page.reload();
  await expect(bubble(page, 'Hello there')).toBeVisible();
  await expect(bubble(page, 'Three', 'Sending')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await inspect(page, 'chat-offline');

  await page.unroute(outsideTheApp);
  restoreSocket();
  await expect(bubble(page, 'Three', 'Sent')).toBeVisible();
  await expect(bubble(page, 'One')).toHaveCount(1);
  await expect(button(page, 'Open photo')).toBeVisible();
  expect(await textsOf(ben, id)).toEqual(['Hello there', 'One', 'Two', 'Three']);
});

test('a refused message says why, and can be retried or deleted', async ({ server, openApp }) => {
  const { ann, ben, id, path } = await pair(server);
  const page = await openApp(ann, path);
  const restoreSocket = await cutSocket(page);
  await page.reload();
  await write(page, 'Keep me');
  await write(page, 'Drop me');
  await ben.post(`/conversations/${id}/end`);
  restoreSocket();

  await expect(text(page, /^Not sent\. .*ended/)).toHaveCount(2, { timeout: 30_000 });
  await inspect(page, 'chat-failed');
  await button(page.getByTestId('message').filter({ hasText: 'Drop me' }), 'Delete').click();
  await button(page, 'Request chat').click();
  await field(page, 'First message').fill('Shall we try again?');
  await button(page, 'Send request').click();
  await expect(text(page, /once Ben accepts/)).toBeVisible();
  await ben.post(`/requests/${(await ben.get('/requests')).items[0].id}/accept`);
  await expect(field(page, 'Message')).toBeVisible();
  await button(page, 'Retry').click();

  await expect(bubble(page, 'Keep me', 'Sent')).toBeVisible();
  expect(await textsOf(ben, id)).toEqual(['Hello there', 'Shall we try again?', 'Keep me']);
});

test('a queued message whose conversation has gone is not lost in silence', async ({ server, openApp }) => {
  const { ann, ben } = await pair(server);
  const page = await openApp(ann, 'chats');
  const restoreSocket = await cutSocket(page);
  await page.reload();
  await button(page, /^Ben, /).click();
  await write(page, 'Too late');
  await button(page, 'Back').click();
  await ben.put(`/blocks/${ann.id}`);
  restoreSocket();

  await button(page, 'Show').click({ timeout: 30_000 });
  await expect(bubble(page, 'Too late', 'Not sent')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await expect(text(page, 'A message was not sent')).toHaveCount(0);
});

test('a message can be answered, reacted to, copied, deleted and reported, and a chat ended', async ({
  server,
  openApp,
}) => {
  const { ann, ben, id, path } = await pair(server);
  await sendAs(ben, id, 'Shall we say Saturday', 'Something rude');
  const page = await openApp(ann, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  const benPage = await openApp(ben, path);

  await choose(page, 'Shall we say Saturday', 'Reply');
  await write(page, 'Saturday is perfect');
  await expect(bubble(benPage, 'Saturday is perfect, in reply to: Shall we say Saturday')).toBeVisible();

  await bubble(page, 'Shall we say Saturday').click();
  await inspect(page, 'chat-message-menu');
  await page.getByRole('checkbox', { name: 'Sunshine' }).click();
  await expect(benPage.getByRole('img', { name: 'Sunshine, 1' })).toBeVisible();

  await choose(page, 'Hello there', 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Hello there');

  await write(benPage, 'A slip of the thumb');
  await expect(bubble(benPage, 'A slip of the thumb', 'Read')).toBeVisible();
  await choose(benPage, 'A slip of the thumb', 'Delete for everyone');
  await button(benPage, 'Delete').click();
  await expect(bubble(page, 'Message deleted')).toBeVisible();
  await expect(text(benPage, 'Message deleted')).toBeVisible();
  await expect(bubble(benPage, 'Message deleted')).toHaveCount(0);
  await expect(text(page, 'A slip of the thumb')).toHaveCount(0);

  await choose(page, 'Something rude', 'Report');
  await button(page, /harass/i).click();
  await expect(bubble(page, 'Something rude')).toHaveCount(0);
  await inspect(page, 'chat-direct');

  await button(page, 'Conversation options').click();
  await button(page, 'End conversation').click();
  await button(page.getByRole('dialog', { name: /^End your/ }), 'End conversation').click();
  await expect(text(benPage, /This conversation has ended/)).toBeVisible();
});

test('a long history opens at the first unread, loads older pages without a jump, and mounts few rows', async ({
  server,
  openApp,
}) => {
  const { ann, ben, id, path } = await pair(server);
  const messages = await sendAs(ben, id, ...Array.from({ length: 250 }, (_, index) => `Number ${index + 1}`));
  const socket = await ann.connect();
  socket.send('message.read', { conversationId: id, messageId: messages[224].id });
  await socket.next('receipt');
  const page = await openApp(ann, path);
  await expect(text(page, 'New messages')).toBeInViewport();
  await expect(bubble(page, 'Number 226')).toBeInViewport();
  await expect(button(page, 'Jump to latest')).toBeVisible();
  await inspect(page, 'chat-unread');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/messages?before=*', async (route) => route.continue(await released));
  const list = page.getByTestId('messages');
  const scrollToTop = () => list.evaluate((node) => node.scroll(0, 0));
  await scrollToTop();
  await expect(bubble(page, 'Number 205')).toBeInViewport();
  const placeOf = async () => Math.round((await bubble(page, 'Number 205').boundingBox()).y);
  const place = await placeOf();
  release();
  await expect(bubble(page, 'Number 200')).toBeAttached();
  await expect.poll(placeOf).toBe(place);

  await expect(async () => {
    await scrollToTop();
    await expect(bubble(page, 'Hello there')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('message').count()).toBeLessThan(90);

  await button(page, 'Jump to latest').click();
  await expect(bubble(page, 'Number 250')).toBeInViewport();
  await expect.poll(async () => (await ann.get(`/conversations/${id}`)).unread).toBe(0);
});

test('five lines on a small screen leave the input, Send and the last message in view', async ({ server, openApp }) => {
  const { ann, ben, id, path } = await pair(server);
  await sendAs(ben, id, ...Array.from({ length: 20 }, (_, index) => `Number ${index + 1}`));
  await sendAs(ann, id, 'The last');
  const page = await openApp(ann, path, { viewport: { width: 320, height: 568 } });
  await button(page, 'Jump to latest').click();
  await expect(button(page, 'Jump to latest')).toHaveCount(0);
  await field(page, 'Message').fill('One\nTwo\nThree\nFour\nFive');
  // A keyboard leaves about this much.
  await page.setViewportSize({ width: 320, height: 320 });

  await expect(field(page, 'Message')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await expect(bubble(page, 'The last')).toBeInViewport();
  expect(await field(page, 'Message').evaluate((input) => input.scrollHeight - input.clientHeight)).toBeLessThan(2);
});

test('a conversation that moves up the list also moves up for the keyboard and screen readers', async ({
  server,
  openApp,
}) => {
  const { ann, ben, id } = await pair(server);
  await openChat(await server.join('Cat'), ann);
  const page = await openApp(ann, 'chats');
  const rows = button(page, /^(Ben|Cat), /);
  await expect(rows).toHaveText([/Cat/, /Ben/]);
  await sendAs(ben, id, 'Me again');
  await expect(rows).toHaveText([/Ben/, /Cat/]);
});
