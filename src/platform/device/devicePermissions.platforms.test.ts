import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { devicePermissions } from './devicePermissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { requestSpeechRecognizerPermissionsAsync: jest.fn() },
}));

const GRANTED = { status: 'granted', canAskAgain: true };

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', false, 'granted'],
  ['undetermined', true, 'askable'],
  ['denied', true, 'askable'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await devicePermissions.getStatus('camera')).toBe(expectedStatus);
});

test('notifications that are switched off are not granted', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: false });

  expect(await devicePermissions.getStatus('notifications')).toBe('denied');
});

test('speech asks for the recognizer on iOS and for the microphone on Android', async () => {
  const expectedRequest = Platform.select({
    ios: ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync,
    android: requestRecordingPermissionsAsync,
  });
  expectedRequest.mockResolvedValue(GRANTED);

  expect(await devicePermissions.requestPermission('speech')).toBe('granted');
});

test('only Android creates the channel, and does so before the notification prompt', async () => {
  const calls = [];
  setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return GRANTED;
  });

  await devicePermissions.requestPermission('notifications');

  expect(calls).toEqual(Platform.select({ ios: ['prompt'], android: ['channel', 'prompt'] }));
});
