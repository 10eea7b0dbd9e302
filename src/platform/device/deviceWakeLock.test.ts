import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { runWithWakeLock } from '../WakeLock';
import { createDeviceWakeLock } from './deviceWakeLock';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag: string) => mockActiveTags.add(tag)),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

test('the screen stays on until the last holder releases', () => {
  const wakeLock = createDeviceWakeLock(jest.fn());
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);
  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});

test('an action that fails releases the lock', async () => {
  const failure = runWithWakeLock(createDeviceWakeLock(jest.fn()), () => Promise.reject(new Error('full')));

  await expect(failure).rejects.toThrow('full');
  expect(mockActiveTags.size).toBe(0);
});

test('a failure to activate is logged, and the action still runs', async () => {
  const logError = jest.fn();
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('no activity'));

  expect(await runWithWakeLock(createDeviceWakeLock(logError), async () => 7)).toBe(7);
  expect(logError).toHaveBeenCalledTimes(1);
});
