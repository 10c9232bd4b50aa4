import type { Patient } from '@dilasa/core/patients';
import { AuditTrailLink } from '@/audit/AuditTrailLink';
import { PastAlerts } from './PastAlerts';
import { PastIncidents } from './PastIncidents';

/** What has been dealt with. Whatever is still open stands above every tab of the page. */
export function EventsSection({ patient }: { patient: Patient }) {
  return (
    <>
      <AuditTrailLink patientId={patient.id} />
      <PastIncidents patientId={patient.id} />
      <PastAlerts patientId={patient.id} />
    </>
  );
}
