import { z } from 'zod';
import { instantSchema } from '../api';
import {
  contentIdSchema,
  moduleFactsSchema,
  optionTextSchema,
  proseSchema,
  stepTextSchema,
} from './content';
import { progressSchema } from './progress';

const { id, group, icon, minutes, offersCprPractice, alerts, sources } = moduleFactsSchema.shape;

const stepSchema = stepTextSchema.extend({ id: contentIdSchema, pictureUrl: z.string() });
export type Step = z.infer<typeof stepSchema>;

const questionSchema = z.object({
  id: contentIdSchema,
  situation: z.string(),
  options: z.array(optionTextSchema.extend({ id: contentIdSchema })),
  right: contentIdSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** A module's content in one language. Its media addresses are paths on the server. */
export const lessonSchema = z.object({
  ...proseSchema.shape,
  id,
  group,
  icon,
  minutes,
  offersCprPractice,
  alerts,
  sources,
  videoUrl: z.string(),
  posterUrl: z.string(),
  steps: z.array(stepSchema),
  questions: z.array(questionSchema),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** A lesson with the caller's own progress. */
export const trainingModuleSchema = lessonSchema.extend({
  progress: progressSchema,
  completedAt: instantSchema.nullable(),
});
export type TrainingModule = z.infer<typeof trainingModuleSchema>;

const moduleStatuses = ['not_started', 'under_way', 'complete'] as const;

/** How far a caregiver is with one module, for their own list and for the care team. */
export const standingSchema = trainingModuleSchema
  .pick({ id: true, title: true, icon: true, completedAt: true })
  .extend({
    status: z.enum(moduleStatuses),
    /** From 0 to 1. */
    share: z.number(),
    answered: z.number(),
    answeredRight: z.number(),
  });
export type Standing = z.infer<typeof standingSchema>;
