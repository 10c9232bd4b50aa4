import { incidentsApi } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { createStaff } from '../support/people';
import { sendSos } from '../support/sos';
import { DESK, devicesOf, dialled, expect, expectAccessible, test } from './support';

const AT_HOME = {
  permissions: ['geolocation'],
  geolocation: { latitude: 26.9124, longitude: 75.7873 },
};

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name });
const sosButton = (page) => page.getByRole('button', { name: /^SOS\. Hold/ });
const alarm = (page) => page.getByRole('dialog', { name: 'Ramesh Sharma needs help.' });

const statusesOf = async (patient) =>
  (await patient.call(incidentsApi.list, { query: {} })).items.map(({ status }) => status);

test('acceptance check 3: "I\'m OK" after a fall cancels it, and nobody is notified', async ({
  server,
  team,
  open,
}) => {
  const patient = await open(team.patient, '/settings');
  await devicesOf(patient).fall();
  await expect(patient.getByText('we will alert Priya and your care team')).toBeVisible();
  await button(patient, "I'm OK").click();

  await expect(heading(patient, 'Are you OK?')).toBeHidden();
  await expect.poll(() => statusesOf(team.patient)).toEqual(['cancelled']);
  await server.pass(31 * SECOND);
  expect(await statusesOf(team.patient)).toEqual(['cancelled']);
  for (const person of [team.caregiver, team.cardiologist, team.careManager]) {
    expect(await server.notified(person)).toEqual([]);
  }
});

test('acceptance check 4: a fall with no answer is raised, even with the app closed', async ({
  server,
  team,
  open,
}) => {
  const caregiver = await open(team.caregiver);
  const patient = await open(team.patient);
  await devicesOf(patient).fall();
  await expect(heading(patient, 'Are you OK?')).toBeVisible();
  await expect.poll(() => statusesOf(team.patient)).toEqual(['countdown']);
  await patient.close();

  await server.pass(30 * SECOND);

  expect(await statusesOf(team.patient)).toEqual(['raised']);
  for (const person of [team.caregiver, team.cardiologist, team.careManager]) {
    expect(await server.notified(person)).toMatchObject([{ kind: 'sos', trigger: 'fall' }]);
  }
  await expect(alarm(caregiver)).toContainText('Did not answer the countdown');
  await expectAccessible(caregiver);
});

test('the hold takes 3 seconds, by a drifting thumb or by a key', async ({ team, open }) => {
  const page = await open(team.patient, '/', { hasTouch: true });
  const picker = heading(page, 'What do you feel?');
  const screen = await page.context().newCDPSession(page);
  const { x, y } = await sosButton(page).boundingBox();
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function keepHolding(seconds) {
    await expect(page.getByText('Keep holding')).toBeVisible();
    await page.clock.fastForward(seconds * SECOND);
  }
  async function cancel() {
    await button(page, 'Cancel SOS').click();
    await expect(picker).toBeHidden();
  }
  await page.clock.pauseAt(Date.now() + 10 * SECOND);

  await test.step('letting go at 2.5 seconds only explains the hold', async () => {
    await touch('touchStart', { x: x + 20, y: y + 36 });
    await keepHolding(2.5);
    await touch('touchEnd');
    await expect(heading(page, 'Hold SOS for 3 seconds')).toBeVisible();
    await page.clock.fastForward(SECOND);
    await button(page, 'Close').click();
    expect(await statusesOf(team.patient)).toEqual([]);
  });

  await test.step('drifting 30 points, off the button, still counts', async () => {
    await touch('touchStart', { x: x + 20, y: y + 36 });
    await keepHolding(1);
    await touch('touchMove', { x: x - 10, y: y + 36 });
    await keepHolding(2);
    await expect(picker).toBeVisible();
    await touch('touchEnd');
    await cancel();
  });

  await test.step('Space, still held when the picker opens, presses nothing in it', async () => {
    await sosButton(page).focus();
    await page.keyboard.down('Space');
    await keepHolding(3);
    await expect(picker).toBeVisible();
    await page.keyboard.down('Space');
    await page.keyboard.up('Space');
    await page.keyboard.press('Escape');
    await page.getByRole('checkbox', { name: 'Cold sweat' }).check();
    await expect.poll(() => statusesOf(team.patient)).toEqual(['countdown', 'cancelled']);
  });
  expect(await dialled(page)).toEqual([]);
});

test('one SOS from the hold to its close', async ({ team, open }) => {
  const manager = await open(team.careManager, '/', DESK);
  const patient = await open(team.patient, '/', AT_HOME);

  await test.step('the patient holds SOS, and a reload returns to the picker', async () => {
    await sosButton(patient).hover();
    await patient.mouse.down();
    await expect(heading(patient, 'What do you feel?')).toBeVisible();
    await patient.mouse.up();
    await expect.poll(() => statusesOf(team.patient)).toEqual(['countdown']);
    await patient.reload();
    await patient.getByRole('checkbox', { name: 'Chest pain' }).check();
    await patient.getByRole('checkbox', { name: 'Breathless' }).check();
    await button(patient, 'Send SOS now').click();
    await expect(patient.getByText('SOS sent with your location')).toBeVisible();
  });

  await test.step('the care manager responds and works through the protocol', async () => {
    await expect(alarm(manager)).toContainText('Chest pain, breathless');
    await button(manager, 'Open the SOS').click();
    await expect(manager.getByText('14 Shanti Nagar, Jaipur')).toBeVisible();
    await button(manager, 'Respond').click();
    await expect(heading(patient, 'Anita is arranging help.')).toBeVisible();
    await manager.getByRole('checkbox', { name: 'Called ambulance' }).click();
    await Promise.all([patient, manager].map(expectAccessible));
  });

  const caregiver = await open(team.caregiver);
  await test.step('the caregiver, whose app was closed, is rung on opening it', async () => {
    await button(alarm(caregiver), 'Open the SOS').click();
    await expect(heading(caregiver, 'Ramesh needs help.')).toBeVisible();
    await expect(caregiver.getByText('26.9124, 75.7873')).toBeVisible();
    await expect(caregiver.getByText('Ambulance called at')).toBeVisible();
    await button(caregiver, 'Call ambulance · 108').click();
    await expect.poll(() => dialled(caregiver)).toEqual(['108']);
    await expect(patient.getByText('Seen by Anita and Priya')).toBeVisible();
  });

  await test.step('another SOS rings again until it is confirmed', async () => {
    await button(patient, 'I feel worse, alert again').click();
    await button(alarm(caregiver), 'Silence').click();
    await button(alarm(manager), 'Open the SOS').click();
    await button(manager, 'Confirm that you are on it').click();
    await button(patient, 'Lower to a banner').click();
    await expect(patient.getByRole('button', { name: 'Anita is arranging help.' })).toBeVisible();
  });

  await test.step('closing needs an outcome, which the family sees', async () => {
    await button(manager, 'Close with an outcome').click();
    await button(manager, 'Close incident').click();
    const outcome = manager.getByRole('textbox', { name: 'Outcome' });
    await expect(outcome).toHaveAttribute('aria-invalid', 'true');
    await outcome.fill('Admitted for the night.');
    await manager.getByRole('radio', { name: 'Taken by ambulance' }).click();
    await button(manager, 'Close incident').click();
    for (const page of [manager, patient, caregiver]) {
      await expect(page.getByText('Taken by ambulance. Admitted for the night.')).toBeVisible();
    }
    await expect(manager.getByText('No live SOS')).toBeVisible();
  });
});

test('a care manager from outside the team is paged, and has the card only until the close', async ({
  server,
  team,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/404.*\/incidents\//);
  const page = await open(await createStaff(server, 'care_manager', 'Imran Khan'));
  await expect(page.getByText('No live SOS')).toBeVisible();
  await sendSos(team.patient);
  await server.pass(60 * SECOND);

  await button(alarm(page), 'Open the SOS').click();
  await expect(page.getByText('14 Shanti Nagar, Jaipur')).toBeVisible();
  await button(page, 'Respond').click();
  await button(page, 'Close with an outcome').click();
  await page.getByRole('radio', { name: 'False alarm' }).click();
  await button(page, 'Close incident').click();

  await expect(page.getByText('open only to this patient’s own care team')).toBeVisible();
  await expect(page.getByText('14 Shanti Nagar, Jaipur')).toBeHidden();
});
