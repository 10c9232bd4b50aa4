import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from '../api';
import { paragraph } from '../input';
import { personSchema, type Role } from '../people';
import { lapseKinds, planItemSchema } from '../plan';

export const escalationCauses = [...lapseKinds, 'by_hand'] as const;
export const escalationStatuses = ['open', 'closed'] as const;

/** Whom an escalation notifies. The care manager has it in their queue. */
export const escalatedRoles = ['caregiver', 'coach', 'cardiologist'] as const satisfies Role[];

/** The three-day rule runs at midnight and is not urgent, so its SMS waits for this hour. */
export const MISSED_PLAN_SMS_HOUR = 8;

const noteSchema = z.object({
  id: idSchema,
  text: z.string(),
  at: instantSchema,
  /** Null for the note with which late ticks close an escalation. */
  by: personSchema.nullable(),
});

export const escalationSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patientName: z.string(),
  patientPhone: z.string(),
  cause: z.enum(escalationCauses),
  /** The care manager's words, or the names of what was missed. */
  reason: z.string(),
  /** The run of missed days, kept up to date while the escalation is open. */
  missed: z
    .object({
      firstDay: daySchema,
      lastDay: daySchema,
      items: z.array(planItemSchema.pick({ kind: true, text: true, preset: true })),
    })
    .nullable(),
  alertId: idSchema.nullable(),
  notifiedIds: z.array(idSchema),
  status: z.enum(escalationStatuses),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});
export type Escalation = z.infer<typeof escalationSchema>;

/** For staff: notes are the care team's own. */
export const escalationDetailSchema = escalationSchema.extend({
  notified: z.array(personSchema),
  notes: z.array(noteSchema),
});
export type EscalationDetail = z.infer<typeof escalationDetailSchema>;

export const newEscalationSchema = z.object({
  /** Makes the request safe to repeat. */
  id: idSchema.optional(),
  patientId: idSchema,
  reason: paragraph(500).min(1),
  /** Left false, it is a task for the care manager, and the caregiver does not see it. */
  notify: z.boolean().default(false),
});
export type NewEscalation = z.infer<typeof newEscalationSchema>;

export const newNoteSchema = z.object({
  /** Makes the request safe to repeat. */
  id: idSchema.optional(),
  text: paragraph(1000).min(1),
});
export type NewNote = z.infer<typeof newNoteSchema>;
