import { z } from 'zod';
import { idParams, type Endpoints } from '../api';
import { contactSchema } from '../people';

const admissionSchema = z.object({
  /** Opens the room's socket, again after any break, until the room closes. */
  pass: z.string(),
  isHost: z.boolean(),
  other: contactSchema.omit({ id: true }),
  iceServers: z.array(
    z.object({
      urls: z.array(z.string()),
      username: z.string().optional(),
      credential: z.string().optional(),
    }),
  ),
});
export type Admission = z.infer<typeof admissionSchema>;

export const videoApi = {
  issueTicket: {
    summary: "A ticket to the room of an appointment's `roomName`, good once and for two minutes",
    method: 'POST',
    path: '/rooms/:id/tickets',
    params: idParams,
    response: z.object({ ticket: z.string() }),
  },
  redeemTicket: {
    summary: 'Trade a ticket for all that is needed to enter its room',
    method: 'POST',
    path: '/rooms/admissions',
    body: z.object({ ticket: z.string().max(100) }),
    response: admissionSchema,
  },
} satisfies Endpoints;
