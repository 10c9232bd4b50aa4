import { z } from 'zod';
import { idSchema } from '../api';
import { line } from '../input';

/** A habit is a diet or exercise item: the coach's part of a plan. */
export const habitKinds = ['diet', 'exercise'] as const;
export type HabitKind = (typeof habitKinds)[number];

export const frequencies = ['daily', 'weekly'] as const;

/** What a coach can start from. The app words each in its reader's language. */
export const PRESETS = [
  { name: 'no_added_salt', kind: 'diet', frequency: 'daily' },
  { name: 'half_plate_vegetables', kind: 'diet', frequency: 'daily' },
  { name: 'whole_grains', kind: 'diet', frequency: 'daily' },
  { name: 'dal', kind: 'diet', frequency: 'daily' },
  { name: 'no_fried_snacks', kind: 'diet', frequency: 'daily' },
  { name: 'chai_without_sugar', kind: 'diet', frequency: 'daily' },
  { name: 'measure_oil', kind: 'diet', frequency: 'weekly' },
  { name: 'short_walk', kind: 'exercise', frequency: 'daily' },
  { name: 'walk', kind: 'exercise', frequency: 'daily' },
  { name: 'slow_breathing', kind: 'exercise', frequency: 'daily' },
  { name: 'chair_exercises', kind: 'exercise', frequency: 'daily' },
  { name: 'gentle_yoga', kind: 'exercise', frequency: 'weekly' },
  { name: 'park_walk', kind: 'exercise', frequency: 'weekly' },
] as const;
export type Preset = (typeof PRESETS)[number];

export const presetSchema = z.enum(PRESETS.map(({ name }) => name));

export const habitSchema = z.object({
  text: line(120).min(1),
  note: line(200).default(''),
  frequency: z.enum(frequencies),
  /** Set while the text and the note are a preset's own. */
  preset: presetSchema.nullable().default(null),
});
export type Habit = z.infer<typeof habitSchema>;

export const newHabitSchema = habitSchema.extend({
  /** Makes the request safe to repeat. */
  id: idSchema.optional(),
  patientId: idSchema,
  kind: z.enum(habitKinds),
});
export type NewHabit = z.infer<typeof newHabitSchema>;
