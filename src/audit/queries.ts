import { auditApi } from '@dilasa/core/audit';
import type { Topic } from '@dilasa/core/realtime';
import { useInfiniteQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey } from '@/api/record';

const AUDITED_TOPICS: readonly Topic[] = [
  'patient',
  'readings',
  'alerts',
  'plan',
  'orders',
  'escalations',
  'appointments',
];

export const useAuditTrail = (id: string) =>
  useInfiniteQuery({
    queryKey: recordKey('audit-trail', AUDITED_TOPICS, id),
    queryFn: ({ pageParam: cursor }) => call(auditApi.list, { params: { id }, query: { cursor } }),
    ...byCursor,
    // Incident actions are audited without a `record:change` event.
    staleTime: 0,
  });
