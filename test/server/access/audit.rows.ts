import { auditApi } from '@dilasa/core/audit';
import type { AccessRow } from './row';

export const rows: AccessRow[] = [
  {
    endpoint: auditApi.list,
    allowed: ['care_manager'],
    request: ({ patient }) => ({ params: { id: patient.id } }),
  },
];
