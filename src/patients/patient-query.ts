import { patientsApi } from '@dilasa/core/patients';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey } from '@/api/record';

export const patientOptions = (id: string) =>
  queryOptions({
    queryKey: recordKey('patient', ['patient', 'readings'], id),
    queryFn: () => call(patientsApi.get, { params: { id } }),
  });

/** A patient with their care team, ranges and latest vitals. */
export const usePatient = (id: string) => useQuery(patientOptions(id));
