import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OPEN_SHEET = '[role="dialog"]';

async function seriousViolations(page: Page) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // The page under an open sheet is dimmed on purpose, and cannot be reached.
  if (await page.locator(OPEN_SHEET).count()) axe.include(OPEN_SHEET);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Tries again while there are violations, since text that is fading in has too little contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => seriousViolations(page)).toEqual([]);
