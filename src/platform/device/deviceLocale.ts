import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../Locale';

/** Reads the settings on every call, because Android can change them without restarting the app. */
export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock ?? true };
}
