import type { Locale } from '../../src/platform/Locale';

export function getBrowserLocale(): Locale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag: locale,
    regionCode: new Intl.Locale(locale).region ?? null,
    uses24HourClock: !hour12,
  };
}
