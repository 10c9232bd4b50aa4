import { z } from 'zod';
import { idSchema, instantInput, instantSchema, problem } from '../api';
import { elapsed, HOUR, MINUTE, type Moment } from '../time';
import { STALE_AFTER, VALID_VALUES } from './clinical-limits';
import { findingSchema } from './judge';
import { sideOf } from './range';
import { readingTypes } from './vitals';

const CLOCK_TOLERANCE = 5 * MINUTE;
const EDIT_WINDOW = 24 * HOUR;

export const readingSources = ['device', 'manual'] as const;
export type ReadingSource = (typeof readingSources)[number];

export const newReadingSchema = z
  .object({
    id: idSchema,
    type: z.enum(readingTypes),
    value: z.number(),
    source: z.enum(readingSources),
    deviceId: idSchema.nullish(),
    takenAt: instantInput,
  })
  .superRefine(({ type, value }, context) => {
    const side = sideOf(VALID_VALUES[type], value);
    if (side)
      context.addIssue({ code: 'custom', path: ['value'], message: problem(`too_${side}`) });
  });
export type NewReading = z.infer<typeof newReadingSchema>;

export const readingSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  /** Shared by the halves of a blood pressure: the systolic's id. Otherwise the reading's own. */
  measurementId: idSchema,
  type: z.enum(readingTypes),
  value: z.number(),
  unit: z.string(),
  source: z.enum(readingSources),
  deviceId: idSchema.nullable(),
  /** The id of the ECG strip that came with a heart rate. */
  ecgStripRef: idSchema.nullable(),
  takenAt: instantSchema,
  receivedAt: instantSchema,
  outOfRange: z.boolean(),
  /** Of the whole measurement. */
  finding: findingSchema.nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

/** A measurement's new numbers. A blood pressure needs both, with the systolic as `value`. */
export const correctionSchema = z.object({ value: z.number(), diastolic: z.number().optional() });
export type Correction = z.infer<typeof correctionSchema>;

export const isInFuture = (takenAt: Moment, now: Moment) => elapsed(now, takenAt) > CLOCK_TOLERANCE;

export const isStale = (takenAt: Moment, now: Moment) => elapsed(takenAt, now) > STALE_AFTER;

export const isEditable = (reading: Pick<Reading, 'source' | 'receivedAt'>, now: Moment) =>
  reading.source === 'manual' && elapsed(reading.receivedAt, now) <= EDIT_WINDOW;
