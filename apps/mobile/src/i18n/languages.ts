import { en } from './en';
import { tr } from './tr';

/** Each is named in its own words, so that its speakers can find it from any other. */
export const languages = [
  { code: 'en', name: 'English', catalogue: en },
  { code: 'tr', name: 'Türkçe', catalogue: tr },
];

interface Locale {
  languageCode: string | null;
  languageTag: string;
}

const hasCatalogue = (language?: string | null) => languages.some(({ code }) => code === language);

/** The person's choice, or else the first of the device's languages that has a catalogue. */
export function languageFor(locales: readonly [Locale, ...Locale[]], choice?: string) {
  const language = [choice, ...locales.map(({ languageCode }) => languageCode)].find(hasCatalogue);
  if (!language) return { language: 'en', languageTag: locales[0].languageTag };
  const regional = locales.find(({ languageCode }) => languageCode === language);
  return { language, languageTag: regional?.languageTag ?? language };
}
