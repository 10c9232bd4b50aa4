import { TEAM_FIELDS, type PatientChange } from '@dilasa/core/patients';
import { staffRoles, type Language } from '@dilasa/core/people';
import { and, eq } from 'drizzle-orm';
import { signOutEverywhere } from '../auth/sessions';
import type { Db } from '../db/database';
import { requireActiveStaff } from '../people/staff';
import { isActiveUser, users } from '../people/tables';
import { createUser } from '../people/users';
import type { Work } from '../work';
import { patients } from './tables';

/** Refuses a team that names anyone but active staff of the right role. */
export async function checkTeam({ db }: Work, team: PatientChange): Promise<void> {
  for (const role of staffRoles) {
    const id = team[TEAM_FIELDS[role]];
    if (id) await requireActiveStaff(db, id, role, TEAM_FIELDS[role]);
  }
}

/** Locks the row, so that a caregiver cannot be linked and deactivated concurrently. */
export async function findCaregiver(db: Db, phone: string) {
  const [caregiver] = await db
    .select()
    .from(users)
    .where(and(eq(users.phone, phone), eq(users.role, 'caregiver'), isActiveUser))
    .for('no key update');
  return caregiver;
}

/** Frees `phone` for a patient, if it belongs to a caregiver whom no patient names any more. */
export async function releaseCaregiverPhone(work: Work, phone: string): Promise<void> {
  const { db, now } = work;
  const caregiver = await findCaregiver(db, phone);
  if (!caregiver || (await db.$count(patients, eq(patients.caregiverId, caregiver.id))) > 0) return;
  await db.update(users).set({ deactivatedAt: now }).where(eq(users.id, caregiver.id));
  await signOutEverywhere(work, caregiver);
}

/** Someone who already cares for a patient, such as the other parent, is linked as they are. */
export async function caregiverIdFor(
  work: Work,
  caregiver: { name: string; phone: string },
  language?: Language,
): Promise<string> {
  const known = await findCaregiver(work.db, caregiver.phone);
  if (known) return known.id;
  const { id } = await createUser(
    work,
    { ...caregiver, language, role: 'caregiver' },
    'caregiver.phone',
  );
  return id;
}
