import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createDeviceI18n } from './device-i18n';
import { FormatContext } from './format';
import { createFormatters } from './formatters';

export function I18nProvider({ children }: PropsWithChildren) {
  const [i18n] = useState(createDeviceI18n);
  const [{ languageTag, measurementSystem }] = useLocales();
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
