import { createMutexLookup } from '../background/createMutexLookup';
import type { ServiceContext } from '../ServiceContext';

const getMutex = createMutexLookup();

/**
 * Serializes export, restore and purge, so that none deletes a file that another is about to archive or name.
 * Adding a new file needs no lock. Take it before the database's own lock, never inside.
 */
export function runWithMediaLock<Result>(
  { database }: ServiceContext,
  action: () => Promise<Result>,
): Promise<Result> {
  return getMutex(database).runExclusive(action);
}
