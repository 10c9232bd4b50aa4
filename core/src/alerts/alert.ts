import { z } from 'zod';
import { idSchema, instantInput, instantSchema } from '../api';
import type { Role } from '../people';
import { directions, rangesSchema, severities, vitals } from '../readings';

export const alertKinds = ['off_range', 'missed_adherence', 'sos'] as const;
export const alertStatuses = ['open', 'acknowledged', 'resolved'] as const;
export const alertResolutions = [
  'by_staff',
  'reading_edited',
  'reading_deleted',
  'late_steps',
  'incident_closed',
  'late_ticks',
] as const;

/** The roles that resolve alerts, and whose acknowledgement quietens a critical one. */
export const reviewingRoles = ['cardiologist', 'care_manager'] as const satisfies Role[];

export const reviewsAlerts = (role: Role) => reviewingRoles.some((reviewer) => reviewer === role);

export const alertSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  kind: z.enum(alertKinds),
  severity: z.enum(severities),
  status: z.enum(alertStatuses),
  createdAt: instantSchema,
  readingId: idSchema.nullable(),
  incidentId: idSchema.nullable(),
  /** Set for `off_range`, with `direction`. */
  vital: z.enum(vitals).nullable(),
  direction: z.enum(directions).nullable(),
  /** The systolic, for a blood pressure. Null when the device was off its scale. */
  value: z.number().nullable(),
  diastolic: z.number().nullable(),
  /** Kilograms, when the cause is a rapid gain of weight. */
  gain: z.number().nullable(),
  /** The ranges that the measurement was judged by. */
  target: rangesSchema,
  /** When the cause happened, which is earlier than `createdAt` for a reading taken offline. */
  takenAt: instantSchema,
  /** Who was notified. Empty when another alert of the group stood for this one. */
  notifiedIds: z.array(idSchema),
  ackBy: idSchema.nullable(),
  ackByName: z.string().nullable(),
  ackAt: instantSchema.nullable(),
  resolvedAt: instantSchema.nullable(),
  resolution: z.enum(alertResolutions).nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** One patient's unresolved alerts of one kind, vital and direction. */
export const alertGroupSchema = z.object({
  key: z.string(),
  patientName: z.string(),
  /** The worst in the group. */
  severity: z.enum(severities),
  count: z.number(),
  /** How many still wait for the viewer's acknowledgement. */
  waitingCount: z.number(),
  /** Acknowledging or resolving sends these, so that a newer alert stays open. */
  alertIds: z.array(idSchema),
  since: instantSchema,
  latest: alertSchema,
  /** The most severe, and of those the furthest out of range. */
  worst: alertSchema,
});
export type AlertGroup = z.infer<typeof alertGroupSchema>;

/** A device that shows HI, LO or a value beyond the validation limits. */
export const offScaleReportSchema = z.object({
  id: idSchema,
  vital: z.enum(vitals),
  direction: z.enum(directions),
  takenAt: instantInput,
});
export type OffScaleReport = z.infer<typeof offScaleReportSchema>;

export const groupKeyOf = (alert: Pick<Alert, 'patientId' | 'kind' | 'vital' | 'direction'>) =>
  [alert.patientId, alert.kind, alert.vital, alert.direction].join(':');
