import { useLocalSearchParams } from 'expo-router';
import { itemsOf } from '@/api/paging';
import { usePatients } from '@/patients/queries';

/** A caregiver's patients, and the one on screen: `?patient=`, or else whoever needs them most. */
export function useCaredFor() {
  const query = usePatients();
  const { patient: chosenId } = useLocalSearchParams<{ patient?: string }>();
  const patients = itemsOf(query.data);
  return { query, patients, current: patients.find(({ id }) => id === chosenId) ?? patients[0] };
}
