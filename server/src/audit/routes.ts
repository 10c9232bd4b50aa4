import { auditApi } from '@dilasa/core/audit';
import { inCircle, patientInPath } from '../access/policy';
import { route } from '../http/route';
import { listAuditTrail } from './list';

export const auditRoutes = [
  route(auditApi.list, inCircle(['care_manager'], patientInPath), ({ db }, { params, query }) =>
    listAuditTrail(db, params.id, query.cursor),
  ),
];
