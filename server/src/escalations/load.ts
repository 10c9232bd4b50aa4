import type { Escalation, EscalationDetail } from '@dilasa/core/escalations';
import { isStaff } from '@dilasa/core/people';
import { and, arrayContains, count, desc, eq, getTableColumns, inArray, ne, or } from 'drizzle-orm';
import type { AcrossCircles } from '../access/policy';
import type { Db } from '../db/database';
import { pageByTime } from '../db/paging';
import { only } from '../db/rows';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import { escalationNotes, escalations } from './tables';

const PAGE_SIZE = 100;
const NEWEST_NOTES = 200;

const escalationQuery = (db: Db) =>
  db
    .select({ ...getTableColumns(escalations), patientName: users.name, patientPhone: users.phone })
    .from(escalations)
    .innerJoin(patients, eq(patients.id, escalations.patientId))
    .innerJoin(users, eq(users.id, escalations.patientId));

export async function loadEscalation(db: Db, id: string): Promise<EscalationDetail> {
  const escalation = only(await escalationQuery(db).where(eq(escalations.id, id)));
  const notified = await db
    .select()
    .from(users)
    .where(inArray(users.id, escalation.notifiedIds))
    .orderBy(users.name);
  const notes = await db
    .select({ ...getTableColumns(escalationNotes), by: users })
    .from(escalationNotes)
    .leftJoin(users, eq(users.id, escalationNotes.byId))
    .where(eq(escalationNotes.escalationId, id))
    .orderBy(desc(escalationNotes.at))
    .limit(NEWEST_NOTES);
  return { ...escalation, notified, notes: notes.reverse() };
}

/** Of those opened by hand, a caregiver sees only the ones that were meant for them. */
const visibleTo = ({ actor, scope }: AcrossCircles) =>
  isStaff(actor.role)
    ? scope
    : and(
        scope,
        or(ne(escalations.cause, 'by_hand'), arrayContains(escalations.notifiedIds, [actor.id])),
      );

export async function listEscalations(
  db: Db,
  access: AcrossCircles,
  { status, cursor }: { status?: Escalation['status']; cursor?: string },
) {
  const page = pageByTime(
    { table: escalations, time: 'createdAt', first: 'newest', size: PAGE_SIZE },
    cursor,
  );
  const rows = await escalationQuery(db)
    .where(and(visibleTo(access), status && eq(escalations.status, status), page.where))
    .orderBy(...page.order)
    .limit(page.limit);
  const { openCount } = await db
    .select({ openCount: count() })
    .from(escalations)
    .innerJoin(patients, eq(patients.id, escalations.patientId))
    .where(and(visibleTo(access), eq(escalations.status, 'open')))
    .then(only);
  return { ...page.of(rows), openCount };
}
