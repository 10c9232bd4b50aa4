import { ecgApi } from '@dilasa/core/ecg';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey } from '@/api/record';

export const useStrips = (patientId: string) =>
  useInfiniteQuery({
    queryKey: recordKey('ecg-strips', ['ecg'], patientId),
    queryFn: ({ pageParam: cursor }) => call(ecgApi.list, { query: { patientId, cursor } }),
    ...byCursor,
  });

export const useTrace = (id: string) =>
  useQuery({
    queryKey: ['ecg-trace', id],
    queryFn: () => call(ecgApi.trace, { params: { id } }),
    staleTime: 'static',
  });
