import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/ui';

/** Fills the detail pane while no thread is open. */
export function ThreadPlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={MessageCircle}
        title={t('chat.inbox.choose')}
        message={t('chat.empty.forStaff')}
      />
    </Screen>
  );
}
