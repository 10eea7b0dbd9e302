import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationContent, Notifications, NotificationTrigger } from '../Notifications';
import { createNotificationChannel, NOTIFICATION_CHANNEL_ID as channelId } from './notificationChannel';

/** iOS truncates a date to whole seconds, and throws unless the result is in the future. */
const MIN_LEAD_TIME_MS = 2000;

const ANDROID_12_API_LEVEL = 31;

function toContent({ identifier, content }: NotificationRequest): NotificationContent {
  return { id: identifier, title: content.title ?? '', body: content.body ?? '' };
}

function toTriggerInput(trigger: NotificationTrigger): NotificationTriggerInput {
  if (trigger.type === 'daily') {
    return {
      type: SchedulableTriggerInputTypes.DAILY,
      hour: trigger.hour,
      minute: trigger.minute,
      channelId,
    };
  }
  const date = Math.max(trigger.time, Date.now() + MIN_LEAD_TIME_MS);
  return { type: SchedulableTriggerInputTypes.DATE, date, channelId };
}

/** The `package:` URI opens this app's own switch instead of the list of all apps. */
async function openExactAlarmSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package;
  if (packageName === undefined) throw new Error('The app config has no android.package');
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${packageName}` });
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getScheduled: async () => (await getAllScheduledNotificationsAsync()).map(toContent),
    getDelivered: async () =>
      (await getPresentedNotificationsAsync()).map(({ request }) => toContent(request)),
    async scheduleNotification({ id, title, body, trigger }) {
      await createNotificationChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: toTriggerInput(trigger),
      });
    },
    cancelScheduled: cancelScheduledNotificationAsync,
    dismissDelivered: dismissNotificationAsync,
    takeTappedId() {
      const response = getLastNotificationResponse();
      if (response === null) return null;
      clearLastNotificationResponse();
      return response.notification.request.identifier;
    },
    subscribeToTaps(listener) {
      // Both native modules store the response before they emit this event.
      const subscription = addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL ? openExactAlarmSettings : null,
  };
}
