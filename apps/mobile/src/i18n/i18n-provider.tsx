import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './create-i18n';
import { FormatContext } from './format';
import { createFormatters } from './formatters';
import { languageFor } from './languages';

export function I18nProvider({ choice, children }: PropsWithChildren<{ choice: string }>) {
  const locales = useLocales();
  const { language, languageTag } = languageFor(locales, choice);
  const i18n = useMemo(() => createI18n(language), [language]);
  const [{ measurementSystem }] = locales;
  const [{ uses24hourClock: uses24HourClock }] = useCalendars();
  const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  // Intl formatters are slow to build, so all rows of all lists share one set.
  const format = useMemo(
    () => createFormatters(i18n.t, { languageTag, usesMiles, uses24HourClock }),
    [i18n, languageTag, usesMiles, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
