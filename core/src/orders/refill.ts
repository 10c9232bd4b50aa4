import { z } from 'zod';
import { daySchema } from '../api';
import { daysBetween, shiftDay, type Day } from '../time';
import type { CheckedItem, OrderItem } from './item';

export const MAX_REFILL_DAYS = 365;

export const refillSchema = z.object({
  /** Null for no refill. */
  refillEveryDays: z.int().min(1).max(MAX_REFILL_DAYS).nullable(),
  /** One period after the last order, if left out. */
  nextRefillAt: daySchema.optional(),
});
export type Refill = z.infer<typeof refillSchema>;

/** The first day after today that lies a whole number of periods on from `last`. */
export function nextRefillDay(last: Day, everyDays: number, today: Day): Day {
  const periodsPassed = Math.floor(daysBetween(last, today) / everyDays);
  return shiftDay(last, (periodsPassed + 1) * everyDays);
}

/** What a refill of these items holds, at today's strengths, and the names that it leaves out. */
export function refillOf(original: readonly CheckedItem[]) {
  const items = original
    .filter(({ discontinued }) => !discontinued)
    .map(({ name, rxcui, qty, prescriptionId, prescribedAs }): OrderItem => ({
      name: (prescriptionId && prescribedAs) ?? name,
      rxcui,
      qty,
      prescriptionId,
    }));
  const leftOut = original.filter(({ discontinued }) => discontinued).map(({ name }) => name);
  return { items, leftOut };
}
