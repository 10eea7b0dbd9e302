import { updateSyncState } from '../../../src/db/queries/syncState';
import { startBackgroundJob } from '../../../src/services/background/BackgroundJob';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import * as runSyncModule from '../../../src/services/sync/runSync';
import { createSyncJob } from '../../../src/services/sync/syncJob';
import { createVisit } from '../../../src/services/visits/createVisit';
import { registerCleanup } from '../../support/cleanup';
import type { TestContext } from '../../support/createTestContext';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createSyncingPhone } from './phones';

let phone: TestContext;
let runSpy: jest.SpyInstance<Promise<runSyncModule.SyncOutcome>>;

/** Advances the fake timers a second at a time, and returns how many runs took place. */
async function countRunsWithin(seconds: number): Promise<number> {
  const previousCount = runSpy.mock.calls.length;
  for (let second = 0; second < seconds; second += 1) {
    await jest.advanceTimersByTimeAsync(1_000);
    for (const { value } of runSpy.mock.results) await value;
  }
  return runSpy.mock.calls.length - previousCount;
}

async function startJob(): Promise<number> {
  const job = startBackgroundJob(phone, createSyncJob(phone));
  registerCleanup(() => job.stop());
  return countRunsWithin(1);
}

beforeEach(async () => {
  phone = await createSyncingPhone(createTemporaryDirectory());
  runSpy = jest.spyOn(runSyncModule, 'runSync');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
  jest.useRealTimers();
  runSpy.mockRestore();
});

test('sync runs at launch', async () => {
  expect(await startJob()).toBe(1);
});

test('edits in quick succession share one run', async () => {
  await startJob();
  for (const name of ['Plot 1', 'Plot 2']) await createVisit(phone, { name });
  expect(await countRunsWithin(10)).toBe(1);
});

test('the open app polls, and the app in the background does not', async () => {
  await startJob();
  expect(await countRunsWithin(70)).toBe(1);
  phone.appLifecycle.setState('background');
  expect(await countRunsWithin(200)).toBe(0);
});

test('nothing is polled while sync is off', async () => {
  await changeSettings(phone, { syncOn: false });
  await startJob();
  expect(await countRunsWithin(200)).toBe(0);
});

test('an edit is sent promptly while downloads wait for space', async () => {
  runSpy.mockImplementation(async () => {
    await phone.database.write((connection) => updateSyncState(connection, { problem: 'phoneFull' }));
    return 'phoneFull';
  });
  await startJob();
  await countRunsWithin(100);
  await createVisit(phone, { name: 'Plot 1' });
  expect(await countRunsWithin(10)).toBe(1);
});

describe('after failures', () => {
  beforeEach(async () => {
    phone.cloud.setCondition('unreachable');
    await startJob();
  });

  test('retries become rarer', async () => {
    expect([await countRunsWithin(100), await countRunsWithin(100)]).toEqual([4, 1]);
  });

  test('an edit does not shorten the back-off', async () => {
    await countRunsWithin(100);
    await createVisit(phone, { name: 'Plot 1' });
    expect(await countRunsWithin(10)).toBe(0);
  });

  test.each([
    ['reconnecting', () => phone.network.setConnected(true)],
    ['returning to the app', () => phone.appLifecycle.setState('active')],
  ])('%s runs at once', async (_name, triggerEvent) => {
    await countRunsWithin(100);
    phone.appLifecycle.setState('background');
    triggerEvent();
    expect(await countRunsWithin(1)).toBe(1);
  });
});
