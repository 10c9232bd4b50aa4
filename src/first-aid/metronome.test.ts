import { BEAT_INTERVAL } from '@dilasa/core/training';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startMetronome } from './metronome';

const TEN_MINUTES = 600_000;
const silence = () => 0;

let beats;
const noteBeat = () => beats.push(performance.now());

beforeEach(() => {
  vi.useFakeTimers();
  beats = [];
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test('keeps 110 a minute for ten minutes, though every timer fires 40 ms late', () => {
  const onTime = setTimeout;
  vi.spyOn(globalThis, 'setTimeout').mockImplementation((run, wait) => onTime(run, wait + 40));
  startMetronome(noteBeat, silence);
  vi.advanceTimersByTime(TEN_MINUTES);
  expect(beats).toHaveLength(1100);
});

test('falls into step with a sound that starts late and loops', () => {
  const soundStart = performance.now() + 200;
  startMetronome(noteBeat, () => Math.max(0, performance.now() - soundStart) % 6000);
  vi.advanceTimersByTime(20_000);

  const beatsOfSound = beats.slice(2).map((time) => (time - soundStart) / BEAT_INTERVAL);
  expect(beatsOfSound).toHaveLength(35);
  beatsOfSound.forEach((beat, index) => expect(beat).toBeCloseTo(index + 2, 2));
});

test('stops when told to', () => {
  startMetronome(noteBeat, silence)();
  vi.advanceTimersByTime(5000);
  expect(beats).toHaveLength(1);
});
