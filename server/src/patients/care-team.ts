import { TEAM_FIELDS, type PatientChange } from '@dilasa/core/patients';
import { staffRoles, type Language } from '@dilasa/core/people';
import type { Db } from '../db/database';
import { requireActiveStaff } from '../people/staff';
import { createUser, findUserByPhone } from '../people/users';
import type { Work } from '../work';

/** Refuses a team that names anyone but active staff of the right role. */
export async function checkTeam({ db }: Work, team: PatientChange): Promise<void> {
  for (const role of staffRoles) {
    const id = team[TEAM_FIELDS[role]];
    if (id) await requireActiveStaff(db, id, role, TEAM_FIELDS[role]);
  }
}

export async function findCaregiver(db: Db, phone: string) {
  const user = await findUserByPhone(db, phone);
  return user?.role === 'caregiver' ? user : null;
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
