import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createCareTeam, type CareTeam } from '../../support/people';
import type { TestServer } from '../../support/server';
import { startAppServer } from './app-server';
import { consoleWatch } from './console-watch';
import { recordDialling } from './dialler';

export const DESK = { viewport: { width: 1280, height: 800 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

interface Fixtures {
  /** The real server, on a database of this test's own. */
  server: TestServer;
  team: CareTeam;
  /** Opens the app on a device of this person's own, signed in. Null opens it signed out. */
  open(
    person: { token: string } | null,
    path?: string,
    device?: BrowserContextOptions,
  ): Promise<Page>;
  /** Any console error that was not allowed fails the test. */
  consoleErrors: ReturnType<typeof consoleWatch>;
}

/** Runs in the page at each load. Only the first signs in, so that a sign-out outlasts a reload. */
function prepareTab(token: string | undefined) {
  if (location.protocol !== 'http:' || localStorage.getItem('dev-panel')) return;
  localStorage.setItem('dev-panel', 'hidden');
  if (token) sessionStorage.setItem('token', token);
}

export const test = base.extend<Fixtures>({
  async server({}, provide) {
    const server = await startAppServer();
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  team: async ({ server }, provide) => provide(await createCareTeam(server)),

  async consoleErrors({}, provide) {
    const errors = consoleWatch();
    await provide(errors);
    expect(errors.unexpected(), 'Console errors').toEqual([]);
  },

  async open({ browser, baseURL, consoleErrors }, provide) {
    const contexts = [];
    await provide(async (person, path = '/', device = {}) => {
      const context = await browser.newContext({ baseURL, ...device });
      contexts.push(context);
      consoleErrors.watch(context);
      await context.addInitScript(prepareTab, person?.token);
      await context.addInitScript(recordDialling);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
