import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { bloodPressure, saveReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { test as base, expect } from './support';

const test = base.extend({
  /** A copy of the production export, without its compressed files, that a test can modify. */
  async webRoot({}, provide, testInfo) {
    const webRoot = testInfo.outputPath('web');
    cpSync('dist/web', webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    await provide(webRoot);
  },

  async server({ webRoot }, provide) {
    const server = await startTestServer({ settings: { webRoot } });
    await provide(server);
    await server.close();
  },

  /** The production app reads its token from localStorage. */
  async open({ open, server }, provide) {
    await provide(({ token }, path, device) => {
      const origins = [{ origin: server.url, localStorage: [{ name: 'token', value: token }] }];
      return open(null, path, { ...device, storageState: { cookies: [], origins } });
    });
  },
});

const listCachedUrls = (page: Page) =>
  page.evaluate(async () => {
    const names = await caches.keys();
    const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => url);
  });

/** Fonts are cached last, after the worker has activated. */
const waitForServiceWorker = (page: Page) =>
  expect.poll(() => listCachedUrls(page)).toContainEqual(expect.stringMatching(/\.woff2$/));

test('the app starts offline from a cache that holds no API response', async ({ open, team }) => {
  const page = await open(team.patient);
  await waitForServiceWorker(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);

  await page.goto('/add-reading/blood_pressure');

  await expect(page.getByLabel('Upper (SYS)')).toBeVisible();
  expect(await listCachedUrls(page)).not.toContainEqual(expect.stringContaining('/api/'));
});

test('a new release replaces the cached one at the next load', async ({ open, team, webRoot }) => {
  const page = await open(team.patient);
  await waitForServiceWorker(page);
  writeFileSync(join(webRoot, 'index.html'), '<h1>Next release</h1>');

  const response = await page.reload();

  expect(response.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('heading', { name: 'Next release' })).toBeVisible();
});

test('a failed chunk download can be retried', async ({ open, team }) => {
  const page = await open(team.cardiologist, '/settings', { serviceWorkers: 'block' });
  await page.route('**/staff-screens-*', (route) => route.abort('internetdisconnected'));
  await page.goto('/patients');
  await expect(page.getByText('This did not load')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(team.patient.name)).toBeVisible();
});

test("a hidden tab's notification goes through the service worker, and a click opens its screen", async ({
  open,
  team,
}) => {
  const page = await open(team.cardiologist, '/settings', { permissions: ['notifications'] });
  await waitForServiceWorker(page);
  const [worker] = page.context().serviceWorkers();
  await page.evaluate(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' }),
  );

  await saveReadings(team.patient, bloodPressure(170, 95));
  await expect
    .poll(() => worker.evaluate(async () => (await self.registration.getNotifications()).length))
    .toBe(1);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real click lets the worker focus a window, so that rejection is ignored.
    const waitUntil = (promise) => promise.catch(() => {});
    self.dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
  });

  await expect(page).toHaveURL(new RegExp(`/patients/${team.patient.id}`));
});
