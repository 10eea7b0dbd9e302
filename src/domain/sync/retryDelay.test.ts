import { getRetryDelayMs } from './retryDelay';

test('the delay doubles from 5 seconds and stops at 15 minutes', () => {
  expect([1, 2, 3, 9, 5_000].map(getRetryDelayMs)).toEqual([5_000, 10_000, 20_000, 900_000, 900_000]);
});
