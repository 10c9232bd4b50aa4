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
import { and, eq, gte, lte, notInArray, or, sql } from 'drizzle-orm';
import { circleOf, type Circle } from '../access/circle';
import { prepared } from '../db/database';
import { enqueue, type JobPayloads } from '../jobs/queue';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { bookedDuring, firstFreeSlot, lockDiaries, partyFor } from './diary';
import { insertAppointment, tell } from './record';
import { appointments } from './tables';

type Cause = JobPayloads['book_alert_consult'];

/** Only queues the booking, so that no reading or SOS waits for a diary, or fails with one. */
export async function askForConsult(
  work: Work,
  { patientId, riskLevel }: Circle,
  alerts: readonly Pick<Alert, 'kind' | 'severity'>[],
): Promise<void> {
  if (!alerts.some((alert) => isHighRiskAlert(alert, riskLevel))) return;
  const payload = { patientId, alertedAt: work.now };
  if (!(await needsConsult(work, payload))) return;
  await enqueue(work.db, [{ task: 'book_alert_consult', payload, urgent: false }]);
}

const findCoveringConsult = prepared('find_covering_consult', (db) =>
  db
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        eq(appointments.patientId, sql.placeholder('patientId')),
        eq(appointments.kind, 'teleconsult'),
        notInArray(appointments.status, ['cancelled', 'missed']),
        gte(appointments.startAt, sql.placeholder('alertedAt')),
        // A full calendar can push an earlier alert's consult past this deadline.
        or(
          lte(appointments.startAt, sql.placeholder('deadline')),
          eq(appointments.origin, 'alert'),
        ),
      ),
    )
    .limit(1),
);

async function needsConsult({ db, now }: Work, cause: Cause) {
  const deadline = alertConsultDeadline(cause.alertedAt);
  if (now >= deadline) return false;
  const [consult] = await findCoveringConsult(db).execute({ ...cause, deadline });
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

export async function bookAlertConsult(services: Services, cause: Cause): Promise<void> {
  await transact(services, async (work) => {
    await lockDiaries(work);
    if (!(await needsConsult(work, cause))) return;
    // The patient stays unlocked for their next reading or SOS. A change of care team cannot slip
    // past, since it waits for the diaries too.
    const circle = await circleOf({ ...work, inTransaction: false }, cause.patientId);
    await bookBy(work, circle, alertConsultDeadline(cause.alertedAt));
  });
}
