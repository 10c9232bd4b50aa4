import { PLAN_HISTORY_DAYS, type Diary, type Plan } from '@dilasa/core/plan';
import { dayOf, shiftDay, type Day } from '@dilasa/core/time';
import { and, eq, gte, inArray, isNull, not, or } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import type { Db } from '../db/database';
import { endedBy } from '../prescriptions/course';
import type { Work } from '../work';
import { carePlans, itemColumns, planItems, planPauses, ticks } from './tables';

/** All that bears on the days from `since` on. */
export async function loadDiary(db: Db, patientId: string, since: Day): Promise<Diary> {
  const items = await db
    .select(itemColumns)
    .from(planItems)
    .where(and(eq(planItems.patientId, patientId), not(endedBy(planItems, since))))
    .orderBy(planItems.position);
  const itemIds = items.map(({ id }) => id);
  const { lastDay } = planPauses;
  return {
    items,
    ticks: await db
      .select()
      .from(ticks)
      .where(and(inArray(ticks.planItemId, itemIds), gte(ticks.date, since))),
    pauses: await db
      .select()
      .from(planPauses)
      .where(and(eq(planPauses.patientId, patientId), or(isNull(lastDay), gte(lastDay, since)))),
  };
}

export async function loadPlan({ db, now }: Work, { patientId, riskLevel }: Circle): Promise<Plan> {
  const [plan] = await db.select().from(carePlans).where(eq(carePlans.patientId, patientId));
  const { goals = [], updatedAt = null } = plan ?? {};
  const diary = await loadDiary(db, patientId, shiftDay(dayOf(now), -PLAN_HISTORY_DAYS));
  return { id: patientId, patientId, riskLevel, goals, updatedAt, ...diary };
}
