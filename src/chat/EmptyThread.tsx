import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useUnsent } from '@/outbox/hooks';
import { useUser } from '@/session/store';
import { EmptyState } from '@/ui';
import { messageKind } from './message-kind';

export function EmptyThread({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  const hasUnsentMessage = useUnsent(messageKind).some(
    ({ payload }) => payload.threadId === threadId,
  );
  if (hasUnsentMessage) return null;

  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.empty.title')}
      message={t(isPatient ? 'chat.empty.forPatient' : 'chat.empty.forStaff')}
    />
  );
}
