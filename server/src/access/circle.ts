import type { Role } from '@dilasa/core/people';
import type { Topic } from '@dilasa/core/realtime';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import { rangesInForce } from '../ranges/in-force';
import type { Work } from '../work';

/** The column that names the holder of each role around a patient. */
export const SEATS = {
  patient: patients.id,
  caregiver: patients.caregiverId,
  cardiologist: patients.cardiologistId,
  coach: patients.coachId,
  care_manager: patients.careManagerId,
} satisfies Record<Role, unknown>;

/** Changes with every update of a row of `patients`, and not when the row is only locked. */
export const patientVersion = sql<string>`${patients}.xmin`;

/** Required after changing a part of the circle that is stored outside `patients`. */
export async function bumpPatientVersion({ db }: Work, { patientId }: Circle): Promise<void> {
  await db.update(patients).set({ id: patientId }).where(eq(patients.id, patientId));
}

/** The input of `toCircle`, for a query on `patients`. */
export const circleColumns = {
  riskLevel: patients.riskLevel,
  status: patients.status,
  ranges: rangesInForce,
  version: patientVersion,
  ...SEATS,
};

const circleQuery = (db: Db) =>
  db
    .select({ user: { name: users.name, phone: users.phone }, circle: circleColumns })
    .from(patients)
    .innerJoin(users, eq(users.id, patients.id))
    .where(eq(patients.id, sql.placeholder('patientId')));

const readCircle = prepared('read_circle', circleQuery);
const lockCircle = prepared('lock_circle', (db) =>
  circleQuery(db).for('no key update', { of: patients }),
);

export function toCircle({ user, circle }: Awaited<ReturnType<typeof circleQuery>>[number]) {
  const { patient, caregiver, cardiologist, coach, care_manager, ...rest } = circle;
  return {
    ...rest,
    patientId: patient,
    patientName: user.name,
    patientPhone: user.phone,
    seats: { patient, caregiver, cardiologist, coach, care_manager },
  };
}

/** A patient and the people around them: the only ones who may see their record. */
export type Circle = ReturnType<typeof toCircle>;

/** In a transaction this also locks the patient, so that writes to one record take turns. */
export async function findCircle(work: Work, patientId: string): Promise<Circle | undefined> {
  const statement = work.inTransaction ? lockCircle : readCircle;
  const [row] = await statement(work.db).execute({ patientId });
  return row && toCircle(row);
}

/** The circle of a patient who is known to exist. */
export async function circleOf(work: Work, patientId: string): Promise<Circle> {
  const circle = await findCircle(work, patientId);
  if (!circle) throw new Error('No such patient');
  return circle;
}

/** The ids of those who hold these roles, or of the whole circle. */
export function membersOf({ seats }: Pick<Circle, 'seats'>, roles?: readonly Role[]): string[] {
  const ids = roles ? roles.map((role) => seats[role]) : Object.values(seats);
  return ids.filter((id) => id !== null);
}

/** Makes the circle's open screens refetch a part of the record. */
export function announceChange(
  { live }: Work,
  circle: Pick<Circle, 'patientId' | 'seats'>,
  topic: Topic,
): void {
  live.emit(membersOf(circle), 'record:change', { patientId: circle.patientId, topic });
}
