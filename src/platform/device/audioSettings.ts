import { setAudioModeAsync } from 'expo-audio';

/** Android's recognizer decodes without resampling, so the recorder and the transcriber share this format. */
export const VOICE_FORMAT = { sampleRate: 16_000, channelCount: 1 } as const;

/** Passes every field, because the library resets those that are omitted. */
export function setAudioMode(purpose: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
