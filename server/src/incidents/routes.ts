import { incidentsApi } from '@dilasa/core/incidents';
import { roles, staffRoles } from '@dilasa/core/people';
import { acrossCircles, inCircle, onIncident } from '../access/policy';
import { route } from '../http/route';
import { changeIncident } from './change';
import { listIncidents, loadIncident } from './load';
import { openIncident } from './open';
import { markSeen, openEmergencyCard, tickStep } from './protocol';

export const incidentRoutes = [
  route(incidentsApi.open, inCircle(['patient']), (work, { circle, body }) =>
    openIncident(work, circle, body),
  ),

  route(incidentsApi.list, acrossCircles(roles), ({ db }, { actor, query }) =>
    listIncidents(db, actor, query),
  ),

  route(incidentsApi.get, onIncident(roles), ({ db }, { incident }) =>
    loadIncident(db, incident.id),
  ),

  route(incidentsApi.change, onIncident(['patient', 'care_manager']), (work, { body, ...access }) =>
    changeIncident(work, access, body),
  ),

  route(incidentsApi.markSeen, onIncident(['caregiver', ...staffRoles]), markSeen),

  route(incidentsApi.tickStep, onIncident(['care_manager']), (work, { params, body, ...access }) =>
    tickStep(work, access, params.step, body.done),
  ),

  route(incidentsApi.card, onIncident(roles), openEmergencyCard),
];
