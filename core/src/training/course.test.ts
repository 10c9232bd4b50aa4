import { describe, expect, test } from 'vitest';
import { lessonForAlert, minutesLeft, moduleToContinue, standingOf } from './course';

const MONDAY = '2027-01-04T10:00:00.000Z';
const TUESDAY = '2027-01-05T10:00:00.000Z';

const moduleWith = (changes) => ({
  minutes: 6,
  steps: [{ id: 'sit' }, { id: 'cuff' }, { id: 'arm' }],
  questions: [{ id: 'chai', options: [{ id: 'now' }, { id: 'wait' }], right: 'wait' }],
  progress: {},
  completedAt: null,
  ...changes,
});
const readTo = (value, at = MONDAY) => moduleWith({ progress: { place: { value, at } } });
const answered = (value) => moduleWith({ progress: { answers: { chai: { value, at: MONDAY } } } });

describe('a module', () => {
  test('is not started, under way or complete', () => {
    const modules = [moduleWith(), readTo('advice'), moduleWith({ completedAt: MONDAY })];
    expect(modules.map(standingOf)).toMatchObject([
      { status: 'not_started', share: 0 },
      { status: 'under_way', share: 0.5 },
      { status: 'complete', share: 1 },
    ]);
    expect(modules.map(minutesLeft)).toEqual([6, 3, 0]);
  });

  test('stays under way when an edit removes the step being read', () => {
    expect(standingOf(readTo('removed'))).toMatchObject({ status: 'under_way', share: 0 });
  });

  test('counts only answers that it still offers', () => {
    expect(['wait', 'now', 'removed'].map(answered).map(standingOf)).toMatchObject([
      { answered: 1, answeredRight: 1 },
      { answered: 1, answeredRight: 0 },
      { answered: 0, answeredRight: 0 },
    ]);
  });
});

describe('the module to continue', () => {
  const done = { ...readTo('recap', TUESDAY), completedAt: TUESDAY };

  test('is the first unfinished one, until another is opened', () => {
    const [first, older, newer] = [moduleWith(), readTo('arm'), readTo('sit', TUESDAY)];
    expect(moduleToContinue([done, first, moduleWith()])).toBe(first);
    expect(moduleToContinue([done, first, newer, older])).toBe(newer);
  });

  test('is none once the course is complete', () => {
    expect(moduleToContinue([done])).toBeUndefined();
  });
});

test('an alert finds its step by vital and direction, or by kind', () => {
  const lessons = [
    { alerts: [{ about: 'glucose', direction: 'low', step: 'low-sugar' }] },
    { alerts: [{ about: 'sos', step: 'call-first' }] },
  ];
  const stepFor = (kind, vital = null, direction = null) =>
    lessonForAlert(lessons, { kind, vital, direction })?.step;
  expect(stepFor('off_range', 'glucose', 'low')).toBe('low-sugar');
  expect(stepFor('off_range', 'glucose', 'high')).toBeUndefined();
  expect(stepFor('sos')).toBe('call-first');
});
