import { meApi } from '@dilasa/core/people';
import type { Page } from '@playwright/test';
import { DESK, expect, expectAccessible, SMALL_PHONE, test } from './support';

const LIGHT_PAGE = 'rgb(246, 242, 234)';
const DARK_PAGE = 'rgb(14, 20, 21)';

/** Playwright can only grant a permission; Chromium's own protocol can also deny one. */
async function setNotifications(page: Page, setting: 'granted' | 'denied' | 'prompt') {
  const chromium = await page.context().newCDPSession(page);
  const { browserContextId } = (await chromium.send('Target.getTargetInfo')).targetInfo;
  const permission = { name: 'notifications' };
  await chromium.send('Browser.setPermission', { permission, setting, browserContextId });
}

test('name and language reach the server, and the theme outlasts a reload', async ({
  open,
  team,
}) => {
  const page = await open(team.cardiologist, '/', DESK);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Change your name' }).click();
  const name = page.getByRole('textbox', { name: 'Your name' });
  await expect(name).toBeFocused();
  await name.fill('   ');
  await name.press('Enter');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Please fill this in.');
  await expectAccessible(page);
  await name.fill('  Dr. Meera   <b>Iyer</b> ');
  await name.press('Enter');
  await expect(page.getByText('Dr. Meera <b>Iyer</b>').filter({ visible: true })).toBeVisible();

  await expect(page.locator('html')).toHaveCSS('background-color', LIGHT_PAGE);
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect
    .poll(() => team.cardiologist.call(meApi.get))
    .toMatchObject({ name: 'Dr. Meera <b>Iyer</b>', language: 'hi' });

  await page.reload();
  await expect(page.getByRole('radio', { name: 'गहरा' })).toBeChecked();
  await expect(page.locator('html')).toHaveCSS('background-color', DARK_PAGE);
  await expectAccessible(page);
});

test('Home warns for as long as notifications are denied', async ({ open, team }) => {
  const page = await open(team.patient, '/', SMALL_PHONE);
  await setNotifications(page, 'denied');
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await setNotifications(page, 'prompt');
  await page.reload();
  const invitation = page.getByRole('button', { name: 'Turn on notifications' });
  await expect(invitation).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeHidden();

  await setNotifications(page, 'granted');
  await page.goto('/settings');
  await expect(page.getByText('Allowed', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Ramesh' })).toBeVisible();
  await expect(invitation).toBeHidden();
});

test('signing out asks first, and warns of a reading that has not been sent', async ({
  open,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_FAILED.*\/api\/readings/);
  const page = await open(team.patient, '/', { hasTouch: true });
  await page.route('**/api/readings', (route) => route.abort());
  await page.getByRole('button', { name: 'Blood pressure' }).click();
  await page.getByLabel('Upper (SYS)').fill('128');
  await page.getByLabel('Lower (DIA)').fill('82');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('1 entry has not been sent');

  const overBackButton = { x: 44, y: 48 };
  await page.touchscreen.tap(overBackButton.x, overBackButton.y);
  await expect(sheet).toBeHidden();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('an unknown address says so and leads home', async ({ open, team }) => {
  const page = await open(team.patient, '/no-such-page');
  await page.getByRole('button', { name: 'Go to the home screen' }).click();
  await expect(page.getByRole('heading', { name: 'Ramesh' })).toBeVisible();
});
