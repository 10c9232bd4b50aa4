import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { patientsApi } from '@dilasa/core/patients';
import { meApi } from '@dilasa/core/people';
import { before, elapsed, HOUR, MINUTE } from '@dilasa/core/time';
import { expect } from 'vitest';
import { enrol } from '../support/people';
import { bloodPressure, reading, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';
import { realData } from '../support/real-data';
import { test } from './fixtures';

const groupsOf = async (person) => (await person.call(alertsApi.groups)).items;
const acknowledge = (person, { alertIds }) =>
  person.call(alertsApi.acknowledge, { body: { ids: alertIds } });
const streamed = (type, value, minutesAgo) =>
  reading(type, value, { source: 'device', takenAt: before(Date.now(), minutesAgo * MINUTE) });

test('a critical reading also reaches the caregiver, and goes by SMS in their language', async ({
  server,
  team,
}) => {
  await team.caregiver.call(meApi.change, { body: { language: 'hi' } });
  await saveReadings(team.patient, bloodPressure(170, 95));
  await saveReadings(team.patient, bloodPressure(191, 103));
  await server.delivered();

  expect(await server.notified(team.caregiver)).toMatchObject([{ severity: 'critical' }]);
  expect(await server.notified(team.coach)).toEqual([]);
  expect(server.sms.to(team.caregiver.phone)).toMatchObject([
    { text: expect.stringContaining('गंभीर') },
  ]);
  expect(server.sms.to(team.cardiologist.phone)).toMatchObject([
    { template: 'critical_alert', text: expect.not.stringContaining('191') },
  ]);
});

test("a device's 91, 90, 75 is one group, notified for the first and the third", async ({
  server,
  team,
}) => {
  await saveReadings(team.patient, streamed('spo2', 91, 2));
  await saveReadings(team.patient, streamed('spo2', 90, 1));
  await saveReadings(team.patient, streamed('spo2', 75, 0));

  expect(await groupsOf(team.cardiologist)).toMatchObject([{ count: 3, latest: { value: 75 } }]);
  expect(await server.notified(team.cardiologist)).toMatchObject([{ value: 91 }, { value: 75 }]);
});

test('typed readings always notify, once for each group in a request', async ({ server, team }) => {
  await saveReadings(team.patient, reading('glucose', 250), reading('glucose', 200));
  await saveReadings(team.patient, reading('glucose', 190));
  expect(await groupsOf(team.coach)).toMatchObject([
    { latest: { value: 190 }, worst: { value: 250 } },
  ]);
  expect(await server.notified(team.cardiologist)).toMatchObject([{ value: 250 }, { value: 190 }]);
});

test('a real day of a tracker is one group and few notifications', async ({ server, team }) => {
  const rows = realData('tracker-day');
  const day = rows.map(({ taken_at, heart_rate }) =>
    streamed('heart_rate', Number(heart_rate), elapsed(taken_at, rows.at(-1).taken_at) / MINUTE),
  );
  while (day.length > 0) await saveReadings(team.patient, day.splice(0, 100));

  expect(await groupsOf(team.cardiologist)).toMatchObject([{ count: 556, severity: 'critical' }]);
  const { length } = await server.notified(team.cardiologist);
  expect(length).toBeGreaterThan(3);
  expect(length).toBeLessThan(25);
});

test('acknowledging what was shown leaves a newer alert open', async ({ team }) => {
  await saveReadings(team.patient, bloodPressure(150, 85));
  const [shown] = await groupsOf(team.cardiologist);
  await saveReadings(team.patient, bloodPressure(160, 85));

  const { items } = await acknowledge(team.cardiologist, shown);
  expect(items).toMatchObject([{ status: 'acknowledged', ackBy: team.cardiologist.id }]);
  const [group] = await groupsOf(team.cardiologist);
  expect(group).toMatchObject({ count: 2, waitingCount: 1 });

  await team.careManager.call(alertsApi.resolve, { body: { ids: group.alertIds } });
  expect(await groupsOf(team.cardiologist)).toEqual([]);
});

test('a critical group that only the coach acknowledged is notified again at 10 and 30 minutes', async ({
  server,
  team,
}) => {
  await saveReadings(team.patient, reading('spo2', 86), reading('spo2', 87));
  await acknowledge(team.coach, (await groupsOf(team.coach))[0]);
  expect(await groupsOf(team.coach)).toMatchObject([{ waitingCount: 0 }]);
  expect(await groupsOf(team.cardiologist)).toMatchObject([{ waitingCount: 2 }]);

  const reminders = [];
  for (const minutes of [9, 1, 19, 1, 120]) {
    await server.pass(minutes * MINUTE);
    reminders.push(
      (await server.notified(team.cardiologist)).filter(({ reminder }) => reminder).length,
    );
  }
  expect(reminders).toEqual([0, 1, 1, 2, 2]);
});

test("the cardiologist's acknowledgement stops the reminders", async ({ server, team }) => {
  await saveReadings(team.patient, reading('spo2', 86));
  await acknowledge(team.cardiologist, (await groupsOf(team.cardiologist))[0]);
  await server.pass(HOUR / 2);
  expect(await server.notified(team.caregiver)).toMatchObject([{ reminder: false }]);
});

test('a meter that shows HI makes one critical alert with no reading', async ({ team }) => {
  const body = { id: randomUUID(), vital: 'glucose', direction: 'high', takenAt: new Date() };
  await team.patient.call(alertsApi.reportOffScale, { body });
  await team.patient.call(alertsApi.reportOffScale, { body });
  expect(await groupsOf(team.cardiologist)).toMatchObject([
    { count: 1, severity: 'critical', latest: { readingId: null, value: null } },
  ]);
  const { items } = await team.cardiologist.call(patientsApi.list);
  expect(items).toMatchObject([{ offScaleAlerts: [{ id: body.id }] }]);
});

test('patients sort by worst open severity, then by count, then oldest first', async ({
  server,
  team,
}) => {
  const named = async (name) => (await enrol(server, team, { name })).patient;
  await saveReadings(await named('Older'), reading('glucose', 200));
  await saveReadings(await named('Newer'), reading('glucose', 200));
  await saveReadings(await named('Twice'), reading('glucose', 200), bloodPressure(150, 80));
  await saveReadings(await named('Critical'), reading('spo2', 85), reading('glucose', 200));
  await sendSos(await named('Sos'));

  const { items, total, withAlerts } = await team.cardiologist.call(patientsApi.list);
  expect(items.map(({ name }) => name)).toEqual([
    'Sos',
    'Critical',
    'Twice',
    'Older',
    'Newer',
    'Ramesh Sharma',
  ]);
  expect(items[1]).toMatchObject({
    openAlerts: 2,
    topAlert: { vital: 'spo2' },
    latest: { spo2: { value: 85 } },
  });
  expect({ total, withAlerts }).toEqual({ total: 6, withAlerts: 5 });
});

test("a patient's top alert is the newest of the most severe open ones", async ({ team }) => {
  await saveReadings(team.patient, reading('spo2', 85));
  await acknowledge(team.cardiologist, (await groupsOf(team.cardiologist))[0]);
  await saveReadings(
    team.patient,
    reading('glucose', 320, { takenAt: before(Date.now(), 2 * HOUR) }),
    reading('glucose', 310, { takenAt: before(Date.now(), HOUR) }),
    reading('glucose', 200),
  );

  const { items } = await team.cardiologist.call(patientsApi.list);
  expect(items).toMatchObject([{ openAlerts: 3, topAlert: { value: 310 } }]);
});

test("a blood pressure group's worst alert is decided by its worse half", async ({ team }) => {
  await saveReadings(team.patient, bloodPressure(138, 118));
  await saveReadings(team.patient, bloodPressure(142, 85));

  expect(await groupsOf(team.cardiologist)).toMatchObject([{ worst: { diastolic: 118 } }]);
});
