import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { rangesApi, type RangeChange } from '@dilasa/core/ranges';
import { readingsApi, type NewReading, type ReadingType } from '@dilasa/core/readings';
import { dayOf, momentOn, shiftDay } from '@dilasa/core/time';
import type { Actor, CareTeam } from './people';
import type { TestServer } from './server';

export const reading = (
  type: ReadingType,
  value: number,
  rest: Partial<NewReading> = {},
): NewReading => ({
  id: randomUUID(),
  type,
  value,
  source: 'manual',
  takenAt: new Date().toISOString(),
  ...rest,
});

export function bloodPressure(systolic: number, diastolic: number, rest: Partial<NewReading> = {}) {
  const upper = reading('systolic', systolic, rest);
  return [upper, reading('diastolic', diastolic, { ...rest, takenAt: upper.takenAt })];
}

export const saveReadings = (patient: Actor, ...readings: (NewReading | NewReading[])[]) =>
  patient.call(readingsApi.save, { body: { readings: readings.flat() } });

/** A reading's time, at an hour of a programme day. */
export const daysAgo = (days: number, hour = 8) => ({
  takenAt: momentOn(shiftDay(dayOf(Date.now()), -days), hour).toISOString(),
});

export const setRanges = ({ cardiologist, patient }: CareTeam, body: RangeChange) =>
  cardiologist.call(rangesApi.change, { params: { id: patient.id }, body });

/** Newest first. */
export const alertsOf = async (person: Actor) => (await person.call(alertsApi.list)).items;

/** The details that the audit trail holds of one action on a patient. */
export async function auditOf(server: TestServer, { patient }: CareTeam, action: string) {
  const text = 'select detail from audit_trail where patient_id = $1 and action = $2 order by at';
  return (await server.query(text, [patient.id, action])).map(({ detail }) => detail);
}

export const TRACE = {
  sampleRate: 100,
  microvolts: Array.from({ length: 100 }, (_, index) => index * 10 - 200),
};
