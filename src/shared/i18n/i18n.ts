// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { changeLanguage, use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setDateLanguage } from '../utils/time';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ar';

/** The first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'ar') ?? 'en';
}

export async function applyLanguage(language: Language): Promise<void> {
  setDateLanguage(language);
  await changeLanguage(language);
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, ar: { translation: ar } },
  // React renders values as text.
  interpolation: { escapeValue: false },
});
