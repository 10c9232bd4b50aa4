import { z } from 'zod';
import { daySchema, idSchema, instantSchema, problem } from '../api';
import { line } from '../input';
import { courseSchema } from './course';

export const doseTimes = ['morning', 'afternoon', 'night'] as const;

/** How many of the prescribed strength one dose may be. */
export const doseAmounts = [0, 0.5, 1, 2] as const;
export type DoseAmount = (typeof doseAmounts)[number];

export const foodNotes = ['after_food', 'before_food', 'with_food', 'any_time'] as const;

const dosesSchema = z.record(z.enum(doseTimes), z.literal(doseAmounts));
export type Doses = z.infer<typeof dosesSchema>;

export const NO_DOSES: Doses = { morning: 0, afternoon: 0, night: 0 };

export const drugSchema = z.object({
  /** The ingredient, or what was typed for a drug that the reference lacks. */
  name: line(160).min(1),
  rxcui: z
    .string()
    .regex(/^\d{1,10}$/)
    .nullable()
    .default(null),
  /** The brand or Indian spelling by which it was chosen. */
  knownAs: line(80).min(1).nullable().default(null),
});
export type Drug = z.infer<typeof drugSchema>;

export const prescriptionSchema = courseSchema.extend({
  id: idSchema,
  patientId: idSchema,
  drug: drugSchema,
  strength: z.string(),
  /** Null for a medicine that is taken as needed. */
  doses: dosesSchema.nullable(),
  food: z.enum(foodNotes),
  note: z.string(),
  authorId: idSchema,
  createdAt: instantSchema,
});
export type Prescription = z.infer<typeof prescriptionSchema>;

/** All that can change later. Another drug is another prescription. */
export const directionsSchema = z.object({
  strength: line(40)
    .min(1, { abort: true })
    .regex(/[\p{L}%]/u, problem('unit_required')),
  doses: dosesSchema
    .refine((doses) => doseTimes.some((time) => doses[time] > 0), problem('dose_required'))
    .nullable(),
  food: z.enum(foodNotes).default('any_time'),
  note: line(200).default(''),
  endsOn: daySchema.nullable().default(null),
});
export type Directions = z.infer<typeof directionsSchema>;

export const newPrescriptionSchema = directionsSchema.extend({
  /** Makes the request safe to repeat. */
  id: idSchema.optional(),
  patientId: idSchema,
  drug: drugSchema,
  /** Today, if left out. */
  startsOn: daySchema.optional(),
});
export type NewPrescription = z.infer<typeof newPrescriptionSchema>;

/** `Aspirin`. The reference writes ingredients in lower case. */
export const drugName = ({ name }: Pick<Drug, 'name'>) =>
  name.charAt(0).toUpperCase() + name.slice(1);

/** `Aspirin 75 mg` */
export const medicineName = ({ drug, strength }: Pick<Prescription, 'drug' | 'strength'>) =>
  `${drugName(drug)} ${strength}`;

export const amountText = (amount: DoseAmount) => (amount === 0.5 ? '½' : String(amount));

/** `1-0-1`, as an Indian prescription writes morning, afternoon and night. */
export const dosePattern = (doses: Doses) =>
  doseTimes.map((time) => amountText(doses[time])).join('-');

const ingredientsOf = ({ name }: Drug) => name.toLowerCase().split(' / ');

/** True of Ecosprin and Ecosprin AV, which both hold aspirin. */
export const shareIngredient = (one: Drug, other: Drug) =>
  ingredientsOf(one).some((ingredient) => ingredientsOf(other).includes(ingredient));
