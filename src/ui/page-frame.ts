import { createContext, use } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { layout } from './theme/tokens';

/** The height that a floating tab bar covers at the foot of the screens under it. */
export const TabBarClearance = createContext(0);

const useKeyboardShown = create<boolean>((set) => {
  Keyboard.addListener('keyboardDidShow', () => set(true));
  Keyboard.addListener('keyboardDidHide', () => set(false));
  return false;
});

/** The space to leave under the last thing on a screen, clear of the home bar and the tab bar. */
export function useBottomSpace() {
  const bars = useSafeAreaInsets().bottom + use(TabBarClearance);
  return (useKeyboardShown() ? 0 : bars) + layout.gutter;
}

export const columnClass = (wide: boolean) =>
  `w-full self-center px-gutter ${wide ? 'max-w-desk' : 'max-w-column'}`;
