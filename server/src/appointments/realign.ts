import { isChangeable, minutesOf, WORKING_HOURS } from '@dilasa/core/appointments';
import { and, eq, not } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import type { Work } from '../work';
import { bookedDuring, firstFreeSlot, lockDiaries, partyFor } from './diary';
import { emptyRoom, rescheduledTo, tell, updateAppointment } from './record';
import { ensureRoutineConsult } from './routine';
import { appointments, isPendingAppointment, type AppointmentRow } from './tables';
import { isOverBy } from './timekeeping';

/** A pause drops the routine consult, and a discharge everything. */
const isDroppedBy = ({ status }: Circle, row: AppointmentRow) =>
  isChangeable(row) &&
  (status === 'discharged' || (status === 'paused' && row.origin === 'routine'));

/** It gives up its period, so that a patient who is back in time gets that consult again. */
async function drop(work: Work, circle: Circle, row: AppointmentRow) {
  await updateAppointment(work, circle, row.id, {
    status: 'cancelled',
    routineDay: null,
    needsFollowUp: false,
  });
  emptyRoom(work, row);
  if (row.origin !== 'routine') {
    await tell(work, circle, [row.patientId, row.hostId], 'cancelled', row);
  }
}

async function handOver(work: Work, circle: Circle, row: AppointmentRow) {
  const party = { ...partyFor(circle, row.kind), exceptId: row.id };
  const { patientId, hostId } = party;
  if (hostId === row.hostId) return;
  emptyRoom(work, row);

  if (!isChangeable(row)) {
    await updateAppointment(work, circle, row.id, { status: 'done' });
  } else if ((await bookedDuring(work.db, party, row)).length === 0) {
    await updateAppointment(work, circle, row.id, { hostId, hostJoinedAt: null, reminded: false });
  } else {
    // The rest of the former host's diary may be coming over too, so its slots are left alone.
    const slot = await firstFreeSlot(work.db, [party, { ...party, hostId: row.hostId }], {
      from: row.startAt > work.now ? row.startAt : work.now,
      hours: WORKING_HOURS,
      minutes: minutesOf(row),
    });
    const moved = await updateAppointment(work, circle, row.id, { ...rescheduledTo(slot), hostId });
    await tell(work, circle, [patientId, circle.seats.care_manager], 'moved', moved);
  }
}

/** Brings a patient's coming appointments in line with a new care team or status. */
export async function realignAppointments(work: Work, former: Circle, circle: Circle) {
  const hasNewStatus = circle.status !== former.status;
  const hasNewHost =
    circle.seats.cardiologist !== former.seats.cardiologist ||
    circle.seats.coach !== former.seats.coach;
  if (!hasNewStatus && !hasNewHost) return;

  await lockDiaries(work);
  const coming = await work.db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.patientId, circle.patientId),
        isPendingAppointment,
        not(isOverBy(work.now)),
      ),
    )
    .orderBy(appointments.startAt);
  for (const row of coming) {
    if (hasNewStatus && isDroppedBy(circle, row)) await drop(work, circle, row);
    else await handOver(work, circle, row);
  }
  await ensureRoutineConsult(work, circle);
}
