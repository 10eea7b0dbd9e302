import type { Clock } from '../../src/platform/Clock';
import { createEmitter } from './emitter';

export interface StandInClock extends Clock {
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
  /** Calls `listener` after each `setTime` and `advanceTime`. Returns the function that removes it. */
  subscribe(listener: (time: number) => void): () => void;
}

/** Reports `getBaseTime()` plus an adjustable offset. A constant base gives a stopped clock. */
export function createStandInClock(getBaseTime: () => number): StandInClock {
  const emitter = createEmitter<number>();
  let offsetMs = 0;
  const getTime = (): number => getBaseTime() + offsetMs;
  const advanceTime = (durationMs: number): void => {
    offsetMs += durationMs;
    emitter.emit(getTime());
  };
  return {
    getTime,
    advanceTime,
    setTime(time) {
      advanceTime(time - getTime());
    },
    subscribe: emitter.subscribe,
  };
}
