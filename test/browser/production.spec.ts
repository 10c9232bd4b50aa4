import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createScratchDatabase } from '../support/database';
import { testEnvironment } from '../support/server';
import { spawnServer } from '../support/server-process';
import { startSmsGateway } from '../support/sms-gateway';
import { test as base, DESK, expect } from './support';

const PHONES = {
  anita: '9811100001',
  meera: '9811100002',
  kavita: '9811100003',
  ramesh: '9811100004',
  priya: '9811100005',
};

/** What `npm run build && npm start` runs, on an empty database, with no stand-in but the gateway. */
const test = base.extend({
  async server({}, provide) {
    const database = await createScratchDatabase();
    const gateway = await startSmsGateway();
    const environment = { ...testEnvironment(database.url), ...gateway.environment };
    const { url, stop } = await spawnServer(environment, ['server/dist/main.js']);
    const npm = (...args: string[]) =>
      promisify(execFile)('npm', args, { env: { ...process.env, ...environment } });
    await provide({ url, npm, sms: gateway.inbox });
    await stop();
    gateway.close();
    await database.drop();
  },
});

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const radio = (scope, name) => scope.getByRole('radio', { name });

async function addStaff(page, title, name, phone) {
  await button(page, title).click();
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByLabel('Full name').fill(name);
  await sheet.getByLabel('Mobile number').fill(phone);
  await button(sheet, 'Add to staff').click();
  await expect(sheet).toBeHidden();
}

test('the production build goes from an empty database to a closed SOS', async ({
  server,
  open,
}) => {
  async function signIn(phone, device?) {
    const page = await open(null, '/', device);
    await page.getByLabel('Mobile number').fill(phone);
    await button(page, 'Send code').click();
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    await page.getByLabel('6-digit code').fill(server.sms.lastCode(`+91${phone}`));
    return page;
  }

  const firstManager = ['--name', 'Anita Rao', '--phone', PHONES.anita, '--role', 'care_manager'];
  await server.npm('run', 'staff:add', '--', ...firstManager);
  const manager = await signIn(PHONES.anita, DESK);

  await test.step('the care manager adds a team and enrols a patient', async () => {
    await manager.getByRole('tab', { name: 'Patients' }).click();
    await button(manager, 'Enrol a patient').first().click();
    await manager.getByLabel('Full name').fill('Ramesh Sharma');
    await manager.getByLabel('Mobile number').fill(PHONES.ramesh);
    await button(manager, /^Date of birth/).click();
    for (const part of ['1958', /^Apr/, /\b12 Apr/]) await radio(manager, part).click();
    await manager.getByLabel('Home address').fill('14 Shanti Nagar, Jaipur');
    await radio(manager, 'Moderate').click();
    await manager.getByLabel("Caregiver's name").fill('Priya Sharma');
    await manager.getByLabel("Caregiver's number").fill(PHONES.priya);
    await addStaff(manager, 'Add a cardiologist', 'Dr. Meera Iyer', PHONES.meera);
    await addStaff(manager, 'Add a coach', 'Kavita Menon', PHONES.kavita);
    await manager.getByRole('checkbox', { name: 'The patient has agreed' }).check();
    await button(manager, 'Review and enrol').click();
    await button(manager, 'Yes, enrol').click();
    await expect(manager.getByRole('heading', { name: 'Ramesh Sharma' })).toBeVisible();
  });

  const [doctor, patient] = await Promise.all([signIn(PHONES.meera, DESK), signIn(PHONES.ramesh)]);

  await test.step('170/95 reaches the cardiologist’s open list', async () => {
    await expect(button(doctor, /Ramesh Sharma.*No reading yet/)).toBeVisible();
    await button(patient, /^Blood pressure/).click();
    await patient.getByLabel('Upper (SYS)').fill('170');
    await patient.getByLabel('Lower (DIA)').fill('95');
    await expect(button(patient, /Pair/)).toBeHidden();
    await button(patient, 'Save').click();
    await button(patient, 'Done').click();
    await expect(button(doctor, /Ramesh Sharma.*170\/95.*1 alert/)).toBeVisible();
  });

  await test.step('an SOS reaches the family by SMS', async () => {
    await button(patient, /^SOS\. Hold/).hover();
    await patient.mouse.down();
    await expect(button(patient, 'Send SOS now')).toBeVisible();
    await patient.mouse.up();
    await button(patient, 'Send SOS now').click();
    await expect.poll(() => server.sms.to(`+91${PHONES.priya}`)[0]?.template).toBe('sos');
  });

  await test.step('the care manager responds and closes it', async () => {
    for (const name of ['Open the SOS', 'Respond', 'Close with an outcome']) {
      await button(manager, name).click();
    }
    await radio(manager, 'Safe at home').click();
    await button(manager, 'Close incident').click();
    await expect(patient.getByText('Your SOS is closed.')).toBeVisible();
  });
});
