import { dayOf, type Moment } from '../time';
import type { Finding } from './judge';
import { typesOf, type LatestVitals, type Measurement } from './measurement';
import type { Ranges } from './range';
import { isStale } from './reading';

/** What a screen may say of a vital's latest measurement. */
export type Standing = Finding | 'in_range' | 'stale' | 'no_target' | 'day_unfinished';

export function standingOf(measurement: Measurement, ranges: Ranges, now: Moment): Standing {
  const { vital, value, takenAt, finding } = measurement;
  if (isStale(takenAt, now)) return 'stale';
  if (finding) return finding;
  if (!typesOf(vital).some((type) => ranges[type])) return 'no_target';
  if (vital !== 'steps' || value >= (ranges.steps?.min ?? 0)) return 'in_range';
  return dayOf(takenAt) < dayOf(now) ? { direction: 'low', severity: 'warning' } : 'day_unfinished';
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
