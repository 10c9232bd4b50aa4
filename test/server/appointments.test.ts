import { randomUUID } from 'node:crypto';
import { appointmentsApi } from '@dilasa/core/appointments';
import { patientsApi } from '@dilasa/core/patients';
import { staffApi } from '@dilasa/core/people';
import { dayOf, HOUR, MINUTE } from '@dilasa/core/time';
import { expect } from 'vitest';
import {
  appointmentsOf,
  book,
  startTomorrowAt,
  eventsTold,
  inMinutes,
  passAndSweep,
  reread,
} from '../support/appointments';
import { createStaff, enrol } from '../support/people';
import { test } from './fixtures';

const change = ({ careManager, patient }, body) =>
  careManager.call(patientsApi.change, { params: { id: patient.id }, body });

test('two bookings race for one slot: one wins, and a replay adds nothing', async ({
  server,
  team,
}) => {
  const other = { ...team, ...(await enrol(server, team)) };
  const startAt = inMinutes(server, 60);
  const ids = [randomUUID(), randomUUID()];
  const race = () =>
    Promise.allSettled([team, other].map((who, index) => book(who, startAt, { id: ids[index] })));

  for (const results of [await race(), await race()]) {
    const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
    expect(refusals).toEqual([expect.stringContaining('slot_taken')]);
  }
  expect(await eventsTold(server, team.cardiologist)).toEqual(['booked']);
});

test('the database itself refuses to double-book a host', async ({ server, team }) => {
  const first = await book(team, inMinutes(server, 60));
  const second = await book({ ...team, ...(await enrol(server, team)) }, first.endAt);
  const overlap = `update appointments set start_at = start_at - interval '1 minute' where id = $1`;
  await expect(server.query(overlap, [second.id])).rejects.toThrow('host_not_double_booked');
});

test('a time in the past or over a year away is refused by name', async ({ server, team }) => {
  await expect(book(team, inMinutes(server, -6))).rejects.toThrow('in_past');
  await expect(book(team, inMinutes(server, 367 * 24 * 60))).rejects.toThrow('over_a_year_away');
});

test("free slots leave out the past, the host's diary and the patient's", async ({
  server,
  team,
}) => {
  const at = startTomorrowAt(server, 15, 20);
  await book({ ...team, ...(await enrol(server, team)) }, at(0, 16));
  const { id } = await book(team, at(0, 17), { kind: 'lab_test' });
  const today = dayOf(at(0, 12));
  async function usualTimes(rest = {}) {
    const query = {
      patientId: team.patient.id,
      kind: 'clinic',
      durationMin: 30,
      weekOf: today,
      ...rest,
    };
    const { byDay } = await team.careManager.call(appointmentsApi.freeSlots, { query });
    return byDay[today].filter(({ isUsualHour }) => isUsualHour).map(({ startAt }) => startAt);
  }

  expect(await usualTimes()).toEqual([at(0, 15, 30), at(0, 16, 15), at(0, 16, 30), at(0, 17, 30)]);
  expect(await usualTimes({ exceptId: id })).toContain(at(0, 17));
});

test("a clinician's day holds what they host on that day in India", async ({ server, team }) => {
  const at = startTomorrowAt(server, 9);
  const { cardiologist } = team;
  await book(team, at(0, 23, 45));
  await book(team, at(1, 11), { kind: 'coaching' });
  const { id, startAt } = await book(team, at(1, 0, 10));
  const [day, hostId] = [dayOf(startAt), cardiologist.id];

  expect(await appointmentsOf(cardiologist, { day, hostId })).toMatchObject([{ id }]);
  const { byDay } = await cardiologist.call(appointmentsApi.counts, {
    query: { weekOf: day, hostId },
  });
  expect(byDay[day]).toBe(1);
});

test('both are reminded once when Join opens, and again after a move', async ({ server, team }) => {
  const { id } = await book(team, inMinutes(server, 12));
  await passAndSweep(server, MINUTE);
  expect(await eventsTold(server, team.patient)).toEqual(['booked']);

  await passAndSweep(server, MINUTE);
  await team.careManager.call(appointmentsApi.move, {
    params: { id },
    body: { startAt: inMinutes(server, 60) },
  });
  await passAndSweep(server, 50 * MINUTE);

  for (const person of [team.patient, team.cardiologist]) {
    expect(await eventsTold(server, person)).toEqual(['booked', 'join_open', 'moved', 'join_open']);
  }
  await server.delivered();
  expect(server.sms.to(team.patient.phone).map(({ template }) => template)).toContain(
    'call_starting',
  );
  expect(server.sms.to(team.cardiologist.phone)).toEqual([]);
});

test('a call that nobody joined is missed 15 minutes after its end', async ({ server, team }) => {
  const { careManager } = team;
  const call = await book(team, inMinutes(server, 0));
  await passAndSweep(server, 29 * MINUTE);
  expect(await reread(careManager, call)).toMatchObject({ status: 'scheduled' });

  await passAndSweep(server, MINUTE);
  expect(await eventsTold(server, careManager)).toEqual(['missed']);
  expect(await appointmentsOf(careManager, { only: 'to_follow_up' })).toMatchObject([
    { id: call.id, status: 'missed' },
  ]);
  await expect(careManager.call(appointmentsApi.cancel, { params: call })).rejects.toThrow(
    'wrong_status',
  );

  await careManager.call(appointmentsApi.followUp, { params: call });
  expect(await appointmentsOf(careManager, { only: 'to_follow_up' })).toEqual([]);
});

test('a visit is never missed by itself: it waits to be marked', async ({ server, team }) => {
  const at = startTomorrowAt(server, 20);
  const visit = await book(team, at(1, 8), { kind: 'lab_test' });
  const mark = (status) =>
    team.careManager.call(appointmentsApi.mark, { params: visit, body: { status } });
  expect(visit).toMatchObject({ hostId: null, roomName: null, autoScheduled: false });
  await expect(mark('done')).rejects.toThrow('wrong_status');

  await passAndSweep(server, 14 * HOUR);
  expect(await reread(team.patient, visit)).toMatchObject({
    status: 'scheduled',
    needsFollowUp: true,
  });
  expect(await mark('missed')).toMatchObject({ status: 'missed', needsFollowUp: false });
  expect(await mark('done')).toMatchObject({ status: 'done' });
});

test('a handover keeps each time that is free, and moves only what clashes', async ({
  server,
  team,
}) => {
  const at = startTomorrowAt(server, 9);
  const successor = await createStaff(server, 'cardiologist', 'Dr. Vikram Sethi');
  const theirs = { ...team, ...(await enrol(server, { ...team, cardiologist: successor })) };
  await book(theirs, at(1, 10));
  const clashing = await book(team, at(1, 10));
  const free = await book({ ...team, ...(await enrol(server, team)) }, at(1, 10, 15));

  await team.careManager.call(staffApi.deactivate, {
    params: { id: team.cardiologist.id },
    body: { successorId: successor.id },
  });

  expect(await reread(successor, free)).toMatchObject({
    hostId: successor.id,
    startAt: free.startAt,
  });
  expect(await reread(successor, clashing)).toMatchObject({
    hostId: successor.id,
    startAt: at(1, 10, 30),
  });
  expect(await eventsTold(server, team.patient)).toContain('moved');
  expect(await appointmentsOf(team.careManager, { hostId: team.cardiologist.id })).toEqual([]);
});

test('a pause drops the routine consult until the return, and a discharge drops all', async ({
  server,
  team,
}) => {
  const [{ startAt }] = await appointmentsOf(team.patient);
  const { id } = await book(team, inMinutes(server, 60), { kind: 'coaching' });
  async function upcomingWhen(status) {
    await change(team, { status });
    await passAndSweep(server, 0);
    return appointmentsOf(team.careManager, { only: 'upcoming' });
  }

  expect(await upcomingWhen('paused')).toMatchObject([{ id }]);
  expect(await upcomingWhen('active')).toMatchObject([{ id }, { origin: 'routine', startAt }]);
  expect(await upcomingWhen('discharged')).toEqual([]);
});

test('a discharge notifies the patient of each booked visit that it cancels', async ({
  server,
  team,
}) => {
  await book(team, inMinutes(server, 60), { kind: 'clinic' });

  await change(team, { status: 'discharged' });

  expect(await eventsTold(server, team.patient)).toEqual(['booked', 'cancelled']);
});
