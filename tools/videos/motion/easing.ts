import { cos, type Point } from './vector';

export const clamp = (value: number, low = 0, high = 1) => Math.min(high, Math.max(low, value));

export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export const mixPoints = (from: Point, to: Point, share: number): Point => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
});

/** Goes from 0 to 1 at an even speed. */
export const steady = (t: number, start: number, seconds: number) => clamp((t - start) / seconds);

/** Goes from 0 to 1, starting and stopping gently. */
export function ease(t: number, start: number, seconds = 0.8) {
  const share = steady(t, start, seconds);
  return share * share * (3 - 2 * share);
}

/** Eases to 1 at `start`, and back to 0 at `end`. */
export const during = (t: number, start: number, end: number, seconds = 0.6) =>
  ease(t, start, seconds) - ease(t, end, seconds);

/** A scale that springs from 0 to 1 with a small overshoot, and shrinks away at `end`. */
export function pop(t: number, start: number, end = Infinity) {
  const left = steady(t, start, 0.45) - 1;
  return (1 + 3 * left ** 3 + 2 * left ** 2) * (1 - ease(t, end, 0.3));
}

/** Swings from 0 to 1 and back, once a period. */
export const swing = (t: number, period: number) => (1 - cos((360 * t) / period)) / 2;

/** Moves a point through keyframes, each reached `seconds` after its start. */
export const travel = (
  t: number,
  from: Point,
  ...keys: [start: number, to: Point, seconds?: number][]
) => keys.reduce((at, [start, to, seconds]) => mixPoints(at, to, ease(t, start, seconds)), from);
