// Standard ECG paper. Every length here is in its millimetres: a small square is 1, a large one 5.
import type { Trace } from '@dilasa/core/ecg';

export const MM_PER_SECOND = 25;
export const MM_PER_MILLIVOLT = 10;
export const LARGE_SQUARE = 5;

/** The room for the calibration pulse that opens each line. */
const LEAD_IN = 10;
/** With fewer screen points to a millimetre, the small squares blur. */
const LEAST_ZOOM = 3.7;

const heightOf = (microvolts: number) => (microvolts / 1000) * MM_PER_MILLIVOLT;

/** Whole large squares that clear this height. */
const roomFor = (height: number) =>
  (Math.floor(Math.max(height, 0) / LARGE_SQUARE) + 1) * LARGE_SQUARE;

/** Wraps a trace onto lines of whole seconds that fit a screen's width. Every sample is drawn. */
export function layOutPaper({ sampleRate, microvolts }: Trace, screenWidth: number) {
  const seconds = Math.max(2, Math.floor((screenWidth / LEAST_ZOOM - LEAD_IN) / MM_PER_SECOND));
  const highest = heightOf(microvolts.reduce((a, b) => Math.max(a, b)));
  const lowest = heightOf(microvolts.reduce((a, b) => Math.min(a, b)));
  const zero = roomFor(Math.max(highest, MM_PER_MILLIVOLT));

  const place = (sample: number, index: number) =>
    `${(LEAD_IN + (index / sampleRate) * MM_PER_SECOND).toFixed(2)} ${(zero - heightOf(sample)).toFixed(2)}`;
  const perLine = seconds * sampleRate;
  const lines = Array.from({ length: Math.ceil(microvolts.length / perLine) }, (_, line) => ({
    startsAt: line * seconds,
    trace: `M${microvolts
      .slice(line * perLine, (line + 1) * perLine + 1)
      .map(place)
      .join('L')}`,
  }));

  return {
    width: LEAD_IN + seconds * MM_PER_SECOND,
    height: zero + roomFor(-lowest),
    /** 1 mV for 0.2 s. */
    calibration: `M0 ${zero}h2v${-MM_PER_MILLIVOLT}h${LARGE_SQUARE}v${MM_PER_MILLIVOLT}h2`,
    lines,
  };
}

export type Paper = ReturnType<typeof layOutPaper>;

export function ruling({ width, height }: Paper, square: number) {
  const every = (length: number, rule: (at: number) => string) =>
    Array.from({ length: length / square + 1 }, (_, index) => rule(index * square)).join('');
  return every(width, (x) => `M${x} 0V${height}`) + every(height, (y) => `M0 ${y}H${width}`);
}
