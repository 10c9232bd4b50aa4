import { useTranslation } from 'react-i18next';
import { ListPane } from '@/navigation/ListPane';
import { AlertQueue } from './AlertQueue';
import { useWaitingAlertCount } from './queries';
import { waitingLine } from './wording';

export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <ListPane eyebrow={waitingLine(t, useWaitingAlertCount())} title={t('alerts.title')}>
      <AlertQueue tab="/alerts" />
    </ListPane>
  );
}
