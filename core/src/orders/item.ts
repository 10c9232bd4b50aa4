import { z } from 'zod';
import { idSchema } from '../api';
import { line, toAsciiDigits } from '../input';
import {
  doseTimes,
  drugSchema,
  hasEnded,
  medicineName,
  normalizeDrugName,
  type Drug,
  type Prescription,
} from '../prescriptions';
import { daysBetween, type Day } from '../time';

export const MAX_QTY = 999;
export const SUPPLY_DAYS = 30;

/** One strip, for a medicine whose daily amount is not known. */
export const DEFAULT_QTY = 10;

export const orderItemSchema = z.object({
  name: line(210).min(1),
  rxcui: drugSchema.shape.rxcui,
  qty: z.int().min(1).max(MAX_QTY),
  /** The prescription that it was ordered from, which then gives its name. */
  prescriptionId: idSchema.nullable().default(null),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

/** An item held against the patient's prescriptions as they stand today. */
export const checkedItemSchema = orderItemSchema.extend({
  /** The name and strength on its current prescription. Null when it has none. */
  prescribedAs: z.string().nullable(),
  /** It was prescribed, and no longer is. */
  discontinued: z.boolean(),
});
export type CheckedItem = z.infer<typeof checkedItemSchema>;

export const itemFrom = (prescription: Prescription, qty: number): OrderItem => ({
  name: medicineName(prescription),
  rxcui: prescription.drug.rxcui,
  qty,
  prescriptionId: prescription.id,
});

/** Enough for `SUPPLY_DAYS`, or for what is left of a shorter course. */
export function supplyOf({ doses, startsOn, endsOn }: Prescription, today: Day): number {
  if (!doses) return DEFAULT_QTY;
  const daysLeft = endsOn ? daysBetween(startsOn > today ? startsOn : today, endsOn) + 1 : Infinity;
  const daily = doseTimes.reduce((sum: number, time) => sum + doses[time], 0);
  return Math.ceil(daily * Math.min(SUPPLY_DAYS, daysLeft));
}

/** Up to the first number or bracket: `Aspirin (Ecosprin) 75 mg` and `Aspirin 75 EC` give `aspirin`. */
const getBaseName = (name: string) => normalizeDrugName(name).replace(/ [\d(].*/, '');

/** By code, ingredient or brand: `Ecosprin 75` is aspirin known as Ecosprin, `Ecosprin AV` is not. */
export const isSameDrug = (item: Pick<OrderItem, 'name' | 'rxcui'>, drug: Drug) =>
  (item.rxcui !== null && item.rxcui === drug.rxcui) ||
  [drug.name, drug.knownAs].some(
    (name) => name !== null && getBaseName(name) === getBaseName(item.name),
  );

/** Equal for prescriptions of one drug and strength, however the strength was typed. */
const getMedicineKey = (prescription: Prescription) =>
  toAsciiDigits(medicineName(prescription)).toLowerCase().replaceAll(' ', '');

/** `prescriptions` are all of the patient's, ended ones included. */
export function checkItems(
  items: readonly OrderItem[],
  prescriptions: readonly Prescription[],
  today: Day,
): CheckedItem[] {
  const linkedIds = items.map(({ prescriptionId }) => prescriptionId);

  /** An item's own prescription with its renewals or, if it has none, all those of its drug. */
  function findPrescriptions(item: OrderItem) {
    const linked = prescriptions.find(({ id }) => id === item.prescriptionId);
    if (!linked) return prescriptions.filter(({ drug }) => isSameDrug(item, drug));
    const renewals = prescriptions.filter(
      (other) => !linkedIds.includes(other.id) && getMedicineKey(other) === getMedicineKey(linked),
    );
    return [linked, ...renewals];
  }

  return items.map((item) => {
    const candidates = findPrescriptions(item);
    const current = candidates.find((prescription) => !hasEnded(prescription, today));
    return {
      ...item,
      prescribedAs: current ? medicineName(current) : null,
      discontinued: !current && candidates.length > 0,
    };
  });
}
