import { useRef, useState } from 'react';

import type { DraftVoiceNote } from '../domain/draft';
import { AppError } from '../domain/errors';
import { useInterruption } from './useInterruption';
import { useServiceMutation } from './useServiceMutation';

/** A playback that stopped this close to the end starts again from the beginning. */
const END_TOLERANCE_SEC = 0.3;

export interface VoicePlayback {
  isPlaying: boolean;
  positionSec: number;
  togglePlayback: () => void;
  seekPlayback: (positionSec: number) => void;
}

export function useVoicePlayback({ filePath, durationSec }: DraftVoiceNote): VoicePlayback {
  const controllerRef = useRef<AbortController | null>(null);
  const [positionSec, setPositionSec] = useState(0);

  const playback = useServiceMutation(
    async (
      { audioPlayer, fileStore },
      { startSec, controller }: { startSec: number; controller: AbortController },
    ) => {
      if ((await fileStore.getFileSize(filePath)) === null) {
        throw new AppError('audioMissing', `No file exists at "${filePath}"`, {
          userMessage: 'This voice note’s audio isn’t on this phone.',
        });
      }
      let isAtEnd = false;
      const outcome = await audioPlayer.playAudio({
        uri: fileStore.getUri(filePath),
        startSec,
        signal: controller.signal,
        onProgress(currentSec) {
          setPositionSec(currentSec);
          isAtEnd = currentSec > durationSec - END_TOLERANCE_SEC;
          if (currentSec > durationSec) controller.abort();
        },
      });
      if (controllerRef.current === controller && (outcome === 'finished' || isAtEnd)) setPositionSec(0);
    },
    { errorMessage: 'Couldn’t play this voice note.' },
  );

  function stopPlayback(): void {
    controllerRef.current?.abort();
  }

  function startPlayback(startSec: number): void {
    stopPlayback();
    controllerRef.current = new AbortController();
    playback.mutate({ startSec, controller: controllerRef.current });
  }

  useInterruption(stopPlayback);
  return {
    isPlaying: playback.isPending,
    positionSec,
    togglePlayback: () => (playback.isPending ? stopPlayback() : startPlayback(positionSec)),
    seekPlayback(targetSec) {
      const clampedSec = Math.min(durationSec, Math.max(0, targetSec));
      setPositionSec(clampedSec);
      if (playback.isPending) startPlayback(clampedSec);
    },
  };
}
