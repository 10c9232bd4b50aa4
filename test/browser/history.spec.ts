import { prescribe } from '../support/plan';
import { bloodPressure, daysAgo, reading, saveReadings } from '../support/readings';
import { DESK, devicesOf, expect, expectAccessible, test } from './support';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const chart = (page) => page.getByRole('img', { name: /chart since/ });
const selected = (page) => page.getByRole('group', { name: 'Selected reading' });

async function fillAndSave(page, fields) {
  for (const label in fields) await page.getByLabel(label, { exact: true }).fill(fields[label]);
  await button(page, 'Save').click();
}

test('a narrowed range reaches the open chart, and judges a reading that is then edited and deleted', async ({
  open,
  team,
}) => {
  await saveReadings(team.patient, bloodPressure(136, 78, daysAgo(29)));
  const phone = await open(team.patient, '/vitals');
  const desk = await open(team.cardiologist, `/patients/${team.patient.id}?section=ranges`, DESK);
  const band = chart(phone).locator('rect').first();
  const bandTop = async () => Number(await band.getAttribute('y'));
  const defaultTop = await bandTop();

  await test.step('a sugar range in mmol/L is refused, naming mg/dL', async () => {
    await button(desk, /^Sugar/).click();
    await fillAndSave(desk, { Lowest: '4', Highest: '10' });
    await expect(desk.getByRole('dialog')).toContainText('Enter it in mg/dL');
    await expectAccessible(desk);
    await button(desk, 'Close').click();
  });

  await test.step('the new band shows with no refresh', async () => {
    await button(desk, /^Blood pressure/).click();
    await fillAndSave(desk, { 'Highest SYS': '130', 'Highest DIA': '80' });
    await expect(desk.getByText('Set by Dr. Iyer')).toBeVisible();
    await expect(phone.getByText('Target 90/60 to 130/80')).toBeVisible();
    expect(await bandTop()).toBeGreaterThan(defaultTop);
  });

  await test.step('a 1-0-1 prescription shows as two tasks', async () => {
    await tab(phone, 'Today').click();
    await prescribe(team, { doses: { morning: 1, afternoon: 0, night: 1 } });
    const tasks = phone.getByRole('checkbox', { name: 'Aspirin 75 mg' });
    await expect(tasks).toContainText(['Morning', 'Night']);
    await tab(phone, 'Vitals').click();
  });

  await test.step('the next reading is judged by it, and the earlier one is not', async () => {
    await button(phone, 'Add reading').click();
    await fillAndSave(phone, { 'Upper (SYS)': '135', 'Lower (DIA)': '78' });
    await expect(phone.getByRole('dialog')).toContainText('Your target is up to 130/80.');
    await button(phone, 'Done').click();
    await expect(selected(phone)).toContainText(/135\/78.*High/);
    await expect(button(desk, 'Blood pressure above range')).toBeVisible();

    await chart(phone).click({ position: { x: 50, y: 30 } });
    await expect(selected(phone)).toContainText(/136\/78.*In range.*target of that time/);
  });

  await test.step('corrected from the list, it is in range and its alert is resolved', async () => {
    await button(phone, 'See as a list').click();
    await expect(phone.getByRole('listitem')).toHaveCount(2);
    await expectAccessible(phone);
    await button(phone, 'Edit 135/78 mmHg').click();
    await fillAndSave(phone, { 'Upper (SYS)': '125' });
    await expect(phone.getByRole('dialog', { name: '125/78 is saved.' })).toContainText('In range');
    await button(phone, 'Done').click();
    await tab(desk, 'Profile').click();
    await desk.getByRole('radio', { name: 'History' }).click();
    await expect(desk.getByText('The reading was corrected.')).toBeVisible();
  });

  await test.step("deleted, it leaves the doctor's open chart too", async () => {
    await tab(desk, 'Vitals').click();
    await expect(selected(desk)).toContainText('125/78');
    await button(phone, 'Delete 125/78 mmHg').click();
    await button(phone, 'Delete').click();
    await expect(selected(desk)).toContainText('136/78');
    await expect(phone.getByText('125/78')).toHaveCount(0);
  });
});

test("devices bring a weight gain and an ECG strip to the doctor's page, until unpaired", async ({
  open,
  team,
}) => {
  await saveReadings(team.patient, reading('weight', 70, daysAgo(2)));
  const desk = await open(team.cardiologist, `/patients/${team.patient.id}`, DESK);
  const phone = await open(team.patient, '/vitals?vital=weight');

  await button(phone, 'Add reading').click();
  await button(phone, 'Pair device').click();
  await expect(phone.getByText('Weighing scale is paired')).toBeVisible();
  await devicesOf(phone).measure('scale', { weight: 72.4 });
  await expect(phone.getByRole('dialog')).toContainText('That is 2.4 kg more within 3 days');
  await expect(desk.getByRole('group', { name: 'Weight up 2.4 kg within 3 days' })).toBeVisible();
  await button(phone, 'Done').click();

  await devicesOf(phone).measure('ecg', { heart_rate: 74 });
  await button(desk, /30 s · 74 bpm by the device/).click();
  await expect(desk.getByRole('img', { name: 'The trace on ECG paper' })).toContainText('0 s');
  await expectAccessible(desk);
  await button(phone, 'Done').click();

  await button(phone, 'Unpair Weighing scale').click();
  await button(phone, 'Unpair').click();
  await expect(phone.getByText('No device is paired')).toBeVisible();
});
