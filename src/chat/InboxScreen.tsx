import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ListPane } from '@/navigation/ListPane';
import { useDetail } from '@/navigation/use-detail';
import { EmptyState, ListAvatar } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { useInbox, useUnreadThreadCount } from './queries';
import { ThreadCard } from './ThreadCard';

function useUnreadSummary() {
  const { t } = useTranslation();
  const count = useUnreadThreadCount();
  if (count === undefined) return undefined;
  return count > 0 ? t('chat.inbox.unreadThreads', { count }) : t('chat.inbox.allRead');
}

export function InboxScreen() {
  const { t } = useTranslation();
  const detail = useDetail('/messages');
  return (
    <ListPane eyebrow={useUnreadSummary()} title={t('chat.messages')}>
      <PagedList
        query={useInbox()}
        keyOf={({ id }) => id}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            title={thread.patientName}
            leading={<ListAvatar name={thread.patientName} />}
            selected={detail.isOpen(thread.id)}
            onPress={() => detail.open(thread.id)}
          />
        )}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.empty.title')}
            message={t('chat.inbox.empty')}
            action={{
              label: t('patients.pick.title'),
              onPress: () => router.navigate('/patients'),
            }}
          />
        }
      />
    </ListPane>
  );
}
