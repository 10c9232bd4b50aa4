import { z } from 'zod';
import { alertSchema } from '../alerts';
import { idSchema, instantSchema } from '../api';
import { appointmentSchema } from '../appointments';
import { protocolSteps } from '../incidents';
import { orderSchema } from '../orders';
import { patientSchema } from '../patients';
import { personSchema } from '../people';
import { planItemSchema } from '../plan';
import { prescriptionSchema } from '../prescriptions';
import { rangeSchema, readingTypes } from '../readings';

/** The fields of a profile that name a person, and so give them access. */
export const seatFields = ['caregiverId', 'cardiologistId', 'coachId', 'careManagerId'] as const;

const change = <Value extends z.ZodType>(value: Value) => z.object({ from: value, to: value });

/** `from` is there only when something that already existed was changed. */
const revision = <Value extends z.ZodType>(value: Value) =>
  z.object({ from: value.optional(), to: value });

const profile = patientSchema.shape;
const profileChanges = z
  .object({
    name: change(profile.name),
    phone: change(profile.phone),
    dob: change(profile.dob),
    address: change(profile.address),
    condition: change(profile.condition),
    allergies: change(profile.allergies),
    riskLevel: change(profile.riskLevel),
    status: change(profile.status),
    caregiverId: change(profile.caregiverId),
    cardiologistId: change(profile.cardiologistId),
    coachId: change(profile.coachId),
    careManagerId: change(profile.careManagerId),
  })
  .partial();

const enrolment = patientSchema.pick({
  riskLevel: true,
  caregiverId: true,
  cardiologistId: true,
  coachId: true,
  careManagerId: true,
});

const type = z.enum(readingTypes);
const halves = z.array(z.object({ type, value: z.number() }));

const entry = <const Action extends string, Detail extends z.ZodType>(
  actions: Action[],
  detail: Detail,
) =>
  z.object({
    id: idSchema,
    at: instantSchema,
    actor: personSchema.nullable(),
    action: z.literal(actions),
    /** Null if it was stored in another shape: the trail is never rewritten. */
    detail: detail.nullable().catch(null),
    /** The people and the first few alerts that the detail names by id. */
    people: z.array(personSchema),
    alerts: z.array(alertSchema),
  });

/** All that is audited of a patient. The app fails its type check until it words a new action. */
export const auditEntrySchema = z.discriminatedUnion('action', [
  entry(['patient_enrolled'], enrolment),
  entry(['patient_changed'], profileChanges),
  entry(
    ['ranges_changed'],
    z.object({ changes: z.array(change(rangeSchema.nullable()).extend({ type })) }),
  ),
  entry(['reading_edited'], change(halves).extend({ takenAt: instantSchema })),
  entry(['reading_deleted'], z.object({ halves, takenAt: instantSchema })),
  entry(['alerts_acknowledged', 'alerts_resolved'], z.object({ alertIds: z.array(idSchema) })),
  entry(['goals_changed'], change(z.array(z.string()))),
  entry(
    ['prescription_added', 'prescription_changed', 'prescription_stopped'],
    revision(prescriptionSchema),
  ),
  entry(
    ['plan_item_added', 'plan_item_changed', 'plan_item_stopped'],
    revision(planItemSchema.pick({ text: true, note: true, preset: true, frequency: true })),
  ),
  entry(['escalation_opened'], z.object({ reason: z.string() })),
  entry(['escalation_closed'], z.object({ note: z.string() })),
  entry(
    ['appointment_booked', 'appointment_moved', 'appointment_cancelled', 'appointment_marked'],
    appointmentSchema.pick({ kind: true, startAt: true, status: true }),
  ),
  entry(
    ['order_placed', 'order_changed', 'order_cancelled', 'refill_set', 'refill_stopped'],
    orderSchema
      .pick({ kind: true, status: true, discountPct: true, refillEveryDays: true })
      .extend({ name: z.string() }),
  ),
  entry(['incident_taken', 'emergency_access'], z.object({ incidentId: idSchema })),
  entry(['incident_closed'], z.object({ outcome: z.string() })),
  entry(['protocol_step_undone'], z.object({ step: z.enum(protocolSteps) })),
]);
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export type ProfileChanges = z.infer<typeof profileChanges>;
