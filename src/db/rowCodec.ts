/**
 * Converts between records and rows with the schema's own column encoders. Drizzle's query builder inspects
 * every column of every row again, which costs more than the SQL itself on an interpreter such as Hermes.
 */
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from '../platform/SqlExecutor';

const LOCAL_COLUMN_NAMES = ['trashedAt', 'searchText', 'isLocal'];

export interface RowCodec {
  /** The select list that `decodeRow` expects. It has no local columns. */
  selectList: string;
  decodeRow: (row: SqlValue[]) => object;
  /** Returns the statement that inserts or replaces `rowCount` rows from `encodeRow`. */
  getUpsertSql: (rowCount: number) => string;
  encodeRow: (record: object) => SqlValue[];
}

const quoteColumn = (name: string): string => `"${toSnakeCase(name)}"`;

export function createRowCodec(table: SQLiteTable): RowCodec {
  const tableName = `"${getTableName(table)}"`;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const recordColumns = columns.filter(([name]) => !LOCAL_COLUMN_NAMES.includes(name));
  const columnNames = columns.map(([name]) => quoteColumn(name));
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columnNames
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);

  return {
    selectList: recordColumns.map(([name]) => `${tableName}.${quoteColumn(name)}`).join(', '),
    decodeRow(row) {
      const record: Record<string, unknown> = {};
      recordColumns.forEach(([name, column], index) => {
        record[name] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
      });
      return record;
    },
    getUpsertSql: (rowCount) =>
      `insert into ${tableName} (${columnNames.join(', ')}) values ${Array(rowCount).fill(placeholders).join(', ')} ` +
      `on conflict ("id") do update set ${assignments.join(', ')}`,
    encodeRow: (record) =>
      columns.map(([name, column]) => {
        const value = (record as Record<string, unknown>)[name] ?? column.default ?? null;
        return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
      }),
  };
}
