import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { PreloadedContext } from './preloaded-context';

/** Has VoiceOver read `message` when it changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined) {
  const isPreloaded = use(PreloadedContext);
  useEffect(() => {
    if (message && !isPreloaded && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, isPreloaded]);
}
