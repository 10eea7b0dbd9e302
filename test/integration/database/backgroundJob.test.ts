import { startBackgroundJob } from '../../../src/services/background/BackgroundJob';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext } from '../../support/createTestContext';

afterEach(() => jest.useRealTimers());

async function startJob(options) {
  const context = await createTestContext();
  jest.useFakeTimers();
  const run = jest.fn(async () => {});
  const job = startBackgroundJob(context, { tables: ['settings'], run, ...options });
  await jest.runAllTimersAsync();
  return { context, run, job };
}

test('a job runs at launch', async () => {
  const { run } = await startJob();

  expect(run).toHaveBeenCalledTimes(1);
});

test('commits within delayMs share one run', async () => {
  const { context, run } = await startJob({ delayMs: 1000 });

  await changeSettings(context, { captureCount: 1 });
  await changeSettings(context, { captureCount: 2 });
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

test('a trigger during a run waits for that run to end', async () => {
  const { run, job } = await startJob();
  let endRun;
  run.mockImplementationOnce(() => new Promise((resolve) => (endRun = resolve)));
  job.scheduleRun();
  await jest.runAllTimersAsync();

  job.scheduleRun();
  await jest.runAllTimersAsync();
  const runCountWhileRunning = run.mock.calls.length;
  endRun();
  await jest.runAllTimersAsync();

  expect([runCountWhileRunning, run.mock.calls.length]).toEqual([2, 3]);
});

test('a failed run is logged and does not stop later runs', async () => {
  const { context, run, job } = await startJob();
  const error = new Error('expected failure');
  run.mockRejectedValueOnce(error);

  job.scheduleRun();
  await jest.runAllTimersAsync();
  job.scheduleRun();
  await jest.runAllTimersAsync();

  expect(context.takeLoggedErrors()).toEqual([error]);
  expect(run).toHaveBeenCalledTimes(3);
});

test('a stopped job ignores its triggers', async () => {
  const { context, run, job } = await startJob();

  await job.stop();
  await changeSettings(context, { captureCount: 1 });
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(1);
});
