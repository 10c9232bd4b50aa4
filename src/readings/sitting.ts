import { idSchema } from '@dilasa/core/api';
import { traceSchema } from '@dilasa/core/ecg';
import {
  intoMeasurements,
  judgeMeasurement,
  listValues,
  readingSources,
  readingTypes,
  toMeasurement,
  type EntryValues,
  type Measurement,
  type NewReading,
  type Ranges,
} from '@dilasa/core/readings';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { OutboxItem } from '@/outbox/item';

/** Readings taken together, such as a blood pressure and its pulse. Their time is the item's. */
export const sittingSchema = z.object({
  source: z.enum(readingSources),
  deviceId: idSchema.optional(),
  trace: traceSchema.optional(),
  values: z.array(z.object({ id: idSchema, type: z.enum(readingTypes), value: z.number() })).min(1),
});
export type Sitting = z.infer<typeof sittingSchema>;

export const newSitting = (values: EntryValues, origin: Omit<Sitting, 'values'>): Sitting => ({
  ...origin,
  values: listValues(values).map((value) => ({ id: randomUUID(), ...value })),
});

export function readingsOf({ at, payload: { values, source, deviceId } }: OutboxItem<Sitting>) {
  return values.map((value): NewReading => ({ ...value, source, deviceId, takenAt: at }));
}

/** Judged on the phone, by the rules that the server will apply. */
export const measurementsOf = (item: OutboxItem<Sitting>, ranges: Ranges): Measurement[] =>
  intoMeasurements(readingsOf(item)).map((halves) =>
    toMeasurement(halves, judgeMeasurement(halves, ranges)),
  );
