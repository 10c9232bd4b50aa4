import { z } from 'zod';
import {
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  patientQuery,
  type Endpoints,
} from '../api';

/** A minute at 512 Hz. */
const MAX_SAMPLES = 60 * 512;
const MAX_MICROVOLTS = 10_000;

const isValidSample = (sample: number) =>
  Number.isInteger(sample) && Math.abs(sample) <= MAX_MICROVOLTS;

/** One lead, as the device recorded it. */
export const traceSchema = z.object({
  /** Samples a second. */
  sampleRate: z.int().min(100).max(1000),
  // One check of the whole array: an issue for each invalid sample would block the event loop.
  microvolts: z
    .array(z.custom<number>().meta({ type: 'integer' }))
    .min(100)
    .max(MAX_SAMPLES)
    .refine((samples) => samples.every(isValidSample)),
});
export type Trace = z.infer<typeof traceSchema>;

const stripSchema = z.object({
  /** The same as its heart rate reading's. */
  id: idSchema,
  patientId: idSchema,
  takenAt: instantSchema,
  /** As the device reported it. Nothing is ever worked out from the trace. */
  heartRate: z.number(),
  seconds: z.number(),
});
export type Strip = z.infer<typeof stripSchema>;

export const ecgApi = {
  attach: {
    summary:
      "Store the strip of a device's heart rate, under that reading's id. The first one stays",
    method: 'PUT',
    path: '/ecg-strips/:id',
    params: idParams,
    body: traceSchema,
    response: stripSchema,
  },
  list: {
    summary: "A patient's ECG strips, newest first, without their traces",
    method: 'GET',
    path: '/ecg-strips',
    query: patientQuery.extend(pageQuery.shape),
    response: pageOf(stripSchema),
  },
  trace: {
    summary: 'The trace of one strip',
    method: 'GET',
    path: '/ecg-strips/:id',
    params: idParams,
    response: traceSchema,
  },
} satisfies Endpoints;
