import type { Period, VitalHistory } from '@dilasa/core/history';
import {
  takesDecimals,
  targetOf,
  typesOf,
  verdictOf,
  type Ranges,
  type ReadingType,
  type Vital,
} from '@dilasa/core/readings';
import { dayOf, eachDay, momentOn, shiftDay } from '@dilasa/core/time';
import type { Circle } from '../access/circle';
import type { Db } from '../db/database';
import { only } from '../db/rows';
import { dayTotals } from '../readings/step-days';
import type { Work } from '../work';
import { everyPoint, needsThinning, thinnedPoints, toPoints } from './points';
import { loadSlices, SLICES, type Span } from './slices';

type Frame = Pick<VitalHistory, 'vital' | 'firstDay' | 'lastDay' | 'target'>;
type Content = Omit<VitalHistory, keyof Frame>;

const total = <Key extends string>(items: Record<Key, number>[], key: Key) =>
  items.reduce((sum, item) => sum + item[key], 0);

async function stepsByDay({ db, now }: Work, patientId: string, frame: Frame): Promise<Content> {
  const points = toPoints(await dayTotals(db, patientId, eachDay(frame.firstDay, frame.lastDay)));
  const finished = points.filter(({ takenAt }) => dayOf(takenAt) < frame.lastDay);
  const count = finished.length;
  return {
    points,
    thinned: false,
    count,
    inRange: finished.filter((day) => verdictOf(day, frame.target, now) === 'in_range').length,
    average: count
      ? { value: Math.round(total(finished, 'value') / count), diastolic: null }
      : null,
  };
}

async function survey(db: Db, span: Span, sliceCount: number, type: ReadingType, target: Ranges) {
  // A weight may have arrived before any target, so having no finding does not put it in range.
  const slices = await loadSlices(db, span, sliceCount, type, target.weight);
  const count = total(slices, 'count');
  const mean = Number((total(slices, 'sum') / count).toFixed(takesDecimals(type) ? 1 : 0));
  return { slices, count, inRange: count - total(slices, 'outside'), mean };
}

async function measurements({ db }: Work, patientId: string, frame: Frame): Promise<Content> {
  const { vital, firstDay, lastDay, target } = frame;
  const from = momentOn(firstDay).toISOString();
  const span = { patientId, from, to: momentOn(shiftDay(lastDay, 1)).toISOString() };

  const thinned = await needsThinning(db, span, vital);
  const sliceCount = thinned ? SLICES : 1;
  const halves = await Promise.all(
    typesOf(vital).map((type) => survey(db, span, sliceCount, type, target)),
  );
  const { count, inRange, mean } = only(halves);
  const slices = halves.flatMap((half) => half.slices);
  return {
    points: await (thinned ? thinnedPoints(db, span, vital, slices) : everyPoint(db, span, vital)),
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
