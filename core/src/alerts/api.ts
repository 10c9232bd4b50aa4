import { z } from 'zod';
import { idSchema, pageOf, pageQuery, patientQuery, type Endpoints } from '../api';
import { alertGroupSchema, alertSchema, alertStatuses, offScaleReportSchema } from './alert';

export const MAX_ALERTS_PER_REQUEST = 5000;

const alertIdsBody = z.object({ ids: z.array(idSchema).min(1).max(MAX_ALERTS_PER_REQUEST) });
const changedAlerts = z.object({ items: z.array(alertSchema) });
const listQuery = patientQuery.extend(pageQuery.shape);

export const alertsApi = {
  list: {
    summary: 'Single alerts, newest first',
    method: 'GET',
    path: '/alerts',
    query: listQuery.extend({ status: z.enum(alertStatuses).optional() }),
    response: pageOf(alertSchema),
  },
  groups: {
    summary: 'Unresolved alerts grouped by patient, vital and direction, most urgent first',
    method: 'GET',
    path: '/alerts/groups',
    query: listQuery,
    response: pageOf(alertGroupSchema).extend({ waitingGroups: z.number() }),
  },
  acknowledge: {
    summary: 'Acknowledge alerts of one patient; answers with those that changed',
    method: 'POST',
    path: '/alerts/acknowledge',
    body: alertIdsBody,
    response: changedAlerts,
  },
  resolve: {
    summary: 'Resolve alerts of one patient; an SOS alert resolves only by closing its incident',
    method: 'POST',
    path: '/alerts/resolve',
    body: alertIdsBody,
    response: changedAlerts,
  },
  reportOffScale: {
    summary: 'Report a device that is off its scale; makes a critical alert with no reading',
    method: 'POST',
    path: '/alerts/off-scale',
    body: offScaleReportSchema,
    response: alertSchema,
  },
} satisfies Endpoints;
