import { addMinutes } from 'date-fns/addMinutes';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { subMinutes } from 'date-fns/subMinutes';
import type { Moment } from '../time';
import { isCall, isPending, type Appointment } from './appointment';
import type { Slot } from './slots';

export const JOIN_MINUTES = { beforeStart: 10, afterEnd: 15 };

export const joinWindow = ({ startAt, endAt }: Slot) => ({
  start: subMinutes(startAt, JOIN_MINUTES.beforeStart),
  end: addMinutes(endAt, JOIN_MINUTES.afterEnd),
});

export const isJoinable = (call: Slot & Pick<Appointment, 'kind' | 'status'>, now: Moment) =>
  isCall(call) && isPending(call) && isWithinInterval(now, joinWindow(call));

/** Whom this person meets in it. Null for anyone but its patient and its host. */
export function otherSideOf({ patient, host }: Appointment, userId: string) {
  if (userId === patient.id) return host;
  return userId === host?.id ? patient : null;
}
