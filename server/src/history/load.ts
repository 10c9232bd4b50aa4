import type { Period, VitalHistory } from '@dilasa/core/history';
import { targetOf, typesOf, verdictOf, type Vital } from '@dilasa/core/readings';
import { dayOf, eachDay, momentOn, shiftDay } from '@dilasa/core/time';
import type { Circle } from '../access/circle';
import { only } from '../db/rows';
import { dayTotals } from '../readings/step-days';
import type { Work } from '../work';
import { everyPoint, needsThinning, thinnedPoints, toPoints } from './points';
import { getSeries } from './series';
import { loadTotals } from './totals';

type Frame = Pick<VitalHistory, 'vital' | 'firstDay' | 'lastDay' | 'target'>;
type Content = Omit<VitalHistory, keyof Frame>;

async function stepsByDay({ db, now }: Work, patientId: string, frame: Frame): Promise<Content> {
  const points = toPoints(await dayTotals(db, patientId, eachDay(frame.firstDay, frame.lastDay)));
  const finished = points.filter(({ takenAt }) => dayOf(takenAt) < frame.lastDay);
  const count = finished.length;
  const stepSum = finished.reduce((sum, { value }) => sum + value, 0);
  return {
    points,
    thinned: false,
    count,
    inRange: finished.filter((day) => verdictOf(day, frame.target, now) === 'in_range').length,
    average: count ? { value: Math.round(stepSum / count), diastolic: null } : null,
  };
}

async function measurements({ db }: Work, patientId: string, frame: Frame): Promise<Content> {
  const { vital, firstDay, lastDay, target } = frame;
  const from = momentOn(firstDay).toISOString();
  const span = { patientId, from, to: momentOn(shiftDay(lastDay, 1)).toISOString() };

  const seriesList = typesOf(vital).map((type) => getSeries(patientId, type, target));
  const thinned = await needsThinning(db, span, vital);
  const [points, halves] = await Promise.all([
    thinned ? thinnedPoints(db, span, vital, seriesList) : everyPoint(db, span, vital),
    Promise.all(seriesList.map((series) => loadTotals(db, series, span))),
  ]);
  const { count, inRange, mean } = only(halves);
  return {
    points,
    thinned,
    count,
    inRange,
    average: count ? { value: mean, diastolic: halves[1]?.mean ?? null } : null,
  };
}

export async function loadHistory(
  work: Work,
  { patientId, ranges }: Circle,
  vital: Vital,
  days: Period,
): Promise<VitalHistory> {
  const lastDay = dayOf(work.now);
  const target = targetOf(vital, ranges);
  const frame = { vital, firstDay: shiftDay(lastDay, 1 - days), lastDay, target };
  const load = vital === 'steps' ? stepsByDay : measurements;
  return { ...frame, ...(await load(work, patientId, frame)) };
}
