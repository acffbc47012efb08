import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { en } from './en';
import { languages } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = Object.fromEntries(
  languages.map(({ code, catalogue }) => [code, { translation: catalogue }]),
);

export function createI18n(language: string) {
  const i18n = createInstance().use(initReactI18next);
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
