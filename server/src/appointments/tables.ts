import {
  appointmentKinds,
  appointmentOrigins,
  appointmentStatuses,
} from '@dilasa/core/appointments';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

/**
 * Two exclusion constraints forbid pending appointments to overlap for a host or for a patient.
 * Drizzle cannot declare them, so they stand in the migration `no_double_booking`.
 */
export const appointments = pgTable(
  'appointments',
  {
    id: randomId(),
    patientId: patientId(),
    kind: text({ enum: appointmentKinds }).notNull(),
    hostId: userId(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: text({ enum: appointmentStatuses }).notNull().default('scheduled'),
    origin: text({ enum: appointmentOrigins }).notNull(),
    /** The day 30, 60 and so on that a routine consult stands for, wherever it is moved. */
    routineDay: date(),
    note: text().notNull().default(''),
    reminded: boolean().notNull().default(false),
    patientJoinedAt: instant(),
    hostJoinedAt: instant(),
    needsFollowUp: boolean().notNull().default(false),
    /** An alert's consult that a full calendar put past its deadline. Rescheduling clears this. */
    isOverflow: boolean().notNull().default(false),
  },
  (appointment) => [
    index('appointments_by_patient').on(appointment.patientId, appointment.startAt),
    index('appointments_by_start').on(appointment.startAt),
    index('appointments_pending')
      .on(appointment.startAt)
      .where(sql`status in ('scheduled', 'live')`),
    index('appointments_to_follow_up')
      .on(appointment.patientId)
      .where(sql`needs_follow_up`),
    uniqueIndex('appointments_one_routine_a_period').on(
      appointment.patientId,
      appointment.routineDay,
    ),
    check('appointments_end_after_start', sql`end_at > start_at`),
    check('appointments_hosted_unless_lab_test', sql`(host_id is null) = (kind = 'lab_test')`),
  ],
);
export type AppointmentRow = typeof appointments.$inferSelect;

export const isPendingAppointment = sql`${appointments.status} in ('scheduled', 'live')`;

/** The queue of high-risk alerts that may need a consult. Booking deletes the row. */
export const consultRequests = pgTable('consult_requests', {
  id: randomId(),
  patientId: patientId(),
  alertedAt: instant().notNull(),
  failureCount: integer().notNull().default(0),
  /** Null until an attempt has failed. */
  retryAt: instant(),
});
export type ConsultRequest = typeof consultRequests.$inferSelect;
