// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void addPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  interpolation: { escapeValue: false },
});
