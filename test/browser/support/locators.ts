import type { Page } from '@playwright/test';

/** Like `page.getByText`, which would also match the content of inactive tabs. */
export const getByActiveText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([inert] *)'));
