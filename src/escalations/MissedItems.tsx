import type { Alert } from '@dilasa/core/alerts';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { Text } from '@/ui';
import { useEscalations } from './queries';
import { headlineOf, reasonOf } from './wording';

/** Names what a `missed_adherence` alert is about, which its escalation knows. */
export function MissedItems({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const open = itemsOf(useEscalations('open', alert.patientId).data);
  const escalation = open.find(({ alertId }) => alertId === alert.id);
  if (!escalation) return null;
  return (
    <Text variant="detail" tone="ink">
      {`${headlineOf(t, escalation)}\n${reasonOf(t, escalation)}`}
    </Text>
  );
}
