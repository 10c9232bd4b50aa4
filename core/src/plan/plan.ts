import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from '../api';
import { line } from '../input';
import { riskLevels } from '../patients';
import { courseSchema, doseAmounts, doseTimes, foodNotes } from '../prescriptions';
import { frequencies, habitKinds, presetSchema } from './habit';

export const MAX_GOALS = 6;
export const MAX_PLAN_ITEMS = 100;

/** How many finished days a plan's answer reaches back. */
export const PLAN_HISTORY_DAYS = 14;

export const planItemKinds = ['medication', ...habitKinds] as const;

const doseSchema = z.object({
  time: z.enum(doseTimes),
  amount: z.literal(doseAmounts),
  food: z.enum(foodNotes),
  knownAs: z.string().nullable(),
});
export type Dose = z.infer<typeof doseSchema>;

export const planItemSchema = courseSchema.extend({
  id: idSchema,
  planId: idSchema,
  kind: z.enum(planItemKinds),
  text: z.string(),
  note: z.string(),
  frequency: z.enum(frequencies),
  authorId: idSchema,
  preset: presetSchema.nullable(),
  /** Set for `medication`, with `dose`. */
  prescriptionId: idSchema.nullable(),
  dose: doseSchema.nullable(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const tickSchema = z.object({ planItemId: idSchema, date: daySchema, done: z.boolean() });
export type Tick = z.infer<typeof tickSchema>;

export const planSchema = z.object({
  /** A patient has one plan, which shares their id. */
  id: idSchema,
  patientId: idSchema,
  riskLevel: z.enum(riskLevels),
  goals: z.array(z.string()),
  updatedAt: instantSchema.nullable(),
  /** In the order of their adding, with those that ended lately or have yet to start. */
  items: z.array(planItemSchema),
  ticks: z.array(tickSchema),
  /** When the patient was paused or discharged, both end days included. */
  pauses: z.array(z.object({ firstDay: daySchema, lastDay: daySchema.nullable() })),
});
export type Plan = z.infer<typeof planSchema>;

/** What was asked of a patient, and what they did. */
export type Diary = Pick<Plan, 'items' | 'ticks' | 'pauses'>;

/** Blank and repeated goals are dropped. */
export const goalsSchema = z.object({
  goals: z
    .array(line(120))
    .overwrite((goals) => [...new Set(goals)].filter(Boolean))
    .max(MAX_GOALS),
});
