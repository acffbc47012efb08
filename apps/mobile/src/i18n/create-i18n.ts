import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

/** Speaks the first of the person's languages that has a catalogue. */
export function createI18n(preferredLanguages: readonly string[]) {
  const i18n = createInstance().use(initReactI18next);
  void i18n.init({
    resources,
    lng: preferredLanguages.find((language) => language in resources) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
