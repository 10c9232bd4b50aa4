import { isCall, isChangeable, isMarkable, type VisitOutcome } from '@dilasa/core/appointments';
import type { InCircle } from '../access/policy';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { loadAppointment } from './load';
import { appointmentRow, auditAppointment, emptyRoom, tell, updateAppointment } from './record';
import { ensureRoutineConsult } from './routine';

/** One that is already cancelled, or has taken place, stays as it is. */
export async function cancelAppointment(work: Work, access: InCircle, id: string) {
  const { circle } = access;
  const former = await appointmentRow(work, id);
  if (isChangeable(former)) {
    const cancelled = await updateAppointment(work, circle, id, {
      status: 'cancelled',
      needsFollowUp: false,
    });
    emptyRoom(work, former);
    await auditAppointment(work, access, 'cancelled', cancelled);
    await tell(work, circle, [former.patientId, former.hostId], 'cancelled', cancelled);
    await ensureRoutineConsult(work, circle);
  }
  return loadAppointment(work.db, id);
}

export async function markVisit(work: Work, access: InCircle, id: string, status: VisitOutcome) {
  const visit = await appointmentRow(work, id);
  if (!isMarkable(visit, work.now)) throw new Refused('wrong_status');
  if (visit.status !== status) {
    const marked = await updateAppointment(work, access.circle, id, {
      status,
      needsFollowUp: false,
    });
    await auditAppointment(work, access, 'marked', marked);
  }
  return loadAppointment(work.db, id);
}

/** For calls alone: a visit leaves the list by being marked. */
export async function markFollowedUp(work: Work, { circle }: InCircle, id: string) {
  if (!isCall(await appointmentRow(work, id))) throw new Refused('wrong_status');
  await updateAppointment(work, circle, id, { needsFollowUp: false });
  return loadAppointment(work.db, id);
}
