import { CallButtons } from '@/incidents/CallButtons';
import { usePatient } from '@/patients/patient-query';

export function CallCareManager({ patientId }: { patientId: string }) {
  return <CallButtons people={[usePatient(patientId).data?.careManager]} />;
}
