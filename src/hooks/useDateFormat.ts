import { useMemo } from 'react';

import {
  formatRelativeDateTime,
  formatRelativeDay,
  formatShortDate,
  formatTime,
} from '../domain/formatDates';
import { useServiceContext } from './useServiceContext';

export interface DateFormat {
  formatTime: (time: number) => string;
  formatShortDate: (time: number) => string;
  formatRelativeDay: (time: number) => string;
  formatRelativeDateTime: (time: number) => string;
}

/** The functions of `domain/formatDates`, bound to the phone's locale and clock. */
export function useDateFormat(): DateFormat {
  const { clock, getLocale } = useServiceContext();
  return useMemo(() => {
    const locale = getLocale();
    return {
      formatTime: (time) => formatTime(time, locale),
      formatShortDate: (time) => formatShortDate(time, clock.getTime(), locale),
      formatRelativeDay: (time) => formatRelativeDay(time, clock.getTime(), locale),
      formatRelativeDateTime: (time) => formatRelativeDateTime(time, clock.getTime(), locale),
    };
  }, [clock, getLocale]);
}
