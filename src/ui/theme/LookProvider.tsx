import '../../../global.css';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { useLanguage } from '@/i18n/format';
import { ToastHost } from '../ToastHost';
import { useFontsReady } from './fonts';
import { paintWindow } from './paint-window';
import { usePreferredScheme } from './scheme';
import { ThemeScope } from './ThemeScope';
import { palettes } from './tokens';

/** Gives everything under it the app's colours, fonts and toasts. */
export function LookProvider({ children }: PropsWithChildren) {
  const scheme = usePreferredScheme();
  const language = useLanguage();
  const fontsReady = useFontsReady();

  useLayoutEffect(() => paintWindow({ scheme, language }), [scheme, language]);

  const navigatorTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palettes[scheme].page },
    }),
    [scheme],
  );

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {fontsReady && <ThemeProvider value={navigatorTheme}>{children}</ThemeProvider>}
      <ToastHost />
    </ThemeScope>
  );
}
