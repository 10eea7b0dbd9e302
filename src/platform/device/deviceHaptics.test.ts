import { notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(),
}));

test('plays success as a notification', () => {
  createDeviceHaptics(jest.fn()).playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('logs a failure', async () => {
  const error = new Error('No vibrator');
  selectionAsync.mockRejectedValue(error);

  const loggedError = await new Promise((resolve) => createDeviceHaptics(resolve).playFeedback('selection'));

  expect(loggedError).toBe(error);
});
