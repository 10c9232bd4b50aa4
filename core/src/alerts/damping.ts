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

const worse = <S extends Signal>(a: S, b: S) =>
  (severityGap(b, a) || percentWorse(b, a)) >= 0 ? b : a;

/**
 * Which of one request's alerts in one group, oldest first, people are notified of: the worst
 * typed one, and each from a device that does not merely repeat the last one notified.
 */
export function alertsToNotify<S extends Signal & { source: ReadingSource }>(
  group: readonly S[],
  lastNotified: Signal | undefined,
): S[] {
  const typed = group.filter(({ source }) => source === 'manual');
  const worstTyped = typed.length > 0 ? typed.reduce(worse) : undefined;
  const chosen: S[] = [];
  for (const signal of group) {
    const last = chosen.at(-1) ?? lastNotified;
    const isNews =
      signal.source === 'manual' ? signal === worstTyped : !last || !isDamped(signal, last);
    if (isNews) chosen.push(signal);
  }
  return chosen;
}
