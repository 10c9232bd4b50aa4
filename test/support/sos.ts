import { randomUUID } from 'node:crypto';
import { incidentsApi, type IncidentChange, type Sos } from '@dilasa/core/incidents';
import type { Actor } from './people';

export const sendSos = (patient: Pick<Actor, 'call'>, sos: Partial<Sos> = {}) =>
  patient.call(incidentsApi.open, { body: { id: randomUUID(), trigger: 'manual', ...sos } });

export const changeIncident = (person: Actor, { id }: { id: string }, body: IncidentChange) =>
  person.call(incidentsApi.change, { params: { id }, body });
