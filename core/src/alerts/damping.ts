import { STREAM_DAMPING, type ReadingSource } from '../readings';
import { elapsed } from '../time';
import type { Alert } from './alert';

type Signal = Pick<Alert, 'severity' | 'direction' | 'value' | 'diastolic' | 'takenAt'>;

const severityGap = (signal: Signal, other: Signal) =>
  Number(signal.severity === 'critical') - Number(other.severity === 'critical');

/** By how many percent a signal lies further in its direction than another, on its worse half. */
function percentWorse(signal: Signal, other: Signal): number {
  const sign = signal.direction === 'low' ? -1 : 1;
  const change = (now: number | null, then: number | null) =>
    now === null || !then ? -Infinity : (sign * (now - then) * 100) / then;
  return Math.max(change(signal.value, other.value), change(signal.diastolic, other.diastolic));
}

function isDamped(signal: Signal, lastNotified: Signal): boolean {
  return (
    Math.abs(elapsed(lastNotified.takenAt, signal.takenAt)) < STREAM_DAMPING.window &&
    severityGap(signal, lastNotified) <= 0 &&
    percentWorse(signal, lastNotified) < STREAM_DAMPING.worsePercent
  );
}

/**
 * Of one request's alerts in one group, the one that people are notified of: the worst that is
 * news. A typed reading is always news; a device's is not while it repeats the last notified one.
 */
export function alertToNotify<S extends Signal & { source: ReadingSource }>(
  group: readonly S[],
  lastNotified: Signal | undefined,
): S | undefined {
  const [first, ...rest] = group.filter(
    (signal) => signal.source === 'manual' || !lastNotified || !isDamped(signal, lastNotified),
  );
  const worse = (a: S, b: S) => ((severityGap(b, a) || percentWorse(b, a)) >= 0 ? b : a);
  return first && rest.reduce(worse, first);
}
