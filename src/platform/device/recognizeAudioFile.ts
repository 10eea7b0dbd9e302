import {
  AudioEncodingAndroid,
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
} from 'expo-speech-recognition';

import { createTranscriberUnavailableError, type TranscriptionHints } from '../Transcriber';
import { VOICE_FORMAT } from './audioSettings';

const END_OF_SPEECH_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];
const UNAVAILABLE_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'not-allowed',
  'service-not-allowed',
  'language-not-supported',
];

const BASE_TIMEOUT_MS = 30_000;
const TIMEOUT_MS_PER_AUDIO_SECOND = 2000;
/** One iOS error path never sends `end`. The wait keeps a late `end` from reaching the next recognition. */
const END_AFTER_ERROR_TIMEOUT_MS = 3000;

function createRecognitionError({ error: code, message }: ExpoSpeechRecognitionErrorEvent): Error | null {
  if (END_OF_SPEECH_CODES.includes(code)) return null;
  if (UNAVAILABLE_CODES.includes(code)) return createTranscriberUnavailableError(`${code}, ${message}`);
  return new Error(`Speech recognition failed with code "${code}": ${message}`);
}

/** Resolves to the text of every final result. The caller has checked that `languageTag` runs on the device. */
export function recognizeAudioFile(
  audioUri: string,
  languageTag: string,
  { durationSec, contextualStrings }: TranscriptionHints,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const finalTexts: string[] = [];
    let interimText = '';
    let failure: Error | null = null;

    const timeoutMs = BASE_TIMEOUT_MS + durationSec * TIMEOUT_MS_PER_AUDIO_SECOND;
    let timer = setTimeout(() => {
      failure = new Error(`Speech recognition did not end within ${timeoutMs} ms`);
      waitForEnd();
      recognizer.abort();
    }, timeoutMs);

    const subscriptions = [
      recognizer.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim() ?? '';
        if (isFinal) finalTexts.push(text);
        interimText = isFinal ? '' : text;
      }),
      recognizer.addListener('error', (event) => {
        failure ??= createRecognitionError(event);
        waitForEnd();
      }),
      recognizer.addListener('end', finishRecognition),
    ];

    function waitForEnd(): void {
      clearTimeout(timer);
      timer = setTimeout(finishRecognition, END_AFTER_ERROR_TIMEOUT_MS);
    }

    function finishRecognition(): void {
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
      if (failure === null) resolve([...finalTexts, interimText].filter((text) => text !== '').join(' '));
      else reject(failure);
    }

    recognizer.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      // iOS 18 reports the sentences before a pause only through interim results.
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      contextualStrings,
      audioSource: {
        uri: audioUri,
        sampleRate: VOICE_FORMAT.sampleRate,
        audioChannels: VOICE_FORMAT.channelCount,
        audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
      },
    });
  });
}
