import { expect, test } from 'vitest';
import { BEAT_INTERVAL, isTimeToSwap, paceOf, tapRate, withTap } from './cpr';

const tapping = (count, interval, from = 0) =>
  Array.from({ length: count }, (_, tap) => from + tap * interval);
const rateOf = (times) => tapRate(times.reduce(withTap, []));

test('tapping with the beat measures 110 a minute', () => {
  expect(rateOf(tapping(20, BEAT_INTERVAL))).toBe(110);
});

test('there is no rate until the fourth tap', () => {
  expect([0, 3, 4].map((count) => rateOf(tapping(count, 500)))).toEqual([null, null, 120]);
});

test('the rate follows a change of pace', () => {
  expect(rateOf([...tapping(10, 1000), ...tapping(10, 500, 10_000)])).toBe(120);
});

test('a rest does not count as slow tapping', () => {
  expect(rateOf([...tapping(5, 400), ...tapping(4, 600, 9000)])).toBe(100);
});

test('a swap is suggested briefly, every two minutes', () => {
  const beats = [0, 219, 220, 250, 440];
  expect(beats.filter(isTimeToSwap)).toEqual([220, 440]);
});

test('100 and 120 are both a good pace', () => {
  expect([99, 100, 120, 121].map(paceOf)).toEqual(['slow', 'good', 'good', 'fast']);
});
