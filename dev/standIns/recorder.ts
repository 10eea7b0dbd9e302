import type { Clock } from '../../src/platform/Clock';
import type { Recorder } from '../../src/platform/Recorder';

export interface StandInRecorder extends Recorder {
  isRecording(): boolean;
  /** Pauses the recording, as the system does for a phone call. */
  interruptRecording(): void;
}

/** A repeatable pattern with the rhythm of speech. */
function getLevel(elapsedSec: number): number {
  return 0.15 + 0.8 * Math.abs(Math.sin(elapsedSec * 9) * Math.cos(elapsedSec * 2.3));
}

/** Records no sound. A recording lasts as long as `clock` says, and `createAudioFile` makes its file. */
export function createStandInRecorder(
  clock: Clock,
  createAudioFile: (durationSec: number) => Promise<string>,
): StandInRecorder {
  let interval: { startTime: number; endTime: number | null } | null = null;

  function endRecording(): void {
    if (interval !== null) interval.endTime ??= clock.getTime();
  }

  return {
    isRecording: () => interval?.endTime === null,
    interruptRecording: endRecording,
    startRecording() {
      const ownInterval: NonNullable<typeof interval> = { startTime: clock.getTime(), endTime: null };
      interval = ownInterval;
      const getDurationSec = (): number =>
        ((ownInterval.endTime ?? clock.getTime()) - ownInterval.startTime) / 1000;
      return Promise.resolve({
        getStatus: () => ({
          isRecording: ownInterval.endTime === null,
          durationSec: getDurationSec(),
          level: getLevel(getDurationSec()),
        }),
        async stopRecording() {
          ownInterval.endTime ??= clock.getTime();
          return { durationSec: getDurationSec(), uri: await createAudioFile(getDurationSec()) };
        },
      });
    },
  };
}
