import { LIMITS } from '../../constants/limits';
import { AppError } from '../../domain/errors';
import { resampleLevels, STORED_LEVEL_COUNT } from '../../domain/waveform';
import type { ActiveRecording } from '../../platform/Recorder';
import type { FinishedRecording } from '../media/storeMediaFiles';
import type { ServiceContext } from '../ServiceContext';

const POLL_INTERVAL_MS = 100;
/** Anything shorter is a tap on the button, and holds no word. */
const MIN_DURATION_SEC = 0.5;

export interface RecordingProgress {
  durationSec: number;
  /** One input level for each poll so far. */
  levels: readonly number[];
}

export type AutomaticStopReason = 'limitReached' | 'interrupted' | 'startFailed';

interface RecordingListeners {
  onProgress: (progress: RecordingProgress) => void;
  /** Asks the owner to call `stopRecording`. */
  onStopNeeded: (reason: AutomaticStopReason) => void;
}

export interface RecordingSession {
  /** Resolves to null when the recording is too short to keep. Call it once, even before the recorder starts. */
  stopRecording(): Promise<FinishedRecording | null>;
}

function createRecordingError(cause: unknown): AppError {
  return new AppError('recordingFailed', 'The recorder failed to start or to finish its file', {
    userMessage: 'Couldn’t record. Check that the phone has free space and isn’t on a call.',
    cause,
  });
}

export function startRecordingSession(
  context: ServiceContext,
  { onProgress, onStopNeeded }: RecordingListeners,
): RecordingSession {
  const levels: number[] = [];
  let timer: ReturnType<typeof setInterval> | undefined;

  function pollStatus(recording: ActiveRecording): void {
    const { isRecording, durationSec, level } = recording.getStatus();
    levels.push(level);
    onProgress({ durationSec, levels });
    if (!isRecording) onStopNeeded('interrupted');
    else if (durationSec >= LIMITS.voiceNoteSeconds) onStopNeeded('limitReached');
  }

  const startup = context.recorder.startRecording();
  startup.then(
    (recording) => {
      timer = setInterval(() => pollStatus(recording), POLL_INTERVAL_MS);
    },
    () => onStopNeeded('startFailed'),
  );

  return {
    async stopRecording() {
      let isTooShort = false;
      try {
        const recording = await startup;
        clearInterval(timer);
        isTooShort = recording.getStatus().durationSec < MIN_DURATION_SEC;
        const audio = await recording.stopRecording();
        return isTooShort ? null : { ...audio, levels: resampleLevels(levels, STORED_LEVEL_COUNT) };
      } catch (error) {
        // Android reports an error for a recording that stops before its first audio frame.
        if (isTooShort) return null;
        throw createRecordingError(error);
      }
    },
  };
}
