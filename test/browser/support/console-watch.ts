import type { BrowserContext } from '@playwright/test';

/** Chromium logs each request that fails while a test has switched the network off. */
const WHILE_OFFLINE = /ERR_INTERNET_DISCONNECTED/;

export function consoleWatch() {
  const errors: string[] = [];
  const allowed = [WHILE_OFFLINE];
  return {
    watch(context: BrowserContext) {
      context.on('weberror', (uncaught) => errors.push(uncaught.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
    },
    /** For an error that the test causes, such as Chromium's line about a refused request. */
    allow: (pattern: RegExp) => void allowed.push(pattern),
    unexpected: () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  };
}
