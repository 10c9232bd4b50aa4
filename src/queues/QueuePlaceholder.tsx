import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/ui';

export function QueuePlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Inbox}
        title={t('alerts.queuePlaceholder.title')}
        message={t('alerts.queuePlaceholder.detail')}
      />
    </Screen>
  );
}
