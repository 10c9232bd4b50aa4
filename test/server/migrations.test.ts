import { randomUUID } from 'node:crypto';
import { historyApi } from '@dilasa/core/history';
import { incidentsApi } from '@dilasa/core/incidents';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../support/database';
import { migrateTo } from '../support/migrations';
import { signedIn } from '../support/people';
import { startTestServer } from '../support/server';

const PATIENT = { id: randomUUID(), name: 'Ramesh', phone: '+919000000001', role: 'patient' };
const STAFF_ID = randomUUID();

const INSERT_PATIENT = `
  insert into users (id, phone, name, role, created_at) values
    ('${PATIENT.id}', '${PATIENT.phone}', '${PATIENT.name}', 'patient', now()),
    ('${STAFF_ID}', '+919000000002', 'Meera', 'cardiologist', now());
  insert into patients (id, dob, address, risk_level, cardiologist_id, coach_id, care_manager_id, enrolled_at)
  values ('${PATIENT.id}', '1958-04-12', 'Jaipur', 'low', '${STAFF_ID}', '${STAFF_ID}', '${STAFF_ID}', now());`;

/** Runs `statements` on the schema of the migration `lastTag`, then starts the current server. */
async function upgradeFrom(lastTag, statements) {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  await migrateTo(database.url, lastTag);
  await database.run(INSERT_PATIENT + statements);

  const server = await startTestServer({ settings: { databaseUrl: database.url } });
  onTestFinished(server.close);
  return { server, patient: await signedIn(server, PATIENT) };
}

test('heart rates stored before the hourly summary count in the history', async () => {
  const { patient } = await upgradeFrom(
    '0012_reading_type_enum',
    `insert into readings (id, patient_id, measurement_id, type, value, source, taken_at, received_at,
      out_of_range, finding, deleted_at)
    select gen_random_uuid(), '${PATIENT.id}', gen_random_uuid(), 'heart_rate', value, 'manual',
      now() - age, now(), finding is not null, finding::jsonb, deleted_at
    from (values
      (60, interval '80 days', null, null),
      (90, interval '1 day', null, null),
      (120, interval '1 day', '{"direction": "high", "severity": "warning"}', null),
      (70, interval '1 day', null, now())
    ) samples (value, age, finding, deleted_at)`,
  );

  const history = await patient.call(historyApi.get, { query: { vital: 'heart_rate', days: 90 } });

  expect(history).toMatchObject({ count: 3, inRange: 2, average: { value: 90 } });
});

test('a stored consult that awaits follow-up after an alert is marked as overflow', async () => {
  const { server } = await upgradeFrom(
    '0012_reading_type_enum',
    `insert into appointments (patient_id, kind, host_id, start_at, end_at, origin, needs_follow_up)
    select '${PATIENT.id}', 'teleconsult', '${STAFF_ID}', now() + delay,
      now() + delay + interval '15 minutes', 'alert', needs_follow_up
    from (values (interval '3 days', true), (interval '9 days', false)) consults (delay, needs_follow_up)`,
  );

  expect(await server.query('select is_overflow from appointments order by start_at')).toEqual([
    { is_overflow: true },
    { is_overflow: false },
  ]);
});

test("a stored incident's opening entry gets the incident's trigger", async () => {
  const id = randomUUID();
  const { patient } = await upgradeFrom(
    '0012_reading_type_enum',
    `insert into incidents (id, patient_id, trigger, status, created_at, deadline)
    values ('${id}', '${PATIENT.id}', 'manual', 'raised', now(), now());
    insert into timeline_entries (incident_id, kind, at)
    values ('${id}', 'opened', now()), ('${id}', 'repeated', now())`,
  );

  const { timeline } = await patient.call(incidentsApi.get, { params: { id } });

  expect(timeline).toMatchObject([{ trigger: 'manual' }, { trigger: null }]);
});
