import type { Alert } from '@dilasa/core/alerts';
import {
  alertConsultDeadline,
  CONSULT_MINUTES,
  findAlertConsultSlot,
  isHighRiskAlert,
  isWithinHours,
  slotAt,
  WAKING_HOURS,
  WORKING_HOURS,
} from '@dilasa/core/appointments';
import { and, eq, gte, lte, notInArray, or, sql, type SQLWrapper } from 'drizzle-orm';
import { circleOf, type Circle } from '../access/circle';
import { defineBulkWrite } from '../db/bulk-write';
import { prepared, type Db } from '../db/database';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { bookedDuring, firstFreeSlot, lockDiaries, partyFor } from './diary';
import { insertAppointment, tell } from './record';
import { appointments } from './tables';

export const BOOKING_TASK = 'book_alert_consult';

export interface ConsultCause {
  patientId: string;
  alertedAt: string;
}

type ConsultWindow = ConsultCause & { deadline: string };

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
        // A full calendar can push an earlier alert's consult past this deadline.
        or(lte(appointments.startAt, window.deadline), eq(appointments.origin, 'alert')),
      ),
    );

const addBookingJobs = defineBulkWrite<ConsultWindow>('new_booking_jobs', (db, jsonRows) => {
  const coveringConsults = selectCoveringConsults(db, {
    patientId: sql`cause."patientId"`,
    alertedAt: sql`cause."alertedAt"`,
    deadline: sql`cause.deadline`,
  });
  return sql`
    select graphile_worker.add_job(${BOOKING_TASK}, to_json(cause))
    from json_to_recordset(${jsonRows})
      as cause ("patientId" uuid, "alertedAt" timestamptz, deadline timestamptz)
    where not exists ${coveringConsults}`;
});

/** Only queues the booking, so that no reading or SOS waits for a diary, or fails with one. */
export async function askForConsult(
  { now, write }: Work,
  { patientId, riskLevel }: Circle,
  alerts: readonly Pick<Alert, 'kind' | 'severity'>[],
): Promise<void> {
  if (!alerts.some((alert) => isHighRiskAlert(alert, riskLevel))) return;
  await write(addBookingJobs, [{ patientId, alertedAt: now, deadline: alertConsultDeadline(now) }]);
}

const findCoveringConsults = prepared('find_covering_consults', (db) =>
  selectCoveringConsults(db, {
    patientId: sql.placeholder('patientId'),
    alertedAt: sql.placeholder('alertedAt'),
    deadline: sql.placeholder('deadline'),
  }),
);

async function needsConsult({ db, now }: Work, cause: ConsultCause) {
  const deadline = alertConsultDeadline(cause.alertedAt);
  if (now >= deadline) return false;
  const [consult] = await findCoveringConsults(db).execute({ ...cause, deadline });
  return !consult;
}

async function bookBy(work: Work, circle: Circle, deadline: string) {
  const party = partyFor(circle, 'teleconsult');
  const { endAt } = slotAt(deadline, CONSULT_MINUTES);
  const booked = await bookedDuring(work.db, party, { startAt: work.now, endAt });
  const inTime = findAlertConsultSlot(deadline, work.now, booked);
  const late = { from: deadline, hours: WAKING_HOURS, minutes: CONSULT_MINUTES };
  const slot = inTime ?? (await firstFreeSlot(work.db, [party], late));

  const needsFollowUp = !inTime || !isWithinHours(slot, WORKING_HOURS);
  const consult = await insertAppointment(work, circle, {
    ...party,
    ...slot,
    kind: 'teleconsult',
    origin: 'alert',
    needsFollowUp,
  });
  if (needsFollowUp) await tell(work, circle, [circle.seats.care_manager], 'out_of_hours', consult);
}

export async function bookAlertConsult(services: Services, cause: ConsultCause): Promise<void> {
  await transact(services, async (work) => {
    await lockDiaries(work);
    if (!(await needsConsult(work, cause))) return;
    // The patient stays unlocked for their next reading or SOS. A change of care team cannot slip
    // past, since it waits for the diaries too.
    const circle = await circleOf({ ...work, inTransaction: false }, cause.patientId);
    await bookBy(work, circle, alertConsultDeadline(cause.alertedAt));
  });
}
