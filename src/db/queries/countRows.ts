import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Connection } from '../Database';

export async function countRows(connection: Connection, table: SQLiteTable, where?: SQL): Promise<number> {
  const [row] = await connection.select({ value: count() }).from(table).where(where);
  return row?.value ?? 0;
}
