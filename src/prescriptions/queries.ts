import {
  prescriptionsApi,
  type Directions,
  type NewPrescription,
  type Prescription,
} from '@dilasa/core/prescriptions';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey, refreshRecord } from '@/api/record';

/** Newest first. */
export const usePrescriptions = (patientId: string, state: 'current' | 'ended' = 'current') =>
  useInfiniteQuery({
    queryKey: [...recordKey('prescriptions', ['prescriptions'], patientId), state],
    queryFn: ({ pageParam: cursor }) =>
      call(prescriptionsApi.list, { query: { patientId, state, cursor } }),
    ...byCursor,
  });

function useSavePrescription<Input>(save: (input: Input) => Promise<Prescription>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: save,
    onSuccess({ patientId }) {
      refreshRecord(client, { patientId, topic: 'prescriptions' });
      refreshRecord(client, { patientId, topic: 'plan' });
    },
  });
}

export const usePrescribe = () =>
  useSavePrescription((body: NewPrescription) => call(prescriptionsApi.add, { body }));

export const useChangeDirections = (id: string) =>
  useSavePrescription((body: Directions) =>
    call(prescriptionsApi.change, { params: { id }, body }),
  );

export const useStopPrescription = () =>
  useSavePrescription((id: string) => call(prescriptionsApi.stop, { params: { id } }));
