import { alertsApi } from '@dilasa/core/alerts';
import { readingsApi } from '@dilasa/core/readings';
import { HOUR } from '@dilasa/core/time';
import { expect } from 'vitest';
import { alertsOf, auditOf, bloodPressure, reading, saveReadings } from '../support/readings';
import { test } from './fixtures';

const edit = ({ patient }, { id }, body) =>
  patient.send(readingsApi.edit, { params: { id }, body });

test('an edit into range resolves the alert, and the old value is audited', async ({
  server,
  team,
}) => {
  const mistyped = bloodPressure(210, 80);
  await saveReadings(team.patient, mistyped);
  await edit(team, mistyped[1], { value: 120, diastolic: 82 });

  const replay = await saveReadings(team.patient, mistyped);
  expect(replay.items).toMatchObject([
    { value: 120, outOfRange: false, finding: null },
    { value: 82, finding: null },
  ]);
  expect(await alertsOf(team.cardiologist)).toMatchObject([{ resolution: 'reading_edited' }]);
  expect(await auditOf(server, team, 'reading_edited')).toMatchObject([
    { from: [{ value: 210 }, { value: 80 }], to: [{ value: 120 }, { value: 82 }] },
  ]);
});

test('an edit out of range alerts anew, once, even after an acknowledgement', async ({ team }) => {
  const sugar = reading('glucose', 190);
  await saveReadings(team.patient, sugar);
  const [{ id }] = await alertsOf(team.cardiologist);
  await team.cardiologist.call(alertsApi.acknowledge, { body: { ids: [id] } });

  const { body } = await edit(team, sugar, { value: 390 });
  await edit(team, sugar, { value: 390 });

  expect(body.notifiedIds).toContain(team.caregiver.id);
  expect(await alertsOf(team.cardiologist)).toMatchObject([
    { value: 390, severity: 'critical', status: 'open' },
    { value: 190, status: 'acknowledged' },
  ]);
});

test.for([
  [{ value: 130 }, { value: 'incomplete_blood_pressure' }],
  [{ value: 80, diastolic: 90 }, { value: 'systolic_not_above_diastolic' }],
  [{ value: 130, diastolic: 9 }, { diastolic: 'too_low' }],
])('a blood pressure cannot become %j', async ([body, fields], { team }) => {
  const { items } = await saveReadings(team.patient, bloodPressure(120, 80));
  expect(await edit(team, items[0], body)).toMatchObject({ status: 400, body: { fields } });
});

test("a device's reading, a deleted one and a day-old one cannot be edited", async ({
  server,
  team,
}) => {
  const [deleted, old] = [reading('spo2', 97), reading('spo2', 97)];
  const measured = reading('spo2', 97, { source: 'device' });
  const codeFor = async (one) => (await edit(team, one, { value: 98 })).body.code;
  await saveReadings(team.patient, measured, deleted, old);
  await team.patient.call(readingsApi.remove, { params: deleted });

  expect(await codeFor(measured)).toBe('not_editable');
  expect(await codeFor(deleted)).toBe('not_editable');
  await server.pass(25 * HOUR);
  expect(await codeFor(old)).toBe('not_editable');
});

test('a corrected reading sends no reminder, even if a coach had acknowledged it', async ({
  server,
  team,
}) => {
  const mistyped = bloodPressure(190, 125);
  await saveReadings(team.patient, mistyped);
  const {
    items: [{ id }],
  } = await team.coach.call(alertsApi.list);
  await team.coach.call(alertsApi.acknowledge, { body: { patientId: team.patient.id, ids: [id] } });

  await edit(team, mistyped[0], { value: 130, diastolic: 85 });
  await server.pass(HOUR);

  expect(await server.notified(team.caregiver)).toMatchObject([{ reminder: false }]);
});
