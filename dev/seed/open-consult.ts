import { minutesOf, slotAt, WAKING_HOURS } from '@dilasa/core/appointments';
import { MINUTE } from '@dilasa/core/time';
import { circleOf } from '@dilasa/server/access/circle';
import {
  bookedDuring,
  firstFreeSlot,
  lockDiaries,
  partyFor,
} from '@dilasa/server/appointments/diary';
import {
  insertAppointment,
  rescheduledTo,
  updateAppointment,
} from '@dilasa/server/appointments/record';
import { appointments } from '@dilasa/server/appointments/tables';
import { findUserByPhone } from '@dilasa/server/people/users';
import type { Work } from '@dilasa/server/work';
import { inArray } from 'drizzle-orm';
import { samplePeople } from '../samples/people';

const ROUNDED_TO = 5 * MINUTE;

/** Gives Ramesh and his cardiologist a consult that can be joined now, moving what is in its way. */
export async function openSampleConsult(work: Work): Promise<void> {
  const ramesh = await findUserByPhone(work.db, samplePeople.ramesh.phone);
  if (ramesh?.role !== 'patient') return;
  const circle = await circleOf(work, ramesh.id);
  const party = partyFor(circle, 'teleconsult');
  const slot = slotAt(Math.ceil(Date.parse(work.now) / ROUNDED_TO) * ROUNDED_TO, 45);

  await lockDiaries(work);
  const clashIds = (await bookedDuring(work.db, party, slot)).map(({ id }) => id);
  const inTheWay = await work.db
    .select()
    .from(appointments)
    .where(inArray(appointments.id, clashIds));
  const hasOne = inTheWay.some(
    ({ patientId, kind, startAt }) =>
      patientId === ramesh.id && kind === 'teleconsult' && startAt <= slot.startAt,
  );
  if (hasOne) return;

  for (const row of inTheWay) {
    const later = await firstFreeSlot(work.db, [row], {
      from: slot.endAt,
      hours: WAKING_HOURS,
      minutes: minutesOf(row),
    });
    await updateAppointment(
      work,
      await circleOf(work, row.patientId),
      row.id,
      rescheduledTo(later),
    );
  }
  await insertAppointment(work, circle, {
    ...party,
    ...slot,
    kind: 'teleconsult',
    origin: 'by_hand',
    reminded: true,
  });
}
