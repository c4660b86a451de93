import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../../server/testing/server.js';

// The browser itself reports every refusal and every lost connection, which many journeys cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  /** A real server with an empty store, for this test alone. */
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },

  /** `openApp(member, path, contextOptions)` opens a new browser, signed in unless `member` is null. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];

    await use(async (member, path = '', options = {}) => {
      const localStorage = member && [
        { name: 'community.token.v1', value: member.token },
        { name: 'community.owner.v1', value: member.id },
      ];
      const origins = member ? [{ origin: server.url, localStorage }] : [];
      const context = await browser.newContext({ storageState: { cookies: [], origins }, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (entry) => {
        if (entry.type() === 'error' && !NETWORK_NOISE.test(entry.text())) faults.push(entry.text());
      });
      await page.goto(`${server.url}/app/${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'console errors').toEqual([]);
  },
});

export { expect };
export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: typeof name === 'string' });
/** Screens under the current one stay in the page, so this looks only at what shows. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
