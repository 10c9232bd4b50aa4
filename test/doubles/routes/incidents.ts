import {
  incidentsApi,
  isLive,
  SOS_TIMING,
  type Incident,
  type IncidentChange,
  type Sos,
} from '@dilasa/core/incidents';
import type { User } from '@dilasa/core/people';
import { after } from '@dilasa/core/time';
import { onePage, Refused, route, type ServerState } from '../route';

const now = () => new Date().toISOString();

function find({ incidents }: ServerState, { id }: { id: string }) {
  const incident = incidents.find((incident) => incident.id === id);
  if (!incident) throw new Refused('not_found');
  return incident;
}

const EFFECTS = {
  raised: () => ({ raisedAt: now(), lastPagedAt: now(), awaitsResponse: true }),
  responding: (by: User) => ({ responder: by, awaitsResponse: false }),
  cancelled: () => ({ endedAt: now() }),
  closed: () => ({ endedAt: now() }),
};

export function changeIncident(
  server: ServerState,
  incident: Incident,
  { status, ...details }: IncidentChange,
  by: User = null,
) {
  const isTooLate = incident.status !== 'countdown' && ['raised', 'cancelled'].includes(status);
  if (status && !isTooLate) {
    Object.assign(incident, { status }, EFFECTS[status](by));
    incident.timeline.push({ kind: status, at: now(), by });
  }
  Object.assign(incident, details, { revision: incident.revision + 1 });
  server.emit('incident:update', incident);
  return incident;
}

function startCountdown(server: ServerState, { id, trigger }: Sos) {
  const incident: Incident = {
    id,
    trigger,
    patientId: server.team.patient.id,
    patientName: server.team.patient.name,
    status: 'countdown',
    createdAt: now(),
    deadline: after(now(), SOS_TIMING.countdown),
    timeline: [{ kind: 'opened', at: now(), by: null }],
    symptoms: [],
    awaitsResponse: false,
    revision: 0,
    lat: null,
    lng: null,
    locatedAt: null,
    raisedAt: null,
    lastPagedAt: null,
    endedAt: null,
    responder: null,
    outcome: null,
  };
  server.incidents.unshift(incident);
  setTimeout(() => changeIncident(server, incident, { status: 'raised' }), SOS_TIMING.countdown);
  return incident;
}

export function openIncident(server: ServerState, sos: Sos) {
  const { id, trigger, status = trigger === 'manual' ? 'raised' : 'countdown', ...details } = sos;
  const incident =
    server.incidents.find((known) => known.id === id || isLive(known)) ??
    startCountdown(server, sos);
  const raises = status === 'raised' || incident.id !== id;
  return changeIncident(server, incident, { ...details, status: raises ? 'raised' : undefined });
}

export const incidentRoutes = [
  route(incidentsApi.open, (server, { body }) => openIncident(server, body)),

  route(incidentsApi.list, ({ incidents }, { query: { state } }) =>
    onePage(incidents.filter((incident) => !state || isLive(incident) === (state === 'live'))),
  ),

  route(incidentsApi.get, (server, { params }) => find(server, params)),

  route(incidentsApi.markSeen, (server, { params, user }) => {
    const incident = find(server, params);
    incident.timeline.push({ kind: 'seen', at: now(), by: user });
    return changeIncident(server, incident, {});
  }),

  route(incidentsApi.change, (server, { params, body, user }) =>
    changeIncident(server, find(server, params), body, user),
  ),
];
