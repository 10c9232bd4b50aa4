import type { Patient } from '@dilasa/core/patients';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared, type Db } from '../db/database';
import { only } from '../db/rows';
import { users } from '../people/tables';
import { latestVitals } from '../readings/latest';
import { rangesInForce } from '../ranges/in-force';
import { patients } from './tables';

/** The columns of a profile, from `patients` joined with `users`. */
export const profileColumns = {
  ...getTableColumns(patients),
  name: users.name,
  phone: users.phone,
};

const caregiver = alias(users, 'caregiver');
const cardiologist = alias(users, 'cardiologist');
const coach = alias(users, 'coach');
const careManager = alias(users, 'care_manager');

const profileById = prepared('profile_by_id', (db) =>
  db
    .select({
      ...profileColumns,
      ranges: rangesInForce,
      caregiver,
      cardiologist,
      coach,
      careManager,
    })
    .from(patients)
    .innerJoin(users, eq(users.id, patients.id))
    .leftJoin(caregiver, eq(caregiver.id, patients.caregiverId))
    .innerJoin(cardiologist, eq(cardiologist.id, patients.cardiologistId))
    .innerJoin(coach, eq(coach.id, patients.coachId))
    .innerJoin(careManager, eq(careManager.id, patients.careManagerId))
    .where(eq(patients.id, sql.placeholder('id'))),
);

export async function loadPatient(db: Db, id: string): Promise<Patient> {
  const profile = only(await profileById(db).execute({ id }));
  const latestOf = await latestVitals(db, [id]);
  return { ...profile, latest: latestOf(id) };
}
