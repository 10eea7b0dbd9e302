import { createMutexLookup } from '../background/createMutexLookup';
import type { ServiceContext } from '../ServiceContext';

const getMutex = createMutexLookup();

/** Runs `action` after any run in progress, and keeps the next one waiting. */
export function runWithSyncLock<Result>(
  { database }: ServiceContext,
  action: () => Promise<Result>,
): Promise<Result> {
  return getMutex(database).runExclusive(action);
}
