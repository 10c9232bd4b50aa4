import {
  appointmentsApi,
  type Appointment,
  type AppointmentFilter,
  type BookingRequest,
  type Move,
  type SlotSearch,
  type VisitOutcome,
} from '@dilasa/core/appointments';
import { weekOf, type Day } from '@dilasa/core/time';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { useToday } from '@/api/clock';
import { byCursor } from '@/api/paging';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';

const keyOf = (name: string, detail: unknown, patientId?: string) => [
  ...recordKey(name, ['appointments', 'patient'], patientId),
  detail,
];

/** Every day of a week asks by its Monday, and so shares one answer. */
const mondayOf = (day: Day) => weekOf(day)[0] ?? day;

export const useAppointments = (filter: AppointmentFilter) =>
  useInfiniteQuery({
    queryKey: keyOf('appointments', filter, filter.patientId),
    queryFn: ({ pageParam: cursor }) =>
      call(appointmentsApi.list, { query: { ...filter, cursor } }),
    ...byCursor,
  });

export const useUpcoming = (patientId: string) => useAppointments({ patientId, only: 'upcoming' });

export const useAppointment = (id: string) =>
  useQuery({
    queryKey: keyOf('appointment', id),
    queryFn: () => call(appointmentsApi.get, { params: { id } }),
  });

export function useScheduleCounts(day: Day, hostId?: string) {
  const query = { weekOf: mondayOf(day), hostId };
  return useQuery({
    queryKey: keyOf('schedule-counts', query),
    queryFn: () => call(appointmentsApi.counts, { query }),
    placeholderData: keepPreviousData,
  });
}

export const useFollowUpCount = () => useScheduleCounts(useToday()).data?.toFollowUp;

export function useFreeSlots(search: Omit<SlotSearch, 'weekOf'>, day: Day) {
  const query = { ...search, weekOf: mondayOf(day) };
  return useQuery({
    queryKey: keyOf('free-slots', query),
    queryFn: () => call(appointmentsApi.freeSlots, { query }),
    // Other care managers fill the same diaries, and no event tells of their patients.
    staleTime: 0,
  });
}

const useWrite = <Input = void>(patientId: string, write: (input: Input) => Promise<Appointment>) =>
  useRecordWrite(patientId, ['appointments'], write);

export const useBook = (patientId: string) =>
  useWrite(patientId, (body: BookingRequest) => call(appointmentsApi.book, { body }));

export const useMove = ({ id, patientId }: Appointment) =>
  useWrite(patientId, (body: Move) => call(appointmentsApi.move, { params: { id }, body }));

export const useCancel = ({ id, patientId }: Appointment) =>
  useWrite(patientId, () => call(appointmentsApi.cancel, { params: { id } }));

export const useMark = ({ id, patientId }: Appointment) =>
  useWrite(patientId, (status: VisitOutcome) =>
    call(appointmentsApi.mark, { params: { id }, body: { status } }),
  );

export const useFollowUp = ({ id, patientId }: Appointment) =>
  useWrite(patientId, () => call(appointmentsApi.followUp, { params: { id } }));
