import { dayOf, type Moment } from '../time';
import { TOO_FEW_STEPS, type Finding } from './judge';
import { typesOf, type LatestVitals, type Measurement } from './measurement';
import { sideOf, type Ranges } from './range';
import { isStale } from './reading';

/** What a screen may say of a measurement. */
export type Standing =
  Finding | 'in_range' | 'stale' | 'no_target' | 'before_target' | 'day_unfinished';

/** The standing of a measurement of any age. */
export function verdictOf(measurement: Measurement, ranges: Ranges, now: Moment): Standing {
  const { vital, value, takenAt, finding } = measurement;
  if (finding) return finding;
  if (!typesOf(vital).some((type) => ranges[type])) return 'no_target';
  // Weight has no default range, so this one may never have been judged.
  if (vital === 'weight' && ranges.weight && sideOf(ranges.weight, value)) return 'before_target';
  if (vital !== 'steps' || value >= (ranges.steps?.min ?? 0)) return 'in_range';
  return dayOf(takenAt) < dayOf(now) ? TOO_FEW_STEPS : 'day_unfinished';
}

/** The standing of a vital's latest measurement, which says nothing of today once it is old. */
export const standingOf = (measurement: Measurement, ranges: Ranges, now: Moment): Standing =>
  isStale(measurement.takenAt, now) ? 'stale' : verdictOf(measurement, ranges, now);

/** Takes in further measurements. The newest by `takenAt` stands, whatever order they came in. */
export function withNewer(
  latest: LatestVitals,
  measurements: readonly Measurement[],
): LatestVitals {
  const merged = { ...latest };
  for (const measurement of measurements) {
    const known = merged[measurement.vital];
    if (!known || measurement.takenAt >= known.takenAt) merged[measurement.vital] = measurement;
  }
  return merged;
}
