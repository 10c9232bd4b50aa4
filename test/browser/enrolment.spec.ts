import { patientsApi } from '@dilasa/core/patients';
import { createStaff } from '../support/people';
import { DESK, expect, expectAccessible, test } from './support';

const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

async function fillInStaff(page, name, phone) {
  const sheet = page.getByRole('dialog', { name: /^Add a/ });
  await sheet.getByLabel('Full name').fill(name);
  await sheet.getByLabel('Mobile number').fill(phone);
  await press(sheet, 'Add to staff');
  await expect(sheet).toBeHidden();
}

test('the first care manager adds staff and enrols a patient, who signs in', async ({
  server,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const page = await open(await createStaff(server, 'care_manager'), '/patients', DESK);
  await press(page, 'Staff');
  await press(page, 'Add a staff member');
  await page.getByRole('radio', { name: 'Cardiologist' }).click();
  await fillInStaff(page, 'Dr. Meera Iyer', '98111 00001');
  await expect(page.getByText('+91 98111 00001 · 0 patients')).toBeVisible();

  await press(page, 'Enrol a patient');
  await page.getByLabel('Full name').fill(' Ramesh  Sharma ');
  await page.getByLabel('Mobile number').fill('98111 00001');

  await test.step('leaving asks first', async () => {
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await page.evaluate(() => history.back());
    await press(page, 'Keep editing');
  });

  await press(page, 'Date of birth: Choose');
  for (const part of ['1958', 'April', '12']) await page.getByText(part, { exact: true }).click();
  await page.getByLabel('Home address').fill('14 Shanti Nagar, Jaipur');
  await page.getByLabel('Allergies').fill('Penicillin');
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await page.getByLabel("Caregiver's name").fill('Priya Sharma');
  await press(page, 'Cardiologist: Choose');
  await page.getByRole('radio', { name: 'Dr. Meera Iyer' }).click();
  await press(page, 'Review and enrol');
  await expect(page.getByText('Please check: Family caregiver, Coach and Consent')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel("Caregiver's number").fill('९८१११००००४');
  await press(page, 'Add a coach');
  await fillInStaff(page, 'Kavita Menon', '98111 00002');
  await page.getByRole('checkbox', { name: 'The patient has agreed' }).click();
  await press(page, 'Review and enrol');
  await expect(page.getByRole('dialog')).toContainText(
    /Ramesh Sharma.*\+91 98111 00001.*Priya Sharma.*\+91 98111 00004.*Meera Iyer.*Kavita Menon/,
  );

  await test.step('a number in use is refused under its field', async () => {
    await press(page, 'Yes, enrol');
    await expect(page.getByText('This number already belongs to someone else.')).toBeVisible();
    await expect(page.getByLabel('Mobile number')).toHaveAttribute('aria-invalid', 'true');
  });

  await page.getByLabel('Mobile number').fill('098111-00003');
  await press(page, 'Review and enrol');
  await press(page, 'Yes, enrol');
  await expect(page.getByText(/Moderate risk · Day 1/)).toBeVisible();
  await expect(page.getByText('Penicillin')).toBeVisible();

  const phone = await open(null);
  await phone.getByLabel('Mobile number').fill('9811100003');
  await press(phone, 'Send code');
  await expect(phone.getByText('Enter the code')).toBeVisible();
  await phone.getByLabel('6-digit code').fill(server.sms.lastCode('+919811100003'));
  await expect(phone.getByRole('heading', { name: /, Ramesh\.$/ })).toBeVisible();
});

test('a care manager edits, pauses and hands over a patient', async ({
  server,
  team,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const params = { id: team.patient.id };
  const newDoctor = await createStaff(server, 'cardiologist', 'Dr. Vikram Sethi');
  const doctor = await open(team.cardiologist, `/patients/${params.id}`);
  await expect(doctor.getByRole('heading', { name: 'Ramesh Sharma' })).toBeVisible();

  const page = await open(team.careManager, `/patients/${params.id}?section=profile`);
  await press(page, 'Edit');
  await page.getByLabel('Home address').fill('7 Lake Road, Udaipur');
  await press(page, 'Cardiologist: Dr. Meera Iyer');
  await page.getByRole('radio', { name: 'Dr. Vikram Sethi' }).click();
  await press(page, 'Save');
  await press(page, 'Yes, save');
  await expect(doctor.getByText('This patient is not in your care')).toBeVisible();
  await expect(doctor.getByText('Ramesh')).toHaveCount(0);

  await page.getByRole('button', { name: /^Pause/ }).click();
  await press(page.getByRole('dialog'), 'Pause');
  await expect(page.getByRole('button', { name: /^Resume/ })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Ramesh Sharma/ })).toContainText('Paused');

  await test.step('a coach with patients leaves only with a successor', async () => {
    await press(page, 'Staff');
    await page.getByRole('button', { name: /^Kavita Menon/ }).click();
    await press(page, 'Deactivate');
    await press(page, 'Hand over and deactivate');
    await expect(page.getByText('Name someone to take over first.')).toBeVisible();
    await press(page, 'Add a coach');
    await fillInStaff(page, 'Rahul Verma', '98111 00005');
    await press(page, 'Hand over and deactivate');
    await expect(page.getByText('Kavita Menon is deactivated')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Rahul Verma/ })).toContainText('1 patient');
  });

  expect(await newDoctor.call(patientsApi.get, { params })).toMatchObject({
    address: '7 Lake Road, Udaipur',
    status: 'paused',
    coach: { name: 'Rahul Verma' },
    caregiverId: team.caregiver.id,
  });
});
