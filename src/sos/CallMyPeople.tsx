import type { Contact } from '@dilasa/core/people';
import { CallButtons } from '@/incidents/CallButtons';
import { useOwnRecord } from '@/readings/own-record';

/** The caregiver, and whoever is responding or else the patient's own care manager. */
export function CallMyPeople({ responder }: { responder?: Contact | null }) {
  const { data: patient } = useOwnRecord();
  return <CallButtons people={[patient?.caregiver, responder ?? patient?.careManager]} />;
}
