import { eq } from 'drizzle-orm';
import type { InCircle } from '../access/policy';
import type { Work } from '../work';
import { loadPlan } from './load';
import { recordPlanChange } from './record';
import { carePlans } from './tables';

export async function setGoals(work: Work, access: InCircle, goals: string[]) {
  const former = await loadPlan(work, access.circle);
  await recordPlanChange(work, access, 'goals_changed', { from: former.goals, to: goals });
  await work.db.update(carePlans).set({ goals }).where(eq(carePlans.patientId, former.patientId));
  return { ...former, goals, updatedAt: work.now };
}
