import { languageSchema, LIMITS, type Language } from '@scanner/core/model';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences, type Preferences } from '../stores/preferences';
import { en } from './locales/en';
import { vi } from './locales/vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const systemLanguage = languageSchema.catch('en').parse(getLocales()[0].languageCode);

const chosenLanguage = ({ language }: Preferences): Language => (language === 'system' ? systemLanguage : language);

void i18next.use(initReactI18next).init({
  resources: { en, vi },
  lng: chosenLanguage(usePreferences.getState()),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React shows strings as text, so nothing needs escaping. Any message may quote a limit, as `{{limits.profiles}}`.
  interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
});

usePreferences.subscribe((preferences) => void i18next.changeLanguage(chosenLanguage(preferences)));

/** Every text asks for this, and `useTranslation` would cost each of them a copy of the i18next instance. */
export const useLanguage = (): Language => usePreferences(chosenLanguage);
