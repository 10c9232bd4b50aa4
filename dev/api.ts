import { instantSchema, nothingSchema, type Endpoints } from '@dilasa/core/api';
import { z } from 'zod';

const smsSchema = z.object({
  id: z.number(),
  to: z.string(),
  text: z.string(),
  sentAt: instantSchema,
  /** Set for a sign-in code. */
  code: z.string().optional(),
});
export type InboxSms = z.infer<typeof smsSchema>;

/** What the dev server adds to the API. */
export const devApi = {
  inbox: {
    summary: 'The latest SMS that would have been sent, newest first',
    method: 'GET',
    path: '/dev/sms',
    response: z.object({ items: z.array(smsSchema) }),
  },
  forgetCodes: {
    summary: "Forget a phone's sign-in codes, so that it may ask for another at once",
    method: 'POST',
    path: '/dev/forget-codes',
    body: z.object({ phone: z.string() }),
    response: nothingSchema,
  },
} satisfies Endpoints;
