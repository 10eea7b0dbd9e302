import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAppLock } from './deviceAppLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

test.each([
  [0, false],
  [1, true],
  [3, true],
])('security level %i means hasPasscode %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceAppLock.hasPasscode()).toBe(expected);
});

test('the prompt keeps the passcode as fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAppLock.authenticateUser('Unlock')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});

test('a cancelled prompt is a failure', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceAppLock.authenticateUser('Unlock')).toBe(false);
});

test('protection uses the blur on iOS and the secure flag on Android', async () => {
  await deviceAppLock.setAppSwitcherProtection(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('protection is removed with the matching call', async () => {
  await deviceAppLock.setAppSwitcherProtection(false);

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
