import { DEFAULT_RANGES } from '@dilasa/core/readings';
import { usePatient } from '@/patients/patient-query';
import { useUser } from '@/session/store';

/** The signed-in patient's record. */
export const useOwnRecord = () => usePatient(useUser().id);

/** The defaults stand in on a phone that has never loaded the patient's own. */
export const useOwnRanges = () => useOwnRecord().data?.ranges ?? DEFAULT_RANGES;
