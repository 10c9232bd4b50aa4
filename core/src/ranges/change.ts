import { z } from 'zod';
import type { FieldProblem } from '../api';
import { parseNumber } from '../input';
import {
  rangeSchema,
  readingTypes,
  sideOf,
  takesDecimals,
  typesOf,
  VALID_VALUES,
  type Ranges,
  type ReadingType,
  type Vital,
} from '../readings';

export const bounds = ['min', 'max'] as const;
export type Bound = (typeof bounds)[number];

const refuse = (context: z.RefinementCtx, path: string[], message: FieldProblem) =>
  context.addIssue({ code: 'custom', path, message });

function boundProblem(type: ReadingType, value: number): FieldProblem | null {
  const side = sideOf(VALID_VALUES[type], value);
  // A sugar that small was meant in mmol/L.
  if (type === 'glucose' && side === 'low') return 'not_in_mg_dl';
  return side && `too_${side}`;
}

/** Null returns a type to its default. The halves of a blood pressure change together. */
export const rangeChangeSchema = z
  .partialRecord(z.enum(readingTypes), rangeSchema.nullable())
  .superRefine((change, context) => {
    for (const type of readingTypes) {
      const range = change[type];
      if (!range) continue;
      for (const bound of bounds) {
        const problem = boundProblem(type, range[bound]);
        if (problem) refuse(context, [type, bound], problem);
      }
      if (range.max <= range.min) refuse(context, [type, 'max'], 'not_above_lowest');
    }

    const { systolic, diastolic } = change;
    if (systolic && diastolic) {
      const crossed = bounds.find((bound) => systolic[bound] <= diastolic[bound]);
      if (crossed) refuse(context, ['systolic', crossed], 'systolic_not_above_diastolic');
    } else if (systolic !== diastolic) {
      refuse(context, ['systolic'], 'incomplete_blood_pressure');
    }
  });
export type RangeChange = z.infer<typeof rangeChangeSchema>;

/** A target for oxygen or steps usually has no ceiling. */
export const mayBeBlank = (type: ReadingType, bound: Bound) =>
  bound === 'max' && (type === 'spo2' || type === 'steps');

function readBound(type: ReadingType, bound: Bound, typed: string): number | FieldProblem {
  // A sugar of 3.9 has the wrong unit, which matters more than its decimal point.
  const read = parseNumber(typed, takesDecimals(type) || type === 'glucose' ? 'decimal' : 'whole');
  return read === 'required' && mayBeBlank(type, bound) ? VALID_VALUES[type][bound] : read;
}

/** The cardiologist's form. */
export const typedRangesSchema = z
  .partialRecord(z.enum(readingTypes), z.record(z.enum(bounds), z.string()))
  .transform((typed, context) => {
    const change: RangeChange = {};
    for (const type of readingTypes) {
      const texts = typed[type];
      if (!texts) continue;
      const range = { ...VALID_VALUES[type] };
      for (const bound of bounds) {
        const read = readBound(type, bound, texts[bound]);
        if (typeof read === 'number') range[bound] = read;
        else refuse(context, [type, bound], read);
      }
      change[type] = range;
    }
    return change;
  })
  .pipe(rangeChangeSchema);
export type TypedRanges = z.input<typeof typedRangesSchema>;

/** What the form of one vital holds at first. */
export function asTyped(vital: Vital, ranges: Ranges): TypedRanges {
  function text(type: ReadingType, bound: Bound) {
    const value = ranges[type]?.[bound];
    const isOpen = mayBeBlank(type, bound) && value === VALID_VALUES[type][bound];
    return value === undefined || isOpen ? '' : String(value);
  }
  return Object.fromEntries(
    typesOf(vital).map((type) => [type, { min: text(type, 'min'), max: text(type, 'max') }]),
  );
}
