import type { AudioPlayer } from '../../src/platform/AudioPlayer';
import type { Clock } from '../../src/platform/Clock';

const PROGRESS_INTERVAL_MS = 100;

export interface StandInAudioPlayer extends AudioPlayer {
  /** Returns the URI that is playing, or null. */
  getPlayingUri(): string | null;
}

/** Makes no sound, and reports progress by `clock`. */
export function createStandInAudioPlayer(clock: Clock): StandInAudioPlayer {
  let playingUri: string | null = null;
  return {
    getPlayingUri: () => playingUri,
    playAudio({ uri, startSec, signal, onProgress }) {
      if (signal.aborted) return Promise.resolve('stopped');
      const startTime = clock.getTime();
      const timer = setInterval(() => {
        onProgress(startSec + (clock.getTime() - startTime) / 1000);
      }, PROGRESS_INTERVAL_MS);
      playingUri = uri;
      return new Promise((resolve) => {
        signal.addEventListener('abort', () => {
          clearInterval(timer);
          playingUri = null;
          resolve('stopped');
        });
      });
    },
  };
}
