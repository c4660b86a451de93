import fs from 'node:fs/promises';

import { befriend } from '../server/testing/chat.js';
import { BERLIN_LAKE, preparePlans } from '../server/testing/plans.js';
import { button, expect, field, openTab, test as base, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

// Every test here needs the place that `preparePlans` publishes, whether or not it calls the helpers.
const test = base.extend({ plans: [async ({ server }, use) => use(await preparePlans(server)), { auto: true }] });
const dialog = (page) => page.getByRole('dialog').last();
const planCard = (page, title) => page.getByRole('link', { name: new RegExp(`^${title}`) });
const MEETING_POINT = 'Behind the blue boathouse';

test('acceptance check 9: with capacity 2 and 2 attendees, Join is disabled and shows "Full"', async ({
  server,
  plans,
  openApp,
}) => {
  const [host, ana, ben, third] = await server.joinAll('Hana', 'Ana', 'Ben', 'Theo');
  const plan = await plans.hostPlan(host, { capacity: 2 }, [ana, ben]);
  const page = await openApp(third, 'plans');
  await planCard(page, plan.title).click();

  await expect(button(page, 'Full')).toBeDisabled();
  await expect(button(page, 'Join')).toHaveCount(0);
  await expect(button(page, 'Join the waitlist')).toBeEnabled();
  await inspect(page, 'plan-full');
});

test('a plan is created, asked for, approved, waited for, chatted about, changed and cancelled', async ({
  server,
  openApp,
}) => {
  test.slow();
  const [host, ana, ben] = await server.joinAll('Hana', 'Ana', 'Ben');
  const year = new Date().getFullYear() + 1;
  const hosts = await openApp(host, 'plans', { timezoneId: 'America/New_York' });
  await button(hosts, 'Host a plan').first().click();
  await button(hosts, 'Choose a place').click();
  await dialog(hosts).getByRole('searchbox').fill('linden');
  await button(dialog(hosts), BERLIN_LAKE.name).click();
  await field(hosts, 'Title').fill('Picnic by the lake');
  await hosts.getByLabel('Start date').fill(`${year}-07-10`);
  await hosts.getByLabel('Start time').fill('14:00');
  await hosts.getByLabel('End time').fill('13:00');
  await field(hosts, 'Seats (optional)').fill('1');
  await button(hosts, 'Create plan').click();
  await expect(text(hosts, 'The end must come after the start.')).toBeVisible();
  await hosts.getByLabel('End time').fill('18:00');
  await expect(text(hosts, /Berlin time\. Your time:\n.*08:00/)).toBeVisible();
  await inspect(hosts, 'plan-form');
  await button(hosts, 'More options').click();
  await hosts.getByRole('switch', { name: 'Approve who joins' }).click();
  await field(hosts, 'Meeting point').fill(MEETING_POINT);
  await inspect(hosts, 'plan-form-extras');
  await button(hosts, 'Create plan').click();
  await expect(text(hosts, /14:00\u00a0–\u2060\u00a018:00/)).toBeVisible();
  const [plan] = (await host.get('/me/plans')).items;
  expect(plan.startsAt).toBe(`${year}-07-10T12:00:00.000Z`);

  const anas = await openApp(ana, `plans/${plan.id}`);
  await button(anas, 'Ask to join').click();
  await field(anas, /^Note to the hosts/).fill('My first time, a little nervous.');
  await inspect(anas, 'plan-join');
  await button(anas, 'Send request').click();
  await expect(text(anas, 'Your request is with the hosts')).toBeVisible();
  await expect(text(anas, MEETING_POINT)).toHaveCount(0);
  await expect(text(hosts, 'My first time, a little nervous.')).toBeVisible();
  await inspect(hosts, 'plan-host');
  await button(hosts, 'Approve Ana').click();
  await expect(text(anas, MEETING_POINT)).toBeVisible();

  const bens = await openApp(ben, `plans/${plan.id}`);
  await button(bens, 'Join the waitlist').click();
  await button(bens, 'Send request').click();
  await button(hosts, 'Approve Ben').click();
  await expect(text(bens, 'You are number 1 on the waitlist')).toBeVisible();
  await button(anas, 'Leave').click();
  await button(anas, 'Leave plan').click();
  await expect(text(anas, MEETING_POINT)).toHaveCount(0);
  await expect(text(bens, MEETING_POINT)).toBeVisible();

  for (const page of [bens, hosts]) await button(page, 'Group chat').click();
  await field(bens, /^Message/).fill('I will bring the melon');
  await button(bens, 'Send').click();
  await expect(text(hosts, 'I will bring the melon')).toBeVisible();
  for (const page of [bens, hosts]) await button(page, 'Back').click();

  await button(hosts, 'Plan options').click();
  await button(hosts, 'Edit plan').click();
  await hosts.getByLabel('Start time').fill('15:00');
  await button(hosts, 'Save changes').click();
  await expect(text(bens, /15:00\u00a0–\u2060\u00a018:00/)).toBeVisible();

  await button(hosts, 'Plan options').click();
  await button(hosts, 'Cancel plan').click();
  await field(hosts, 'Reason').fill('Storm warning');
  await button(hosts, 'Cancel the plan').click();
  await expect(text(bens, 'Storm warning')).toBeVisible();
  await expect(text(bens, MEETING_POINT)).toHaveCount(0);
  await bens.goto(bens.url().replace(/plans\/.*/, 'notifications'));
  await expect(text(bens, /A seat opened up: you are going on .*10 Jul/)).toBeVisible();
  await expect(text(bens, /has a new time/)).toBeVisible();
  await expect(text(bens, /Your plan on .*10 Jul \d{4} was cancelled/)).toBeVisible();
});

test('one’s own plan and its meeting point can be read with no server, and joining says it needs one', async ({
  server,
  plans,
  openApp,
}) => {
  const [host, ana] = await server.joinAll('Hana', 'Ana');
  const own = await plans.hostPlan(host, { meetingPoint: MEETING_POINT }, [ana]);
  const other = await plans.hostPlan(host, { title: 'Evening walk' });
  const page = await openApp(ana, `plans/${other.id}`);
  await expect(button(page, 'Join')).toBeEnabled();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(MEETING_POINT);
  await page.context().setOffline(true);
  await expect(text(page, 'Joining needs a connection.')).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();

  // A phone keeps the app itself; here only its files stay within reach.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.context().setOffline(false);
  await page.goto(page.url().replace(`/${other.id}`, ''));
  await openTab(page, 'Mine');
  await planCard(page, own.title).click();
  await expect(text(page, MEETING_POINT)).toBeVisible();
  await inspect(page, 'plan-offline');
});

test('the list filters, and sorts by a distance worked out on the device', async ({ server, plans, openApp }) => {
  const [host, viewer, friend] = await server.joinAll('Wilhelmina Featherstonehaugh', 'Vera', 'Fritz');
  await befriend(viewer, friend);
  const far = await plans.moderator.post('/places', {
    ...BERLIN_LAKE,
    name: 'The Long Dunes Family Camping Ground and Club',
    lat: 43.3,
    lng: 3.52,
  });
  const title = 'Distant weekend of volleyball, watercolours and very slow breakfasts';
  await plans.hostPlan(host, { title, placeId: far.id, capacity: 8, newcomerFriendly: true }, [friend]);
  await plans.hostPlan(host, { title: 'Close swim', startsAt: plans.inHours(74) });
  const page = await openApp(viewer, 'plans', {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.5, longitude: 13.3 },
  });
  const topOf = async (name) => (await planCard(page, name).boundingBox()).y;
  const isCloseFirst = async () => (await topOf('Close')) < (await topOf('Distant'));

  await expect(text(page, 'Your friend Fritz')).toBeVisible();
  expect(await isCloseFirst()).toBe(false);
  await inspect(page, 'plans');
  await page.getByRole('checkbox', { name: 'Nearest first' }).click();
  await expect.poll(isCloseFirst).toBe(true);
  await page.getByRole('checkbox', { name: 'Friends going' }).click();
  await expect(planCard(page, 'Close')).toBeHidden();
  await planCard(page, 'Distant').click();
  await expect(text(page, 'Going · 1 of 8')).toBeVisible();
  await inspect(page, 'plan-long');
});

test('a host invites, adds a co-host, repeats, and takes the plan to a calendar and to someone at home', async ({
  server,
  plans,
  openApp,
}) => {
  const [host, friend] = await server.joinAll('Hana', 'Fritz');
  await befriend(host, friend);
  const plan = await plans.hostPlan(host, { meetingPoint: MEETING_POINT });
  const page = await openApp(host, `plans/${plan.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Add to calendar').click()]);
  expect(await fs.readFile(await download.path(), 'utf8')).toContain('SUMMARY:Out with friends');
  await button(page, 'Tell someone where I’ll be').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(BERLIN_LAKE.name);

  await button(page, 'Invite').click();
  await button(page, 'Invite Fritz').click();
  await expect(text(dialog(page), /^Invited$/)).toBeVisible();
  await inspect(page, 'plan-invite');
  await button(page, 'Close').click();
  await button(page, 'Add a co-host').click();
  await button(page, 'Ask Fritz to co-host').click();
  await button(page, 'Close').click();
  const friends = await openApp(friend, `plans/${plan.id}`);
  await button(friends, 'Co-host').click();
  await expect(button(page, 'Remove Fritz as co-host')).toBeVisible();

  await button(page, 'Plan options').click();
  await button(page, 'Repeat on later dates').click();
  for (const week of [0, 1]) await dialog(page).getByRole('checkbox').nth(week).click();
  await inspect(page, 'plan-repeat');
  await button(page, 'Create 2 plans').click();
  await expect(text(page, '2 plans created')).toBeVisible();

  await button(page, 'Share').click();
  await button(page, 'Send in a chat').click();
  await expect(text(dialog(page), 'Community')).toBeVisible();
});

test('afterwards a guest can befriend those who went and raise a concern', async ({ server, plans, openApp }) => {
  const [host, ana] = await server.joinAll('Hana', 'Ana');
  server.clock.advance({ days: -5 });
  const plan = await plans.hostPlan(host, {}, [ana]);
  server.clock.set(new Date());
  const page = await openApp(ana, 'plans');
  await openTab(page, 'Past');
  await planCard(page, plan.title).click();
  await button(page, 'Add Hana as a friend').click();
  await expect(text(page, 'Friend request sent')).toBeVisible();
  await inspect(page, 'plan-afterwards');

  await button(page, 'Raise a concern').click();
  await field(page, 'What happened?').fill('Someone took photos.');
  await button(page, 'Close').click();
  await button(page, 'Raise a concern').click();
  await expect(field(page, 'What happened?')).toHaveValue('Someone took photos.');
  await inspect(page, 'plan-concern');
  await button(page, 'Send to moderators').click();
  await expect.poll(async () => (await plans.moderator.get('/moderation/reports')).items[0]?.targetId).toBe(plan.id);
});

test('behind the paywall a member can still leave and cancel', async ({ server, plans, openApp }) => {
  const [host, lapsed] = [await server.join('Hana'), await server.join('Lars', { plan: 'weekly' })];
  const later = { startsAt: plans.inHours(500), endsAt: plans.inHours(504) };
  await plans.hostPlan(host, later, [lapsed]);
  await plans.hostPlan(lapsed, { ...later, title: 'Own walk' });
  server.clock.advance({ days: 11 });
  const page = await openApp(lapsed);
  await button(page, /plans/i).click();
  await expect(text(page, 'Own walk')).toBeVisible();
  await inspect(page, 'my-plans');

  await button(page, `Leave, ${BERLIN_LAKE.name}`).click();
  await button(page, 'Leave plan').click();
  await expect(button(page, /^Leave,/)).toHaveCount(0);
  await button(page, 'Cancel plan, Own walk').click();
  await button(page, 'Cancel the plan').click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
});
