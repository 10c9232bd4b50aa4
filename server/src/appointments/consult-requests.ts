import type { Alert } from '@dilasa/core/alerts';
import { alertConsultDeadline, isHighRiskAlert } from '@dilasa/core/appointments';
import { and, eq, gte, lte, notInArray, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { defineBulkWrite } from '../db/bulk-write';
import { prepared, type Db } from '../db/database';
import type { Work } from '../work';
import { appointments, consultRequests, type ConsultRequest } from './tables';

interface ConsultWindow {
  patientId: string;
  alertedAt: string;
  deadline: string;
}

/** The consults that make another one for this alert unnecessary. */
const selectCoveringConsults = (db: Db, window: Record<keyof ConsultWindow, SQLWrapper>) =>
  db
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        eq(appointments.patientId, window.patientId),
        eq(appointments.kind, 'teleconsult'),
        notInArray(appointments.status, ['cancelled', 'missed']),
        gte(appointments.startAt, window.alertedAt),
        or(lte(appointments.startAt, window.deadline), appointments.isOverflow),
      ),
    );

const insertRequests = defineBulkWrite<ConsultWindow>('new_consult_requests', (db, jsonRows) => {
  const coveringConsults = selectCoveringConsults(db, {
    patientId: sql`request."patientId"`,
    alertedAt: sql`request."alertedAt"`,
    deadline: sql`request.deadline`,
  });
  return sql`
    insert into ${consultRequests} (patient_id, alerted_at)
    select "patientId", "alertedAt"
    from json_to_recordset(${jsonRows})
      as request ("patientId" uuid, "alertedAt" timestamptz, deadline timestamptz)
    where not exists ${coveringConsults}
    returning true`;
});

/** Only queues the booking, so that no reading or SOS waits for a diary, or fails with one. */
export async function requestConsult(
  { now, write }: Work,
  { patientId, riskLevel }: Circle,
  alerts: readonly Pick<Alert, 'kind' | 'severity'>[],
): Promise<void> {
  if (!alerts.some((alert) => isHighRiskAlert(alert, riskLevel))) return;
  await write(insertRequests, [{ patientId, alertedAt: now, deadline: alertConsultDeadline(now) }]);
}

const findCoveringConsults = prepared('find_covering_consults', (db) =>
  selectCoveringConsults(db, {
    patientId: sql.placeholder('patientId'),
    alertedAt: sql.placeholder('alertedAt'),
    deadline: sql.placeholder('deadline'),
  }),
);

export async function needsConsult({ db, now }: Work, { patientId, alertedAt }: ConsultRequest) {
  const deadline = alertConsultDeadline(alertedAt);
  if (now >= deadline) return false;
  const [consult] = await findCoveringConsults(db).execute({ patientId, alertedAt, deadline });
  return !consult;
}
