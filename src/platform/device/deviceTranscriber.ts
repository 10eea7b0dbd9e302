import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import {
  createTranscriberUnavailableError,
  type Transcriber,
  type TranscriberAvailability,
} from '../Transcriber';
import { getDeviceLocale } from './deviceLocale';
import { devicePermissions } from './devicePermissions';
import { recognizeAudioFile } from './recognizeAudioFile';

/** Android 13 is the first version whose recognizer takes a file. */
const ANDROID_FILE_INPUT_API_LEVEL = 33;

interface RecognizerState {
  availability: TranscriberAvailability;
  languageTag: string;
}

/**
 * iOS uses only the device's own locale: `supportsOnDeviceRecognition` checks no other, and the library sends
 * audio to a server for a locale without on-device support. Android's recognizer is always on the device, so
 * another region of the same language can stand in.
 */
function findLocale(locales: string[], deviceTag: string): string | undefined {
  if (locales.includes(deviceTag)) return deviceTag;
  if (Platform.OS === 'ios') return undefined;
  return locales.find((locale) => locale.split('-')[0] === deviceTag.split('-')[0]);
}

/** Recognizers name a language and a region. The phone's tag can also hold a script or regional preferences. */
function removeExtraSubtags(languageTag: string): string {
  return languageTag.replace(/-u-.*/, '').replace(/-[A-Z][a-z]{3}(?=-)/, '');
}

async function hasPermissions(): Promise<boolean> {
  const statuses = await Promise.all([
    devicePermissions.getStatus('speech'),
    devicePermissions.getStatus('microphone'),
  ]);
  return statuses.every((status) => status === 'granted');
}

async function getRecognizerState(): Promise<RecognizerState> {
  const languageTag = removeExtraSubtags(getDeviceLocale().languageTag);
  const lacksFileInput = Platform.OS === 'android' && Platform.Version < ANDROID_FILE_INPUT_API_LEVEL;
  if (lacksFileInput || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
    return { availability: 'unsupportedDevice', languageTag };
  }
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const installedTag = findLocale(installedLocales, languageTag);
  if (installedTag !== undefined) {
    return {
      availability: (await hasPermissions()) ? 'available' : 'permissionNeeded',
      languageTag: installedTag,
    };
  }
  const downloadableTag = findLocale(locales, languageTag);
  return downloadableTag === undefined
    ? { availability: 'unsupportedLanguage', languageTag }
    : { availability: 'modelMissing', languageTag: downloadableTag };
}

export const deviceTranscriber: Transcriber = {
  getAvailability: async () => (await getRecognizerState()).availability,
  async transcribe(audioUri, hints) {
    const { availability, languageTag } = await getRecognizerState();
    if (availability !== 'available') throw createTranscriberUnavailableError(availability);
    return { text: await recognizeAudioFile(audioUri, languageTag, hints) };
  },
  async requestModelDownload() {
    const { languageTag } = await getRecognizerState();
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: languageTag });
  },
};
