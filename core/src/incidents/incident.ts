import { z } from 'zod';
import { idSchema, instantSchema } from '../api';
import { contactSchema, personSchema, type Role } from '../people';
import { elapsed, MINUTE, SECOND, type Moment } from '../time';

export const SOS_TIMING = {
  hold: 3 * SECOND,
  countdown: 30 * SECOND,
  /** How long the phone tries the server before it opens the dialler. */
  dialAfter: 5 * SECOND,
  firstPageAfter: MINUTE,
  pageEvery: 3 * MINUTE,
  /** Another SOS pages again, but not within this long of the last page. */
  minimumPageGap: MINUTE,
  pageBySmsFor: 30 * MINUTE,
} as const;

/** The roles that an SOS notifies. A coach can see it, and gets no alarm. */
export const firstResponderRoles: readonly Role[] = ['caregiver', 'cardiologist', 'care_manager'];

export const incidentTriggers = ['manual', 'fall', 'erratic_hr'] as const;
export type IncidentTrigger = (typeof incidentTriggers)[number];

export const liveStatuses = ['countdown', 'raised', 'responding'] as const;
export const incidentStatuses = [...liveStatuses, 'closed', 'cancelled'] as const;
export type IncidentStatus = (typeof incidentStatuses)[number];

/** What the picker offers. The API takes any text, since no SOS is refused over a symptom. */
export const knownSymptoms = [
  'chest_pain',
  'breathless',
  'cold_sweat',
  'racing_heart',
  'dizzy',
  'one_sided_weakness',
] as const;
export type KnownSymptom = (typeof knownSymptoms)[number];

export const protocolSteps = [
  'reached_patient',
  'reached_caregiver',
  'called_ambulance',
  'told_cardiologist',
] as const;
export type ProtocolStep = (typeof protocolSteps)[number];

export const timelineKinds = [
  'opened',
  'raised',
  'repeated',
  'late_ok',
  'seen',
  'paged',
  'responding',
  ...protocolSteps,
  'closed',
  'cancelled',
] as const;
export type TimelineKind = (typeof timelineKinds)[number];

export const incidentSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patientName: z.string(),
  /** Of the first SOS, except that a fall replaces `manual`. */
  trigger: z.enum(incidentTriggers),
  status: z.enum(incidentStatuses),
  symptoms: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locatedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** When the server raises a countdown that nobody answered. */
  deadline: instantSchema,
  raisedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  responder: contactSchema.nullable(),
  /** True until a care manager responds, and again after another SOS until one confirms. */
  awaitsResponse: z.boolean(),
  lastPagedAt: instantSchema.nullable(),
  outcome: z.string().nullable(),
  /** Oldest first. A ticked protocol step is an entry of its own kind. */
  timeline: z.array(
    z.object({
      kind: z.enum(timelineKinds),
      at: instantSchema,
      by: personSchema.nullable(),
      /** Of the SOS behind an `opened` or `repeated` entry, if it was recorded. */
      trigger: z.enum(incidentTriggers).nullish(),
    }),
  ),
  /** Grows with each change, so that a late answer never replaces a newer event. */
  revision: z.number(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const isLive = ({ status }: Pick<Incident, 'status'>) =>
  liveStatuses.some((live) => live === status);

/** Whether an SOS, first or repeated, has had no response for `SOS_TIMING.firstPageAfter`. */
export function isUnanswered(
  { status, awaitsResponse, timeline }: Pick<Incident, 'status' | 'awaitsResponse' | 'timeline'>,
  now: Moment,
) {
  if (!awaitsResponse) return false;
  // Deactivating the responder returns the status to `raised`, and voids their response.
  const lastResponseIndex =
    status === 'responding' ? timeline.map(({ kind }) => kind).lastIndexOf('responding') : -1;
  return timeline
    .slice(lastResponseIndex + 1)
    .filter(({ kind }) => kind === 'raised' || kind === 'repeated')
    .some(({ at }) => elapsed(at, now) >= SOS_TIMING.firstPageAfter);
}
