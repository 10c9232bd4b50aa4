import { TEAM_FIELDS } from '@dilasa/core/patients';
import { isStaff, type User } from '@dilasa/core/people';
import { and, eq } from 'drizzle-orm';
import { seatsPerson } from '../access/policy';
import { audit } from '../audit/audit';
import { signOutEverywhere } from '../auth/sessions';
import { invalid, Refused } from '../http/refusal';
import { releaseIncidentsOf } from '../incidents/paging';
import { changePatient } from '../patients/change';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { requireActiveStaff } from './staff';
import { isActiveUser, users } from './tables';

interface Handover {
  staffId: string;
  successorId?: string;
}

export async function deactivateStaff(work: Work, actor: User, handover: Handover): Promise<User> {
  const { staffId, successorId } = handover;
  // So the programme always keeps a care manager.
  if (staffId === actor.id) throw new Refused('forbidden');

  const [leaver] = await work.db
    .update(users)
    .set({ deactivatedAt: work.now })
    .where(and(eq(users.id, staffId), isActiveUser))
    .returning();
  if (!leaver || !isStaff(leaver.role)) throw new Refused('not_found');

  const theirPatients = await work.db
    .select({ id: patients.id })
    .from(patients)
    .where(seatsPerson(leaver))
    .orderBy(patients.id)
    .for('no key update');
  if (successorId) await requireActiveStaff(work.db, successorId, leaver.role, 'successorId');
  else if (theirPatients.length > 0) throw invalid('successorId', 'required');

  for (const { id } of theirPatients) {
    await changePatient(work, actor, id, { [TEAM_FIELDS[leaver.role]]: successorId });
  }
  await releaseIncidentsOf(work, leaver.id);
  await signOutEverywhere(work, leaver);
  await audit(work, {
    action: 'staff_deactivated',
    actorId: actor.id,
    patientId: null,
    detail: { staffId, successorId },
  });
  return leaver;
}
