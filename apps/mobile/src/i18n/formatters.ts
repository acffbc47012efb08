import type { TFunction } from 'i18next';

interface Conventions {
  languageTag: string;
  usesMiles: boolean;
  /** The phone's own clock setting. Without one, the locale decides. */
  uses24HourClock: boolean | null;
}

type Moment = string | number | Date;

const metresInMile = 1609.344;
const metresInFoot = 0.3048;

/** Hermes has NumberFormat and DateTimeFormat. Units and "ago" come from the catalogue. */
export function createFormatters(t: TFunction, conventions: Conventions) {
  const { languageTag, usesMiles, uses24HourClock } = conventions;
  const numbers = (options: Intl.NumberFormatOptions) => {
    const formatter = new Intl.NumberFormat(languageTag, options);
    return (value: number) => formatter.format(value);
  };
  const moments = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(languageTag, options);
    return (moment: Moment) => formatter.format(new Date(moment));
  };

  const number = numbers({ maximumFractionDigits: 1 });
  const share = numbers({ style: 'percent', maximumFractionDigits: 1 });
  const percent = (value: number) => share(value / 100);
  const hour12 =
    uses24HourClock === null
      ? new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12
      : !uses24HourClock;
  const clock: Intl.DateTimeFormatOptions = {
    hour: hour12 ? 'numeric' : '2-digit',
    minute: '2-digit',
    hourCycle: hour12 ? 'h12' : 'h23',
  };

  function distance(metres: number): string {
    const short = asPreciseAsAFix(usesMiles ? metres / metresInFoot : metres);
    if (short < 1000) {
      return t(usesMiles ? 'common.unit.feet' : 'common.unit.metres', { value: number(short) });
    }
    return usesMiles
      ? t('common.unit.miles', { value: number(metres / metresInMile) })
      : t('common.unit.kilometres', { value: number(metres / 1000) });
  }

  function duration(exactSeconds: number): string {
    const seconds = Math.round(exactSeconds);
    if (seconds < 60) return t('common.unit.seconds', { value: number(seconds) });
    const allMinutes = Math.round(seconds / 60);
    const hours = number(Math.floor(allMinutes / 60));
    const minutes = number(allMinutes % 60);
    if (allMinutes < 60) return t('common.unit.minutes', { value: minutes });
    if (allMinutes % 60 === 0) return t('common.unit.hours', { value: hours });
    return t('common.unit.hoursMinutes', { hours, minutes });
  }

  function ago(moment: Moment, nowMs: number): string {
    const minutes = Math.floor((nowMs - new Date(moment).getTime()) / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('common.ago.now');
    if (hours < 1) return t('common.ago.minutes', { value: number(minutes) });
    if (hours < 24) return t('common.ago.hours', { value: number(hours) });
    return t('common.ago.days', { count: Math.floor(hours / 24) });
  }

  return {
    number,
    /** Takes 0 to 100. */
    percent,
    /** "Battery 57%". */
    battery: (level: number | null) =>
      level === null
        ? t('common.batteryUnknown')
        : t('common.batteryLevel', { percent: percent(level) }),
    distance,
    /** An estimate, so two digits are all that it deserves. */
    range: (km: number) => distance(Number(km.toPrecision(2)) * 1000),
    speed: (kmh: number) =>
      usesMiles
        ? t('common.unit.mph', { value: number(Math.round((kmh * 1000) / metresInMile)) })
        : t('common.unit.kmh', { value: number(Math.round(kmh)) }),
    duration,
    ago,
    time: moments(clock),
    date: moments({ weekday: 'short', day: 'numeric', month: 'short' }),
    dateTime: moments({ day: 'numeric', month: 'short', ...clock }),
  };
}

function asPreciseAsAFix(length: number) {
  const step = length < 100 ? 1 : 10;
  return Math.round(length / step) * step;
}
