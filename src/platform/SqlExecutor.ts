export type SqlValue = string | number | null;

/** One SQLite connection. `createDatabase` serializes every call. */
export interface SqlExecutor {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
