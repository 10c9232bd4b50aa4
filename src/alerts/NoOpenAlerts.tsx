import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui';

export function NoOpenAlerts() {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="good"
      icon={CircleCheck}
      title={t('alerts.none.title')}
      message={t('alerts.none.detail')}
    />
  );
}
