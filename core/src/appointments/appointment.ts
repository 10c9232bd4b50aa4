import { z } from 'zod';
import { idSchema, instantSchema } from '../api';
import { contactSchema, type StaffRole } from '../people';
import { dayOf, type Moment } from '../time';

/** Held by video. The other kinds are visits, which the care manager marks. */
export const callKinds = ['teleconsult', 'coaching'] as const;
export const appointmentKinds = [...callKinds, 'lab_test', 'clinic'] as const;
export type AppointmentKind = (typeof appointmentKinds)[number];

export const appointmentStatuses = ['scheduled', 'live', 'done', 'missed', 'cancelled'] as const;
export const visitOutcomes = ['done', 'missed'] as const;
export type VisitOutcome = (typeof visitOutcomes)[number];

export const appointmentOrigins = ['routine', 'alert', 'by_hand'] as const;

/** Whose diary each kind goes into. */
export const HOST_ROLES = {
  teleconsult: 'cardiologist',
  coaching: 'coach',
  lab_test: null,
  clinic: 'cardiologist',
} as const satisfies Record<AppointmentKind, StaffRole | null>;

export const appointmentSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patient: contactSchema,
  kind: z.enum(appointmentKinds),
  hostId: idSchema.nullable(),
  host: contactSchema.nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  durationMin: z.number(),
  status: z.enum(appointmentStatuses),
  origin: z.enum(appointmentOrigins),
  autoScheduled: z.boolean(),
  roomName: z.string().nullable(),
  /** For the patient: the place, or how to prepare. */
  note: z.string(),
  patientJoinedAt: instantSchema.nullable(),
  hostJoinedAt: instantSchema.nullable(),
  /** It waits for the care manager: missed, one-sided, out of hours, or a visit still unmarked. */
  needsFollowUp: z.boolean(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** What a notification about an appointment can say. */
export type AppointmentEvent =
  'booked' | 'moved' | 'cancelled' | 'join_open' | 'missed' | 'one_sided' | 'out_of_hours';

type Progress = Pick<Appointment, 'status' | 'patientJoinedAt' | 'hostJoinedAt'>;

export const isCall = ({ kind }: Pick<Appointment, 'kind'>) =>
  callKinds.some((callKind) => callKind === kind);

export const isPending = ({ status }: Pick<Appointment, 'status'>) =>
  status === 'scheduled' || status === 'live';

export function whoJoined({ patientJoinedAt, hostJoinedAt }: Progress) {
  if (patientJoinedAt) return hostJoinedAt ? 'both' : 'patient';
  return hostJoinedAt ? 'host' : 'nobody';
}

export const wasOneSided = (call: Progress) =>
  call.status === 'done' && ['patient', 'host'].includes(whoJoined(call));

/** It can be moved or cancelled until it is over, or its two people have met. */
export const isChangeable = (appointment: Progress) =>
  isPending(appointment) && whoJoined(appointment) !== 'both';

/** A visit is marked from its day on, and a wrong mark can be put right. */
export const isMarkable = (visit: Pick<Appointment, 'kind' | 'status' | 'startAt'>, now: Moment) =>
  !isCall(visit) && visit.status !== 'cancelled' && dayOf(visit.startAt) <= dayOf(now);
