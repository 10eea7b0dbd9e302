import type { FileStore } from '../../src/platform/FileStore';
import type { SqlExecutor } from '../../src/platform/SqlExecutor';
import { createGate } from './gate';

const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace)\b/i;
const READ_STATEMENT_PATTERN = /^\s*select\b/i;

/** A `pending` read waits for the next condition, and every later statement waits behind it. */
export type ReadCondition = 'normal' | 'pending' | 'failing';

/** Simulates a low, full, slow or unreadable disk for the file store and the database that it wraps. */
export interface StandInDisk {
  /** Changes only what `getFreeBytes` reports. */
  setFreeBytes(freeBytes: number): void;
  setFileWritesFailing(isFailing: boolean): void;
  setDatabaseWritesFailing(isFailing: boolean): void;
  setDatabaseReadCondition(condition: ReadCondition): void;
  /** Makes both kinds of write fail and `getFreeBytes` report 0. */
  setFull(isFull: boolean): void;
  wrapFileStore(fileStore: Omit<FileStore, 'getFreeBytes'>): FileStore;
  wrapSqlExecutor(executor: SqlExecutor): SqlExecutor;
}

export function createStandInDisk(): StandInDisk {
  const state = {
    freeBytes: DEFAULT_FREE_BYTES,
    areFileWritesFailing: false,
    areDatabaseWritesFailing: false,
    areDatabaseReadsFailing: false,
  };
  const readGate = createGate();

  async function runFileWrite(path: string, write: () => Promise<void>): Promise<void> {
    if (state.areFileWritesFailing) throw new Error(`ENOSPC: No space left on device, write "${path}"`);
    await write();
  }

  return {
    setFreeBytes(freeBytes) {
      state.freeBytes = freeBytes;
    },
    setFileWritesFailing(isFailing) {
      state.areFileWritesFailing = isFailing;
    },
    setDatabaseWritesFailing(isFailing) {
      state.areDatabaseWritesFailing = isFailing;
    },
    setDatabaseReadCondition(condition) {
      state.areDatabaseReadsFailing = condition === 'failing';
      if (condition === 'pending') readGate.close();
      else readGate.open();
    },
    setFull(isFull) {
      state.freeBytes = isFull ? 0 : DEFAULT_FREE_BYTES;
      state.areFileWritesFailing = isFull;
      state.areDatabaseWritesFailing = isFull;
    },
    wrapFileStore: (fileStore) => ({
      ...fileStore,
      getFreeBytes: () => Promise.resolve(state.freeBytes),
      writeFile: (path, content) => runFileWrite(path, () => fileStore.writeFile(path, content)),
      appendBytes: (path, bytes) => runFileWrite(path, () => fileStore.appendBytes(path, bytes)),
      moveFromUri: (uri, path) => runFileWrite(path, () => fileStore.moveFromUri(uri, path)),
      copyFromUri: (uri, path) => runFileWrite(path, () => fileStore.copyFromUri(uri, path)),
    }),
    wrapSqlExecutor: (executor) => ({
      ...executor,
      async executeStatement(sql, parameters) {
        if (state.areDatabaseWritesFailing && WRITE_STATEMENT_PATTERN.test(sql)) {
          throw new Error('Error code 13: database or disk is full');
        }
        if (READ_STATEMENT_PATTERN.test(sql)) {
          await readGate.waitUntilOpen();
          if (state.areDatabaseReadsFailing) throw new Error('Error code 10: disk I/O error');
        }
        return executor.executeStatement(sql, parameters);
      },
    }),
  };
}
