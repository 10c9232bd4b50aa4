import { dayOf, daysBetween, type Moment } from '../time';
import { judgeMeasurement, TOO_FEW_STEPS, type Finding } from './judge';
import { halvesOf, hasTarget, type LatestVitals, type Measurement } from './measurement';
import { sideOf, type Ranges } from './range';
import { isStale } from './reading';

/** What a screen may say of a measurement. */
export type Standing =
  Finding | 'in_range' | 'stale' | 'no_target' | 'before_target' | 'day_unfinished';

/** The standing of a measurement of any age. */
export function verdictOf(measurement: Measurement, ranges: Ranges, now: Moment): Standing {
  const { vital, value, takenAt, finding } = measurement;
  if (finding) return finding;
  if (!hasTarget(vital, ranges)) return 'no_target';
  // Weight has no default range, so this one may never have been judged.
  if (vital === 'weight' && ranges.weight && sideOf(ranges.weight, value)) return 'before_target';
  if (vital !== 'steps' || value >= (ranges.steps?.min ?? 0)) return 'in_range';
  const ageInDays = daysBetween(dayOf(takenAt), dayOf(now));
  if (ageInDays < 1) return 'day_unfinished';
  // The server may not have judged yesterday yet. An older day met the target of its time.
  return ageInDays === 1 ? TOO_FEW_STEPS : 'before_target';
}

/** The standing of a vital's latest measurement, which says nothing of today once it is old. */
export const standingOf = (measurement: Measurement, ranges: Ranges, now: Moment): Standing =>
  isStale(measurement.takenAt, now) ? 'stale' : verdictOf(measurement, ranges, now);

/** Whether a measurement was judged by other ranges than these, and to another result. */
export function wouldNowDiffer(measurement: Measurement, ranges: Ranges): boolean {
  const { vital, value, finding } = measurement;
  if (finding?.gain) return false;
  if (vital === 'steps') return finding?.direction === 'low' && value >= (ranges.steps?.min ?? 0);
  return finding?.direction !== judgeMeasurement(halvesOf(measurement), ranges)?.direction;
}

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
