import type { ReadingSource } from '@dilasa/core/readings';
import { before, DAY, dayOf, elapsed, HOUR, momentOn, shiftDay, type Day } from '@dilasa/core/time';
import type { PatientKey } from './people';
import { seededRandom, type Random } from './random';
import { courses, type Course, type Values } from './vitals';

export const HISTORY_DAYS = 90;
/** Nothing is skipped in the last days, so that no home screen starts with a stale value. */
const DILIGENT_DAYS = 3;

export interface Sitting {
  takenAt: string;
  source: ReadingSource;
  values: Values;
  isEpisode?: boolean;
}

function routineOf(today: Day, daysAgo: number, course: Course, random: Random): Sitting[] {
  const near = (centre: number, reach: number) => Math.round(random.around(centre, reach));
  const sitting = (hour: number, habit: number, values: Values): Sitting[] => {
    if (daysAgo >= DILIGENT_DAYS && !random.chance(habit)) return [];
    const takenAt = momentOn(shiftDay(today, -daysAgo), hour, near(30, 29)).toISOString();
    return [{ takenAt, values, source: values.steps ? 'device' : 'manual' }];
  };
  // Falls from 1 to 0 over the history: pressure and weight ease, and walks lengthen.
  const unwell = daysAgo / HISTORY_DAYS;
  const [systolic, diastolic] = course.bloodPressure;
  return [
    ...sitting(6, 0.85, { weight: near((course.weight + unwell * 2.2) * 10, 4) / 10 }),
    ...(course.glucose
      ? sitting(7, 0.9, { glucose: near(course.glucose + unwell * 10, 20) })
      : sitting(7, 0.15, { glucose: near(96, 10) })),
    ...sitting(8, 0.95, {
      systolic: near(systolic + unwell * 3, 8),
      diastolic: near(diastolic + unwell * 3, 5),
      heart_rate: near(course.heartRate + unwell * 6, 7),
    }),
    ...sitting(9, 0.8, { spo2: near(course.spo2, 2) }),
    ...sitting(21, 0.97, { steps: near(course.steps * (1 - unwell / 2), course.steps / 3) }),
  ];
}

/** A patient's measurements up to now, oldest first. */
export function historyOf(patient: PatientKey, now: string): Sitting[] {
  const course = courses[patient];
  const random = seededRandom(patient);
  // Routine stops short of now, so that a recent episode is the latest value.
  const routineEnds = before(now, course.silentFor ?? HOUR);
  const routine = Array.from({ length: HISTORY_DAYS }, (_, daysAgo) => daysAgo)
    .flatMap((daysAgo) => routineOf(dayOf(now), daysAgo, course, random))
    .filter(({ takenAt }) => takenAt < routineEnds);

  const episodes = (course.episodes ?? []).map(({ ago, values }): Sitting => {
    const moment = before(now, ago);
    const takenAt = ago < 2 * DAY ? moment : momentOn(dayOf(moment), 18, 40).toISOString();
    return { takenAt, values, source: 'manual', isEpisode: true };
  });
  return [...routine, ...episodes].sort((a, b) => elapsed(b.takenAt, a.takenAt));
}
