import type { TableName } from '../../db/Database';
import type { ServiceContext } from '../ServiceContext';

/**
 * Work that catches up from what the database says is outstanding, so a killed process loses none of it.
 * It runs at launch and after each of its triggers, never twice at once.
 */
export interface BackgroundJob {
  /** A commit to one of these tables triggers a run. A run with nothing to do must not write to them. */
  tables: readonly TableName[];
  runsOnForeground?: boolean;
  runsOnReconnect?: boolean;
  /** Adds a trigger of the job's own. Returns the unsubscribe function. */
  subscribe?: (scheduleRun: () => void) => () => void;
  /** The time between a trigger and its run. Triggers within it share one run. */
  delayMs?: number;
  /** A long run checks `signal` between steps. */
  run(signal: AbortSignal): Promise<void>;
}

export interface RunningJob {
  /** Schedules a run after `delayMs`, unless one is already scheduled with the same delay. */
  scheduleRun(delayMs?: number): void;
  /** Resolves when the current run, if any, has ended. */
  stop(): Promise<void>;
}

export function startBackgroundJob(context: ServiceContext, job: BackgroundJob): RunningJob {
  const abortController = new AbortController();
  const { signal } = abortController;
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function queueRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun
      .then(async () => {
        isRunQueued = false;
        if (!signal.aborted) await job.run(signal);
      })
      .catch(context.logError);
  }

  function scheduleRun(delayMs = job.delayMs ?? 0): void {
    if (signal.aborted || timers.has(delayMs)) return;
    const timer = setTimeout(() => {
      timers.delete(delayMs);
      queueRun();
    }, delayMs);
    timers.set(delayMs, timer);
  }

  const unsubscribeFunctions = [
    context.database.subscribe(job.tables, () => {
      scheduleRun();
    }),
    context.appLifecycle.subscribe((state) => {
      if (job.runsOnForeground && state === 'active') scheduleRun(0);
    }),
    context.network.subscribe((isConnected) => {
      if (job.runsOnReconnect && isConnected) scheduleRun(0);
    }),
  ];
  if (job.subscribe) unsubscribeFunctions.push(job.subscribe(scheduleRun));
  scheduleRun(0);

  return {
    scheduleRun,
    stop() {
      abortController.abort();
      for (const timer of timers.values()) clearTimeout(timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      return lastRun;
    },
  };
}
