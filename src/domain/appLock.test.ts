import { shouldLockOnResume } from './appLock';

const BACKGROUNDED = { wallTime: 1_000_000, monotonicTime: 500 };

test.each([
  ['just under a minute', 59_999, 59_999, false],
  ['exactly a minute', 60_000, 60_000, true],
  ['a minute of sleep that paused the monotonic clock', 60_000, 0, true],
  ['a clock set back before the departure', -3_600_000, 0, true],
  ['a clock set back to hide ten minutes', 10_000, 600_000, true],
  ['a clock set back during a short absence', 5_000, 30_000, true],
  ['a small clock correction', 9_000, 10_000, false],
])('%s', (_name, wallElapsedMs, monotonicElapsedMs, expected) => {
  const resumed = {
    wallTime: BACKGROUNDED.wallTime + wallElapsedMs,
    monotonicTime: BACKGROUNDED.monotonicTime + monotonicElapsedMs,
  };

  expect(shouldLockOnResume(BACKGROUNDED, resumed)).toBe(expected);
});
