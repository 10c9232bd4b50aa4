import { DAY, elapsed, type Moment } from '../time';
import { DEFAULT_RANGES } from './clinical-limits';
import type { Finding } from './judge';
import type { LatestVitals, Measurement } from './measurement';
import { isStale } from './reading';
import { standingOf } from './standing';
import type { Vital } from './vitals';

/** What a patient's latest vitals come to, taken together. */
export type Overview =
  | { state: 'none' }
  | { state: 'silent'; days: number }
  | { state: 'in_range' | 'unjudged'; lastAt: string }
  | { state: 'out_of_range'; worst: Measurement; finding: Finding; vitals: Vital[] };

/** Only fresh values count, and "in range" takes one with a target: a weight alone proves nothing. */
export function overviewOf(latest: LatestVitals, now: Moment): Overview {
  const newestFirst = Object.values(latest).sort((a, b) => b.takenAt.localeCompare(a.takenAt));
  const lastAt = newestFirst[0]?.takenAt;
  if (!lastAt) return { state: 'none' };
  if (isStale(lastAt, now))
    return { state: 'silent', days: Math.floor(elapsed(lastAt, now) / DAY) };

  const outside = newestFirst.filter(({ finding, takenAt }) => finding && !isStale(takenAt, now));
  const worst = outside.find(({ finding }) => finding?.severity === 'critical') ?? outside[0];
  if (worst?.finding) {
    return {
      state: 'out_of_range',
      worst,
      finding: worst.finding,
      vitals: outside.map(({ vital }) => vital),
    };
  }
  const isJudged = newestFirst.some((one) => standingOf(one, DEFAULT_RANGES, now) === 'in_range');
  return { state: isJudged ? 'in_range' : 'unjudged', lastAt };
}
