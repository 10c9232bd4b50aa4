import type { PatientSummary } from '@dilasa/core/patients';
import type { Contact } from '@dilasa/core/people';
import { usePatient } from '@/patients/patient-query';
import { CallButtons } from './CallButtons';

interface CallPatientOrManagerProps {
  patient: PatientSummary;
  responder: Contact | null | undefined;
}

export function CallPatientOrManager({ patient, responder }: CallPatientOrManagerProps) {
  const careManager = usePatient(patient.id).data?.careManager;
  return <CallButtons people={[patient, responder ?? careManager]} />;
}
