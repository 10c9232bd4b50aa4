import { languages, type Language } from '@dilasa/core/people';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getDeviceLanguages } from '@/platform/device-languages';
import { onDevice } from '@/platform/on-device';

export const themes = ['system', 'light', 'dark'] as const;
export type Theme = (typeof themes)[number];

const preferencesSchema = z.object({
  theme: z.enum(themes),
  language: z.enum(languages),
  /** The language was chosen here and is still to be saved to the profile. */
  isLanguageUnsaved: z.boolean(),
});
type Preferences = z.infer<typeof preferencesSchema>;

function defaults(): Preferences {
  const spoken = getDeviceLanguages().map((languageCode) =>
    languages.find((language) => language === languageCode),
  );
  const language = spoken.find(Boolean) ?? 'en';
  // Phones come in English, so only another language tells of a choice.
  return { theme: 'system', language, isLanguageUnsaved: language !== 'en' };
}

/** Choices that belong to this phone and outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(defaults, onDevice<Preferences>('preferences', preferencesSchema)),
);

export function setTheme(theme: Theme) {
  usePreferences.setState({ theme });
}

export function setLanguage(language: Language) {
  usePreferences.setState({ language, isLanguageUnsaved: true });
}
