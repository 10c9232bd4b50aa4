import type { NativeSyntheticEvent } from 'react-native';
import type { Hold } from './use-hold';

/** A screen reader's double tap and a keyboard's Enter are deliberate enough to need no hold. */
export const holdEquivalents = ({ complete }: Hold) => ({
  accessible: true,
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: complete,
  onClick({ nativeEvent }: NativeSyntheticEvent<object>) {
    if (!('pointerType' in nativeEvent)) complete();
  },
});
