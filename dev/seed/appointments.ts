import { isCall, joinWindow, USUAL, WAKING_HOURS } from '@dilasa/core/appointments';
import { after, before, dayOf, elapsed, MINUTE, momentOn, shiftDay } from '@dilasa/core/time';
import { circleOf } from '@dilasa/server/access/circle';
import { firstFreeSlot, lockDiaries, partyFor } from '@dilasa/server/appointments/diary';
import { insertAppointment, updateAppointment } from '@dilasa/server/appointments/record';
import { ensureRoutineConsult } from '@dilasa/server/appointments/routine';
import {
  appointments,
  isPendingAppointment,
  type AppointmentRow,
} from '@dilasa/server/appointments/tables';
import { isOverBy } from '@dilasa/server/appointments/timekeeping';
import type { Work } from '@dilasa/server/work';
import { and } from 'drizzle-orm';
import { sampleAppointments, type SampleAppointment } from '../samples/appointments';
import { access, at, type Seed } from './seed';

function endingOf(
  row: AppointmentRow,
  outcome?: SampleAppointment['outcome'],
): Partial<AppointmentRow> {
  if (outcome === 'unmarked') return { needsFollowUp: true };
  if (outcome === 'missed') return { status: 'missed', needsFollowUp: true };
  if (!isCall(row)) return { status: 'done' };
  const held = { status: 'done', hostJoinedAt: after(row.startAt, MINUTE) } as const;
  if (outcome === 'oneSided') return { ...held, needsFollowUp: true };
  return { ...held, patientJoinedAt: before(row.startAt, 3 * MINUTE) };
}

/** Enrolment booked each patient's first routine consult months ago. Holding one books the next. */
async function holdRoutineConsults(work: Work) {
  const overdue = await work.db
    .select()
    .from(appointments)
    .where(and(isPendingAppointment, isOverBy(work.now)));
  for (const consult of overdue) {
    const circle = await circleOf(work, consult.patientId);
    await updateAppointment(work, circle, consult.id, endingOf(consult));
    await ensureRoutineConsult(at(work, consult.endAt), circle);
  }
  if (overdue.length > 0) await holdRoutineConsults(work);
}

export const seedAppointments: Seed = async (work) => {
  await lockDiaries(work);
  await holdRoutineConsults(work);
  for (const { patient, kind, days, hour, note, outcome } of sampleAppointments) {
    const { circle } = await access(work, patient, patient);
    const party = partyFor(circle, kind);
    const slot = await firstFreeSlot(work.db, [party], {
      from: momentOn(shiftDay(dayOf(work.now), days), hour).toISOString(),
      hours: WAKING_HOURS,
      minutes: USUAL[kind].minutes,
    });
    const row = await insertAppointment(work, circle, {
      ...party,
      ...slot,
      kind,
      note,
      origin: 'by_hand',
    });
    if (elapsed(joinWindow(row).end, work.now) > 0) {
      await updateAppointment(work, circle, row.id, endingOf(row, outcome));
    }
  }
};
