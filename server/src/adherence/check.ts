import type { Tick } from '@dilasa/core/plan';
import { dayOf, type Day } from '@dilasa/core/time';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { only } from '../db/rows';
import { sweepOf } from '../jobs/sweep';
import { patients } from '../patients/tables';
import { carePlans } from '../plan/tables';
import type { Work } from '../work';
import { escalateNewLapses, followKnownLapses, surveyDays } from './lapses';

const { patientId, uncheckedFrom } = carePlans;

/** Applies the three-day rule to a patient's finished days from `since` on. */
export async function judgeDays(work: Work, circle: Circle, since: Day) {
  const survey = await surveyDays(work, circle, since);
  await followKnownLapses(work, circle, survey);
  await escalateNewLapses(work, circle, survey);
}

/** Judges each active patient's finished days, however many have piled up. */
export const checkAdherence = sweepOf(
  ({ db, now }) =>
    db
      .select({ patientId })
      .from(carePlans)
      .innerJoin(patients, eq(patients.id, patientId))
      .where(and(lt(uncheckedFrom, dayOf(now)), eq(patients.status, 'active'))),

  async (work, circle) => {
    const today = dayOf(work.now);
    const theirs = eq(patientId, circle.patientId);
    const plan = only(await work.db.select({ uncheckedFrom }).from(carePlans).where(theirs));
    if (circle.status !== 'active' || plan.uncheckedFrom >= today) return;

    await judgeDays(work, circle, plan.uncheckedFrom);
    await work.db.update(carePlans).set({ uncheckedFrom: today }).where(theirs);
  },
);

/**
 * A tick for a finished day can close an escalation at once. Opening one is left to the sweep,
 * since more ticks may be on their way from the same phone.
 */
export async function reviewLateTick(work: Work, circle: Circle, { date, done }: Tick) {
  if (done) {
    await followKnownLapses(work, circle, await surveyDays(work, circle, date));
  } else {
    await work.db
      .update(carePlans)
      .set({ uncheckedFrom: date })
      .where(and(eq(patientId, circle.patientId), gt(uncheckedFrom, date)));
  }
}
