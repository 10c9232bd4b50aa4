import { languages, type Language } from '@dilasa/core/people';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';

export const themes = ['system', 'light', 'dark'] as const;
export type Theme = (typeof themes)[number];

export const preferencesSchema = z.object({ theme: z.enum(themes), language: z.enum(languages) });

function phoneLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    languages.find((language) => language === languageCode),
  );
  return spoken.find(Boolean) ?? 'en';
}

/** Choices that belong to this phone and outlast a sign-out. */
export const usePreferences = create<z.infer<typeof preferencesSchema>>(() => ({
  theme: 'system',
  language: phoneLanguage(),
}));

export const setTheme = (theme: Theme) => usePreferences.setState({ theme });

export const setLanguage = (language: Language) => usePreferences.setState({ language });
