import '@/locales/plural-rules';

import { english } from '@/locales/en/english';
import { getLocales } from 'expo-localization';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** The user's own kind of English, for dates and numbers. */
export const LOCALE =
  getLocales().find(({ languageTag }) => /^en(-[A-Z]{2})?$/.test(languageTag))
    ?.languageTag ?? 'en-GB';

void addPlugin(initReactI18next).init({
  lng: LOCALE,
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React shows every string as text already.
  interpolation: { escapeValue: false }
});
