import { vitals, type Vital } from '@dilasa/core/readings';
import { router, useLocalSearchParams } from 'expo-router';

export const chooseVital = (vital: Vital) => router.setParams({ vital });

/** The vital whose chart is open. It is kept in the address, so that a link can open any. */
export function useChosenVital(unchosen: Vital = 'blood_pressure'): Vital {
  const params = useLocalSearchParams();
  return vitals.find((known) => known === params.vital) ?? unchosen;
}
