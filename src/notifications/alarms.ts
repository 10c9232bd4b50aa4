import type { Incident } from '@dilasa/core/incidents';
import type { Person } from '@dilasa/core/people';
import { create } from 'zustand';
import { i18n } from '@/i18n/i18n';
import { isSeenBy, lastEntry } from '@/incidents/facts';
import { showIfInBackground } from './background';
import { incidentHref } from './links';

/** A notification holds all of this, so an alarm needs no answer from the server to ring. */
export interface Alarm extends Pick<Incident, 'id' | 'patientId' | 'patientName' | 'trigger'> {
  /** When the server called for help. A notification and its incident agree on it. */
  calledAt: string;
}

interface Alarms {
  ringing: Alarm[];
  /** By incident: calls up to this instant have rung, or need not. */
  heardUntil: Record<string, string>;
}

export const useAlarms = create<Alarms>(() => ({ ringing: [], heardUntil: {} }));

export const forgetAlarms = () => useAlarms.setState(useAlarms.getInitialState());

export const silenceAlarm = (id: string) =>
  useAlarms.setState(({ ringing }) => ({ ringing: ringing.filter((alarm) => alarm.id !== id) }));

const heardUntil = (id: string) => useAlarms.getState().heardUntil[id] ?? '';

const markHeard = (id: string, instant: string) =>
  useAlarms.setState((alarms) => ({ heardUntil: { ...alarms.heardUntil, [id]: instant } }));

/** Rings once for each call for help, however many roads it arrives by. */
export function ringAlarm(alarm: Alarm, { role }: Person) {
  const { id, patientName: name, trigger, calledAt } = alarm;
  if (calledAt <= heardUntil(id)) return;
  markHeard(id, calledAt);
  useAlarms.setState(({ ringing }) => ({
    ringing: ringing.some((other) => other.id === id) ? ringing : [...ringing, alarm],
  }));
  showIfInBackground({
    id: `${id} ${calledAt}`,
    title: i18n.t('incidents.needsHelp', { name }),
    body: i18n.t(`incidents.cause.${trigger}`),
    href: incidentHref(role, alarm),
  });
}

/** The first page is for care managers alone; every later one is for everybody. */
function latestCall(incident: Incident, { role }: Person) {
  const askedAt = lastEntry(incident, 'raised', 'repeated')?.at ?? '';
  const pagedAt = incident.lastPagedAt ?? '';
  const isPaged = role === 'care_manager' || pagedAt !== lastEntry(incident, 'paged')?.at;
  return isPaged && pagedAt > askedAt ? pagedAt : askedAt;
}

/** Starts or stops the alarm of an incident from its state, which also covers a lost notification. */
export function followIncident(incident: Incident, user: Person) {
  const { id, awaitsResponse, endedAt } = incident;
  const isTaken = user.role === 'care_manager' && !awaitsResponse;
  const settledAt = endedAt ?? (isTaken ? lastEntry(incident, 'responding')?.at : undefined);

  if (settledAt) {
    // A response from before the latest call does not answer it.
    if (!endedAt && settledAt < heardUntil(id)) return;
    markHeard(id, settledAt);
    silenceAlarm(id);
  } else if (awaitsResponse || !isSeenBy(incident, user.id)) {
    ringAlarm({ ...incident, calledAt: latestCall(incident, user) }, user);
  }
}
