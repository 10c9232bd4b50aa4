import type { Alert } from '@dilasa/core/alerts';
import { useTranslation } from 'react-i18next';
import { useIncident } from '@/incidents/queries';

/** What set off an SOS alert, such as a fall. Undefined for any other alert. */
export function useSosCause(alert: Alert | null) {
  const { t } = useTranslation();
  const { data: incident } = useIncident(alert?.incidentId ?? undefined);
  return incident && t(`incidents.trigger.${incident.trigger}`);
}
