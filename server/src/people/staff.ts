import { staffRoles, type NewStaff, type StaffRole, type User } from '@dilasa/core/people';
import { and, count, eq, getTableColumns, inArray, sql, sum } from 'drizzle-orm';
import { SEATS } from '../access/circle';
import { audit } from '../audit/audit';
import type { Db } from '../db/database';
import { pageByRank } from '../db/paging';
import { invalid } from '../http/refusal';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { isActiveUser, users } from './tables';
import { createUser } from './users';

/** `actorId` is null when the operator adds someone from the command line. */
export async function addStaff(
  work: Pick<Work, 'db' | 'now'>,
  actorId: string | null,
  staff: NewStaff,
): Promise<User> {
  const user = await createUser(work, staff);
  const detail = { staffId: user.id, role: user.role };
  await audit(work, { action: 'staff_added', actorId, patientId: null, detail });
  return user;
}

/** Counts by care team first, which reads each patient once and not once for each role. */
function selectCaseloads(db: Db) {
  const seats = staffRoles.map((role) => SEATS[role]);
  const teamSeats = db
    .select({
      staffId: sql`unnest(array[${sql.join(seats, sql`, `)}])`.as('staff_id'),
      teamPatientCount: count().as('team_patient_count'),
    })
    .from(patients)
    .groupBy(...seats)
    .as('team_seats');
  return db
    .select({
      staffId: teamSeats.staffId,
      patientCount: sum(teamSeats.teamPatientCount).as('patient_count'),
    })
    .from(teamSeats)
    .groupBy(({ staffId }) => staffId)
    .as('caseloads');
}

export async function listStaff(db: Db, cursor: string | undefined) {
  const page = pageByRank(200, cursor);
  const caseloads = selectCaseloads(db);
  const patientCount = sql`coalesce(${caseloads.patientCount}, 0)`.mapWith(Number);
  const rows = await db
    .select({ ...getTableColumns(users), patientCount })
    .from(users)
    .leftJoin(caseloads, eq(caseloads.staffId, users.id))
    .where(and(inArray(users.role, staffRoles), isActiveUser))
    .orderBy(users.name, users.id)
    .offset(page.offset)
    .limit(page.limit);
  return page.of(rows);
}

/** The lock keeps them from being deactivated while a patient is handed to them. */
export async function requireActiveStaff(db: Db, id: string, role: StaffRole, field: string) {
  const [found] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, role), isActiveUser))
    .for('share');
  if (!found) throw invalid(field, 'unknown_staff');
}

export async function activeCareManagerIds(db: Db): Promise<string[]> {
  const managers = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'care_manager'), isActiveUser));
  return managers.map(({ id }) => id);
}
