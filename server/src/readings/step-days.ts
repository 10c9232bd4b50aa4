// Steps are a day's running total, so too few can be judged only once that day has ended.
import { TOO_FEW_STEPS, type Range } from '@dilasa/core/readings';
import { dayOf, eachDay, momentOn, shiftDay, type Day } from '@dilasa/core/time';
import { and, desc, eq, gt, gte, inArray, lt, or, sql } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import { alertOnReadings } from '../alerts/off-range';
import { resolveAlerts } from '../alerts/settle';
import { alerts, isUnresolved } from '../alerts/tables';
import type { Db } from '../db/database';
import { sweepOf } from '../jobs/sweep';
import { vitalRanges } from '../ranges/tables';
import type { Work } from '../work';
import { keptReadingsOf, readings, type ReadingRow } from './tables';

const { unjudgedFrom } = vitalRanges;

/** The last total of each of these days that has one, by one index probe a day. */
export async function dayTotals(db: Db, patientId: string, days: Day[]): Promise<ReadingRow[]> {
  const midnights = days.map((day) => momentOn(day).toISOString());
  const last = db
    .select({ id: readings.id })
    .from(readings)
    .where(
      and(
        keptReadingsOf(patientId, ['steps']),
        gte(readings.takenAt, sql`midnight`),
        lt(readings.takenAt, sql`midnight + interval '24 hours'`),
      ),
    )
    .orderBy(desc(readings.takenAt), desc(readings.receivedAt))
    .limit(1)
    .as('last');
  const ids = db
    .select({ id: last.id })
    .from(sql`unnest(${sql.param(midnights)}::timestamptz[]) as midnight`)
    .crossJoinLateral(last);
  return db.select().from(readings).where(inArray(readings.id, ids));
}

export const isLateStepTotal = ({ type, takenAt }: ReadingRow, now: string) =>
  type === 'steps' && dayOf(takenAt) < dayOf(now);

/** Leaves a finished day whose total changed to the sweep, as more of it may be on the way. */
export async function reopenStepDays({ db, now }: Work, circle: Circle, changed: ReadingRow[]) {
  const lateTotals = changed.filter((row) => isLateStepTotal(row, now));
  const [earliest] = lateTotals.map(({ takenAt }) => takenAt).sort();
  if (!earliest) return;
  await db
    .update(vitalRanges)
    .set({ unjudgedFrom: dayOf(earliest) })
    .where(and(eq(vitalRanges.patientId, circle.patientId), gt(unjudgedFrom, dayOf(earliest))));
}

/** Answers with the total if it needs an alert. A day gets one, however often its total changes. */
async function judgeTotal(work: Work, circle: Circle, total: ReadingRow, { min }: Range) {
  const day = dayOf(total.takenAt);
  const isOfThatDay = and(
    eq(alerts.patientId, circle.patientId),
    eq(alerts.vital, 'steps'),
    eq(alerts.direction, 'low'),
    or(isUnresolved, eq(alerts.resolution, 'by_staff')),
    gte(alerts.takenAt, momentOn(day).toISOString()),
    lt(alerts.takenAt, momentOn(shiftDay(day, 1)).toISOString()),
  );
  if (total.value >= min) {
    await resolveAlerts(work, circle, isOfThatDay, 'late_steps');
    return [];
  }
  if (total.finding) return [];

  const verdict = { outOfRange: true, finding: TOO_FEW_STEPS };
  await work.db.update(readings).set(verdict).where(eq(readings.id, total.id));
  announceChange(work, circle, 'readings');
  return (await work.db.$count(alerts, isOfThatDay)) > 0 ? [] : [{ ...total, ...verdict }];
}

/** Judges the finished days of each patient who has a target, however many have piled up. */
export const judgeStepDays = sweepOf(
  ({ db, now }) =>
    db
      .select({ patientId: vitalRanges.patientId })
      .from(vitalRanges)
      .where(lt(unjudgedFrom, dayOf(now))),

  async (work, circle, { patientId }) => {
    const today = dayOf(work.now);
    const isDue = and(eq(vitalRanges.patientId, patientId), lt(unjudgedFrom, today));
    const [range] = await work.db.select().from(vitalRanges).where(isDue);
    if (!range?.unjudgedFrom) return;
    await work.db.update(vitalRanges).set({ unjudgedFrom: today }).where(isDue);
    if (circle.status !== 'active') return;

    const days = eachDay(range.unjudgedFrom, shiftDay(today, -1));
    const tooFew: ReadingRow[] = [];
    for (const total of await dayTotals(work.db, patientId, days)) {
      const predatesTarget = dayOf(total.receivedAt) < dayOf(range.setAt);
      if (!predatesTarget) tooFew.push(...(await judgeTotal(work, circle, total, range)));
    }
    await alertOnReadings(work, circle, tooFew, { steps: { min: range.min, max: range.max } });
  },
);
