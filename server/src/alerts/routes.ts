import { alertsApi, reviewingRoles } from '@dilasa/core/alerts';
import { roles, staffRoles } from '@dilasa/core/people';
import { acrossCircles, inCircle } from '../access/policy';
import { route } from '../http/route';
import { listAlertGroups, listAlerts } from './list';
import { reportOffScale } from './off-scale';
import { acknowledgeAlerts, patientOfAlerts, resolveByStaff } from './settle';

export const alertRoutes = [
  route(alertsApi.list, acrossCircles(roles), ({ db }, { query, ...access }) =>
    listAlerts(db, access, query),
  ),

  route(alertsApi.groups, acrossCircles(roles), ({ db }, { query, ...access }) =>
    listAlertGroups(db, access, query.cursor),
  ),

  route(alertsApi.acknowledge, inCircle(staffRoles, patientOfAlerts), (work, { body, ...access }) =>
    acknowledgeAlerts(work, access, body.ids),
  ),

  route(alertsApi.resolve, inCircle(reviewingRoles, patientOfAlerts), (work, { body, ...access }) =>
    resolveByStaff(work, access, body.ids),
  ),

  route(alertsApi.reportOffScale, inCircle(['patient']), (work, { circle, body }) =>
    reportOffScale(work, circle, body),
  ),
];
