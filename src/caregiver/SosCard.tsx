import type { Alert } from '@dilasa/core/alerts';
import { useTranslation } from 'react-i18next';
import { AlertPill } from '@/alerts/AlertPill';
import { useIncident } from '@/incidents/queries';
import { useIncidentWording } from '@/incidents/wording';
import { Button } from '@/ui';
import { AlertCard } from './AlertCard';
import { openEmergency } from './open-emergency';

/** Who is responding comes from the incident: a care manager may never acknowledge its alert. */
export function SosCard({ alert, patientName }: { alert: Alert; patientName?: string }) {
  const { t } = useTranslation();
  const wording = useIncidentWording();
  const { data: incident } = useIncident(alert.incidentId ?? undefined);
  return (
    <AlertCard
      alert={alert}
      patientName={patientName}
      outcome={incident ? wording.standing(incident) : ''}
      pill={<AlertPill urgency="sos" count={1} />}
    >
      <Button
        size="small"
        variant="dangerOutline"
        className="mt-1"
        label={t('caregiver.whatToDo')}
        onPress={() => openEmergency(alert.patientId)}
      />
    </AlertCard>
  );
}
