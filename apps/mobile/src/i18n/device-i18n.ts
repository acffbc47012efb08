import { getLocales } from 'expo-localization';
import { createI18n } from './create-i18n';

export function createDeviceI18n() {
  return createI18n(getLocales().flatMap(({ languageCode }) => languageCode ?? []));
}
