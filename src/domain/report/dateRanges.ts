import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { formatLongDate, type DateLocale } from '../formatDates';
import type { DateRange } from './reportRequest';

/** Returns the range that covers both local days in full. */
export function createDateRange(firstDay: number | Date, lastDay: number | Date): DateRange {
  return { startsAt: startOfDay(firstDay).getTime(), endsAt: endOfDay(lastDay).getTime() };
}

/** Moves one end to `day`. The other end follows when it would otherwise be on the wrong side. */
export function moveRangeEnd({ startsAt, endsAt }: DateRange, end: keyof DateRange, day: number): DateRange {
  return end === 'startsAt'
    ? createDateRange(day, Math.max(day, endsAt))
    : createDateRange(Math.min(startsAt, day), day);
}

export function createLastDaysRange(dayCount: number, now: number): DateRange {
  return createDateRange(subDays(now, dayCount - 1), now);
}

export function getDateRangePresets(now: number): { label: string; range: DateRange }[] {
  const lastMonth = subMonths(now, 1);
  return [
    { label: 'Today', range: createLastDaysRange(1, now) },
    { label: 'Last 7 days', range: createLastDaysRange(7, now) },
    { label: 'Last 30 days', range: createLastDaysRange(30, now) },
    { label: 'This month', range: createDateRange(startOfMonth(now), now) },
    { label: 'Last month', range: createDateRange(startOfMonth(lastMonth), endOfMonth(lastMonth)) },
    { label: 'This year', range: createDateRange(startOfYear(now), now) },
  ];
}

export function formatDateRange({ startsAt, endsAt }: DateRange, locale: DateLocale): string {
  const start = formatLongDate(startsAt, locale);
  return isSameDay(startsAt, endsAt) ? start : `${start} to ${formatLongDate(endsAt, locale)}`;
}
