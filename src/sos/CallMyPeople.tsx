import type { Contact } from '@dilasa/core/people';
import { CallButtons } from '@/incidents/CallButtons';
import { usePatient } from '@/patients/patient-query';
import { useUser } from '@/session/store';

/** The caregiver, and whoever is responding or else the patient's own care manager. */
export function CallMyPeople({ responder }: { responder?: Contact | null }) {
  const { data: patient } = usePatient(useUser().id);
  return <CallButtons people={[patient?.caregiver, responder ?? patient?.careManager]} />;
}
