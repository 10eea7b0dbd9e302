import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { devicePermissions } from './devicePermissions';
import { deviceTranscriber } from './deviceTranscriber';

const mockLocale = { languageTag: 'en-GB' };
const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-audio', () => ({}));
jest.mock('./deviceLocale', () => ({ getDeviceLocale: () => mockLocale }));
jest.mock('./devicePermissions', () => ({ devicePermissions: { getStatus: jest.fn() } }));
jest.mock('expo-speech-recognition', () => ({
  AudioEncodingAndroid: { ENCODING_PCM_16BIT: 2 },
  ExpoSpeechRecognitionModule: {
    addListener(name: string, listener: (event: unknown) => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
  },
}));

type RecognizerEvent = [name: string, payload?: unknown];

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);
const isAndroid = Platform.OS === 'android';
const END: RecognizerEvent = ['end'];
const createResult = (transcript: string, isFinal = true): RecognizerEvent => [
  'result',
  { isFinal, results: [{ transcript }] },
];
const createError = (error: string): RecognizerEvent => ['error', { error, message: '' }];

/** Resolves to the result or the error, after every timeout has passed. */
async function transcribeWithEvents(...events: RecognizerEvent[]): Promise<unknown> {
  recognizer.start.mockImplementation(() =>
    events.forEach(([name, payload]) => mockListeners.get(name)?.(payload)),
  );
  const outcome = deviceTranscriber
    .transcribe('file:///a.m4a', { durationSec: 5, contextualStrings: ['Plant room'] })
    .catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

function setApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setApiLevel(34);
  mockLocale.languageTag = 'en-GB';
  jest.mocked(devicePermissions).getStatus.mockResolvedValue('granted');
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-GB'], installedLocales: ['en-GB'] });
});

afterEach(() => {
  jest.useRealTimers();
});

test('it requires on-device recognition in the device locale, and declares the recorder’s format', async () => {
  await transcribeWithEvents(END);

  expect(recognizer.start.mock.lastCall?.[0]).toMatchObject({
    lang: 'en-GB',
    requiresOnDeviceRecognition: true,
    contextualStrings: ['Plant room'],
    audioSource: { uri: 'file:///a.m4a', sampleRate: 16_000, audioChannels: 1 },
  });
});

test('without on-device support the audio never reaches the recognizer', async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  expect(await transcribeWithEvents(END)).toMatchObject({ code: 'unavailable' });
  expect(recognizer.start.mock.calls).toEqual([]);
});

test('only Android uses another region of the language', async () => {
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: ['en-US'] });

  expect(await deviceTranscriber.getAvailability()).toBe(isAndroid ? 'available' : 'unsupportedLanguage');
});

test.each([
  ['en-GB-u-fw-mon-mu-celsius', 'en-GB'],
  ['zh-Hans-CN', 'zh-CN'],
])('the device tag %s uses the recognizer for %s', async (deviceTag, expectedTag) => {
  const locales = ['en-AU', 'en-GB', 'zh-TW', 'zh-CN'];
  recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales });
  mockLocale.languageTag = deviceTag;

  await transcribeWithEvents(END);

  expect(recognizer.start.mock.lastCall?.[0]).toMatchObject({ lang: expectedTag });
});

test('Android 12 cannot transcribe a file', async () => {
  setApiLevel(32);

  expect(await deviceTranscriber.getAvailability()).toBe(isAndroid ? 'unsupportedDevice' : 'available');
});

test('a missing model is reported, and downloaded for the device locale', async () => {
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-US', 'en-GB'], installedLocales: [] });

  await deviceTranscriber.requestModelDownload();

  expect(await deviceTranscriber.getAvailability()).toBe('modelMissing');
  expect(recognizer.androidTriggerOfflineModelDownload.mock.calls).toEqual([[{ locale: 'en-GB' }]]);
});

test('a missing permission is reported', async () => {
  jest.mocked(devicePermissions).getStatus.mockResolvedValue('askable');

  expect(await deviceTranscriber.getAvailability()).toBe('permissionNeeded');
});

test('final results are joined until the end', async () => {
  const events = [
    createResult('Roof', false),
    createResult('Roof leaks.'),
    createResult(' Call the roofer.'),
    END,
  ];

  expect(await transcribeWithEvents(...events)).toEqual({ text: 'Roof leaks. Call the roofer.' });
  expect(mockListeners.size).toBe(0);
});

test.each(['no-speech', 'speech-timeout'])('%s ends with the text so far', async (code) => {
  expect(await transcribeWithEvents(createResult('Roof', false), createError(code), END)).toEqual({
    text: 'Roof',
  });
});

test.each(['not-allowed', 'service-not-allowed', 'language-not-supported'])(
  '%s is unavailable, even with no end event',
  async (code) => {
    expect(await transcribeWithEvents(createError(code))).toMatchObject({ code: 'unavailable' });
  },
);

test('a recognizer that never answers is aborted', async () => {
  expect(await transcribeWithEvents()).toEqual(new Error('Speech recognition did not end within 40000 ms'));
  expect(recognizer.abort.mock.calls).toHaveLength(1);
});
