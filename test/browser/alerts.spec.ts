import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { enrol } from '../support/people';
import { bloodPressure, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';
import { DESK, expect, expectAccessible, test } from './support';

test('alerts arrive live, are grouped, acknowledged and resolved', async ({
  server,
  team,
  open,
}) => {
  const { patient, cardiologist } = team;
  const other = await enrol(server, team, { name: 'Anil Deshmukh' });
  await saveReadings(other.patient, bloodPressure(120, 80));
  const page = await open(cardiologist, '/', DESK);
  const outsideBanners = page.locator(':not([aria-live] *)');
  const rows = page
    .getByRole('button', { name: /^(Anil Deshmukh|Ramesh Sharma) (BP|Last|No) / })
    .and(outsideBanners);
  await expect(rows).toHaveText([/Anil.*In range/, /Ramesh.*No reading yet/]);

  await saveReadings(patient, bloodPressure(176, 98));
  await saveReadings(patient, bloodPressure(170, 95));
  await expect(rows).toHaveText([/Ramesh.*BP 170\/95.*2 alerts/, /Anil/]);
  await expect(page.getByText('1 of 2 needs you')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alerts, 1 waiting' })).toBeVisible();

  await page.getByLabel('Name or phone').fill('sharma ram');
  await expect(rows).toHaveText([/Ramesh/]);
  await rows.click();
  const group = page.getByRole('group', { name: /Blood pressure above range/ });
  await expect(group).toContainText(/2 times.*Latest 170\/95.*up to 140\/90.*Highest 176\/98/);
  await expectAccessible(page);

  await test.step('a reading that overtakes the acknowledgement stays open', async () => {
    const overtake = async (route) => {
      await saveReadings(patient, bloodPressure(165, 92));
      await route.continue();
    };
    await page.route('**/alerts/acknowledge', overtake, { times: 1 });
    await group.getByRole('button', { name: 'Acknowledge all' }).click();
    await expect(rows).toHaveText([/BP 165\/92.*1 alert/]);

    await group.getByRole('button', { name: 'Acknowledge', exact: true }).click();
    await expect(group).toContainText('Dr. Iyer saw it');
    await expect(rows).toHaveText([/BP 165\/92, acknowledged.*High/]);
  });

  await test.step('so does one that arrives behind the question to resolve', async () => {
    await page.getByRole('tab', { name: 'Alerts', exact: true }).click();
    await expect(page.getByText('Nothing waiting')).toBeVisible();
    await group.getByRole('button', { name: 'Resolve' }).click();
    await saveReadings(patient, bloodPressure(160, 91));
    await expect(page.getByText('1 waiting for you')).toBeVisible();

    const question = page.getByRole('dialog', { name: 'Resolve these 3 alerts?' });
    await question.getByRole('button', { name: 'Resolve' }).click();
    await expect(group).not.toContainText('times since');
    await expect(group).toContainText(/BP 160\/91.*1 alert/);
  });

  const { items } = await cardiologist.call(alertsApi.list, { query: {} });
  expect(items.map(({ status }) => status)).toEqual(['open', 'resolved', 'resolved', 'resolved']);
});

test('a critical alert waits for the care manager after a coach has seen it', async ({
  team,
  open,
}) => {
  const report = { vital: 'glucose', direction: 'high', takenAt: new Date().toISOString() };
  await team.patient.call(alertsApi.reportOffScale, { body: { id: randomUUID(), ...report } });

  const coach = await open(team.coach, '/alerts');
  await expect(coach.getByText('Sugar too high to measure')).toBeVisible();
  await coach.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(coach.getByText('Nothing waiting')).toBeVisible();
  await expect(coach.getByRole('button', { name: 'Resolve' })).toBeHidden();

  const manager = await open(team.careManager, '/queues');
  const group = manager.getByRole('group', { name: 'Ramesh Sharma: Sugar above range' });
  await expect(group).toContainText(/Critical.*Kavita saw it.*Acknowledge.*Resolve/);

  await test.step('an SOS goes above it, and opens its incident', async () => {
    const incident = await sendSos(team.patient, { trigger: 'fall', status: 'raised' });
    await manager.getByRole('button', { name: 'Silence' }).click();
    const groups = manager.getByRole('group', { name: /^Ramesh Sharma:/ });
    await expect(groups).toHaveText([/Fall, .*SOS/, /Sugar/]);
    await expect(groups.first()).not.toContainText('Resolve');
    await groups.getByRole('button', { name: 'Open incident' }).click();
    await expect(manager).toHaveURL(`/incidents/${incident.id}`);
  });
});
