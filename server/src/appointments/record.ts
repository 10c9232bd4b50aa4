import type { AppointmentEvent, Slot } from '@dilasa/core/appointments';
import { eq } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import type { InCircle } from '../access/policy';
import { audit } from '../audit/audit';
import { only } from '../db/rows';
import { notify } from '../notifications/notify';
import type { Work } from '../work';
import { appointments, type AppointmentRow } from './tables';

export const appointmentRow = ({ db }: Work, id: string) =>
  db.select().from(appointments).where(eq(appointments.id, id)).then(only);

export async function insertAppointment(
  work: Work,
  circle: Circle,
  facts: typeof appointments.$inferInsert,
) {
  announceChange(work, circle, 'appointments');
  return only(await work.db.insert(appointments).values(facts).returning());
}

export async function updateAppointment(
  work: Work,
  circle: Circle,
  id: string,
  change: Partial<AppointmentRow>,
) {
  announceChange(work, circle, 'appointments');
  return only(
    await work.db.update(appointments).set(change).where(eq(appointments.id, id)).returning(),
  );
}

/** The change that gives an appointment a fresh start at another time. */
export const rescheduledTo = (slot: Slot): Partial<AppointmentRow> => ({
  ...slot,
  status: 'scheduled',
  reminded: false,
  patientJoinedAt: null,
  hostJoinedAt: null,
  needsFollowUp: false,
  isOverflow: false,
});

/** Closes the sockets in a call's room. Whoever still belongs there is let in again. */
export function emptyRoom({ live }: Work, { id, status }: AppointmentRow): void {
  if (status === 'live') live.disconnect(id);
}

/** The patient's app is mostly closed, so they get an SMS too. */
export async function tell(
  work: Work,
  { patientId, patientName }: Circle,
  userIds: readonly (string | null)[],
  event: AppointmentEvent,
  { id, kind, startAt }: AppointmentRow,
): Promise<void> {
  const notice = { patientId, patientName, event, appointment: { id, kind, startAt } };
  for (const userId of userIds.filter((id) => id !== null)) {
    await notify(
      work,
      [userId],
      { kind: 'appointment', ...notice },
      { bySms: userId === patientId },
    );
  }
}

export const auditAppointment = (
  work: Work,
  { actor }: InCircle,
  deed: 'booked' | 'moved' | 'cancelled' | 'marked',
  { id, patientId, kind, startAt, status }: AppointmentRow,
) =>
  audit(work, {
    action: `appointment_${deed}`,
    actorId: actor.id,
    patientId,
    detail: { appointmentId: id, kind, startAt, status },
  });
