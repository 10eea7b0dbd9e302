import { Mutex } from 'async-mutex';

import type { Database } from '../../db/Database';
import type { ServiceContext } from '../ServiceContext';

const mutexByDatabase = new WeakMap<Database, Mutex>();

/**
 * Serializes export, restore and purge, so that none deletes a file that another is about to archive or name.
 * Adding a new file needs no lock. Take it before the database's own lock, never inside.
 */
export function runWithMediaLock<Result>(
  { database }: ServiceContext,
  action: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexByDatabase.get(database) ?? new Mutex();
  mutexByDatabase.set(database, mutex);
  return mutex.runExclusive(action);
}
