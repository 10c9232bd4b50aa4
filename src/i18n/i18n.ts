import type { Language } from '@dilasa/core/people';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** English comes with the app, so that there are words even when a download fails. */
const dictionaries: Record<Language, () => Promise<typeof english>> = {
  en: async () => english,
  hi: () => import('./hi'),
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...english } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export async function loadLanguage(language: Language) {
  i18n.addResourceBundle(language, 'translation', { ...(await dictionaries[language]()) });
}
