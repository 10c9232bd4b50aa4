import {
  alertConsultDeadline,
  CONSULT_MINUTES,
  findAlertConsultSlot,
  isWithinHours,
  slotAt,
  WAKING_HOURS,
  WORKING_HOURS,
} from '@dilasa/core/appointments';
import { after, MINUTE, SECOND } from '@dilasa/core/time';
import { eq, isNull, lte, or } from 'drizzle-orm';
import { circleOf, type Circle } from '../access/circle';
import { startPolling } from '../jobs/polling';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { needsConsult } from './consult-requests';
import { bookedDuring, firstFreeSlot, lockDiaries, partyFor } from './diary';
import { insertAppointment, tell } from './record';
import { consultRequests, type ConsultRequest } from './tables';

const POLL_INTERVAL_MS = 1000;

/** Bounds a poll, which a shutdown waits for. */
const BATCH_SIZE = 100;

const MAX_RETRY_DELAY = 5 * MINUTE;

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
    isOverflow: !inTime,
  });
  if (needsFollowUp) await tell(work, circle, [circle.seats.care_manager], 'out_of_hours', consult);
}

async function processRequest(work: Work, id: string) {
  await lockDiaries(work);
  const [request] = await work.db
    .delete(consultRequests)
    .where(eq(consultRequests.id, id))
    .returning();
  if (!request || !(await needsConsult(work, request))) return;
  // The patient stays unlocked for their next reading or SOS. A change of care team cannot slip
  // past, since it waits for the diaries too.
  const circle = await circleOf({ ...work, inTransaction: false }, request.patientId);
  await bookBy(work, circle, alertConsultDeadline(request.alertedAt));
}

async function scheduleRetry({ database, clock }: Services, request: ConsultRequest) {
  const failureCount = request.failureCount + 1;
  const delay = Math.min(2 ** failureCount * SECOND, MAX_RETRY_DELAY);
  await database.db
    .update(consultRequests)
    .set({ failureCount, retryAt: after(clock.now(), delay) })
    .where(eq(consultRequests.id, request.id));
}

/** Processes the oldest due requests, one transaction each. `sweepOf` would lock the patient. */
export async function bookRequestedConsults(services: Services): Promise<void> {
  const { retryAt, alertedAt } = consultRequests;
  const requests = await services.database.db
    .select()
    .from(consultRequests)
    .where(or(isNull(retryAt), lte(retryAt, services.clock.now())))
    .orderBy(alertedAt)
    .limit(BATCH_SIZE);
  for (const request of requests) {
    try {
      await transact(services, (work) => processRequest(work, request.id));
    } catch (err) {
      services.log.error({ err }, 'A consult request failed, and stays queued');
      await scheduleRetry(services, request);
    }
  }
}

/** Returns the function that stops the worker. */
export const startBookingWorker = (services: Services) =>
  startPolling(() => bookRequestedConsults(services), POLL_INTERVAL_MS, services.log);
