import { noop, type QueryClient } from '@tanstack/react-query';
import { patientOptions } from '@/patients/patient-query';
import { planOptions } from '@/plan/queries';

/** Requests Today's readings and tasks, so that they download while the navigators mount. */
export function prefetchToday(queryClient: QueryClient, patientId: string) {
  queryClient.query(patientOptions(patientId)).catch(noop);
  queryClient.query(planOptions(patientId)).catch(noop);
}
