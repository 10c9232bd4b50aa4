import { languages, type Language } from '@dilasa/core/people';

/** Each language in its own script, so that it can be found from the other. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));
