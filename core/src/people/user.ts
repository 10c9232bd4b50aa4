import { z } from 'zod';
import { idSchema, instantSchema } from '../api';
import { nameInput, phoneInput } from '../input';
import { roles, staffRoles } from './roles';

export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

/** Someone as others see them named. */
export const personSchema = z.object({ id: idSchema, name: z.string(), role: z.enum(roles) });
export type Person = z.infer<typeof personSchema>;

/** Someone whom the viewer may phone. */
export const contactSchema = personSchema.extend({ phone: z.string() });
export type Contact = z.infer<typeof contactSchema>;

export const userSchema = contactSchema.extend({
  language: z.enum(languages),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileChangeSchema = z
  .object({ name: nameInput, language: z.enum(languages) })
  .partial();

export const newStaffSchema = z.object({
  name: nameInput,
  phone: phoneInput,
  role: z.enum(staffRoles),
});
export type NewStaff = z.infer<typeof newStaffSchema>;
