import { randomUUID } from 'node:crypto';
import {
  isChangeable,
  minutesOf,
  problemWithStart,
  slotAt,
  USUAL,
  type Booking,
  type Move,
  type Slot,
} from '@dilasa/core/appointments';
import type { Circle } from '../access/circle';
import type { InCircle } from '../access/policy';
import { isReplay } from '../db/replay';
import { invalid, Refused } from '../http/refusal';
import type { Work } from '../work';
import { bookedDuring, lockDiaries, partyFor } from './diary';
import { loadAppointment } from './load';
import {
  appointmentRow,
  auditAppointment,
  emptyRoom,
  insertAppointment,
  rescheduledTo,
  tell,
  updateAppointment,
} from './record';
import { appointments, type AppointmentRow } from './tables';

/** Refuses a slot that cannot be had, or else keeps it free and answers with who will meet. */
async function claimSlot(
  work: Work,
  circle: Circle,
  { id, kind }: Pick<AppointmentRow, 'id' | 'kind'>,
  slot: Slot,
) {
  const problem = problemWithStart(slot.startAt, work.now);
  if (problem) throw invalid('startAt', problem);
  await lockDiaries(work);
  const party = partyFor(circle, kind);
  const clashes = await bookedDuring(work.db, { ...party, exceptId: id }, slot);
  if (clashes.length > 0) throw new Refused('slot_taken');
  return party;
}

export async function bookAppointment(work: Work, access: InCircle, booking: Booking) {
  const { circle } = access;
  const { id = randomUUID(), patientId, kind, durationMin = USUAL[kind].minutes, note } = booking;
  const slot = slotAt(booking.startAt, durationMin);
  if (!(await isReplay(work.db, appointments, { ...slot, id, patientId, kind, note }))) {
    const party = await claimSlot(work, circle, { id, kind }, slot);
    const booked = await insertAppointment(work, circle, {
      ...party,
      ...slot,
      id,
      kind,
      note,
      origin: 'by_hand',
    });
    await auditAppointment(work, access, 'booked', booked);
    await tell(work, circle, [patientId, booked.hostId], 'booked', booked);
  }
  return loadAppointment(work.db, id);
}

export async function moveAppointment(work: Work, access: InCircle, id: string, move: Move) {
  const { circle } = access;
  const former = await appointmentRow(work, id);
  if (!isChangeable(former)) throw new Refused('wrong_status');
  const { durationMin = minutesOf(former), note = former.note } = move;
  const slot = slotAt(move.startAt, durationMin);

  if (note !== former.note) await updateAppointment(work, circle, id, { note });
  if (slot.startAt !== former.startAt || slot.endAt !== former.endAt) {
    const { patientId, hostId } = await claimSlot(work, circle, former, slot);
    const moved = await updateAppointment(work, circle, id, { ...rescheduledTo(slot), hostId });
    emptyRoom(work, former);
    await auditAppointment(work, access, 'moved', moved);
    await tell(work, circle, [patientId, hostId], 'moved', moved);
  }
  return loadAppointment(work.db, id);
}
