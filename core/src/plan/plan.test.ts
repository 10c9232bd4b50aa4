import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay, weekOf } from '../time';
import { lapsesIn, lengthOf, reviewDays } from './adherence';
import { isDone, tasksOn, toggleTicks } from './tasks';

const MONDAY = '2027-01-04';
const day = (offset) => shiftDay(MONDAY, offset);

const walk = {
  id: 'walk',
  kind: 'exercise',
  frequency: 'daily',
  dose: null,
  startsOn: MONDAY,
  endsOn: null,
  stoppedOn: null,
};
const yoga = { ...walk, id: 'yoga', frequency: 'weekly' };
const dose = (time) => ({ ...walk, id: time, kind: 'medication', dose: { time } });

const tick = ({ id }, offset) => ({ planItemId: id, date: day(offset), done: true });
const diaryOf = (items, ticks = [], pauses = []) => ({ items, ticks, pauses });

test('a week runs from Monday to Sunday', () => {
  expect(weekOf(day(6))).toEqual([0, 1, 2, 3, 4, 5, 6].map(day));
  expect(weekOf(day(7))[0]).toBe(day(7));
});

test('medicines come first, by time of day', () => {
  const tasks = tasksOn(diaryOf([walk, dose('night'), dose('morning')]), MONDAY);
  expect(tasks.map(({ item }) => item.id)).toEqual(['morning', 'night', 'walk']);
});

test('a weekly task stays done until Sunday, and is unticked on the day it was ticked', () => {
  const diary = diaryOf([yoga], [tick(yoga, 1)]);
  const [onSunday] = tasksOn(diary, day(6));

  expect(isDone(onSunday)).toBe(true);
  expect(toggleTicks(onSunday, day(6))).toEqual([{ ...tick(yoga, 1), done: false }]);
  expect(tasksOn(diary, day(7)).map(isDone)).toEqual([false]);
});

test('on the day of a stop, a dose already taken stays and the other is no longer asked for', () => {
  const doses = ['morning', 'night'].map((time) => ({ ...dose(time), stoppedOn: day(2) }));
  const diary = diaryOf(doses, [tick(doses[0], 2)]);

  expect(tasksOn(diary, day(2)).map(({ item }) => item.id)).toEqual(['morning']);
  expect(reviewDays(diary, [day(2)])).toMatchObject([{ verdict: 'free' }]);
});

test('a lapse is each longest run of three or more missed days, which a pause breaks', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('k', 'p', 'm', 'm', 'm'), { size: 'medium' }), (days) => {
      const where = (mark) => days.flatMap((one, offset) => (one === mark ? offset : []));
      const ticks = where('k').map((offset) => tick(walk, offset));
      const pauses = where('p').map((offset) => ({ firstDay: day(offset), lastDay: day(offset) }));

      const reviews = reviewDays(diaryOf([walk, yoga], ticks, pauses), [...days.keys()].map(day));

      expect(lapsesIn(reviews).map((lapse) => [lapse.firstDay, lengthOf(lapse)])).toEqual(
        [...days.join('').matchAll(/m{3,}/g)].map((run) => [day(run.index), run[0].length]),
      );
    }),
  );
});
