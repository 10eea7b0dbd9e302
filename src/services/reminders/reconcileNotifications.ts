import type { Connection } from '../../db/Database';
import { getReminderFindings, getUpcomingReminderFindings } from '../../db/queries/reminders';
import { getSettings } from '../../db/queries/settings';
import type { FindingSummary } from '../../domain/findingSummary';
import {
  DAILY_REVIEW_TEXT,
  getDailyReviewId,
  getReminderId,
  getReminderText,
  parseNotificationId,
  parseTimeOfDay,
} from '../../domain/notifications';
import type { NotificationContent, NotificationRequest } from '../../platform/Notifications';
import type { ServiceContext } from '../ServiceContext';

/** iOS keeps 64 scheduled notifications. Later reminders are scheduled by later runs. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

interface NotificationPlan {
  isAppLockOn: boolean;
  /** What must be scheduled, nearest reminder first. */
  upcomingRequests: NotificationRequest[];
  /** Reminders that are due and still apply. Android may deliver one up to an hour late. */
  dueRequests: NotificationRequest[];
}

function isDue({ trigger }: NotificationRequest, now: number): boolean {
  return trigger.type === 'date' && trigger.time <= now;
}

async function getNotificationPlan(
  connection: Connection,
  now: number,
  existingIds: string[],
): Promise<NotificationPlan> {
  const { appLockOn, dailyReviewTime, isOnboarded } = await getSettings(connection);
  const createRequest = (finding: FindingSummary): NotificationRequest => {
    const time = finding.reminderAt ?? now;
    return {
      id: getReminderId(finding.id, time),
      ...getReminderText(finding, appLockOn),
      trigger: { type: 'date', time },
    };
  };
  const dailyRequest: NotificationRequest = {
    id: getDailyReviewId(dailyReviewTime),
    ...DAILY_REVIEW_TEXT,
    trigger: { type: 'daily', ...parseTimeOfDay(dailyReviewTime) },
  };

  const upcomingFindings = await getUpcomingReminderFindings(connection, now, MAX_SCHEDULED_REMINDER_COUNT);
  const upcomingRequests = [...upcomingFindings.map(createRequest), ...(isOnboarded ? [dailyRequest] : [])];
  const otherFindingIds = existingIds
    .filter((id) => !upcomingRequests.some((request) => request.id === id))
    .map(parseNotificationId)
    .flatMap((target) => (target?.type === 'reminder' ? [target.findingId] : []));
  const dueRequests = (await getReminderFindings(connection, otherFindingIds))
    .map(createRequest)
    .filter((request) => isDue(request, now));
  return { isAppLockOn: appLockOn, upcomingRequests, dueRequests };
}

function hasSameContent(first: NotificationContent, second: NotificationContent): boolean {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}

/** Outdated text is harmless, unless App Lock is on: it may then be a finding's text. */
function isObsolete(notification: NotificationContent, plan: NotificationPlan): boolean {
  const request = [...plan.upcomingRequests, ...plan.dueRequests].find(({ id }) => id === notification.id);
  return request === undefined || (plan.isAppLockOn && !hasSameContent(request, notification));
}

/**
 * Makes the scheduled and the delivered notifications match the database. `reschedulesAll` also renews those
 * that look right, since the system does not report an alarm that it has dropped or shifted.
 */
export async function reconcileNotifications(
  context: ServiceContext,
  { reschedulesAll = false } = {},
): Promise<void> {
  const { notifications, permissions, clock } = context;
  // In this order, a notification that fires between the two calls is in at least one result.
  const scheduled = await notifications.getScheduled();
  const delivered = await notifications.getDelivered();
  const existingIds = [...scheduled, ...delivered].map(({ id }) => id);
  const plan = await context.database.read((connection) =>
    getNotificationPlan(connection, clock.getTime(), existingIds),
  );

  // Removal comes first, so that a failure to schedule never leaves a finding's text exposed.
  for (const notification of scheduled) {
    if (isObsolete(notification, plan)) await notifications.cancelScheduled(notification.id);
  }
  for (const notification of delivered) {
    const isOwn = parseNotificationId(notification.id) !== null;
    if (isOwn && isObsolete(notification, plan)) await notifications.dismissDelivered(notification.id);
  }

  if ((await permissions.getStatus('notifications')) !== 'granted') return;
  for (const request of plan.upcomingRequests) {
    const isScheduled = scheduled.some((notification) => hasSameContent(notification, request));
    // A scheduled reminder that came due during this run has fired, and must not fire twice.
    if (isScheduled && (!reschedulesAll || isDue(request, clock.getTime()))) continue;
    await notifications.scheduleNotification(request);
  }

  if (!reschedulesAll) return;
  // A force stop on Android drops the alarm and keeps the request, so a missed reminder is still listed as
  // scheduled. Scheduling it again fires it now, and replaces an alarm that is merely late.
  for (const request of plan.dueRequests) {
    const hasSameId = ({ id }: NotificationContent): boolean => id === request.id;
    if (scheduled.some(hasSameId) && !delivered.some(hasSameId))
      await notifications.scheduleNotification(request);
  }
}
