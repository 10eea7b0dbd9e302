/** The rules of due dates, reminders and snoozing. Days are those of the phone's local calendar. */
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import { AppError } from './errors';
import { formatCount } from './formatQuantities';
import type { Finding } from './records';

const MORNING_HOUR = 8;

export interface TimeShortcut {
  label: string;
  time: number;
}

export function getDueTime(day: number): number {
  return endOfDay(day).getTime();
}

export function getReminderTime(time: number): number {
  return startOfMinute(time).getTime();
}

export function getSnoozeEndTime(now: number): number {
  return startOfDay(addDays(now, 1)).getTime();
}

export function getDueShortcuts(now: number): TimeShortcut[] {
  const getTime = (dayCount: number): number => getDueTime(addDays(now, dayCount).getTime());
  return [
    { label: 'Today', time: getTime(0) },
    { label: 'Tomorrow', time: getTime(1) },
    { label: 'Next week', time: getTime(7) },
  ];
}

/** The morning of `dueAt` is offered while it is in the future. */
export function getReminderShortcuts(now: number, dueAt: number | null): TimeShortcut[] {
  const getMorning = (day: number | Date): number => setHours(startOfDay(day), MORNING_HOUR).getTime();
  return [
    { label: 'In 1 hour', time: getReminderTime(addHours(now, 1).getTime()) },
    { label: 'Tomorrow', time: getMorning(addDays(now, 1)) },
    { label: 'Next week', time: getMorning(addDays(now, 7)) },
    ...(dueAt === null ? [] : [{ label: 'On the due date', time: getMorning(dueAt) }]),
  ].filter(({ time }) => time > now);
}

/** "2 days overdue". After a time-zone change `dueAt` can pass within its own local day. */
export function formatOverdue(dueAt: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, dueAt);
  return dayCount < 1 ? 'Overdue' : `${formatCount(dayCount, 'day')} overdue`;
}

/** Throws when an edit sets `dueAt` or `reminderAt` to a time that has passed. */
export function assertFutureTimes(
  { dueAt, reminderAt }: Partial<Pick<Finding, 'dueAt' | 'reminderAt'>>,
  now: number,
): void {
  if (typeof dueAt === 'number' && dueAt < now) {
    throw new AppError('timeInPast', `dueAt ${dueAt} is before now (${now})`, {
      userMessage: 'That day has passed. Choose today or a later day.',
    });
  }
  if (typeof reminderAt === 'number' && reminderAt <= now) {
    throw new AppError('timeInPast', `reminderAt ${reminderAt} is not after now (${now})`, {
      userMessage: 'That time has passed. Choose a later time.',
    });
  }
}
