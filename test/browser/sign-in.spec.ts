import { authApi, SIGN_IN_CODE } from '@dilasa/core/auth';
import type { Page } from '@playwright/test';
import { enrol } from '../support/people';
import { dialled, expect, expectAccessible, test } from './support';

const PHONE = '+919876543210';

const button = (page: Page, name: string) => page.getByRole('button', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name });
const phoneField = (page: Page) => page.getByLabel('Mobile number');
const codeField = (page: Page) => page.getByLabel('6-digit code');

async function askForCode(page: Page, typed: string) {
  await phoneField(page).clear();
  await phoneField(page).pressSequentially(typed);
  await page.keyboard.press('Enter');
}

test('acceptance check 11: a number with no profile is told that it awaits enrolment', async ({
  open,
  server,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/404.*\/api\/me/);
  const page = await open(null);
  await button(page, 'Call ambulance').click();
  await expectAccessible(page);

  await askForCode(page, '98765 43210');
  await expect(codeField(page)).toBeFocused();
  await codeField(page).fill(server.sms.lastCode(PHONE));

  await expect(heading(page, 'Awaiting enrolment by your care manager')).toBeVisible();
  await button(page, 'Call ambulance').click();
  await expect.poll(() => dialled(page)).toEqual(['108', '108']);
  await button(page, 'Check again').click();
  await expect(page.getByText('Not enrolled yet')).toBeVisible();
  await expectAccessible(page);

  await enrol(server, team, { name: 'Farida Sheikh', phone: PHONE });
  await page.reload();
  await expect(heading(page, 'Farida')).toBeVisible();
});

test('a number is understood however it is typed, pasted or corrected', async ({
  open,
  server,
  consoleErrors,
}) => {
  consoleErrors.allow(/429.*otp\/request/);
  const page = await open(null);
  async function expectCodeFor(number: string) {
    await expect(page.getByText(number, { exact: true })).toBeVisible();
    await button(page, 'Change number').click();
  }

  await askForCode(page, '98765');
  await expect(page.getByRole('alert')).toContainText('Enter a 10-digit mobile number');
  await expect(phoneField(page)).toHaveValue('98765');

  for (const typed of ['+91 98765 43210', '098765-43210', '919876543210', '९८७६५४३२१०']) {
    await askForCode(page, typed);
    await expectCodeFor('+91 98765 43210');
  }
  await askForCode(page, '9198765432');
  await expectCodeFor('+91 91987 65432');

  await phoneField(page).fill('(+91) 98765-43210');
  await button(page, 'Send code').click();
  await expectCodeFor('+91 98765 43210');

  await phoneField(page).fill('78765 43210');
  for (const key of ['Home', 'Delete', '9', 'Enter']) await page.keyboard.press(key);
  await expectCodeFor('+91 98765 43210');

  expect(new Set(server.sms.sent.map(({ to }) => to))).toEqual(new Set([PHONE, '+919198765432']));
});

test('a 401 signs the user out, a used code is refused, and a new one signs them in', async ({
  open,
  server,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 4\d\d/);
  const { phone } = team.patient;
  const page = await open(team.patient, '/settings');
  await button(page, 'Change your name').click();

  await page.route('**/api/me', async (route, request) => {
    if (request.method() === 'PATCH') await server.query('delete from sessions');
    await route.continue();
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('You have been signed out');

  await page.clock.install();
  await askForCode(page, phone);
  await expect(page.getByText('You can ask again in')).toBeVisible();
  const usedCode = server.sms.lastCode(phone);
  await team.patient.call(authApi.verifyCode, { body: { phone, code: usedCode } });
  await codeField(page).fill(usedCode);
  await expect(page.getByRole('alert')).toContainText('That code no longer works');
  await expectAccessible(page);

  await server.pass(SIGN_IN_CODE.resendAfter);
  await page.clock.fastForward(SIGN_IN_CODE.resendAfter);
  await button(page, 'Send a new code').click();
  await expect(codeField(page)).toBeEmpty();
  await codeField(page).fill(server.sms.to(phone).at(-1).text);

  await expect(heading(page, 'Ramesh')).toBeVisible();
});

test('a silent server is given 15 seconds, and then Retry is offered', async ({ open }) => {
  const page = await open(null);
  await page.route('**/api/auth/otp/request', () => {}, { times: 1 });

  const askedAt = Date.now();
  await askForCode(page, '9876543210');
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toContainText('taking too long', { timeout: 40_000 });
  expect(Date.now() - askedAt).toBeGreaterThanOrEqual(15_000);

  await button(page, 'Retry').click();
  await expect(page.getByText('+91 98765 43210')).toBeVisible();
});

test('the language follows the phone, and can be changed before signing in', async ({
  open,
  server,
}) => {
  const page = await open(null, '/', { locale: 'hi-IN' });
  await page.getByLabel('मोबाइल नंबर').fill('9876543210');
  await button(page, 'कोड भेजें').click();
  await expect(heading(page, 'कोड डालें')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  expect(server.sms.to(PHONE)[0].text).toContain('दिलासा');

  await button(page, 'English').click();
  await expect(heading(page, 'Enter the code')).toBeVisible();
  await page.reload();
  await expect(phoneField(page)).toBeVisible();
});

test('storage that throws at launch gives the sign-in screen, not an endless splash', async ({
  open,
  team,
}) => {
  const page = await open(team.patient);
  await expect(heading(page, 'Ramesh')).toBeVisible();

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'token') throw new Error('The keychain is locked');
      return getItem.call(this, key);
    };
  });
  await page.reload();

  await expect(phoneField(page)).toBeVisible();
});

test('a link to an address that roles share opens after sign-in', async ({
  open,
  server,
  team,
}) => {
  const { phone } = team.careManager;
  const page = await open(null, `/patients/${team.patient.id}`);

  await askForCode(page, phone);
  await expect(codeField(page)).toBeFocused();
  await codeField(page).fill(server.sms.lastCode(phone));

  await expect(heading(page, team.patient.name)).toBeVisible();
});
