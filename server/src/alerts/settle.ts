import { reviewsAlerts, type Alert } from '@dilasa/core/alerts';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import type { InCircle } from '../access/policy';
import { audit } from '../audit/audit';
import type { AuditAction } from '../audit/tables';
import type { Work } from '../work';
import { alerts, isUnresolved, type AlertRow } from './tables';
import { waitsFor } from './urgency';

/** The one patient to whom all these alerts belong. */
export async function patientOfAlerts({ db }: Work, { body }: { body: { ids: string[] } }) {
  const [owner, another] = await db
    .selectDistinct({ id: alerts.patientId })
    .from(alerts)
    .where(inArray(alerts.id, body.ids));
  return another ? undefined : owner?.id;
}

async function changeAlerts(
  work: Work,
  circle: Circle,
  which: SQL | undefined,
  change: Partial<AlertRow>,
) {
  const changed = await work.db
    .update(alerts)
    .set(change)
    .where(and(eq(alerts.patientId, circle.patientId), isUnresolved, which))
    .returning();
  if (changed.length > 0) announceChange(work, circle, 'alerts');
  return changed;
}

async function audited(
  work: Work,
  { actor, circle }: InCircle,
  action: AuditAction,
  items: Alert[],
) {
  if (items.length > 0) {
    const detail = { alertIds: items.map(({ id }) => id) };
    await audit(work, { action, actorId: actor.id, patientId: circle.patientId, detail });
  }
  return { items };
}

export const resolveAlerts = (
  work: Work,
  circle: Circle,
  which: SQL | undefined,
  resolution: NonNullable<Alert['resolution']>,
) =>
  changeAlerts(work, circle, which, {
    status: 'resolved',
    resolvedAt: work.now,
    resolution,
    remindAt: null,
  });

export async function resolveByStaff(work: Work, access: InCircle, ids: string[]) {
  const which = and(inArray(alerts.id, ids), ne(alerts.kind, 'sos'));
  const resolved = await resolveAlerts(work, access.circle, which, 'by_staff');
  return audited(work, access, 'alerts_resolved', resolved);
}

export async function acknowledgeAlerts(work: Work, access: InCircle, ids: string[]) {
  const { actor, circle } = access;
  const acknowledged = await changeAlerts(
    work,
    circle,
    and(inArray(alerts.id, ids), waitsFor(actor)),
    {
      status: 'acknowledged',
      ackBy: actor.id,
      ackByName: actor.name,
      ackAt: work.now,
      ...(reviewsAlerts(actor.role) && { reviewed: true, remindAt: null }),
    },
  );
  return audited(work, access, 'alerts_acknowledged', acknowledged);
}
