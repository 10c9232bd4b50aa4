import { z } from 'zod';
import { IS_CRITICAL } from './clinical-limits';
import { sideOf, type Ranges } from './range';
import { directions, severities, type ReadingType } from './vitals';

/** How a value is out of range. */
export const findingSchema = z.object({
  direction: z.enum(directions),
  severity: z.enum(severities),
  /** Kilograms, for a weight that rose too fast. That needs no range. */
  gain: z.number().nullish(),
});
export type Finding = z.infer<typeof findingSchema>;

export const TOO_FEW_STEPS: Finding = { direction: 'low', severity: 'warning' };

interface Value {
  type: ReadingType;
  value: number;
}

/** Null when the value is in range or has no target. */
export function judgeReading({ type, value }: Value, ranges: Ranges): Finding | null {
  const range = ranges[type];
  const direction = range && sideOf(range, value);
  // Steps are a running total: too few can be judged only once the day has ended.
  if (!direction || (type === 'steps' && direction === 'low')) return null;
  return { direction, severity: IS_CRITICAL[type]?.(value) ? 'critical' : 'warning' };
}

/** How far past its range a value is, as a share of the value. */
function excess({ type, value }: Value, ranges: Ranges): number {
  const range = ranges[type];
  return range ? Math.max(value - range.max, range.min - value) / value : 0;
}

/** Judges one measurement. The worse half of a blood pressure decides. */
export function judgeMeasurement(halves: readonly Value[], ranges: Ranges): Finding | null {
  const findings = [...halves]
    .sort((a, b) => excess(b, ranges) - excess(a, ranges))
    .map((half) => judgeReading(half, ranges));
  return findings.find((finding) => finding?.severity === 'critical') ?? findings[0] ?? null;
}
