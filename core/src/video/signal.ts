import { z } from 'zod';

/** The Socket.IO namespace of calls. It takes `auth: {pass}`, and carries nothing but signals. */
export const ROOM_NAMESPACE = '/room';

/** Names one try at a connection. Signals that cross servers can overtake each other. */
const linkId = z.string().max(40);

const candidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(40).nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** What one side of a call says to the other. */
export const signalSchema = z.discriminatedUnion('type', [
  /** Said on entering, in answer to a newcomer, and at each change of microphone or camera. */
  z.object({ type: z.literal('present'), isMuted: z.boolean(), hasCamera: z.boolean() }),
  z.object({ type: z.enum(['offer', 'answer']), linkId, sdp: z.string().max(30_000) }),
  z.object({ type: z.literal('candidate'), linkId, candidate: candidateSchema }),
  z.object({ type: z.literal('left') }),
]);
export type Signal = z.infer<typeof signalSchema>;
