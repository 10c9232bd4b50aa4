import { MINUTE, SECOND } from '../time';

/** Chest compressions a minute: the range that guidelines give, and the beat in its middle. */
export const CPR_RATE = { min: 100, beat: 110, max: 120 } as const;

export const BEAT_INTERVAL = MINUTE / CPR_RATE.beat;

const SWAP = { every: 2 * MINUTE, remindFor: 15 * SECOND };

/** Rescuers tire, and so take turns. */
export function isTimeToSwap(beats: number) {
  const elapsed = (beats * MINUTE) / CPR_RATE.beat;
  return elapsed >= SWAP.every && elapsed % SWAP.every < SWAP.remindFor;
}

/** A longer gap between taps is a rest, not a slow pace. */
const TAP_REST = 2 * SECOND;

const TAPS_MEASURED = { fewest: 4, most: 9 };

/** Adds a tap to those being measured: the last few since a rest. */
export function withTap(taps: number[], time: number): number[] {
  const rested = time - (taps.at(-1) ?? time) > TAP_REST;
  return rested ? [time] : [...taps, time].slice(-TAPS_MEASURED.most);
}

/** Taps a minute, once there are enough to tell. */
export function tapRate(taps: number[]): number | null {
  const span = Math.max(...taps) - Math.min(...taps);
  if (taps.length < TAPS_MEASURED.fewest || span === 0) return null;
  return Math.round(((taps.length - 1) * MINUTE) / span);
}

export type Pace = 'slow' | 'good' | 'fast';

export const paceOf = (rate: number): Pace =>
  rate < CPR_RATE.min ? 'slow' : rate > CPR_RATE.max ? 'fast' : 'good';
