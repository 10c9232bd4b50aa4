import { callKinds, JOIN_MINUTES, whoJoined } from '@dilasa/core/appointments';
import { after, before, MINUTE } from '@dilasa/core/time';
import { and, eq, gt, inArray, lte, not, type SQL } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { sweepOf, type Sweep } from '../jobs/sweep';
import type { Work } from '../work';
import { emptyRoom, tell, updateAppointment } from './record';
import { appointments, isPendingAppointment, type AppointmentRow } from './tables';

export const isOverBy = (now: string) =>
  lte(appointments.endAt, before(now, JOIN_MINUTES.afterEnd * MINUTE));

/** Settles each pending appointment that meets a condition, and still does once it is locked. */
function sweepPending(
  isDue: (now: string) => SQL | undefined,
  settle: (work: Work, circle: Circle, row: AppointmentRow) => Promise<unknown>,
) {
  const findDue = ({ db, now }: Work, among?: SQL) => {
    const hasOpened = lte(appointments.startAt, after(now, JOIN_MINUTES.beforeStart * MINUTE));
    return db
      .select()
      .from(appointments)
      .where(and(isPendingAppointment, hasOpened, isDue(now), among));
  };
  return sweepOf(findDue, async (work, circle, { id }) => {
    const [row] = await findDue(work, eq(appointments.id, id));
    if (row) await settle(work, circle, row);
  });
}

const isByVideo = inArray(appointments.kind, callKinds);

const remindOfOpenCalls = sweepPending(
  (now) => and(isByVideo, not(appointments.reminded), gt(appointments.endAt, now)),

  async (work, circle, call) => {
    await updateAppointment(work, circle, call.id, { reminded: true });
    const absent = [
      call.patientJoinedAt ? null : call.patientId,
      call.hostJoinedAt ? null : call.hostId,
    ];
    await tell(work, circle, absent, 'join_open', call);
  },
);

const closeCalls = sweepPending(
  (now) => and(isByVideo, isOverBy(now)),

  async (work, circle, call) => {
    const status = whoJoined(call) === 'nobody' ? 'missed' : 'done';
    const needsFollowUp = whoJoined(call) !== 'both';
    await updateAppointment(work, circle, call.id, { status, needsFollowUp });
    emptyRoom(work, call);
    if (!needsFollowUp) return;
    const event = status === 'missed' ? 'missed' : 'one_sided';
    await tell(work, circle, [circle.seats.care_manager], event, call);
  },
);

const flagUnmarkedVisits = sweepPending(
  (now) => and(not(isByVideo), isOverBy(now), not(appointments.needsFollowUp)),

  (work, circle, { id }) => updateAppointment(work, circle, id, { needsFollowUp: true }),
);

export const keepAppointmentTimes: Sweep = async (services) => {
  await remindOfOpenCalls(services);
  await closeCalls(services);
  await flagUnmarkedVisits(services);
};
