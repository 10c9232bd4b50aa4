import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { MessageListProps } from './message-list-props';

/**
 * An inverted `FlatList` reverses the DOM order, which screen readers and text selection follow.
 * Here the order is chronological, and `column-reverse` puts the scroll origin at the bottom.
 */
export function MessageList({ ref, ...props }: MessageListProps) {
  const { messages, renderMessage, header, footer, emptyState, onOldestReached } = props;
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollToNewest: () => scrollViewRef.current?.scrollTo({ y: 0, animated: false }),
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // `contentOffset.y` is 0 at the bottom and negative above it.
    const distanceToTop = contentSize.height - layoutMeasurement.height + contentOffset.y;
    if (distanceToTop < layoutMeasurement.height) onOldestReached?.();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label={t('chat.messages')}
      tabIndex={0}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter flex-col-reverse"
      contentContainerClassName="grow justify-end px-gutter"
    >
      {header}
      {messages.length > 0 ? messages.map(renderMessage).reverse() : emptyState}
      {footer}
    </ScrollView>
  );
}
