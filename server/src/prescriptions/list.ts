import type { Prescription } from '@dilasa/core/prescriptions';
import { dayOf } from '@dilasa/core/time';
import { and, eq, not } from 'drizzle-orm';
import { pageByTime } from '../db/paging';
import type { Work } from '../work';
import { endedBy } from './course';
import { prescriptions } from './tables';

type State = 'current' | 'ended';

function inState({ now }: Work, patientId: string, state: State) {
  const ended = endedBy(prescriptions, dayOf(now));
  return and(eq(prescriptions.patientId, patientId), state === 'ended' ? ended : not(ended));
}

/** Those neither stopped nor past their last day, oldest first. One may have yet to start. */
export const currentPrescriptions = (work: Work, patientId: string): Promise<Prescription[]> =>
  work.db
    .select()
    .from(prescriptions)
    .where(inState(work, patientId, 'current'))
    .orderBy(prescriptions.createdAt, prescriptions.id);

export async function listPrescriptions(
  work: Work,
  patientId: string,
  { state, cursor }: { state: State; cursor?: string },
) {
  const page = pageByTime(
    { table: prescriptions, time: 'createdAt', first: 'newest', size: 100 },
    cursor,
  );
  const rows = await work.db
    .select()
    .from(prescriptions)
    .where(and(inState(work, patientId, state), page.where))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}
