import type { Page } from '@playwright/test';
import type { deviceSimulator as simulator } from '../../../dev/stand-ins/device-bridge';

/** In the page, where the dev entry point puts it. */
declare const deviceSimulator: typeof simulator;

/** The simulated devices of a patient's page. */
export function devicesOf(page: Page) {
  const heard = () => page.waitForFunction(() => deviceSimulator.isHeard());
  return {
    async measure(...result: Parameters<typeof simulator.measure>) {
      await heard();
      await page.evaluate((result) => deviceSimulator.measure(...result), result);
    },
    async fall() {
      await heard();
      await page.evaluate(() => deviceSimulator.fall());
    },
    async erraticRate() {
      await heard();
      await page.evaluate(() => deviceSimulator.erraticRate());
    },
    denyBluetooth: () => page.evaluate(() => deviceSimulator.setBluetooth('denied')),
  };
}
