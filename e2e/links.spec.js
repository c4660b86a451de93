import { button, expect, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { addFacePhoto, fillSetup, signInAs } from './support/joining.js';

const NOBODY = '00000000-0000-4000-8000-000000000000';

test('a link opened by a stranger continues after Sign-in, Setup and the Paywall', async ({ server, openApp }) => {
  const [place] = (await (await server.join()).get('/places?limit=1')).items;
  const page = await openApp(null, `places/${place.id}`);
  await signInAs(page, server, 'new@example.com');
  await fillSetup(page, { name: 'Robin', username: 'robin' });
  await button(page, 'Continue').click();
  await expect(text(page, 'Add a photo of your face.')).toBeInViewport();
  await addFacePhoto(page);
  await button(page, 'Continue').click();
  await button(page, 'Buy Yearly').click();

  const headings = page.getByRole('heading', { name: place.name, exact: true });
  await expect(headings).toHaveCount(1);
  await button(page, 'Post').scrollIntoViewIfNeeded();
  // The header has turned solid and names the place, so its buttons cover no text.
  await expect(headings).toHaveCount(2);
  await expect(headings.first()).toBeInViewport();
  await inspect(page, 'place-scrolled');
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/places$/);
});

test('a link to nothing says so, and Back leads Home', async ({ server, openApp }) => {
  const page = await openApp(await server.joinAsModerator(), 'no/such/screen');
  await expect(button(page, /^Showing:/)).toBeVisible();
  for (const path of [`members/${NOBODY}`, 'places/cut-sh', 'moderation/members/cut-sh', 'about/nothing']) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(text(page, 'Not available'), path).toBeVisible();
  }
  await inspect(page, 'gone');
  await button(page, 'Back').click();
  await expect(button(page, /^Showing:/)).toBeVisible();
});

test('a place is found by name, and the browser’s Back and Forward follow the screens', async ({ server, openApp }) => {
  const page = await openApp(await server.join(), 'places');
  await button(page, 'Search places').click();
  await page.getByRole('searchbox').fill('flauch');
  await inspect(page, 'places-search');
  await button(page, 'Flaucher').click();
  await expect(button(page, 'Directions')).toBeVisible();
  await page.goBack();
  await button(page, 'My profile').click();
  await button(page, 'Settings').click();
  await expect(page).toHaveURL(/\/app\/settings$/);
  await page.goBack();
  await expect(button(page, 'Edit profile')).toBeVisible();
  await page.goForward();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await inspect(page, 'sign-out');
});
