import type { Message } from '@dilasa/core/chat';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useToday } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { QueryView, Screen, ShowMore } from '@/ui';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageRow } from './MessageRow';
import { useMessages } from './queries';
import { UnsentMessages } from './UnsentMessages';
import { useMarkRead } from './use-mark-read';

/** A new message scrolls into view only within this many points of the end of the thread. */
const AUTOSCROLL_THRESHOLD = 120;

interface ThreadViewProps {
  threadId: string;
  header: ReactNode;
  wide?: boolean;
}

/** A full-screen thread: `header`, the paged history, and the composer above the keyboard. */
export function ThreadView({ threadId, header, wide }: ThreadViewProps) {
  const { t } = useTranslation();
  const today = useToday();
  const listRef = useRef<FlatList<Message>>(null);
  const query = useMessages(threadId);
  const messages = itemsOf(query.data);
  useMarkRead(threadId, messages[0]?.position);

  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });
  const fetchOlder = () => void query.fetchNextPage({ cancelRefetch: false });

  return (
    <Screen
      wide={wide}
      scroll={false}
      header={header}
      footer={<Composer threadId={threadId} onSend={scrollToNewest} />}
    >
      {/* Inverted, so that the newest message stays in view when the keyboard shrinks the list. */}
      <FlatList
        inverted
        ref={listRef}
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageRow message={item} previous={messages[index + 1]} today={today} />
        )}
        ListHeaderComponent={<UnsentMessages threadId={threadId} sentMessages={messages} />}
        ListFooterComponent={query.hasNextPage ? <ShowMore query={query} /> : null}
        ListEmptyComponent={
          <View className="grow">
            <QueryView query={query}>{() => <EmptyThread />}</QueryView>
          </View>
        }
        onEndReached={query.hasNextPage && !query.isError ? fetchOlder : undefined}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        keyboardShouldPersistTaps="handled"
        className="-mx-gutter"
        contentContainerClassName="grow px-gutter"
      />
    </Screen>
  );
}
