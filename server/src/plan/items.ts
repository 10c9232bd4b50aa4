import { MAX_PLAN_ITEMS } from '@dilasa/core/plan';
import { dayOf } from '@dilasa/core/time';
import { and, eq, not } from 'drizzle-orm';
import { only } from '../db/rows';
import { Refused } from '../http/refusal';
import { endedBy } from '../prescriptions/course';
import type { Work } from '../work';
import { itemColumns, planItems } from './tables';

type NewItem = typeof planItems.$inferInsert;

export const loadItem = ({ db }: Work, id: string) =>
  db.select(itemColumns).from(planItems).where(eq(planItems.id, id)).then(only);

export async function addItem({ db, now }: Work, item: NewItem) {
  const current = and(eq(planItems.patientId, item.patientId), not(endedBy(planItems, dayOf(now))));
  if ((await db.$count(planItems, current)) >= MAX_PLAN_ITEMS) throw new Refused('plan_full');
  return db.insert(planItems).values(item).returning(itemColumns).then(only);
}

export const changeItem = ({ db }: Work, id: string, change: Partial<NewItem>) =>
  db.update(planItems).set(change).where(eq(planItems.id, id)).returning(itemColumns).then(only);

export const stopItem = (work: Work, id: string) =>
  changeItem(work, id, { stoppedOn: dayOf(work.now) });
