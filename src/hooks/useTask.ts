import { useEffect, useRef, useState } from 'react';

import type { Dependencies } from '../platform/Dependencies';
import { runWithWakeLock } from '../platform/WakeLock';
import type { TaskOptions } from '../services/backup/progress';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

interface Task<Result> {
  state: TaskState<Result>;
  /** Does nothing while a run is in progress. */
  startTask: (run: (options: TaskOptions) => Promise<Result>) => void;
  /** Aborts the run in progress, if any, and returns to `idle`. */
  resetTask: () => void;
}

/** Runs a long service with progress, and keeps the screen on. Unmounting aborts it. It needs no open database. */
export function useTask<Result>({ logError, wakeLock }: Dependencies): Task<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(run: (options: TaskOptions) => Promise<Result>): void {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;

    function onProgress(exactFraction: number): void {
      if (controllerRef.current !== controller) return;
      // Whole percentages bound the number of renders.
      const fraction = Math.floor(exactFraction * 100) / 100;
      setState((current) =>
        current.status === 'running' && fraction > current.fraction
          ? { status: 'running', fraction }
          : current,
      );
    }

    function settleTask(finalState: TaskState<Result>): void {
      if (controller.signal.aborted) return;
      if (finalState.status === 'failed') logError(finalState.error);
      controllerRef.current = null;
      setState(finalState);
    }

    setState({ status: 'running', fraction: 0 });
    runWithWakeLock(wakeLock, () => run({ onProgress, signal: controller.signal })).then(
      (result) => settleTask({ status: 'succeeded', result }),
      (error: unknown) => settleTask({ status: 'failed', error }),
    );
  }

  function resetTask(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  return { state, startTask, resetTask };
}
