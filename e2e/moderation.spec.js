import { raise } from '../server/platform/context.js';
import { chattingPair, say } from '../server/testing/chat.js';
import { decide, publish, report, sanction, waitingAbout } from '../server/testing/moderation.js';
import { plainPhoto } from '../server/testing/pictures.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const LONG_NAME = 'Wilhelmina & Maximilian Wolken';
const sheet = (page) => page.getByRole('dialog');
const card = (page, words) => page.getByRole('article').filter({ hasText: words, visible: true });

async function confirmWith(page, reason) {
  if (reason) await field(sheet(page), 'Reason').fill(reason);
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page)).toBeHidden();
}

async function openTool(page, name) {
  await button(page, 'Tools').click();
  await button(sheet(page), name).click();
}

test('acceptance check 10: a reported post disappears for the reporter and waits in the queue', async ({
  server,
  openApp,
}) => {
  const [author, reporter, moderator] = [
    await server.join('Thistle'),
    await server.join('Robin'),
    await server.joinAsModerator(),
  ];
  await publish(author, 'Cheap sun hats');
  const page = await openApp(reporter, 'feed');
  const openReport = async () => {
    await button(page, /^More/).first().click();
    await button(sheet(page), /^Report/).click();
  };
  await openReport();
  await button(page, 'Add a note').click();
  await field(page, 'Note for the moderators').fill('An advert');
  await inspect(page, 'report-sheet');
  await page.keyboard.press('Escape');
  await openReport();
  await expect(field(page, 'Note for the moderators')).toHaveValue('An advert');
  await button(page, 'Spam').click();
  await expect(text(page, 'Reported and hidden')).toBeVisible();
  await expect(text(page, 'Cheap sun hats')).toBeHidden();

  const desk = await openApp(moderator, 'moderation');
  await expect(desk.getByRole('tab', { name: 'Reports, 1 waiting' })).toBeVisible();
  await expect(card(desk, 'Cheap sun hats')).toContainText('An advert');
});

test('a moderator removes, restores and warns from reports, and the log shows it', async ({ server, openApp }) => {
  const moderator = await server.joinAsModerator();
  const { ana, ben, id } = await chattingPair(server, [{}, { displayName: LONG_NAME }]);
  const post = await publish(ana, 'At the lake', { mediaIds: [(await ana.upload(await plainPhoto())).id] });
  await report(ana, 'message', (await say(ben.socket, id, 'Send me pictures')).id, 'harassment', {
    note: 'I said no.',
  });
  await report(ben, 'post', post.id, 'minor');

  const page = await openApp(moderator, 'moderation');
  await expect(text(page, 'Hidden from everyone until you decide.')).toBeVisible();
  await inspect(page, 'console-reports');
  await button(card(page, 'At the lake'), 'Approve: remove content').click();
  await button(sheet(page), 'Confirm').click();
  await expect(text(page, 'Give a reason.')).toBeVisible();
  await confirmWith(page, 'Someone in it looks young.');
  await expect(card(page, 'At the lake')).toBeHidden();
  await inspect(page, 'console-message');

  await button(card(page, 'Send me pictures'), 'Warn').click();
  await button(sheet(page), 'Harassment').click();
  await confirmWith(page);
  await expect(text(page, 'Nothing is waiting')).toBeVisible();

  await openTool(page, 'Decided reports');
  await button(card(page, 'At the lake'), 'Restore content').click();
  await confirmWith(page, 'All adults.');
  await expect(button(card(page, 'At the lake'), 'Restore content')).toBeHidden();
  await inspect(page, 'console-decided');
  expect((await moderator.get(`/posts/${post.id}`)).text).toBe('At the lake');

  await button(page, 'Back').filter({ visible: true }).click();
  await openTool(page, 'Audit log');
  await expect(card(page, 'Content restored')).toContainText('All adults.');
  await inspect(page, 'console-log');

  const warned = await openApp(ben, 'standing');
  await expect(card(warned, 'Warning')).toContainText('Pressuring, insulting');
  await inspect(warned, 'standing');
});

test('a rejected photo sends its owner back to Setup with the reason', async ({ server, openApp }) => {
  const [moderator, pat] = [await server.joinAsModerator(), await server.join('Pat', { approved: false })];
  const quinn = await server.join('Quinn', { approved: false });
  const own = await openApp(pat, 'feed');
  const page = await openApp(moderator, 'moderation');
  await openTab(page, 'Photos');
  await expect(card(page, 'Pat')).toBeVisible();
  await inspect(page, 'console-photos');

  await button(card(page, 'Pat'), 'Reject photo').click();
  await button(sheet(page), 'No face').click();
  await confirmWith(page);
  await expect(text(own, 'We could not see your face clearly')).toBeVisible();
  await button(card(page, 'Quinn'), 'Approve photo').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  expect((await quinn.get('/me')).profile.photoStatus).toBe('approved');
});

test('a posed selfie earns the Verified badge', async ({ server, openApp }) => {
  const [moderator, robin] = [await server.joinAsModerator(), await server.join('Robin')];
  const own = await openApp(robin, 'verification', { permissions: ['camera'] });
  await expect(button(own, 'Get my pose')).toBeVisible();
  await inspect(own, 'verification');
  await button(own, 'Get my pose').click();
  await button(own, 'Take the selfie').click();
  await button(own, 'Take photo').click();
  await button(own, 'Use photo').click();
  await expect(button(own, 'Send to a moderator')).toBeVisible();
  await inspect(own, 'verification-pose');
  await button(own, 'Send to a moderator').click();
  await expect(text(own, 'Your selfie is with the moderators')).toBeVisible();

  const page = await openApp(moderator, 'moderation');
  await openTab(page, 'Verification');
  await expect(card(page, 'The pose we asked for')).toBeVisible();
  await inspect(page, 'console-verification');
  await button(page, 'Approve: same person').click();
  await expect(text(own, 'You are verified')).toBeVisible();
});

test('a flagged member is suspended, appeals, and is let back in by another moderator', async ({ server, openApp }) => {
  const [moderator, colleague] = [await server.joinAsModerator(), await server.joinAsModerator('Meadow')];
  const nettle = await server.join('Nettle');
  await raise(server.context, 'capReached', { memberId: nettle.id, allowance: 'requestsDaily' });
  const own = await openApp(nettle, 'feed');

  const page = await openApp(moderator, 'moderation');
  await openTab(page, 'Flagged');
  await expect(card(page, 'Nettle')).toContainText('Chat and friend requests');
  await inspect(page, 'console-flags');
  await button(page, 'Suspend').click();
  await sheet(page).getByRole('radio', { name: '3 days' }).click();
  await inspect(page, 'console-suspend');
  await confirmWith(page, 'Too many requests to strangers.');

  await expect(card(own, 'Too many requests to strangers.')).toContainText('Suspended until');
  await inspect(own, 'suspended');
  for (const way of ['Settings', 'My plans', 'My data and account deletion', 'Read the guidelines']) {
    await button(own, way).click();
    await button(own, 'Back').filter({ visible: true }).click();
  }
  await button(own, 'Appeal this decision').click();
  await field(own, 'Why is the decision wrong?').fill('I was inviting my club.');
  await button(own, 'Send appeal').click();
  await expect(text(own, 'Appeal waiting for a moderator')).toBeVisible();
  await expect(button(own, 'Appeal this decision')).toBeHidden();

  const second = await openApp(colleague, 'moderation');
  await openTab(second, 'Appeals');
  await expect(card(second, 'I was inviting my club.')).toBeVisible();
  await inspect(second, 'console-appeals');
  await button(second, 'Approve: take it back').click();
  await confirmWith(second);
  await own.reload();
  await expect(own.getByRole('tab', { name: /^Feed/ })).toBeVisible();
});

test('a moderator finds a member, lifts a suspension, corrects the account and grants a membership', async ({
  server,
  openApp,
}) => {
  const [moderator, member] = [await server.joinAsModerator(), await server.join(LONG_NAME, { plan: null })];
  await sanction(moderator, member, 'suspend');
  const page = await openApp(moderator, 'moderation');
  await openTool(page, 'Find a member');
  await page.getByRole('searchbox').fill('wolken');
  await expect(text(page, 'Suspended members')).toBeHidden();
  await inspect(page, 'console-finder');
  await page.getByRole('link', { name: LONG_NAME }).click();
  await expect(text(page, 'No membership')).toBeVisible();
  await inspect(page, 'console-record');

  await button(page, 'Lift suspension').click();
  await confirmWith(page, 'Talked it over.');
  await button(page, 'Correct account type').click();
  await sheet(page).getByRole('radio', { name: 'Couple' }).click();
  await confirmWith(page, 'Chose wrongly in Setup.');
  await button(page, 'Grant a membership').click();
  await confirmWith(page, 'A volunteer.');
  await expect(text(page, 'Yearly membership')).toBeVisible();
  expect(await member.get('/me')).toMatchObject({ gate: 'open', profile: { accountType: 'couple' } });
});

test('an item that a colleague has decided leaves the screen, and place suggestions wait in their tab', async ({
  server,
  openApp,
}) => {
  const [moderator, colleague] = [await server.joinAsModerator(), await server.joinAsModerator()];
  const pat = await server.join('Pat', { approved: false });
  await pat.post('/places', {
    name: 'Heron Lake',
    type: 'beach',
    countryCode: 'DE',
    description: 'Behind the boathouse.',
  });
  const page = await openApp(moderator, 'moderation');
  await openTab(page, 'Photos');
  await expect(card(page, 'Pat')).toBeVisible();
  await decide(colleague, 'photos', await waitingAbout(colleague, 'photos', pat), 'approve');
  await button(page, 'Approve photo').click();
  await expect(text(page, 'This has already been decided.')).toBeVisible();
  await expect(card(page, 'Pat')).toBeHidden();

  await page.getByRole('tab', { name: 'Places, 1 waiting' }).click();
  await expect(text(page, 'Heron Lake')).toBeVisible();
  await inspect(page, 'console-places');
});

test('a member who opens the console’s address gets Home', async ({ server, openApp }) => {
  const page = await openApp(await server.join(), 'moderation');
  await expect(page.getByRole('tab', { name: /^Feed/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Moderation' })).toBeHidden();
});
