import type { EmergencyCard, Incident, TimelineKind } from '@dilasa/core/incidents';
import type { Contact } from '@dilasa/core/people';

/** Help has been called for, and the incident is not closed. */
export const isRaised = ({ status }: Incident) => status === 'raised' || status === 'responding';

/** A fall opened the incident or joined it. */
export const involvesFall = ({ trigger, timeline }: Pick<Incident, 'trigger' | 'timeline'>) =>
  trigger === 'fall' || timeline.some((entry) => entry.trigger === 'fall');

export const lastEntry = ({ timeline }: Incident, ...kinds: TimelineKind[]) =>
  timeline.filter(({ kind }) => kinds.includes(kind)).at(-1);

/** The first time that each person saw the SOS. To respond is to have seen it. */
export const sightingsOf = ({ timeline }: Incident) =>
  timeline
    .flatMap(({ kind, at, by }) =>
      by && (kind === 'seen' || kind === 'responding') ? { ...by, at } : [],
    )
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index);

export const isSeenBy = (incident: Incident, userId: string) =>
  sightingsOf(incident).some(({ id }) => id === userId);

/** The countdown ran out: the patient may be unable to answer. */
export const wasRaisedBySilence = ({ raisedAt, deadline }: Incident) =>
  raisedAt !== null && raisedAt >= deadline;

/** When the patient said "I'm OK" too late to cancel, unless they have called again since. */
export function saidFineAt(incident: Incident) {
  const lastWord = lastEntry(incident, 'late_ok', 'repeated');
  return lastWord?.kind === 'late_ok' ? lastWord.at : null;
}

/** Unanswered ones first, and among equals the longest wait. */
export const mostUrgentFirst = (a: Incident, b: Incident) =>
  Number(b.awaitsResponse) - Number(a.awaitsResponse) || a.createdAt.localeCompare(b.createdAt);

/** Whom to phone about an incident, in the protocol's order. */
export function contactsOf(card: EmergencyCard, { responder }: Incident): Contact[] {
  const { id, name, phone, caregiver, cardiologist, careManager } = card;
  const patient: Contact = { id, name, phone, role: 'patient' };
  return [patient, caregiver, cardiologist, responder ?? careManager].filter((one) => one !== null);
}
