import fs from 'node:fs/promises';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { milliseconds } from 'date-fns/milliseconds';
import { unzipSync } from 'fflate';

import { bubble, pair, sendAs } from './support/chat.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { addFacePhoto, fillSetup, signInAs } from './support/joining.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 1: a new account with no photo is routed to Profile Setup', async ({ server, openApp }) => {
  const page = await openApp(null);
  await signInAs(page, server, 'new@example.com');
  await expect(heading(page, 'Profile Setup')).toBeVisible();
  await page.goto(`${server.url}/app/chats`);
  await expect(heading(page, 'Profile Setup')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await inspect(page, 'setup');
});

test('Setup names each fault beside its field and keeps what was typed', async ({ server, openApp }) => {
  const other = await server.join('Kit');
  const page = await openApp(await server.signIn('new@example.com'));
  await fillSetup(page, { name: 'Robin', username: other.username, birthDate: '2015-01-01' });
  await expect(text(page, 'This username is taken.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(text(page, 'Add a photo of your face.')).toBeVisible();
  await expect(text(page, 'You must be 18 or older to join.')).toBeVisible();
  await inspect(page, 'setup-faults');

  await button(page, 'Read the guidelines').click();
  await expect(text(page, 'not a dating or hookup service')).toBeVisible();
  await inspect(page, 'guidelines');
  await button(page, 'Back').click();
  await expect(field(page, 'Display name')).toHaveValue('Robin');

  await addFacePhoto(page);
  await field(page, 'Username').fill('robin');
  await page.getByLabel('Date of birth').fill('1990-01-01');
  await button(page, 'Continue').click();
  await expect(button(page, 'Buy Yearly')).toBeVisible();
});

for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2027-03-10T20:00:00-08:00'],
  ['Pacific/Auckland', '2027-03-10T22:00:00+13:00'],
]) {
  test(`in ${timezoneId} 18 today passes Setup with the date as typed, and 18 tomorrow does not`, async ({
    server,
    openApp,
  }) => {
    server.clock.set(now);
    const newcomer = await server.signIn('new@example.com');
    const page = await openApp(newcomer, '', { timezoneId });
    await addFacePhoto(page);
    await page.clock.setSystemTime(now);
    await fillSetup(page, { name: 'Robin', username: 'robin', birthDate: '2009-03-11' });
    await button(page, 'Continue').click();
    await expect(text(page, 'You must be 18 or older to join.')).toBeVisible();
    await page.getByLabel('Date of birth').fill('2009-03-10');
    await button(page, 'Continue').click();
    await expect(button(page, 'Buy Yearly')).toBeVisible();
    expect((await newcomer.get('/me')).profile).toMatchObject({ birthDate: '2009-03-10', accountType: 'couple' });
  });
}

test('acceptance check 2: an expired membership meets the Paywall, and Yearly opens Home with Premium', async ({
  server,
  openApp,
}) => {
  const robin = await server.join('Robin', { plan: 'weekly' });
  server.clock.advance({ days: 11 });
  const page = await openApp(robin);
  await expect(text(page, 'Your membership has ended')).toBeVisible();
  await inspect(page, 'paywall');

  await button(page, 'Buy Yearly').click();
  await button(page, 'My profile').click();
  await expect(text(page, /^Premium$/)).toBeVisible();
});

test('the Paywall prices all three plans; Weekly renews, and Lifetime has no end', async ({ server, openApp }) => {
  const robin = await server.join('Robin', { plan: null });
  const membership = async () => (await robin.get('/me')).membership;
  const page = await openApp(robin);
  await expect(page.getByRole('radio')).toHaveText([/Weekly.*3\.99/, /Yearly.*59\.99/, /Lifetime.*149\.99/]);
  await page.getByRole('radio', { name: /^Weekly/ }).click();
  await button(page, 'Buy Weekly').click();
  await expect(page.getByRole('tab', { name: 'Places' })).toBeVisible();

  const weekLater = addMilliseconds((await membership()).periodEnd, milliseconds({ weeks: 1 })).toISOString();
  for (const way of ['My profile', 'Settings', /^Membership/]) await button(page, way).click();
  await button(page, 'Act out a renewal').click();
  await expect.poll(membership).toMatchObject({ plan: 'weekly', state: 'active', periodEnd: weekLater });
  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await button(page, 'Buy Lifetime').click();
  await expect(text(page, 'Yours for good.')).toBeVisible();
  expect(await membership()).toMatchObject({ plan: 'lifetime', periodEnd: null });
});

test('a refused payment changes nothing, and a lapse in mid-use leads to the Paywall', async ({ server, openApp }) => {
  const robin = await server.join('Robin', { plan: 'weekly' });
  const page = await openApp(robin, 'membership');
  const before = (await robin.get('/me')).membership;
  await page.getByRole('switch', { name: 'Refuse payments' }).click();
  await button(page, 'Buy Yearly').click();
  await expect(text(page, 'The payment was refused')).toBeVisible();
  expect((await robin.get('/me')).membership).toEqual(before);

  await button(page, 'Act out a failed renewal').click();
  await expect(text(page, 'We could not renew your membership')).toBeVisible();
  await inspect(page, 'membership');
  await button(page, 'Let the grace run out').click();
  await expect(text(page, 'Your membership has ended')).toBeVisible();
});

test('with billing off the Paywall points to the operator, and Restore finds a grant', async ({ server, openApp }) => {
  const robin = await server.join('Robin', { plan: null });
  await server.restart(() => Object.assign(server.settings, { BILLING: 'off', OPERATOR_CONTACT: 'help@example.org' }));
  const page = await openApp(robin);
  await expect(text(page, 'Ask help@example.org')).toBeVisible();
  await expect(button(page, 'Buy Yearly')).toHaveCount(0);
  await server.command('grant', { email: robin.email, plan: 'lifetime' });
  await button(page, 'Restore').click();
  await expect(page.getByRole('tab', { name: 'Places' })).toBeVisible();
});

test('a member signs out another device, downloads their data and deletes the account', async ({ server, openApp }) => {
  const robin = await server.join('Robin');
  const otherDevice = await server.signIn(robin.email);
  const page = await openApp(robin, 'devices');
  await expect(text(page, 'This device')).toBeVisible();
  await inspect(page, 'devices');
  await button(page, 'Sign out Phone app').click();
  await expect.poll(async () => (await otherDevice.try.get('/me')).status).toBe(401);

  await page.goto(`${server.url}/app/my-data`);
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const files = unzipSync(await fs.readFile(await (await download).path()));
  expect(JSON.parse(Buffer.from(files['account.json'])).email).toBe(robin.email);
  await inspect(page, 'my-data');

  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Email')).toBeVisible();
  expect((await robin.try.get('/me')).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Robin|${robin.id}|${robin.token}`));
});

test('the messages of someone who deletes their account show as "Deleted member"', async ({ server, openApp }) => {
  const { ann, ben, id, path } = await pair(server);
  await sendAs(ben, id, 'See you there');
  const page = await openApp(ann, path);
  await expect(bubble(page, 'See you there')).toHaveAccessibleName(/^Ben:/);
  await ben.delete('/me');
  await expect(bubble(page, 'See you there')).toHaveAccessibleName(/^Deleted member:/);
  await expect(field(page, 'Message')).toHaveCount(0);
  await expect(text(page, /\bBen\b/)).toHaveCount(0);
});

test('a server that takes 10 seconds gets a retry toast', async ({ server, openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/email-code', () => {}, { times: 1 });
  await field(page, 'Email').fill('slow@example.com');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Retry').click({ timeout: 20_000 });
  await expect(field(page, 'Code')).toBeVisible();
  expect(server.codeFor('slow@example.com')).toMatch(/^\d{6}$/);
});

test('signing out offline leaves no token on the device, and ends the session once the server is back', async ({
  server,
  openApp,
}) => {
  const robin = await server.join('Robin');
  const page = await openApp(robin, 'settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.route('**/auth/**', (route) => route.abort());
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).not.toContain(robin.token);

  await page.reload();
  await expect(field(page, 'Email')).toBeVisible();
  expect((await robin.try.get('/me')).status).toBe(200);
  await page.unroute('**/auth/**');
  await expect.poll(async () => (await robin.try.get('/me')).status).toBe(401);
  await expect.poll(stored).not.toMatch(/[0-9a-f]{64}/);
});
