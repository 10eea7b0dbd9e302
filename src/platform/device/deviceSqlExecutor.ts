import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor, SqlValue } from '../SqlExecutor';

const DATABASE_NAME = 'snagwren.db';

export async function openDeviceSqlExecutor(): Promise<SqlExecutor> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        // Raw rows keep both columns when a join selects two with the same name.
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
