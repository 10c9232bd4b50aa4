import { dayOf } from '@dilasa/core/time';
import { and, eq, isNull } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import type { Work } from '../work';
import { planPauses } from './tables';

/** Notes the days on which a patient is not active, so that none of them is ever a miss. */
export async function pausePlanWithStatus({ db, now }: Work, { patientId, status }: Circle) {
  const underWay = and(eq(planPauses.patientId, patientId), isNull(planPauses.lastDay));
  const today = dayOf(now);
  if (status === 'active') {
    await db.update(planPauses).set({ lastDay: today }).where(underWay);
  } else if (!(await db.$count(planPauses, underWay))) {
    await db
      .insert(planPauses)
      .values({ patientId, firstDay: today })
      .onConflictDoUpdate({
        target: [planPauses.patientId, planPauses.firstDay],
        set: { lastDay: null },
      });
  }
}
