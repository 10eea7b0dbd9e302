export const LOCK_TIMEOUT_MS = 60_000;

/** Covers the small corrections that the phone makes to its wall clock. */
const CLOCK_TOLERANCE_MS = 2_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/**
 * The user can set the wall clock back, and the monotonic clock may pause during sleep, so both are read.
 *
 * | Time in the background                        | locks |
 * |-----------------------------------------------|-------|
 * | 60 s or more on either clock                  | true  |
 * | less on the wall clock than on the monotonic  | true  |
 * | otherwise                                     | false |
 */
export function shouldLockOnResume(backgrounded: ClockReading, resumed: ClockReading): boolean {
  const wallElapsedMs = resumed.wallTime - backgrounded.wallTime;
  const monotonicElapsedMs = resumed.monotonicTime - backgrounded.monotonicTime;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
