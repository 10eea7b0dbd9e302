import type { HapticFeedback, Haptics } from '../../src/platform/Haptics';

export interface StandInHaptics extends Haptics {
  readonly playedFeedback: HapticFeedback[];
}

export function createStandInHaptics(): StandInHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
  };
}
