import { z } from 'zod';
import { idSchema, instantSchema } from '../api';
import { paragraph } from '../input';
import { personSchema, staffRoles } from '../people';

/** Who is in a patient's thread. The caregiver never is. */
export const chatRoles = ['patient', ...staffRoles] as const;

export const MAX_MESSAGE_LENGTH = 2000;

/** Unread messages are counted no further. */
export const MOST_UNREAD = 100;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** Counts up from 1 with no gaps, so it orders a thread and shows when a message was missed. */
  position: z.number(),
  sender: personSchema,
  text: z.string(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({
  /** Makes the message safe to send again. */
  id: idSchema.optional(),
  threadId: idSchema,
  text: paragraph(MAX_MESSAGE_LENGTH).min(1),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** A patient's one thread, as it stands for the viewer. */
export const threadSchema = z.object({
  /** The patient's id. */
  id: idSchema,
  patientName: z.string(),
  lastMessage: messageSchema.nullable(),
  /** The position of the last message that the viewer has seen, or 0. */
  readUpTo: z.number(),
  /** How many messages from others follow it. */
  unread: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;
