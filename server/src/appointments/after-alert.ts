import type { Alert } from '@dilasa/core/alerts';
import {
  alertConsultDeadline,
  alertConsultSlots,
  CONSULT_MINUTES,
  isHighRiskAlert,
  isWithinHours,
  WAKING_HOURS,
  WORKING_HOURS,
} from '@dilasa/core/appointments';
import { and, between, eq, notInArray } from 'drizzle-orm';
import { circleOf, type Circle } from '../access/circle';
import { enqueue, type JobPayloads } from '../jobs/queue';
import type { Services } from '../services';
import { transact, withoutTransaction, type Work } from '../work';
import { firstFreeSlot, freeAmong, lockDiaries, partyFor } from './diary';
import { insertAppointment, tell } from './record';
import { appointments } from './tables';

type Cause = JobPayloads['book_alert_consult'];

/** Only queues the booking, so that no reading or SOS waits for a diary, or fails with one. */
export async function askForConsult(
  { db, now }: Work,
  { patientId, riskLevel }: Circle,
  alerts: readonly Pick<Alert, 'kind' | 'severity'>[],
): Promise<void> {
  if (!alerts.some((alert) => isHighRiskAlert(alert, riskLevel))) return;
  const payload = { patientId, alertedAt: now };
  await enqueue(db, [{ task: 'book_alert_consult', payload, urgent: false }]);
}

async function needsConsult({ db, now }: Work, { patientId, alertedAt }: Cause) {
  const deadline = alertConsultDeadline(alertedAt);
  const servesTheAlert = and(
    eq(appointments.patientId, patientId),
    eq(appointments.kind, 'teleconsult'),
    between(appointments.startAt, alertedAt, deadline),
    notInArray(appointments.status, ['cancelled', 'missed']),
  );
  return now < deadline && (await db.$count(appointments, servesTheAlert)) === 0;
}

async function bookBy(work: Work, circle: Circle, deadline: string) {
  const party = partyFor(circle, 'teleconsult');
  const [inTime] = await freeAmong(work.db, party, alertConsultSlots(deadline, work.now));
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
  // Alerts come in runs, and all but the first end here, without a lock.
  if (!(await needsConsult(withoutTransaction(services), cause))) return;
  await transact(services, async (work) => {
    await lockDiaries(work);
    if (!(await needsConsult(work, cause))) return;
    // The patient stays unlocked for their next reading or SOS. A change of care team cannot slip
    // past, since it waits for the diaries too.
    const circle = await circleOf({ ...work, inTransaction: false }, cause.patientId);
    await bookBy(work, circle, alertConsultDeadline(cause.alertedAt));
  });
}
