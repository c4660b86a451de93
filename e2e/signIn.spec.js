import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

test('a link opened while signed out continues after signing in', async ({ server, openApp }) => {
  const robin = await server.join('Robin');
  const page = await openApp(null, 'people');
  await field(page, 'Email').fill('robin');
  await button(page, 'Send me a code').click();
  await expect(text(page, 'Enter an email address')).toBeVisible();
  await inspect(page, 'sign-in');

  await field(page, 'Email').fill(` ${robin.email.toUpperCase()} `);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await inspect(page, 'sign-in-code');
  await field(page, 'Code').fill(server.codeFor(robin.email));
  await button(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'People', exact: true })).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page).toHaveURL(/\/app\/feed$/);
  await expect(page).toHaveTitle('Sunward');
  await inspect(page, 'home');
});

test('a token that the server no longer knows leads back to Sign-in', async ({ server, openApp }) => {
  const robin = await server.join('Robin');
  const page = await openApp(robin, 'feed');
  await expect(page.getByRole('heading', { name: 'Feed', exact: true })).toBeVisible();
  await robin.post('/auth/sign-out');
  await expect(field(page, 'Email')).toBeVisible();
});
