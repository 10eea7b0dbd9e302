import { AppError } from '../errors';
import { SYNC_PROBLEMS, type SyncProblem } from './syncStatus';

/** The sentence that states each problem, in a status and in an error. */
export const SYNC_PROBLEM_MESSAGES: Record<SyncProblem, string> = {
  signedOut: 'Sign in to your device account to sync',
  unreachable: 'Waiting for a connection',
  storageFull: 'Cloud storage is full',
  phoneFull: 'This phone is low on storage',
  accountChanged: 'Your cloud account has changed',
  failed: 'Couldn’t sync',
};

export function createCloudError(problem: SyncProblem, message: string, cause?: unknown): AppError {
  return new AppError(problem, message, { userMessage: SYNC_PROBLEM_MESSAGES[problem], cause });
}

export function getSyncProblem(error: unknown): SyncProblem {
  return SYNC_PROBLEMS.find((problem) => error instanceof AppError && error.code === problem) ?? 'failed';
}
