import {
  patientsApi,
  type Enrolment,
  type Patient,
  type PatientChange,
} from '@dilasa/core/patients';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey, refreshRecord } from '@/api/record';
import { patientOptions } from './patient-query';

export const MAX_SEARCH_LENGTH = 80;

/** Your patients, most urgent first. The last result stays while a new search loads. */
export const usePatients = (search = '') =>
  useInfiniteQuery({
    queryKey: [...recordKey('patients', ['patient', 'readings', 'alerts']), search],
    queryFn: ({ pageParam: cursor }) => call(patientsApi.list, { query: { search, cursor } }),
    ...byCursor,
    placeholderData: keepPreviousData,
  });

/** The name of the caregiver who already has a number, if one does. Always asked afresh. */
export const useKnownCaregiver = (phone: string | undefined) =>
  useQuery({
    queryKey: ['known-caregiver', phone],
    queryFn: phone ? () => call(patientsApi.findCaregiver, { body: { phone } }) : skipToken,
    gcTime: 0,
  });

function useSavePatient<Input>(save: (input: Input) => Promise<Patient>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: save,
    onSuccess(patient) {
      client.setQueryData(patientOptions(patient.id).queryKey, patient);
      refreshRecord(client, { patientId: patient.id, topic: 'patient' });
    },
  });
}

export const useEnrol = () =>
  useSavePatient((body: Enrolment) => call(patientsApi.enrol, { body }));

export const useChangePatient = (id: string) =>
  useSavePatient((body: PatientChange) => call(patientsApi.change, { params: { id }, body }));
