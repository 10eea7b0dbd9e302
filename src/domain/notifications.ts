/** A notification's ID says what it is for, so a tap and a reconciliation need nothing else. */
import { format } from 'date-fns/format';

import { getFindingTitle, type FindingSummary } from './findingSummary';

interface NotificationText {
  title: string;
  body: string;
}

export type NotificationTarget = { type: 'dailyReview' } | { type: 'reminder'; findingId: string };

const DAILY_REVIEW_PREFIX = 'daily-review:';
const REMINDER_ID_PATTERN = /^reminder:\d+:(.+)$/;

export const DAILY_REVIEW_TEXT: NotificationText = {
  title: 'Daily review',
  body: 'Check today’s findings and anything overdue.',
};

export function getDailyReviewId(dailyReviewTime: string): string {
  return `${DAILY_REVIEW_PREFIX}${dailyReviewTime}`;
}

export function getReminderId(findingId: string, reminderAt: number): string {
  return `reminder:${reminderAt}:${findingId}`;
}

/** Returns null for a notification that this app did not schedule. */
export function parseNotificationId(id: string): NotificationTarget | null {
  if (id.startsWith(DAILY_REVIEW_PREFIX)) return { type: 'dailyReview' };
  const findingId = REMINDER_ID_PATTERN.exec(id)?.[1];
  return findingId === undefined ? null : { type: 'reminder', findingId };
}

/** The lock screen and the notification centre are outside App Lock, so with it on nothing is named. */
export function getReminderText(finding: FindingSummary, isAppLockOn: boolean): NotificationText {
  if (isAppLockOn) return { title: 'Reminder', body: 'Open Snagwren to see the finding.' };
  return {
    title: 'Reminder',
    body: `#${finding.sequenceNumber} ${getFindingTitle(finding)} · ${finding.visitName}`,
  };
}

/** Parses `Settings.dailyReviewTime`. */
export function parseTimeOfDay(timeOfDay: string): { hour: number; minute: number } {
  return { hour: Number(timeOfDay.slice(0, 2)), minute: Number(timeOfDay.slice(3)) };
}

export function formatTimeOfDay(time: number): string {
  return format(time, 'HH:mm');
}
