import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './theme/tokens';

/** The height that a floating tab bar covers at the foot of the screens under it. */
export const TabBarClearance = createContext(0);

/** The space to leave under the last thing on a screen, clear of the home bar and the tab bar. */
export const useBottomSpace = () =>
  useSafeAreaInsets().bottom + use(TabBarClearance) + layout.gutter;

export const columnClass = (wide: boolean) =>
  `w-full self-center px-gutter ${wide ? 'max-w-desk' : 'max-w-column'}`;
