import { idParams, pageOf, pageQuery, type Endpoints } from '../api';
import { auditEntrySchema } from './entry';

export const auditApi = {
  list: {
    summary: "A patient's audit trail, newest first",
    method: 'GET',
    path: '/patients/:id/audit',
    params: idParams,
    query: pageQuery,
    response: pageOf(auditEntrySchema),
  },
} satisfies Endpoints;
