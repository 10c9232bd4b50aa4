import { randomUUID } from 'node:crypto';
import { readingsApi, type NewReading, type ReadingType } from '@dilasa/core/readings';
import type { Actor } from './people';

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
