import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { QueryView, Screen, ShowMore } from '@/ui';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import type { MessageListHandle } from './message-list-props';
import { MessageList } from './MessageList';
import { MessageRow } from './MessageRow';
import { useMessages } from './queries';
import { UnsentMessages } from './UnsentMessages';
import { useMarkRead } from './use-mark-read';

interface ThreadViewProps {
  threadId: string;
  header: ReactNode;
  wide?: boolean;
}

/** A full-screen thread: `header`, the paged history, and the composer above the keyboard. */
export function ThreadView({ threadId, header, wide }: ThreadViewProps) {
  const today = useToday();
  const listRef = useRef<MessageListHandle>(null);
  const query = useMessages(threadId);
  const messages = itemsOf(query.data);
  useMarkRead(threadId, messages[0]?.position);

  const scrollToNewest = () => listRef.current?.scrollToNewest();
  const fetchOlder = () => void query.fetchNextPage({ cancelRefetch: false });

  return (
    <Screen
      wide={wide}
      scroll={false}
      header={header}
      footer={<Composer threadId={threadId} onSend={scrollToNewest} />}
    >
      <MessageList
        ref={listRef}
        messages={messages}
        renderMessage={(message, index) => (
          <MessageRow
            key={message.id}
            message={message}
            previous={messages[index + 1]}
            today={today}
          />
        )}
        header={query.hasNextPage ? <ShowMore query={query} /> : null}
        footer={<UnsentMessages threadId={threadId} sentMessages={messages} />}
        emptyState={
          <View className="grow">
            <QueryView query={query}>{() => <EmptyThread threadId={threadId} />}</QueryView>
          </View>
        }
        onOldestReached={query.hasNextPage && !query.isError ? fetchOlder : undefined}
      />
    </Screen>
  );
}
