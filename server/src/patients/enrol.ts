import type { Enrolment, Patient, PatientChange } from '@dilasa/core/patients';
import type { User } from '@dilasa/core/people';
import { dayOf } from '@dilasa/core/time';
import { announceChange, circleOf } from '../access/circle';
import { ensureRoutineConsult } from '../appointments/routine';
import { audit } from '../audit/audit';
import { invalid } from '../http/refusal';
import { createUser } from '../people/users';
import type { Work } from '../work';
import { caregiverIdFor, checkTeam, releaseCaregiverPhone } from './care-team';
import { loadPatient } from './load';
import { patients } from './tables';

/** The checks on a profile that need the date or the database. */
export async function checkProfile(work: Work, profile: PatientChange): Promise<void> {
  if (profile.dob && profile.dob > dayOf(work.now)) throw invalid('dob', 'in_future');
  await checkTeam(work, profile);
}

export async function enrolPatient(
  work: Work,
  manager: User,
  enrolment: Enrolment,
): Promise<Patient> {
  const { name, phone, language, caregiver, consent, ...profile } = enrolment;
  await checkProfile(work, profile);

  await releaseCaregiverPhone(work, phone);
  const { id } = await createUser(work, { name, phone, language, role: 'patient' });
  const caregiverId = caregiver && (await caregiverIdFor(work, caregiver, language));
  const row = { ...profile, caregiverId, careManagerId: manager.id };
  await work.db.insert(patients).values({ ...row, id, enrolledAt: work.now });

  const detail = { ...row, consent };
  await audit(work, { action: 'patient_enrolled', actorId: manager.id, patientId: id, detail });
  const circle = await circleOf(work, id);
  announceChange(work, circle, 'patient');
  await ensureRoutineConsult(work, circle);
  return loadPatient(work.db, id);
}
