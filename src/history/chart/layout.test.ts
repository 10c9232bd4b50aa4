import { momentOn, shiftDay } from '@dilasa/core/time';
import { expect, test } from 'vitest';
import { layOut, nearestPoint } from './layout';
import { line } from './shapes';

const FIRST_DAY = '2027-01-01';

function chartOf(vital, target, valuesByDay) {
  const points = Object.entries(valuesByDay).map(([day, value]) => ({
    vital,
    value,
    takenAt: momentOn(shiftDay(FIRST_DAY, Number(day)), 12).toISOString(),
  }));
  return layOut(
    { vital, target, points, firstDay: FIRST_DAY, lastDay: shiftDay(FIRST_DAY, 89) },
    316,
  );
}

test('points stand at their true times, and a long silence is not bridged', () => {
  const { marks, bands } = chartOf(
    'glucose',
    { glucose: { min: 70, max: 180 } },
    { 0: 70, 1: 180, 89: 250 },
  );
  const [first, second, last] = marks;

  expect((last.x - first.x) / (second.x - first.x)).toBeCloseTo(89);
  expect(bands).toEqual([{ top: second.y, bottom: first.y }]);
  expect(line(marks).match(/[ML]/g)).toEqual(['M', 'L', 'M']);
});

test('a lone point with no target stands halfway up', () => {
  const { marks, plot, ticks } = chartOf('weight', {}, { 40: 70 });
  expect(marks[0].y).toBe((plot.top + plot.bottom) / 2);
  expect(ticks.map(({ value }) => value)).toEqual([72, 68, 70]);
});

test('bars rise from zero under an open target, and take a tap above them', () => {
  const layout = chartOf('steps', { steps: { min: 3000, max: 100_000 } }, { 10: 500, 11: 6000 });
  expect(layout.ticks.map(({ value }) => value)).toEqual([3000, 6000, 0]);
  expect(nearestPoint(layout, layout.marks[0].x, layout.plot.top).value).toBe(500);
});

test('an axis whose only labels are its ends gets a midpoint label', () => {
  const { ticks } = chartOf('heart_rate', { heart_rate: { min: 50, max: 110 } }, { 40: 72 });
  expect(ticks.map(({ value }) => value)).toEqual([110, 50, 80]);
});
