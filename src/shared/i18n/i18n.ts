// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React renders values as text.
  interpolation: { escapeValue: false },
});
