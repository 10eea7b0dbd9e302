import { startActivityAsync } from 'expo-intent-launcher';
import * as library from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.mocked(library);
const CONTENT = { id: 'id', title: 'Title', body: 'Body' };
const REQUEST = { identifier: 'id', content: { title: 'Title', body: 'Body' } };

beforeEach(() => jest.clearAllMocks());

test('a notification shows while the app is open', async () => {
  createDeviceNotifications();

  const [handler] = mocks.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('a reminder is scheduled under its ID, on the channel that Android needs', async () => {
  const time = Date.now() + 60_000;

  await createDeviceNotifications().scheduleNotification({ ...CONTENT, trigger: { type: 'date', time } });

  expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: time, channelId: 'reminders' },
  });
  expect(mocks.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a time that has just passed is moved ahead, since iOS would throw', async () => {
  const now = Date.now();

  await createDeviceNotifications().scheduleNotification({
    ...CONTENT,
    trigger: { type: 'date', time: now - 1 },
  });

  expect(mocks.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBeGreaterThan(now + 1000);
});

test('the daily notification has a repeating trigger', async () => {
  const trigger = { type: 'daily', hour: 17, minute: 30 } as const;

  await createDeviceNotifications().scheduleNotification({ ...CONTENT, trigger });

  expect(mocks.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    ...trigger,
    channelId: 'reminders',
  });
});

test('scheduled and delivered notifications are listed with their text', async () => {
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  mocks.getPresentedNotificationsAsync.mockResolvedValue([{ request: REQUEST }]);
  const notifications = createDeviceNotifications();

  expect([await notifications.getScheduled(), await notifications.getDelivered()]).toEqual([
    [CONTENT],
    [CONTENT],
  ]);
});

test('taking a tap clears it', () => {
  mocks.getLastNotificationResponse.mockReturnValue({ notification: { request: REQUEST } });

  expect(createDeviceNotifications().takeTappedId()).toBe('id');
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap listener is called until it is removed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  mocks.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const unsubscribe = createDeviceNotifications().subscribeToTaps(listener);
  mocks.addNotificationResponseReceivedListener.mock.lastCall[0]();
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('only Android 12 and later have the exact alarm settings', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  expect(createDeviceNotifications().openExactAlarmSettings).toBeNull();

  version.mockReturnValue(31);
  await createDeviceNotifications().openExactAlarmSettings?.();

  const androidCall = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:com.example.app' }];
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(Platform.OS === 'android' ? [androidCall] : []);
});
