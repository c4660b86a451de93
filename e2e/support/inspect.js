import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { layoutFaults, scaleText } from './layout.js';

const FOLDER = process.env.SCREENSHOTS;
const LARGE_TEXT = 1.6;
const SIZES = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/**
 * Holds the screen on show to axe's serious rules in light and dark, and to `layoutFaults`. With `everySize` the layout
 * is also checked with large text, on a small phone and on a tablet. SCREENSHOTS names a folder for pictures of all five.
 */
export async function inspect(page, name, { everySize = Boolean(FOLDER) } = {}) {
  async function check(variant, findFaults) {
    if (FOLDER) {
      await page.waitForTimeout(400);
      await page.screenshot({ path: path.join(FOLDER, `${name}.${variant}.png`) });
    }
    await expect.configure({ soft: true }).poll(findFaults, `${name}, ${variant}`).toEqual([]);
  }
  const layout = () => page.evaluate(layoutFaults);

  await page.emulateMedia({ colorScheme: 'dark' });
  await check('dark', () => seriousViolations(page));
  await page.emulateMedia({ colorScheme: 'light' });
  await check('light', async () => [...(await seriousViolations(page)), ...(await layout())]);
  if (!everySize) return;

  await page.evaluate(scaleText, LARGE_TEXT);
  await check('large', layout);
  await page.evaluate(scaleText, 1);

  const usual = page.viewportSize();
  for (const [variant, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await check(variant, layout);
  }
  await page.setViewportSize(usual);
}
