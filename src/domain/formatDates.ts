/** Every function formats an instant in the phone's time zone. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export interface DateLocale {
  regionCode: string | null;
  uses24HourClock: boolean;
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function isMonthFirst(locale: DateLocale): boolean {
  return MONTH_FIRST_REGIONS.includes(locale.regionCode ?? '');
}

/** "09:14" or "9:14 AM". */
export function formatTime(time: number, locale: DateLocale): string {
  return format(time, locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "8 Jan", with the year when it differs from that of `now`: "18 Dec 2026". */
export function formatShortDate(time: number, now: number, locale: DateLocale): string {
  if (isSameYear(time, now)) return format(time, isMonthFirst(locale) ? 'MMM d' : 'd MMM');
  return format(time, isMonthFirst(locale) ? 'MMM d, yyyy' : 'd MMM yyyy');
}

/** "11 January 2027". */
export function formatLongDate(time: number, locale: DateLocale): string {
  return format(time, isMonthFirst(locale) ? 'MMMM d, yyyy' : 'd MMMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow", or else the short date. */
export function formatRelativeDay(time: number, now: number, locale: DateLocale): string {
  return RELATIVE_DAY_NAMES.get(differenceInCalendarDays(time, now)) ?? formatShortDate(time, now, locale);
}

/** "Today, 08:52". */
export function formatRelativeDateTime(time: number, now: number, locale: DateLocale): string {
  return `${formatRelativeDay(time, now, locale)}, ${formatTime(time, locale)}`;
}
