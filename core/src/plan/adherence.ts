import { isActiveOn } from '../prescriptions';
import { daysBetween, eachDay, shiftDay, type Day } from '../time';
import { PLAN_HISTORY_DAYS, type Diary, type PlanItem } from './plan';
import { inPlanOrder, tickLookup } from './tasks';

/** This many missed days in a row are a lapse, which is escalated. */
export const LAPSE_DAYS = 3;

export interface DayReview {
  day: Day;
  /** `free` when no daily item was active. `missed` is final only once the day has finished. */
  verdict: 'kept' | 'missed' | 'paused' | 'free';
  dueCount: number;
  undone: PlanItem[];
}

const isPausedOn = ({ pauses }: Diary, day: Day) =>
  pauses.some(({ firstDay, lastDay }) => firstDay <= day && day <= (lastDay ?? day));

/** Judges each day by its daily items. A weekly item never makes a day missed. */
export function reviewDays(diary: Diary, days: readonly Day[]): DayReview[] {
  const isTicked = tickLookup(diary.ticks);
  const daily = diary.items.filter(({ frequency }) => frequency === 'daily');
  return days.map((day): DayReview => {
    if (isPausedOn(diary, day)) return { day, verdict: 'paused', dueCount: 0, undone: [] };
    const due = daily.filter((item) => isActiveOn(item, day));
    if (due.length === 0) return { day, verdict: 'free', dueCount: 0, undone: [] };
    const undone = due.filter((item) => !isTicked(item, day));
    return { day, verdict: undone.length > 0 ? 'missed' : 'kept', dueCount: due.length, undone };
  });
}

/** The finished days that a plan's answer covers, oldest first. */
export const reviewRecentDays = (diary: Diary, today: Day) =>
  reviewDays(diary, eachDay(shiftDay(today, -PLAN_HISTORY_DAYS), shiftDay(today, -1)));

/** Of the days on which something was due, how many were kept and which were missed. */
export function tally(reviews: readonly DayReview[]) {
  const judged = reviews.filter(({ dueCount }) => dueCount > 0);
  const missed = judged.filter(({ verdict }) => verdict === 'missed').map(({ day }) => day);
  return { due: judged.length, kept: judged.length - missed.length, missed };
}

/** Medicines are followed on their own, so that a walk long given up cannot hide them. */
export const lapseKinds = ['missed_plan', 'missed_medicines'] as const;

/** An unbroken run of missed days. */
export interface Lapse {
  kind: (typeof lapseKinds)[number];
  firstDay: Day;
  lastDay: Day;
}

export const lengthOf = ({ firstDay, lastDay }: Omit<Lapse, 'kind'>) =>
  daysBetween(firstDay, lastDay) + 1;

function runsOf(kind: Lapse['kind'], reviews: readonly DayReview[]): Lapse[] {
  const runs: Lapse[] = [];
  for (const { day, undone } of reviews) {
    if (!undone.some((item) => kind === 'missed_plan' || item.kind === 'medication')) continue;
    const run = runs.at(-1);
    if (run && daysBetween(run.lastDay, day) === 1) run.lastDay = day;
    else runs.push({ kind, firstDay: day, lastDay: day });
  }
  return runs;
}

export const lapsesIn = (reviews: readonly DayReview[]) =>
  lapseKinds.flatMap((kind) => runsOf(kind, reviews)).filter((run) => lengthOf(run) >= LAPSE_DAYS);

/** A lapse stays the same one while it grows, and when late ticks shorten it. */
export const isSameLapse = (one: Lapse, other: Lapse) =>
  one.kind === other.kind && one.firstDay <= other.lastDay && other.firstDay <= one.lastDay;

/** What was left undone during a lapse: medicines first, and each named once. */
export function undoneDuring({ firstDay, lastDay }: Lapse, reviews: readonly DayReview[]) {
  const during = reviews.filter(({ day }) => firstDay <= day && day <= lastDay);
  const undone = during.flatMap((review) => review.undone);
  return inPlanOrder(new Map(undone.map((item) => [item.text, item])).values());
}
