import {
  isActiveOn,
  prescriptionsApi,
  type Directions,
  type NewPrescription,
} from '@dilasa/core/prescriptions';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { useToday } from '@/api/clock';
import { byCursor, itemsOf } from '@/api/paging';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';

/** Newest first. */
export const usePrescriptions = (
  patientId: string | undefined,
  state: 'current' | 'ended' = 'current',
) =>
  useInfiniteQuery({
    queryKey: [...recordKey('prescriptions', ['prescriptions'], patientId), state],
    queryFn: patientId
      ? ({ pageParam: cursor }) =>
          call(prescriptionsApi.list, { query: { patientId, state, cursor } })
      : skipToken,
    ...byCursor,
  });

/** What a patient takes today, in the order of prescribing. Undefined while that is not known. */
export function useTodaysMedicines(patientId: string | undefined) {
  const { data } = usePrescriptions(patientId);
  const today = useToday();
  return (
    data &&
    itemsOf(data)
      .filter((medicine) => isActiveOn(medicine, today))
      .reverse()
  );
}

const TOPICS = ['prescriptions', 'plan'] as const;

export const usePrescribe = (patientId: string) =>
  useRecordWrite(patientId, TOPICS, (prescription: Omit<NewPrescription, 'patientId'>) =>
    call(prescriptionsApi.add, { body: { ...prescription, patientId } }),
  );

export const useChangeDirections = (patientId: string, id: string) =>
  useRecordWrite(patientId, TOPICS, (body: Directions) =>
    call(prescriptionsApi.change, { params: { id }, body }),
  );

export const useStopPrescription = (patientId: string) =>
  useRecordWrite(patientId, TOPICS, (id: string) =>
    call(prescriptionsApi.stop, { params: { id } }),
  );
