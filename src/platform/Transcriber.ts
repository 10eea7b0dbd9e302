import { AppError } from '../domain/errors';

export type UnavailableReason =
  'permissionNeeded' | 'modelMissing' | 'unsupportedLanguage' | 'unsupportedDevice';

export type TranscriberAvailability = 'available' | UnavailableReason;

export interface TranscriptionHints {
  durationSec: number;
  /** Phrases that the speaker is likely to use. */
  contextualStrings: string[];
}

/** Speech recognition on the phone itself. An implementation never sends audio anywhere. */
export interface Transcriber {
  getAvailability(): Promise<TranscriberAvailability>;
  /** `text` is empty when the audio holds no speech. Rejects with the code `unavailable`. One call at a time. */
  transcribe(audioUri: string, hints: TranscriptionHints): Promise<{ text: string }>;
  /** For `modelMissing`. It can resolve before the system has finished the download. */
  requestModelDownload(): Promise<void>;
}

export function createTranscriberUnavailableError(detail: string): AppError {
  return new AppError('unavailable', `On-device speech recognition is unavailable: ${detail}`, {
    userMessage: 'This phone can’t transcribe right now.',
  });
}
