import { expect } from '@playwright/test';

import { plainPhoto } from '../../server/testing/pictures.js';
import { button, field } from './fixtures.js';

export async function signInAs(page, server, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await server.codeFor(email));
  await button(page, 'Sign in').click();
}

/** Presses a button that opens the photo library, and picks a photo. */
export async function pickPhoto(page, opener) {
  const chooser = page.waitForEvent('filechooser');
  await opener.click();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto({ width: 900, height: 600 }) });
}

export async function addFacePhoto(page) {
  await pickPhoto(page, button(page, 'Choose a photo'));
  await button(page, 'Use this photo').click();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
}

/** Everything but the photo. */
export async function fillSetup(page, { name, username, birthDate = '1990-01-01' }) {
  await field(page, 'Display name').fill(name);
  await field(page, 'Username').fill(username);
  await page.getByRole('radio', { name: 'Couple' }).click();
  await page.getByLabel('Date of birth').fill(birthDate);
  await page.getByRole('switch', { name: 'I accept the guidelines' }).click();
}
