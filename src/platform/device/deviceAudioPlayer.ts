import { createAudioPlayer, type AudioPlayer as LibraryPlayer } from 'expo-audio';

import type { AudioPlayer, PlaybackOutcome, PlaybackRequest } from '../AudioPlayer';
import { setAudioMode } from './audioSettings';

const PROGRESS_INTERVAL_MS = 100;

function playUntilEnd(
  player: LibraryPlayer,
  { uri, signal, onProgress }: PlaybackRequest,
): Promise<PlaybackOutcome> {
  return new Promise((resolve, reject) => {
    let hasStarted = false;
    signal.addEventListener('abort', () => resolve('stopped'));
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(`Playback of "${uri}" failed: ${status.error}`));
      else if (status.didJustFinish) resolve('finished');
      else if (status.playing) onProgress(status.currentTime);
      else if (hasStarted && !status.isBuffering) resolve('stopped');
      hasStarted ||= status.playing;
    });
    player.play();
  });
}

/** Each playback has its own player, because the library resumes a paused one after a call or a foreground. */
export const deviceAudioPlayer: AudioPlayer = {
  async playAudio(request) {
    await setAudioMode('playback');
    // Otherwise pausing deactivates the iOS audio session 100 ms later, which ends a recording started since.
    const player = createAudioPlayer(request.uri, {
      updateInterval: PROGRESS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    try {
      if (request.startSec > 0) await player.seekTo(request.startSec);
      return request.signal.aborted ? 'stopped' : await playUntilEnd(player, request);
    } finally {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    }
  },
};
