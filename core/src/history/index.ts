import { z } from 'zod';
import { daySchema, instantSchema, patientQuery, type Endpoints } from '../api';
import { measurementSchema, rangesSchema, readingTypes, vitals } from '../readings';

export const periods = [7, 30, 90] as const;
export type Period = (typeof periods)[number];

const pointSchema = measurementSchema.extend({
  receivedAt: instantSchema,
  /** Which of its numbers the finding is about: a blood pressure may have one half in range. */
  flagged: z.array(z.enum(readingTypes)),
});
export type Point = z.infer<typeof pointSchema>;

const vitalHistorySchema = z.object({
  vital: z.enum(vitals),
  firstDay: daySchema,
  lastDay: daySchema,
  /** The ranges now in force; empty when the vital has no target. */
  target: rangesSchema,
  /** Oldest first. For steps, each day's last total. */
  points: z.array(pointSchema),
  /** The points are only the peaks and troughs. The figures below still count everything. */
  thinned: z.boolean(),
  /** Of measurements or, for steps, of finished days. */
  count: z.number(),
  inRange: z.number(),
  average: measurementSchema.pick({ value: true, diastolic: true }).nullable(),
});
export type VitalHistory = z.infer<typeof vitalHistorySchema>;

export const historyApi = {
  get: {
    summary: 'What a chart of one vital shows, over 7, 30 or 90 calendar days up to today',
    method: 'GET',
    path: '/readings/history',
    query: patientQuery.extend({
      vital: z.enum(vitals),
      days: z.coerce.number<number>().pipe(z.literal(periods)),
    }),
    response: vitalHistorySchema,
  },
} satisfies Endpoints;
