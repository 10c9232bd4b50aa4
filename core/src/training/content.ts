// The shape of the files that a programme edits, under server/content/modules.
import { z } from 'zod';
import { alertKinds } from '../alerts';
import { idSchema } from '../api';
import { directions, vitals } from '../readings';

/** Stands for the programme's ambulance number in a lesson's text. */
export const AMBULANCE_PLACEHOLDER = '$ambulance';

export const moduleGroups = ['emergency', 'everyday', 'recovery'] as const;

export const moduleIcons = [
  'heart',
  'pulse',
  'person',
  'gauge',
  'drop',
  'pill',
  'pot',
  'footprints',
  'care',
  'book',
] as const;
export type ModuleIcon = (typeof moduleIcons)[number];

/** What follows the steps in every lesson, in reading order. */
export const closingSections = ['advice', 'call-now', 'recap', 'questions'] as const;

/** Names a step, a question or an option. Progress is kept by these, so text can change freely. */
export const contentIdSchema = z
  .string()
  .max(40)
  .regex(/^[a-z][a-z0-9-]*$/);

const isDistinct = (ids: readonly string[]) => new Set(ids).size === ids.length;

const alertLinkSchema = z.strictObject({
  about: z.enum([...vitals, ...alertKinds]),
  direction: z.enum(directions).optional(),
  step: contentIdSchema,
});

const questionFactsSchema = z
  .strictObject({
    id: contentIdSchema,
    options: z.array(contentIdSchema).min(2).refine(isDistinct, 'An option is listed twice'),
    right: contentIdSchema,
  })
  .refine(({ options, right }) => options.includes(right), 'The right answer is not an option');

/** module.yaml: what is the same in every language. */
export const moduleFactsSchema = z
  .strictObject({
    id: idSchema,
    order: z.number(),
    group: z.enum(moduleGroups),
    icon: z.enum(moduleIcons),
    minutes: z.int().positive(),
    steps: z
      .array(contentIdSchema)
      .min(1)
      .refine(
        (steps) => isDistinct([...steps, ...closingSections]),
        `A step is listed twice, or is named one of: ${closingSections.join(', ')}`,
      ),
    questions: z
      .array(questionFactsSchema)
      .length(3)
      .refine((questions) => isDistinct(questions.map(({ id }) => id)), 'Two share an id'),
    offersCprPractice: z.boolean().optional(),
    /** The alerts that link to this lesson, and the step that each opens. */
    alerts: z.array(alertLinkSchema),
    sources: z
      .array(z.strictObject({ title: z.string().min(1), url: z.url({ protocol: /^https?$/ }) }))
      .min(1),
    /** Advice that none of the sources was seen to give, for the reviewing cardiologist. */
    unsourced: z.array(z.string()),
  })
  .refine(
    ({ alerts, steps }) => alerts.every(({ step }) => steps.includes(step)),
    'An alert opens a step that the lesson does not have',
  );
export type ModuleFacts = z.infer<typeof moduleFactsSchema>;

const sentence = z.string().min(1);
const sentences = z.array(sentence).min(1);

export const stepTextSchema = z.strictObject({ title: sentence, points: sentences });
export const optionTextSchema = z.strictObject({ text: sentence, why: sentence });

export const proseSchema = z.strictObject({
  title: sentence,
  /** The opening paragraph. */
  body: sentence,
  goals: sentences,
  dos: sentences,
  donts: sentences,
  callAmbulance: sentences,
  callCareTeam: z.array(sentence),
  recap: sentences,
});

/** en.yaml or hi.yaml: must word exactly the steps, questions and options that the facts list. */
export function moduleTextSchema(facts: ModuleFacts) {
  const questions = facts.questions.map(({ id, options }) => {
    const wording = { situation: sentence, options: z.record(z.enum(options), optionTextSchema) };
    return [id, z.strictObject(wording)] as const;
  });
  return proseSchema.extend({
    steps: z.record(z.enum(facts.steps), stepTextSchema),
    questions: z.strictObject(Object.fromEntries(questions)),
  });
}
