import { rangesApi, type RangeChange } from '@dilasa/core/ranges';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';

/** The ranges that a cardiologist has set in place of the defaults. */
export const usePersonalRanges = (id: string) =>
  useQuery({
    queryKey: recordKey('ranges', ['patient'], id),
    queryFn: async () => (await call(rangesApi.list, { params: { id } })).items,
  });

export const useChangeRanges = (id: string) =>
  useRecordWrite(id, ['patient'], (body: RangeChange) =>
    call(rangesApi.change, { params: { id }, body }),
  );
