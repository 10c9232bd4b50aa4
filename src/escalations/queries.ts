import {
  escalationsApi,
  type Escalation,
  type NewEscalation,
  type NewNote,
} from '@dilasa/core/escalations';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';

/** The escalations of one patient, or of all yours, newest first. */
export const useEscalations = (status: Escalation['status'], patientId?: string) =>
  useInfiniteQuery({
    queryKey: [...recordKey('escalations', ['escalations', 'patient'], patientId), status],
    queryFn: ({ pageParam: cursor }) =>
      call(escalationsApi.list, { query: { patientId, status, cursor } }),
    ...byCursor,
  });

export const useOpenEscalationCount = () => useEscalations('open').data?.pages[0]?.openCount;

export const useEscalation = (id: string) =>
  useQuery({
    queryKey: [...recordKey('escalation', ['escalations', 'patient']), id],
    queryFn: () => call(escalationsApi.get, { params: { id } }),
  });

export const useOpenEscalation = (patientId: string) =>
  useRecordWrite(patientId, ['escalations'], (body: NewEscalation) =>
    call(escalationsApi.open, { body }),
  );

export const useFollowUp = ({ id, patientId }: Escalation) =>
  useRecordWrite(
    patientId,
    ['escalations', 'alerts'],
    ({ action, note }: { action: 'addNote' | 'close'; note: NewNote }) =>
      call(escalationsApi[action], { params: { id }, body: note }),
  );
