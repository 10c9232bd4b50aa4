import { z } from 'zod';
import { readingTypes, type Direction } from './vitals';

/** Both bounds are inclusive. */
export const rangeSchema = z.object({ min: z.number(), max: z.number() });
export type Range = z.infer<typeof rangeSchema>;

/** A patient's targets. A type that is left out has none. */
export const rangesSchema = z.partialRecord(z.enum(readingTypes), rangeSchema);
export type Ranges = z.infer<typeof rangesSchema>;

export function sideOf(range: Range, value: number): Direction | null {
  if (value > range.max) return 'high';
  return value < range.min ? 'low' : null;
}
