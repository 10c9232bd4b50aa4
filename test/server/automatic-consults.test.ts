import { appointmentsApi } from '@dilasa/core/appointments';
import { patientsApi } from '@dilasa/core/patients';
import { DAY, elapsed, MINUTE, SECOND } from '@dilasa/core/time';
import { bookRequestedConsults } from '@dilasa/server/appointments/after-alert';
import { lockDiaries } from '@dilasa/server/appointments/diary';
import { transact } from '@dilasa/server/work';
import { expect, onTestFinished } from 'vitest';
import {
  appointmentsOf,
  book,
  startTomorrowAt,
  eventsTold,
  passAndSweep,
} from '../support/appointments';
import { createCareTeam, enrol } from '../support/people';
import { bloodPressure, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';
import { test } from './fixtures';

const upcomingTimes = async (person) =>
  (await appointmentsOf(person, { only: 'upcoming' })).map(({ startAt }) => startAt);

async function alertConsults(server, patient) {
  await bookRequestedConsults(server.services);
  return (await appointmentsOf(patient)).filter(({ origin }) => origin === 'alert');
}

test('fifty simultaneous enrolments under one cardiologist double-book nothing', async ({
  server,
}) => {
  const at = startTomorrowAt(server, 9);
  const team = await createCareTeam(server);
  await team.careManager.call(patientsApi.change, {
    params: { id: team.patient.id },
    body: { status: 'discharged' },
  });

  await Promise.all(Array.from({ length: 50 }, () => enrol(server, team)));

  const quarterHours = Array.from({ length: 50 }, (_, index) => at(30, 10, index * 15));
  expect(await upcomingTimes(team.cardiologist)).toEqual(quarterHours);
});

test('the next routine consult always exists, also after downtime', async ({ server }) => {
  const at = startTomorrowAt(server, 9);
  const { patient, cardiologist } = await createCareTeam(server);
  expect(await appointmentsOf(patient)).toMatchObject([
    {
      kind: 'teleconsult',
      hostId: cardiologist.id,
      startAt: at(30, 10),
      durationMin: 15,
      autoScheduled: true,
    },
  ]);

  await passAndSweep(server, 30 * DAY);
  expect(await upcomingTimes(patient)).toEqual([at(30, 10), at(60, 10)]);

  await passAndSweep(server, 70 * DAY);
  expect(await upcomingTimes(patient)).toEqual([at(120, 10)]);
});

test('cancelling a routine consult skips its period, and moving one does not', async ({
  server,
}) => {
  const at = startTomorrowAt(server, 9);
  const { patient, careManager } = await createCareTeam(server);
  const [{ id }] = await appointmentsOf(patient);

  await careManager.call(appointmentsApi.move, { params: { id }, body: { startAt: at(28, 12) } });
  await passAndSweep(server, 0);
  expect(await upcomingTimes(patient)).toEqual([at(28, 12)]);

  await careManager.call(appointmentsApi.cancel, { params: { id } });
  await careManager.call(appointmentsApi.cancel, { params: { id } });
  expect(await upcomingTimes(patient)).toEqual([at(60, 10)]);
});

test('ten critical readings book one consult, at least an hour away', async ({ server }) => {
  const at = startTomorrowAt(server, 11, 5);
  const { patient } = await createCareTeam(server);

  await Promise.all(
    Array.from({ length: 10 }, () => saveReadings(patient, bloodPressure(190, 110))),
  );

  expect(await alertConsults(server, patient)).toMatchObject([
    { startAt: at(0, 12, 15), autoScheduled: true, needsFollowUp: false },
  ]);
});

test.for([
  ['moderate', 0],
  ['high', 1],
])('a warning of a %s-risk patient books %i consults', async ([riskLevel, count], { server }) => {
  const { patient } = await createCareTeam(server, { riskLevel });
  await saveReadings(patient, bloodPressure(150, 85));
  expect(await alertConsults(server, patient)).toHaveLength(count);
});

test('an alert reuses a teleconsult within 48 hours, but no other kind', async ({ server }) => {
  const at = startTomorrowAt(server, 17, 30);
  const team = await createCareTeam(server);
  await book(team, at(1, 10), { kind: 'coaching' });
  const { id } = await book(team, at(2, 17));

  await saveReadings(team.patient, bloodPressure(190, 110));
  expect(await alertConsults(server, team.patient)).toEqual([]);

  await team.careManager.call(appointmentsApi.cancel, { params: { id } });
  await saveReadings(team.patient, bloodPressure(190, 110));
  expect(await alertConsults(server, team.patient)).toMatchObject([{ startAt: at(1, 10, 30) }]);
});

test('a full diary puts the consult outside usual hours, and the care manager is told', async ({
  server,
}) => {
  const at = startTomorrowAt(server, 23);
  const team = await createCareTeam(server);
  for (const day of [1, 2]) {
    for (const hour of [10, 12, 14, 16])
      await book(team, at(day, hour), { kind: 'clinic', durationMin: 120 });
  }

  await saveReadings(team.patient, bloodPressure(190, 110));

  expect(await alertConsults(server, team.patient)).toMatchObject([
    { startAt: at(1, 7), needsFollowUp: true },
  ]);
  expect(await eventsTold(server, team.careManager)).toEqual(['out_of_hours']);
});

/** Fills the cardiologist's calendar for the next three days. */
const fillCalendar = (server, { patient, cardiologist }) =>
  server.query(
    `insert into appointments (patient_id, kind, host_id, start_at, end_at, origin)
    values ($1, 'clinic', $2, $3, $3::timestamptz + interval '3 days', 'by_hand')`,
    [patient.id, cardiologist.id, server.clock.now()],
  );

test('alerts share one consult when no slot is free within 48 hours', async ({ server, team }) => {
  await fillCalendar(server, team);

  await saveReadings(team.patient, bloodPressure(190, 110));
  await saveReadings(team.patient, bloodPressure(195, 110));

  expect(await alertConsults(server, team.patient)).toHaveLength(1);
});

test('an overflow consult still covers new alerts once it is marked as followed up', async ({
  server,
  team,
}) => {
  await fillCalendar(server, team);
  await saveReadings(team.patient, bloodPressure(190, 110));
  const [{ id }] = await alertConsults(server, team.patient);
  await team.careManager.call(appointmentsApi.followUp, { params: { id } });

  await saveReadings(team.patient, bloodPressure(195, 110));

  expect(await alertConsults(server, team.patient)).toMatchObject([{ id, needsFollowUp: false }]);
});

test('a consult that was postponed past 48 hours does not cover a new alert', async ({
  server,
}) => {
  const at = startTomorrowAt(server, 11);
  const { patient, careManager } = await createCareTeam(server);
  await saveReadings(patient, bloodPressure(190, 110));
  const [{ id }] = await alertConsults(server, patient);
  await careManager.call(appointmentsApi.move, { params: { id }, body: { startAt: at(14, 12) } });

  await saveReadings(patient, bloodPressure(195, 120));

  expect(await alertConsults(server, patient)).toHaveLength(2);
});

/** Makes every booking for `patient` fail, until `stop` is called or the test ends. */
async function failBookings(server, patient) {
  // A sequence counts the attempts, because a rollback does not undo `nextval`.
  await server.query(
    `create sequence booking_attempts;
    alter table appointments add constraint simulated_failure
    check (patient_id <> '${patient.id}' or nextval('booking_attempts') < 0) not valid`,
  );
  const stop = () => server.query('drop sequence if exists booking_attempts cascade');
  onTestFinished(stop);
  return {
    stop,
    async countAttempts() {
      const [{ count }] = await server.query(
        'select last_value::int as count from booking_attempts',
      );
      return count;
    },
  };
}

test('a consult request that fails is retried, and delays no other', async ({ server, team }) => {
  const other = await createCareTeam(server);
  const failure = await failBookings(server, team.patient);
  await saveReadings(team.patient, bloodPressure(190, 110));
  await saveReadings(other.patient, bloodPressure(190, 110));
  expect(await alertConsults(server, team.patient)).toEqual([]);
  expect(await alertConsults(server, other.patient)).toHaveLength(1);

  await failure.stop();
  await server.pass(MINUTE);
  expect(await alertConsults(server, team.patient)).toHaveLength(1);
});

test('a consult request that keeps failing is retried with backoff', async ({ server, team }) => {
  const failure = await failBookings(server, team.patient);
  await saveReadings(team.patient, bloodPressure(190, 110));

  for (let second = 0; second < 60; second++) {
    await bookRequestedConsults(server.services);
    server.clock.advance(SECOND);
  }

  // Due at 0, 2, 6, 14 and 30 seconds. The server's own worker can duplicate an attempt.
  const attemptCount = await failure.countAttempts();
  expect(attemptCount).toBeGreaterThanOrEqual(5);
  expect(attemptCount).toBeLessThanOrEqual(12);
});

test('readings and an SOS go through while the diaries are held', async ({
  server,
  team: { patient },
}) => {
  await transact(server.services, async (work) => {
    await lockDiaries(work);
    await saveReadings(patient, bloodPressure(190, 110));
    const waiting = `select from pg_stat_activity where wait_event = 'advisory' and datname = current_database()`;
    await expect.poll(() => server.query(waiting)).not.toEqual([]);

    expect(await sendSos(patient)).toMatchObject({ status: 'raised' });
  });

  const [consult, ...others] = await alertConsults(server, patient);
  expect(elapsed(server.clock.now(), consult.startAt)).toBeLessThan(2 * DAY);
  expect(others).toEqual([]);
});
