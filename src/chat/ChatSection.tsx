import type { Patient } from '@dilasa/core/patients';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { Button, QueryView, Section, useWide } from '@/ui';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageRow } from './MessageRow';
import { useMessages, useThread } from './queries';
import { UnsentMessages } from './UnsentMessages';
import { useMarkRead } from './use-mark-read';

const RECENT_MESSAGE_COUNT = 3;

/** The end of the thread on a patient's page. On a phone, writing opens the full-screen thread. */
export function ChatSection({ patient: { id } }: { patient: Patient }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const today = useToday();
  const query = useMessages(id);
  const messages = itemsOf(query.data);
  const recentMessages = messages.slice(0, RECENT_MESSAGE_COUNT).reverse();

  const { readUpTo = 0, unread = 0 } = useThread(id).data ?? {};
  const newestPosition = messages[0]?.position ?? 0;
  const hidesUnread = unread > 0 && newestPosition - readUpTo > RECENT_MESSAGE_COUNT;
  useMarkRead(id, hidesUnread ? readUpTo : newestPosition);

  const openThread = () => router.push(`/patients/${id}/chat`);
  const linkLabel = hidesUnread ? t('chat.seeUnread', { count: unread }) : t('chat.seeAll');

  return (
    <Section title={t('chat.recent')} link={{ label: linkLabel, onPress: openThread }}>
      <QueryView query={query}>
        {() => messages.length === 0 && <EmptyThread threadId={id} />}
      </QueryView>
      <View role="log" aria-label={t('chat.recent')}>
        {recentMessages.map((message, index) => (
          <MessageRow
            key={message.id}
            message={message}
            previous={recentMessages[index - 1]}
            today={today}
          />
        ))}
        <UnsentMessages threadId={id} sentMessages={messages} />
      </View>
      {isWide ? (
        <Composer threadId={id} />
      ) : (
        <Button icon={MessageCircle} label={t('chat.write')} onPress={openThread} />
      )}
    </Section>
  );
}
