import type { Patient, PatientChange } from '@dilasa/core/patients';
import { eq } from 'drizzle-orm';
import type { User } from '@dilasa/core/people';
import { circleOf, membersOf } from '../access/circle';
import { realignAppointments } from '../appointments/realign';
import { audit } from '../audit/audit';
import { signOutEverywhere } from '../auth/sessions';
import { releaseHandedOverIncident } from '../incidents/paging';
import { changeUser } from '../people/users';
import { pausePlanWithStatus } from '../plan/pauses';
import type { Work } from '../work';
import { caregiverIdFor, releaseCaregiverPhone } from './care-team';
import { checkProfile } from './enrol';
import { loadPatient } from './load';
import { patients } from './tables';

/** Each plain field that differs, with its old and new value. */
function differences(from: Record<string, unknown>, to: Record<string, unknown>) {
  const isPlain = (value: unknown) => value === null || typeof value !== 'object';
  return Object.fromEntries(
    Object.keys(to)
      .filter((field) => isPlain(from[field]) && isPlain(to[field]) && from[field] !== to[field])
      .map((field) => [field, { from: from[field], to: to[field] }]),
  );
}

export async function changePatient(
  work: Work,
  actor: User,
  id: string,
  { name, phone, caregiver, ...profile }: PatientChange,
): Promise<Patient> {
  const formerCircle = await circleOf(work, id);
  const former = await loadPatient(work.db, id);
  await checkProfile(work, profile);

  if (caregiver !== undefined) {
    // Unlinked first, so that the patient and the caregiver can swap numbers in one request.
    await work.db.update(patients).set({ caregiverId: null }).where(eq(patients.id, id));
  }
  if (phone) await releaseCaregiverPhone(work, phone);
  const { language } = await changeUser(work.db, id, { name, phone });
  if (phone && phone !== former.phone) await signOutEverywhere(work, former);
  const caregiverId = caregiver && (await caregiverIdFor(work, caregiver, language));
  if (caregiver && caregiverId && caregiverId === former.caregiverId) {
    await changeUser(work.db, caregiverId, { name: caregiver.name });
  }
  await work.db
    .update(patients)
    .set({ ...profile, caregiverId, id })
    .where(eq(patients.id, id));

  const patient = await loadPatient(work.db, id);
  const detail = differences(former, patient);
  if (Object.keys(detail).length > 0) {
    await audit(work, { action: 'patient_changed', actorId: actor.id, patientId: id, detail });
  }
  const circle = await circleOf(work, id);
  if (detail.status) await pausePlanWithStatus(work, circle);
  if (detail.careManagerId) await releaseHandedOverIncident(work, formerCircle);
  await realignAppointments(work, formerCircle, circle);
  // Those who left the circle hear too, so that the patient leaves their open screens.
  const concerned = [...membersOf(formerCircle), ...membersOf(circle)];
  work.live.emit(concerned, 'record:change', { patientId: id, topic: 'patient' });
  return patient;
}
