import { askToChat, befriend, openChat } from '../server/testing/chat.js';
import { commentOn, share } from '../server/testing/feed.js';
import { preparePlans } from '../server/testing/plans.js';
import { sendAs } from './support/chat.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { drawnLines } from './support/layout.js';
import { failRequests, holdRequests, LONG, RIGHT_TO_LEFT } from './support/states.js';

const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

/** The socket's first connection also refetches, and may take the button away before it is pressed. */
const retryUntil = (retry, result) =>
  expect(async () => {
    if (await retry.isVisible()) await retry.click({ timeout: 2000 });
    await expect(result).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 15_000 });

test('feed, chat and plan screens wait, say that they failed, and fill on Retry', async ({ server, openApp }) => {
  const { hostPlan } = await preparePlans(server);
  const [ann, ben, cleo] = await server.joinAll('Ann', 'Ben', 'Cleo');
  await befriend(ben, ann);
  await askToChat(cleo, ann, 'May I ask something?');
  const chatId = await openChat(ben, ann, 'Hello there');
  const post = await share(ben, { text: 'A calm evening' });
  await commentOn(cleo, post, { text: 'How lovely' });
  const plan = await hostPlan(ben, {}, [cleo]);
  const ownPlan = await hostPlan(ann, { title: 'Evening walk' });
  // The address, the call that it waits for, and words that show once that has come.
  const screens = [
    [`posts/${post.id}`, /^\/posts\/[^/]+$/, 'A calm evening'],
    [`posts/${post.id}`, /\/comments$/, 'How lovely'],
    ['feed', /^\/feed$/, 'A calm evening'],
    [`chats/${chatId}`, /^\/conversations\/[\w-]{36}/, 'Hello there'],
    ['chats?segment=requests', /^\/requests$/, 'May I ask something?'],
    ['chats', /^\/conversations$/, 'Community group'],
    ['friends', /^\/friends$/, 'Ben'],
    ['plans', /^\/plans$/, plan.title],
    [`plans/${plan.id}`, /^\/plans\/[^/]+$/, plan.description],
    [`plans/${plan.id}`, /\/attendees$/, 'Cleo'],
    ['my-plans', /^\/me\/commitments$/, ownPlan.title],
  ];

  const page = await openApp(ann, 'settings');
  // A saved copy would show in place of the wait.
  await page.addInitScript(() => localStorage.removeItem('community.cache.v1'));
  for (const [path, calls, words] of screens) {
    await test.step(`${path} without ${calls}`, async () => {
      const recover = await failRequests(page, calls);
      const release = await holdRequests(page, calls);
      await page.goto(`${server.url}/app/${path}`);
      await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
      release();
      await expect(text(page, 'This did not load')).toBeVisible();
      await recover();
      await retryUntil(button(page, 'Retry'), text(page, words).first());
    });
  }

  const recover = await failRequests(page, /^\/stories$/);
  await page.goto(`${server.url}/app/feed`);
  await expect(button(page, /^Stories did not load/)).toBeVisible();
  await recover();
  await retryUntil(button(page, /^Stories did not load/), text(page, 'No stories just now'));
});

test('each empty list offers a newcomer a next step that leads somewhere', async ({ server, openApp }) => {
  const page = await openApp(await server.join(), 'settings');
  // The address, its segment, what it says, what it offers, and words on the screen that this leads to.
  const lists = [
    ['feed', 'Everyone', 'Nobody has posted yet', 'Say hello', 'New post'],
    ['feed', 'Friends', 'Posts by you and your friends', 'Find friends', 'It is quiet here'],
    ['chats', 'Messages', 'No private chats yet', 'Find people', 'It is quiet here'],
    ['chats', 'Requests', 'No requests', 'Find people', 'It is quiet here'],
    ['chats', 'Sent', 'Nothing waiting', 'Find people', 'It is quiet here'],
    ['friends', null, 'No friends yet', 'Find people', 'It is quiet here'],
    ['plans', 'Upcoming', 'No plans yet', 'Host a plan', 'New Sun Plan'],
    ['plans', 'Mine', 'Nothing planned', 'See upcoming plans', 'No plans yet'],
    ['plans', 'Past', 'No past plans', 'See upcoming plans', 'No plans yet'],
  ];

  for (const [path, segment, words, offer, arrival] of lists) {
    await test.step(words, async () => {
      await page.goto(`${server.url}/app/${path}`);
      if (segment) await tab(page, segment).click();
      await expect(text(page, words)).toBeVisible();
      await button(page, offer).first().click();
      await expect(text(page, arrival)).toBeVisible();
    });
  }

  await page.goto(`${server.url}/app/chats/community`);
  await expect(text(page, 'Nobody has written yet')).toBeVisible();
  await field(page, 'Message').fill('Hello, all');
  await button(page, 'Send').click();
  await expect(text(page, 'Nobody has written yet')).toBeHidden();
});

test('long and right-to-left words fit posts, chats and plans at every size', async ({ server, openApp }) => {
  test.slow();
  const { hostPlan } = await preparePlans(server);
  const [long, arabic] = [await server.join(LONG), await server.join(RIGHT_TO_LEFT, { username: 'rahman' })];
  const asker = await server.join(LONG);
  const words = `${RIGHT_TO_LEFT} ${LONG.repeat(3)}`;
  const details = { title: `${LONG} ${LONG}`, description: words, meetingPoint: words, bring: words };
  const plan = await hostPlan(long, { ...details, needsApproval: true, newcomerFriendly: true }, [arabic, asker]);
  await long.post(`${plan.path}/attendees/${arabic.id}/approve`);
  await befriend(arabic, long);
  await askToChat(asker, long, words);
  const chatId = await openChat(arabic, long, words);
  await sendAs(long, chatId, { planId: plan.id });
  const post = await share(arabic, { text: words, planId: plan.id });
  await commentOn(asker, post, { text: words, parentId: (await commentOn(long, post)).id });
  await share(asker, { repostOfId: post.id });
  const screens = [
    ['feed', 'feed', 'Reposted'],
    ['post', `posts/${post.id}`, 'Lovely'],
    ['requests', 'chats?segment=requests', 'Member since'],
    ['conversation', `chats/${chatId}`, 'Hosting'],
    ['friends', 'friends', RIGHT_TO_LEFT],
    ['plan', `plans/${plan.id}`, 'people in all'],
  ];

  const page = await openApp(long, 'settings');
  for (const [name, path, shown] of screens) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(text(page, shown).first()).toBeVisible();
    await inspect(page, `long-${name}`, { everySize: true });
  }
});

test('on a small phone, a refused post or plan scrolls to what is missing', async ({ server, openApp }) => {
  const page = await openApp(await server.join(), 'plans', { viewport: { width: 320, height: 400 } });
  await button(page, 'Host a plan').last().click();
  await button(page, /^More options/).click();
  await button(page, 'Create plan').click();
  await expect(text(page, 'Choose a place.')).toBeInViewport();

  await page.goto(`${server.url}/app/feed`);
  await button(page, 'Write a post').click();
  await page.getByRole('switch', { name: 'Allow reposts' }).click();
  await button(page, 'Share').click();
  await expect(field(page, 'Your words')).toBeInViewport();
});

test('on a small phone, a plan of several days has its start and its end each on one line', async ({
  server,
  openApp,
}) => {
  const { hostPlan, inHours } = await preparePlans(server);
  const host = await server.join();
  const plan = await hostPlan(host, { endsAt: inHours(120) });
  const abroad = { viewport: { width: 320, height: 568 }, timezoneId: 'America/New_York' };
  const page = await openApp(host, `plans/${plan.id}`, abroad);
  const spans = text(page, /until /);
  await expect(spans).toHaveCount(2);
  const moment = String.raw`\w+,? \d+ \w+( \d{4})? · \d\d:\d\d$`;
  for (const span of await spans.all()) {
    const lines = await span.evaluate(drawnLines);
    expect(lines.slice(-2)).toEqual([expect.stringMatching(`^${moment}`), expect.stringMatching(`^until ${moment}`)]);
  }
});

test('on a small phone, the hours of a plan stay together when its day takes most of the line', async ({
  server,
  openApp,
}) => {
  const { hostPlan, inHours } = await preparePlans(server);
  const host = await server.join();
  const day = inHours(72).slice(0, 10);
  const plan = await hostPlan(host, { startsAt: `${day}T09:00:00Z`, endsAt: `${day}T20:00:00Z` });
  const page = await openApp(host, `plans/${plan.id}`, { viewport: { width: 320, height: 568 }, locale: 'en-US' });
  expect(await text(page, /AM\W+\d/).evaluate(drawnLines)).toEqual([
    expect.stringMatching(/·$/),
    expect.stringMatching(/^\d+:00\sAM\W+\d+:00\sPM$/),
  ]);
});

test('the Tab key goes down the feed in order, also once its rows are being reused', async ({ server, openApp }) => {
  const POSTS = 30;
  const authors = await server.joinAll('Ann', 'Ben', 'Cleo', 'Dan');
  for (let number = POSTS; number > 0; number--) {
    server.clock.advance({ seconds: 1 });
    await share(authors[number % authors.length], { text: `Number ${number}.` });
  }
  const page = await openApp(authors[0], 'feed');
  await page.getByRole('article').filter({ hasText: 'Number 1.' }).getByRole('button').first().focus();
  const numberInFocus = async () => {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return Number(document.activeElement.closest('article')?.textContent.match(/Number (\d+)/)[1]);
  };

  const visited = [1];
  while (visited.length < POSTS && visited.at(-1) === visited.length) {
    await page.keyboard.press('Tab');
    const number = await page.evaluate(numberInFocus);
    if (number !== visited.at(-1)) visited.push(number);
  }
  expect(visited).toEqual(Array.from({ length: POSTS }, (_, index) => index + 1));
});
