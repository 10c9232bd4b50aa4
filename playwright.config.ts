import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const DISABLED_FEATURES = [
  // The address bar's popups cost a second of CPU time for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A spare renderer is discarded when the next page opens in another browser context.
  'SpareRendererForSitePerProcess',
  // This flag replaces Playwright's own list, whose paint and network entries are repeated here.
  'PaintHolding',
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const executablePath =
  process.env.CHROMIUM_PATH ||
  CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, so that a busy machine fails no test. A passing test never waits them out.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        // A synthetic camera, and calls between two pages of one machine.
        '--use-fake-device-for-media-stream=fps=5',
        '--allow-loopback-in-peer-connection',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
});
