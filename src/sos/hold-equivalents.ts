import type { ViewProps } from 'react-native';
import type { Hold } from './use-hold';

/** A screen reader's double tap is deliberate enough to need no hold. */
export const holdEquivalents = ({ complete }: Hold): ViewProps => ({
  accessible: true,
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: complete,
});
