import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';

import type { SqlExecutor, SqlValue } from '../../src/platform/SqlExecutor';
import { databaseStore } from './previewStorage';

/** Defined by the script that preview.html loads. Metro cannot bundle it. */
declare const sqlite3InitModule: typeof initializeSqlite;

const SNAPSHOT_KEY = 'snapshot';
const READ_STATEMENT_PATTERN = /^\s*(select|begin|commit|rollback)\b/i;

let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

/** SQLite in memory. A statement that commits a change resolves after IndexedDB has stored a snapshot. */
export async function openBrowserSqlExecutor(): Promise<SqlExecutor> {
  sqlitePromise ??= sqlite3InitModule({ locateFile: () => '/preview-api/sqlite3.wasm' });
  const { capi, oo1, wasm } = await sqlitePromise;
  const database = new oo1.DB(':memory:');
  const snapshot = await get<Uint8Array>(SNAPSHOT_KEY, databaseStore);
  if (snapshot?.length) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(snapshot);
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', pointer, snapshot.length, snapshot.length, flags),
    );
  }
  let isSnapshotStale = false;

  return {
    async executeStatement(sql, parameters) {
      const rows = database.selectArrays(sql, parameters.length > 0 ? parameters : undefined);
      isSnapshotStale ||= !READ_STATEMENT_PATTERN.test(sql);
      if (isSnapshotStale && capi.sqlite3_txn_state(database, 'main') === capi.SQLITE_TXN_NONE) {
        isSnapshotStale = false;
        await set(SNAPSHOT_KEY, capi.sqlite3_js_db_export(database), databaseStore);
      }
      return rows as SqlValue[][];
    },
    async close() {
      database.close();
    },
  };
}
