import type { Message } from '@dilasa/core/chat';
import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { MessageListProps } from './message-list-props';

/** A new message scrolls into view only within this many points of the end of the thread. */
const AUTOSCROLL_THRESHOLD = 120;

/** Inverted, so that the newest message stays in view when the keyboard shrinks the list. */
export function MessageList({ ref, ...props }: MessageListProps) {
  const { messages, renderMessage, header, footer, emptyState, onOldestReached } = props;
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Message>>(null);
  useImperativeHandle(ref, () => ({
    scrollToNewest: () => listRef.current?.scrollToOffset({ offset: 0 }),
  }));

  return (
    <FlatList
      inverted
      ref={listRef}
      role="log"
      aria-label={t('chat.messages')}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderMessage(item, index)}
      ListHeaderComponent={footer}
      ListFooterComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onOldestReached}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="grow px-gutter"
    />
  );
}
