import { auditEntrySchema, seatFields, type AuditEntry } from '@dilasa/core/audit';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { alerts } from '../alerts/tables';
import type { Db } from '../db/database';
import { pageByTime } from '../db/paging';
import { users } from '../people/tables';
import { auditTrail } from './tables';

const PAGE_SIZE = 30;
const ALERTS_AN_ENTRY = 3;

function peopleIn({ action, detail }: AuditEntry): string[] {
  const ids = seatFields.flatMap((field) => {
    if (action === 'patient_enrolled') return detail?.[field];
    return action === 'patient_changed' ? [detail?.[field]?.from, detail?.[field]?.to] : [];
  });
  return ids.filter((id) => typeof id === 'string');
}

const alertsIn = ({ detail }: AuditEntry) =>
  detail && 'alertIds' in detail ? detail.alertIds.slice(0, ALERTS_AN_ENTRY) : [];

export async function listAuditTrail(db: Db, patientId: string, cursor: string | undefined) {
  const page = pageByTime(
    { table: auditTrail, time: 'at', first: 'newest', size: PAGE_SIZE },
    cursor,
  );
  const { items, nextCursor } = await db
    .select({ ...getTableColumns(auditTrail), actor: users })
    .from(auditTrail)
    .leftJoin(users, eq(users.id, auditTrail.actorId))
    .where(and(eq(auditTrail.patientId, patientId), page.where))
    .orderBy(...page.order)
    .limit(page.limit)
    .then(page.of);
  const entries = items.map((row) => auditEntrySchema.parse({ ...row, people: [], alerts: [] }));

  const [namedPeople, namedAlerts] = await Promise.all([
    db
      .select()
      .from(users)
      .where(inArray(users.id, entries.flatMap(peopleIn))),
    db
      .select()
      .from(alerts)
      .where(inArray(alerts.id, entries.flatMap(alertsIn))),
  ]);
  return {
    items: entries.map((entry) => ({
      ...entry,
      people: namedPeople.filter(({ id }) => peopleIn(entry).includes(id)),
      alerts: namedAlerts.filter(({ id }) => alertsIn(entry).includes(id)),
    })),
    nextCursor,
  };
}
