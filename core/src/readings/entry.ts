import { z } from 'zod';
import { check, type FieldProblem } from '../api';
import type { DeviceKind } from '../devices';
import { parseNumber } from '../input';
import { readingBatchSchema } from './batch';
import { typesOf } from './measurement';
import { correctionSchema, type Correction } from './reading';
import { readingTypes, vitals, type Direction, type ReadingType, type Vital } from './vitals';

/** The device whose form takes each vital. */
export const DEVICE_FOR: Record<Vital, DeviceKind> = {
  blood_pressure: 'bp',
  heart_rate: 'ecg',
  spo2: 'oximeter',
  glucose: 'glucometer',
  weight: 'scale',
  steps: 'tracker',
};

interface EntryFields {
  required: [ReadingType] | ['systolic', 'diastolic'];
  optional: 'heart_rate'[];
}

/** The numbers that each device shows. */
export const ENTRY_FIELDS: Record<DeviceKind, EntryFields> = {
  bp: { required: ['systolic', 'diastolic'], optional: ['heart_rate'] },
  ecg: { required: ['heart_rate'], optional: [] },
  oximeter: { required: ['spo2'], optional: ['heart_rate'] },
  glucometer: { required: ['glucose'], optional: [] },
  scale: { required: ['weight'], optional: [] },
  tracker: { required: ['steps'], optional: ['heart_rate'] },
};

/** The numbers of one sitting, such as a blood pressure with its pulse. */
export type EntryValues = Partial<Record<ReadingType, number>>;

const PULSE_LAST: ReadingType[] = [
  ...readingTypes.filter((type) => type !== 'heart_rate'),
  'heart_rate',
];

/** The main number first, then the pulse that came with it. */
export const listValues = (values: EntryValues) =>
  PULSE_LAST.flatMap((type) => {
    const value = values[type];
    return value === undefined ? [] : [{ type, value }];
  });

export const correctionOf = (values: EntryValues): Correction =>
  correctionSchema.parse({ value: listValues(values)[0]?.value, diastolic: values.diastolic });

/** What the server would refuse in these values, asked of the schema that it uses. */
export function problemsOf(values: EntryValues): Partial<Record<ReadingType, FieldProblem>> {
  const readings = listValues(values).map((value, index) => ({
    ...value,
    id: `00000000-0000-0000-0000-00000000000${index}`,
    source: 'manual',
    takenAt: '2000-01-01T00:00:00Z',
  }));
  const checked = check(readingBatchSchema, readings);
  return Object.fromEntries(
    readings.flatMap(({ type }, index) => {
      const problem = checked.ok ? undefined : checked.fields[`${index}.value`];
      return problem ? [[type, problem]] : [];
    }),
  );
}

function dropInvalidVitals(values: EntryValues): EntryValues {
  const validValues: EntryValues = {};
  for (const vital of vitals) {
    const part = Object.fromEntries(typesOf(vital).map((type) => [type, values[type]]));
    if (Object.keys(problemsOf(part)).length > 0) continue;
    for (const { type, value } of listValues(part)) validValues[type] = value;
  }
  return validValues;
}

/**
 * What can be saved of a device's result. A blood pressure stands without a pulse that failed, and
 * a tracker sends either of its numbers alone. Null when it should be measured again.
 */
export function usableValues(kind: DeviceKind, values: EntryValues): EntryValues | null {
  const usable = dropInvalidVitals(values);
  const isWhole =
    kind === 'tracker'
      ? Object.keys(usable).length > 0
      : ENTRY_FIELDS[kind].required.every((type) => type in usable);
  return isWhole ? usable : null;
}

/** The end of its scale that a device is beyond, if it really shows the value with this problem. */
export function offScaleSide(problem: string | undefined): Direction | null {
  if (problem === 'too_high') return 'high';
  return problem === 'too_low' ? 'low' : null;
}

export const takesDecimals = (type: ReadingType) => type === 'weight';

function readField(type: ReadingType, typed: string): number | FieldProblem {
  if (/^\s*hi(gh)?\s*$/i.test(typed)) return 'too_high';
  if (/^\s*low?\s*$/i.test(typed)) return 'too_low';
  return parseNumber(typed, takesDecimals(type) ? 'decimal' : 'whole');
}

const typedEntrySchema = z.partialRecord(z.enum(readingTypes), z.string());
export type TypedEntry = z.infer<typeof typedEntrySchema>;

/** The vitals of a form that are valid, whatever its other fields hold. */
export function parseValidVitals(typed: TypedEntry): EntryValues {
  const values: EntryValues = {};
  for (const type of readingTypes) {
    const value = readField(type, typed[type] ?? '');
    if (typeof value === 'number') values[type] = value;
  }
  return dropInvalidVitals(values);
}

/** One device's form. An optional field that is left blank gives no value. */
export const entrySchema = (kind: DeviceKind) =>
  typedEntrySchema.transform((typed, context) => {
    const { required, optional } = ENTRY_FIELDS[kind];
    const refuse = (type: string, message: FieldProblem) =>
      context.addIssue({ code: 'custom', path: [type], message });

    const values: EntryValues = {};
    for (const type of [...required, ...optional]) {
      const read = readField(type, typed[type] ?? '');
      if (typeof read === 'number') values[type] = read;
      else if (read !== 'required' || required.some((one) => one === type)) refuse(type, read);
    }
    for (const [type, problem] of Object.entries(problemsOf(values))) {
      // The missing half already has its own message.
      if (problem !== 'incomplete_blood_pressure') refuse(type, problem);
    }
    return values;
  });
