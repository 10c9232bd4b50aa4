import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/preferences/store';
import { palettes, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

/** The colours in force here, for what classes cannot reach: SVG, icons and spinners. */
export const useColors = () => palettes[use(SchemeContext)];

/** Light or dark, as the user chose it or left it to the phone. */
export function usePreferredScheme() {
  const theme = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? system : theme;
}
