import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { EmptyState } from '@/ui';

export function EmptyThread() {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.empty.title')}
      message={t(isPatient ? 'chat.empty.forPatient' : 'chat.empty.forStaff')}
    />
  );
}
