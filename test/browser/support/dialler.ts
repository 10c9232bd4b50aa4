import type { Page } from '@playwright/test';

/** Runs in the page: notes each `tel:` link instead of handing it to the system. */
export function recordDialling() {
  window.dialled = [];
  window.navigation.addEventListener('navigate', (event) => {
    const [scheme, number] = event.destination.url.split(':');
    if (scheme !== 'tel') return;
    event.preventDefault();
    window.dialled.push(number);
  });
}

/** The numbers that the dialler was asked to open since the page loaded. */
export const dialled = (page: Page): Promise<string[]> => page.evaluate(() => window.dialled);
