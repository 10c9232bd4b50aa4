import { randomUUID } from 'node:crypto';
import { alertsApi, groupKeyOf, type Alert, type AlertGroup } from '@dilasa/core/alerts';
import { targetOf } from '@dilasa/core/readings';
import { onePage, route, type ServerState } from '../route';

export function openAlert({ alerts, ranges, team, emit }: ServerState, cause: Partial<Alert>) {
  const notified = [team.cardiologist, team.careManager];
  if (cause.severity === 'critical') notified.push(team.caregiver);
  alerts.unshift({
    id: randomUUID(),
    patientId: team.patient.id,
    kind: 'off_range',
    status: 'open',
    createdAt: new Date().toISOString(),
    target: targetOf(cause.vital, ranges),
    notifiedIds: notified.map(({ id }) => id),
    readingId: null,
    incidentId: null,
    value: null,
    diastolic: null,
    gain: null,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    resolvedAt: null,
    resolution: null,
    ...cause,
  });
  emit('alert:new', alerts[0]);
  emit('record:change', { patientId: team.patient.id, topic: 'alerts' });
  return alerts[0];
}

function groupsOf({ alerts, team }: ServerState): AlertGroup[] {
  const unresolved = alerts.filter(({ status }) => status !== 'resolved');
  return [...new Set(unresolved.map(groupKeyOf))].map((key) => {
    const group = unresolved.filter((alert) => groupKeyOf(alert) === key);
    const worst = group.find(({ severity }) => severity === 'critical') ?? group[0];
    return {
      key,
      patientName: team.patient.name,
      severity: worst.severity,
      count: group.length,
      waitingCount: group.filter(({ status }) => status === 'open').length,
      alertIds: group.map(({ id }) => id),
      since: group.at(-1).takenAt,
      latest: group[0],
      worst,
    };
  });
}

export const alertRoutes = [
  route(alertsApi.list, ({ alerts }, { query }) =>
    onePage(alerts.filter(({ status }) => !query.status || status === query.status)),
  ),

  route(alertsApi.groups, (server) => {
    const groups = groupsOf(server);
    return {
      ...onePage(groups),
      waitingGroups: groups.filter((group) => group.waitingCount).length,
    };
  }),

  route(alertsApi.reportOffScale, (server, { body }) =>
    openAlert(server, { ...body, severity: 'critical' }),
  ),
];
