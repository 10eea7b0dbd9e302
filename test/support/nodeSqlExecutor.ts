import Database from 'better-sqlite3';

import type { SqlExecutor, SqlValue } from '../../src/platform/SqlExecutor';

export function openNodeSqlExecutor(databasePath: string): SqlExecutor {
  // A second connection in this process cannot release a lock while this one blocks, so waiting is futile.
  const database = new Database(databasePath, { timeout: 0 });
  return {
    async executeStatement(sql, parameters) {
      try {
        const statement = database.prepare(sql);
        if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
        statement.run(parameters);
        return [];
      } catch (error) {
        // The addon's error class belongs to the first Jest sandbox that loaded it and fails `instanceof Error`.
        throw new Error((error as Error).message, { cause: error });
      }
    },
    async close() {
      database.close();
    },
  };
}
