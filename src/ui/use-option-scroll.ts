import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Keeps the preceding option partly visible, which shows that the row scrolls. */
const LEADING_INSET = 120;

/**
 * Scrolls a horizontal `ScrollView` to an option that a link preselected. Pass `scrollToOption`
 * as that option's `onLayout`.
 */
export function useOptionScroll() {
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToOption({ nativeEvent }: LayoutChangeEvent) {
    const x = Math.max(0, nativeEvent.layout.x - LEADING_INSET);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return { scrollViewRef, scrollToOption };
}
