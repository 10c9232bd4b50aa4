import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type PropsWithChildren, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from './IconButton';

/** With less overflow than this, the last label is legible and the button would only cover it. */
const MIN_OVERFLOW_WIDTH = 24;

interface ScrollableTabsProps extends PropsWithChildren {
  scrollViewRef: RefObject<ScrollView | null>;
}

/** A horizontal scroller for `Segmented`, with a button while tabs are hidden on the right. */
export function ScrollableTabs({ scrollViewRef, children }: ScrollableTabsProps) {
  const { t } = useTranslation();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const overflowWidth = contentWidth - viewportWidth - scrollOffset;

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        className="grow-0"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {overflowWidth > MIN_OVERFLOW_WIDTH && (
        <View className="absolute inset-y-0 right-0 justify-center border-l border-line bg-card">
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t('ui.moreTabs')}
            onPress={() => scrollViewRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </>
  );
}
