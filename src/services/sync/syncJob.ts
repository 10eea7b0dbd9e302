import { getSyncState, SYNCED_TABLE_NAMES } from '../../db/queries/syncState';
import { getRetryDelayMs } from '../../domain/sync/retryDelay';
import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { runSync, type SyncOutcome } from './runSync';

/** Edits within this time share one run, and so one cloud file. */
const EDIT_DELAY_MS = 3_000;

/** Neither platform announces another phone's changes, so the open app asks. */
const POLL_INTERVAL_MS = 60_000;

export function createSyncJob(context: ServiceContext): BackgroundJob {
  let failureCount = 0;
  let isBackingOff = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduleRun: (() => void) | undefined;

  function endBackOff(): void {
    isBackingOff = false;
  }

  /** False once "Sync now" has cleared the problem, and on a full phone, which holds back only downloads. */
  async function isSendingBlocked(): Promise<boolean> {
    const { problem } = await context.database.read(getSyncState);
    return problem !== null && problem !== 'phoneFull';
  }

  function scheduleNextRun(outcome: SyncOutcome): void {
    clearTimeout(timer);
    isBackingOff = outcome !== 'completed' && outcome !== 'inactive';
    failureCount = isBackingOff ? failureCount + 1 : 0;
    if (outcome === 'inactive') return;
    timer = setTimeout(
      () => {
        endBackOff();
        if (context.appLifecycle.getState() === 'active') scheduleRun?.();
      },
      isBackingOff ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS,
    );
  }

  return {
    // `settings` changes when sync is turned on and when Pro returns.
    tables: [...SYNCED_TABLE_NAMES, 'settings'],
    delayMs: EDIT_DELAY_MS,
    runsOnForeground: true,
    runsOnReconnect: true,
    subscribe(schedule) {
      scheduleRun = schedule;
      const unsubscribeFunctions = [
        context.appLifecycle.subscribe(endBackOff),
        context.network.subscribe(endBackOff),
      ];
      return () => {
        clearTimeout(timer);
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      };
    },
    async run(signal) {
      if (isBackingOff && (await isSendingBlocked())) return;
      let outcome: SyncOutcome = 'failed';
      try {
        outcome = await runSync(context, signal);
      } finally {
        if (!signal.aborted) scheduleNextRun(outcome);
      }
    },
  };
}
