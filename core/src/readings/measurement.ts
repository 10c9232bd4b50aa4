import { z } from 'zod';
import { idSchema, instantSchema } from '../api';
import type { Halves } from './batch';
import { findingSchema, type Finding } from './judge';
import type { Ranges } from './range';
import { readingSources, type NewReading } from './reading';
import { readingTypes, vitalOf, vitals, type Vital } from './vitals';

/** What a person reads as one result: `170/95`, or `97`. */
export const measurementSchema = z.object({
  id: idSchema,
  vital: z.enum(vitals),
  /** The systolic, for a blood pressure. */
  value: z.number(),
  diastolic: z.number().nullable(),
  source: z.enum(readingSources),
  takenAt: instantSchema,
  /** As judged on arrival. Null when in range, or with no target. */
  finding: findingSchema.nullable(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** The newest measurement of each vital, by `takenAt`. */
export const latestVitalsSchema = z.partialRecord(z.enum(vitals), measurementSchema);
export type LatestVitals = z.infer<typeof latestVitalsSchema>;

export function toMeasurement(
  [{ id, type, value, source, takenAt }, diastolic]: Halves<NewReading>,
  finding: Finding | null,
): Measurement {
  const vital = vitalOf(type);
  return { id, vital, value, diastolic: diastolic?.value ?? null, source, takenAt, finding };
}

export const typesOf = (vital: Vital) => readingTypes.filter((type) => vitalOf(type) === vital);

/** A measurement's numbers, each with its reading type. */
export const halvesOf = ({ vital, value, diastolic }: Measurement) =>
  typesOf(vital).map((type) => ({ type, value: (type === 'diastolic' && diastolic) || value }));

export const hasTarget = (vital: Vital, ranges: Ranges) =>
  typesOf(vital).some((type) => ranges[type]);

/** The part of a patient's ranges that concerns one vital; empty when it has no target. */
export const targetOf = (vital: Vital, ranges: Ranges): Ranges =>
  Object.fromEntries(
    typesOf(vital).flatMap((type) => (ranges[type] ? [[type, ranges[type]]] : [])),
  );
