import { AppError } from '../../domain/errors';
import { createYielder } from '../background/forEachYielding';

/** One share of a report's work. It reports progress, and stops when the user cancels. */
export interface ReportTask {
  /**
   * Reports `fraction` of this task as done and lets the UI run. Throws an `AppError` with the code
   * `reportCancelled` after a cancellation.
   */
  checkpoint(fraction: number): Promise<void>;
  /** Returns the task for the work between two fractions of this one. */
  createSubtask(start: number, end: number): ReportTask;
}

export function createReportTask(
  signal: AbortSignal | undefined,
  onProgress?: (fraction: number) => void,
): ReportTask {
  const yieldIfDue = createYielder();

  function createTask(start: number, end: number): ReportTask {
    const toOverallFraction = (fraction: number): number => start + (end - start) * fraction;
    return {
      async checkpoint(fraction) {
        onProgress?.(toOverallFraction(fraction));
        await yieldIfDue();
        if (signal?.aborted) {
          throw new AppError('reportCancelled', 'Report generation was aborted by its signal', {
            userMessage: 'Report cancelled.',
          });
        }
      },
      createSubtask: (from, to) => createTask(toOverallFraction(from), toOverallFraction(to)),
    };
  }
  return createTask(0, 1);
}
