import { Mutex } from 'async-mutex';
import { getTableName, is, Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlExecutor, SqlValue } from '../platform/SqlExecutor';
import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';
import * as schema from './schema';

export type TableName = Extract<(typeof schema)[keyof typeof schema], Table>['_']['name'];

export const ALL_TABLE_NAMES = Object.values(schema).flatMap((value) =>
  is(value, Table) ? [getTableName(value)] : [],
) as readonly TableName[];

type CommitListener = (writtenTables: ReadonlySet<string>) => void;

/** The handle that query functions take. It is valid only inside `Database.read` or `Database.write`. */
export type Connection = SqliteRemoteDatabase &
  Pick<SqlExecutor, 'executeStatement'> & {
    /** Returns a number that changes whenever the content of `tableName` may have changed. */
    getTableVersion(tableName: TableName): number;
  };

/** Callbacks run one at a time, so calling `read` or `write` from inside one deadlocks. */
export interface Database {
  /** Runs `query` against one consistent state. */
  read<Result>(query: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Runs `mutation` in a transaction, which is rolled back when it throws. */
  write<Result>(mutation: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote to one of `tableNames`. Returns the unsubscribe function. */
  subscribe(tableNames: readonly TableName[], listener: CommitListener): () => void;
  close(): Promise<void>;
}

interface Subscription {
  tableNames: readonly TableName[];
  listener: CommitListener;
}

/** Matches the table of a write as Drizzle prints it. Writes by triggers are not seen. */
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

function createDatabase(executor: SqlExecutor): Database {
  const mutex = new Mutex();
  const subscriptions = new Set<Subscription>();
  const tableVersions = new Map<string, number>();
  const writtenTables = new Set<string>();

  const getTableVersion = (tableName: string): number => tableVersions.get(tableName) ?? 0;

  function incrementTableVersion(tableName: string): void {
    tableVersions.set(tableName, getTableVersion(tableName) + 1);
  }

  function executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName !== undefined) {
      writtenTables.add(tableName);
      incrementTableVersion(tableName);
    }
    return executor.executeStatement(sql, parameters);
  }

  const queryBuilder = drizzle(
    async (sql, parameters, method) => {
      const rows = await executeStatement(sql, parameters as SqlValue[]);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // The proxy driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
  const connection: Connection = Object.assign(queryBuilder, { executeStatement, getTableVersion });

  async function runMutation<Result>(mutation: (connection: Connection) => Promise<Result>): Promise<Result> {
    writtenTables.clear();
    let result: Result;
    try {
      result = await runInTransaction(executor, () => mutation(connection));
    } catch (error) {
      // A rollback changes the content again, and a cache may hold the uncommitted rows.
      writtenTables.forEach(incrementTableVersion);
      throw error;
    }
    for (const { tableNames, listener } of subscriptions) {
      if (tableNames.some((tableName) => writtenTables.has(tableName))) listener(writtenTables);
    }
    return result;
  }

  return {
    read: (query) => mutex.runExclusive(() => query(connection)),
    write: (mutation) => mutex.runExclusive(() => runMutation(mutation)),
    subscribe(tableNames, listener) {
      const subscription = { tableNames, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    close: () => mutex.runExclusive(() => executor.close()),
  };
}

/** Configures and migrates the connection. On failure it closes `executor`. */
export async function openDatabase(executor: SqlExecutor): Promise<Database> {
  try {
    await executor.executeStatement('pragma journal_mode = wal', []);
    // In WAL mode only `full` makes a commit survive a power loss.
    await executor.executeStatement('pragma synchronous = full', []);
    // 16 MB holds the findings table at 10,000 rows, which search reads whole.
    await executor.executeStatement('pragma cache_size = -16000', []);
    // A migration that rebuilds a table drops it, which foreign keys would forbid.
    await executor.executeStatement('pragma foreign_keys = off', []);
    await migrateDatabase(executor);
    await executor.executeStatement('pragma foreign_keys = on', []);
  } catch (error) {
    await executor.close();
    throw error;
  }
  return createDatabase(executor);
}
