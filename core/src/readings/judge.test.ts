import { expect, test } from 'vitest';
import { DEFAULT_RANGES, judgeMeasurement, judgeReading } from '.';

const inWords = (finding) => (finding ? `${finding.severity} ${finding.direction}` : 'fine');

test.for([
  [
    'systolic',
    { 89: 'critical low', 90: 'fine', 140: 'fine', 179: 'warning high', 180: 'critical high' },
  ],
  ['diastolic', { 59: 'warning low', 90: 'fine', 119: 'warning high', 120: 'critical high' }],
  [
    'heart_rate',
    { 40: 'critical low', 41: 'warning low', 130: 'warning high', 131: 'critical high' },
  ],
  ['glucose', { 53: 'critical low', 54: 'warning low', 299: 'warning high', 300: 'critical high' }],
  ['spo2', { 91: 'critical low', 92: 'fine' }],
  ['weight', { 300: 'fine' }],
])('%s is judged at the edges of the default range', ([type, verdicts]) => {
  for (const [value, verdict] of Object.entries(verdicts)) {
    expect(inWords(judgeReading({ type, value: Number(value) }, DEFAULT_RANGES))).toBe(verdict);
  }
});

test("a value inside the patient's own range is never critical", () => {
  expect(judgeReading({ type: 'spo2', value: 89 }, { spo2: { min: 88, max: 100 } })).toBeNull();
});

test('a running total of steps is never too few on arrival', () => {
  expect(
    judgeReading({ type: 'steps', value: 10 }, { steps: { min: 3000, max: 9000 } }),
  ).toBeNull();
});

test.for([
  [170, 58, 'warning high'],
  [142, 45, 'warning low'],
  [180, 30, 'critical high'],
  [120, 95, 'warning high'],
])('the worse half makes %i/%i %s', ([systolic, diastolic, verdict]) => {
  const halves = [
    { type: 'systolic', value: systolic },
    { type: 'diastolic', value: diastolic },
  ];
  expect(inWords(judgeMeasurement(halves, DEFAULT_RANGES))).toBe(verdict);
});
