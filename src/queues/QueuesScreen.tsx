import { useTranslation } from 'react-i18next';
import { AlertQueue } from '@/alerts/AlertQueue';
import { useWaitingAlertCount } from '@/alerts/queries';
import { waitingLine } from '@/alerts/wording';
import { ListPane } from '@/navigation/ListPane';
import { Section } from '@/ui';

/** The work that waits for a care manager. */
export function QueuesScreen() {
  const { t } = useTranslation();
  return (
    <ListPane
      eyebrow={waitingLine(t, useWaitingAlertCount())}
      title={t('alerts.queues')}
      controls={<Section title={t('alerts.title')} />}
    >
      <AlertQueue tab="/queues" />
    </ListPane>
  );
}
