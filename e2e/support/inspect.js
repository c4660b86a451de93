import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SIZES = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

/**
 * Holds the screen on show to axe's serious rules, in light and dark.
 * With SCREENSHOTS set to a folder it also saves pictures there, at three sizes.
 */
export async function inspect(page, name) {
  const folder = process.env.SCREENSHOTS;
  async function capture(variant) {
    if (!folder) return;
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(folder, `${name}.${variant}.png`) });
  }

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await capture(colorScheme);
    await expect.poll(() => seriousViolations(page), { message: `${name} in ${colorScheme}` }).toEqual([]);
  }
  if (!folder) return;

  const usual = page.viewportSize();
  for (const [variant, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await capture(variant);
  }
  await page.setViewportSize(usual);
}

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

/** The controls on show that are under 44 points either way, by name and size. */
export const smallTargets = (page) =>
  page
    .locator('button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => !control.closest('[aria-hidden=true], [inert]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`),
    );
