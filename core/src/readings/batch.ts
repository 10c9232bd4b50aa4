import { z } from 'zod';
import type { FieldProblem } from '../api';
import { newReadingSchema, type NewReading } from './reading';
import { vitalOf } from './vitals';

export const MAX_READINGS_PER_REQUEST = 500;

/** The readings of one measurement: a single one, or a systolic followed by its diastolic. */
export type Halves<R> = [R, ...R[]];

/** Groups readings into measurements, oldest first. Halves with one `takenAt` pair up in order. */
export function intoMeasurements<R extends Pick<NewReading, 'type' | 'takenAt'>>(
  readings: readonly R[],
): Halves<R>[] {
  const diastolics = readings.filter(({ type }) => type === 'diastolic');
  const withOtherHalf = (reading: R): Halves<R> => {
    if (reading.type !== 'systolic') return [reading];
    const index = diastolics.findIndex(({ takenAt }) => takenAt === reading.takenAt);
    return index < 0 ? [reading] : [reading, ...diastolics.splice(index, 1)];
  };
  const paired = readings.filter(({ type }) => type !== 'diastolic').map(withOtherHalf);
  return [...paired, ...diastolics.map((lone): Halves<R> => [lone])].sort(
    ([a], [b]) => Date.parse(a.takenAt) - Date.parse(b.takenAt),
  );
}

function pairProblem([first, second]: Halves<NewReading>): FieldProblem | null {
  if (vitalOf(first.type) !== 'blood_pressure') return null;
  if (!second) return 'incomplete_blood_pressure';
  return first.value > second.value ? null : 'systolic_not_above_diastolic';
}

/** Drops exact repeats, and refuses an id that is used for two different readings. */
function distinct(readings: NewReading[], context: z.RefinementCtx): NewReading[] {
  const byId = new Map<string, NewReading>();
  readings.forEach((reading, index) => {
    const earlier = byId.get(reading.id);
    if (!earlier) byId.set(reading.id, reading);
    else if (JSON.stringify(earlier) !== JSON.stringify(reading)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: 'repeated' });
    }
  });
  return [...byId.values()];
}

export const readingBatchSchema = z
  .array(newReadingSchema)
  .min(1)
  .max(MAX_READINGS_PER_REQUEST)
  .transform((sent, context) => {
    const readings = distinct(sent, context);
    for (const halves of intoMeasurements(readings)) {
      const message = pairProblem(halves);
      if (!message) continue;
      context.addIssue({ code: 'custom', path: [sent.indexOf(halves[0]), 'value'], message });
    }
    return readings;
  });
