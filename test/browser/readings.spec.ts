import { alertsApi } from '@dilasa/core/alerts';
import { devicesApi } from '@dilasa/core/devices';
import { readingsApi } from '@dilasa/core/readings';
import { before, elapsed, HOUR, MINUTE } from '@dilasa/core/time';
import { bloodPressure, reading, saveReadings } from '../support/readings';
import { devicesOf, expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tile = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}`) });
const storedReadings = async ({ patient }) =>
  (await patient.call(readingsApi.list, { query: {} })).items;
const alertsOf = async (person) => (await person.call(alertsApi.list, { query: {} })).items;

async function saveBloodPressure(page, systolic, diastolic) {
  await page.getByLabel('Upper (SYS)').fill(systolic);
  await page.getByLabel('Lower (DIA)').fill(diastolic);
  await button(page, 'Save').click();
}

test('acceptance check 1: 170/95 is saved as out of range, and the cardiologist gets an alert', async ({
  open,
  team,
}) => {
  const page = await open(team.patient);
  await tile(page, 'Blood pressure, No reading yet').click();
  await saveBloodPressure(page, '१७०', '९५');

  const result = page.getByRole('dialog', { name: '170/95 is saved.' });
  await expect(result).toContainText('Above your range');
  await expect(result).toContainText('Your target is up to 140/90. Sit quietly');
  await expect(result.getByText('Sent to Dr. Iyer and Anita', { exact: true })).toBeVisible();
  expect(await storedReadings(team)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ type: 'systolic', value: 170, outOfRange: true }),
      expect.objectContaining({ type: 'diastolic', value: 95, outOfRange: true }),
    ]),
  );
  // The blank pulse made neither a reading nor an alert.
  expect(await storedReadings(team)).toHaveLength(2);
  expect(await alertsOf(team.cardiologist)).toMatchObject([{ kind: 'off_range', value: 170 }]);

  await test.step('Home follows readings from elsewhere, and the latest by time stands', async () => {
    await button(page, 'Done').click();
    const takenAt = before(Date.now(), 2 * HOUR);
    await saveReadings(team.patient, bloodPressure(128, 82, { takenAt }), reading('spo2', 97));
    await expect(tile(page, 'Oxygen, 97%, In range')).toBeVisible();
    await expect(tile(page, 'Blood pressure, 170/95 mmHg, High')).toBeVisible();
    await expectAccessible(page);
  });
});

test('acceptance check 2: 80 over 90 is blocked with an error', async ({ open, team }) => {
  const page = await open(team.patient, '/add-reading');
  await tile(page, 'Blood pressure').click();
  await saveBloodPressure(page, '80', '90');

  await expect(page.getByRole('alert')).toHaveText(
    'The upper number must be greater than the lower number.',
  );
  await expect(page.getByLabel('Upper (SYS)')).toHaveValue('80');
  await page.getByLabel('Lower (DIA)').fill('7');
  await expect(page.getByRole('alert')).toHaveText(['Must be 30 to 160 mmHg.']);
  await page.getByLabel('Lower (DIA)').fill('70');
  await expect(page.getByRole('alert')).toBeHidden();

  await test.step('a value beyond the limits offers help, and once confirmed alerts', async () => {
    await saveBloodPressure(page, '270', '130');
    await expect(page.getByText('Must be 60 to 260 mmHg.')).toBeVisible();
    await expect(page.getByText('If the device really shows this, get help now')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'It does, tell my care team').click();
    await expect(page.getByText('Sent to Dr. Iyer, Anita and Priya')).toBeVisible();
    expect(await alertsOf(team.cardiologist)).toMatchObject([
      { vital: 'blood_pressure', direction: 'high', severity: 'critical', readingId: null },
    ]);
  });
  expect(await storedReadings(team)).toEqual([]);
});

test('acceptance check 6: two readings added offline sync in takenAt order', async ({
  open,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const page = await open(team.patient);
  await page.waitForFunction(() =>
    Object.values(sessionStorage).some((stored) => stored.includes('"ranges"')),
  );

  // The browser's own offline mode would also stop the app from loading again.
  let isOffline = true;
  const arrivals = [];
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isOffline ? socket.close() : socket.connectToServer(),
  );
  await page.route('/api/**', (route, request) => {
    if (isOffline) return route.abort('internetdisconnected');
    if (request.url().endsWith('/readings')) arrivals.push(request.postDataJSON().readings[0]);
    return route.continue();
  });
  // The phone's clock also goes 20 minutes fast.
  await page.clock.install({ time: Date.now() + 20 * MINUTE });
  await page.reload();

  await tile(page, 'Blood pressure').click();
  await saveBloodPressure(page, '170', '95');
  const savedAt = Date.now();
  await expect(page.getByRole('dialog')).toContainText('Your doctor has not received it yet.');
  await expect(page.getByRole('dialog')).toContainText('Sit quietly for five minutes');
  await button(page, 'Done').click();

  await tile(page, 'Weight').click();
  await page.getByRole('textbox').fill('72,5');
  await button(page, 'Change when it was taken').click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();

  await page.reload();
  await expect(page.getByText('Your doctor has not received these 2 readings')).toBeVisible();
  await expect(tile(page, 'Blood pressure, 170/95 mmHg, High, .*Not sent')).toBeVisible();

  isOffline = false;
  await expect(page.getByText('Not sent')).toHaveCount(0, { timeout: 40_000 });
  expect(arrivals.map(({ value }) => value)).toEqual([72.5, 170]);
  const stored = await storedReadings(team);
  expect(stored).toHaveLength(3);
  expect(Math.abs(elapsed(savedAt, stored[2].takenAt))).toBeLessThan(MINUTE);
});

test('a paired device saves its own readings, and Bluetooth denied leaves typing', async ({
  open,
  team,
}) => {
  const page = await open(team.patient, '/add-reading/blood_pressure');
  const devices = devicesOf(page);
  await button(page, 'Pair device').click();
  await expect(page.getByText('BP monitor is paired')).toBeVisible();

  await devices.measure('bp', { systolic: 2047, diastolic: 2047 });
  await expect(page.getByRole('dialog', { name: 'Please measure again' })).toBeVisible();
  await devices.measure('bp', { systolic: 124, diastolic: 78 });
  await expect(page.getByRole('dialog')).toContainText('Your care team can see it');
  await button(page, 'Done').click();

  await devices.measure('tracker', { heart_rate: 71 });
  await expect(tile(page, 'Heart rate, 71 bpm')).toBeVisible();
  const [cuff] = (await team.patient.call(devicesApi.list, { query: {} })).items;
  const fromCuff = { source: 'device', deviceId: cuff.id };
  expect(await storedReadings(team)).toMatchObject([fromCuff, fromCuff, { value: 71 }]);

  await devices.denyBluetooth();
  await tile(page, 'Sugar').click();
  await expect(page.getByText('Bluetooth is not allowed')).toBeVisible();
  await expect(button(page, 'Pair device')).toBeHidden();
  await button(page, 'It shows LO').click();
  await button(page, 'It does, tell my care team').click();
  await expect(page.getByRole('dialog')).toContainText('Take a tablespoon of glucose');
});
