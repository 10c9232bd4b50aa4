import {
  CONSULT_MINUTES,
  isPending,
  nextRoutineDay,
  ROUTINE_HOURS,
} from '@dilasa/core/appointments';
import { dayOf, momentOn } from '@dilasa/core/time';
import { and, eq, gt, notExists } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { only } from '../db/rows';
import { sweepOf } from '../jobs/sweep';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { firstFreeSlot, lockDiaries, partyFor } from './diary';
import { insertAppointment } from './record';
import { appointments, isPendingAppointment } from './tables';

const isForALaterPeriod = (now: string) => gt(appointments.routineDay, dayOf(now));

/** Gives an active patient their next routine consult, unless they have it. */
export async function ensureRoutineConsult(work: Work, circle: Circle): Promise<void> {
  if (circle.status !== 'active') return;
  const { db, now } = work;
  const later = await db
    .select()
    .from(appointments)
    .where(and(eq(appointments.patientId, circle.patientId), isForALaterPeriod(now)));
  if (later.some(isPending)) return;

  const { enrolledAt } = only(
    await db.select().from(patients).where(eq(patients.id, circle.patientId)),
  );
  const used = later.map(({ routineDay }) => routineDay);
  const routineDay = nextRoutineDay(enrolledAt, dayOf(now), used);
  const party = partyFor(circle, 'teleconsult');

  await lockDiaries(work);
  const slot = await firstFreeSlot(db, [party], {
    from: momentOn(routineDay).toISOString(),
    hours: ROUTINE_HOURS,
    minutes: CONSULT_MINUTES,
  });
  await insertAppointment(work, circle, {
    ...party,
    ...slot,
    kind: 'teleconsult',
    origin: 'routine',
    routineDay,
  });
}

/** Books the next period's consult as the day of the present one begins. */
export const bookRoutineConsults = sweepOf(({ db, now }) => {
  const nextConsult = db
    .select()
    .from(appointments)
    .where(
      and(eq(appointments.patientId, patients.id), isPendingAppointment, isForALaterPeriod(now)),
    );
  return db
    .select({ patientId: patients.id })
    .from(patients)
    .where(and(eq(patients.status, 'active'), notExists(nextConsult)));
}, ensureRoutineConsult);
