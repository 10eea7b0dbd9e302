/** Reads and writes that are the same for every synced entity. */
import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { ENTITIES, type Entity, type RecordsByEntity } from '../../domain/records';
import { createSearchText } from '../../domain/search';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { getUpdatedAtLowerBound, type WriteOrigin } from '../../domain/updatedAt';
import type { SqlValue } from '../../platform/SqlExecutor';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { createRowCodec, type RowCodec } from '../rowCodec';
import * as schema from '../schema';

export const TABLES_BY_ENTITY = {
  listItem: schema.listItems,
  reportTemplate: schema.reportTemplates,
  reportProfile: schema.reportProfiles,
  visit: schema.visits,
  finding: schema.findings,
  reinspectionResult: schema.reinspectionResults,
  photo: schema.photos,
  annotation: schema.annotations,
  voiceNote: schema.voiceNotes,
} as const satisfies Record<Entity, SQLiteTable>;

type Row<Name extends Entity> = (typeof TABLES_BY_ENTITY)[Name]['$inferSelect'];

/** A record, with any of the columns that belong to this phone alone. */
export type StoredRecord<Name extends Entity> = RecordsByEntity[Name] & Partial<Row<Name>>;

/** A finding's `text` and `transcript` change only through `updateFinding`, which keeps `searchText` right. */
export type RecordChanges<Name extends Entity> = Partial<Omit<Row<Name>, 'id' | 'updatedAt'>>;

/** Keeps a statement's bound parameters well under SQLite's limit of 32,766. */
const INSERT_BATCH_SIZE = 200;

const ROW_CODECS = Object.fromEntries(
  ENTITIES.map((entity) => [entity, createRowCodec(TABLES_BY_ENTITY[entity])]),
) as Record<Entity, RowCodec>;

interface RecordQuery {
  where?: SQL | undefined;
  orderBy?: (SQL | SQLiteColumn)[];
  limit?: number;
}

/** Returns records without their local columns. Deleted records are included unless `where` excludes them. */
export async function selectRecords<Name extends Entity>(
  connection: Connection,
  entity: Name,
  { where, orderBy = [], limit = -1 }: RecordQuery = {},
): Promise<RecordsByEntity[Name][]> {
  const { selectList, decodeRow } = ROW_CODECS[entity];
  const query = sql`select ${sql.raw(selectList)} from ${TABLES_BY_ENTITY[entity]}`;
  if (where !== undefined) query.append(sql` where ${where}`);
  if (orderBy.length > 0) query.append(sql` order by ${sql.join(orderBy, sql`, `)}`);
  const rows = await connection.values<SqlValue[]>(query.append(sql` limit ${limit}`));
  return rows.map(decodeRow) as RecordsByEntity[Name][];
}

/** Returns the records with these `ids`, deleted ones included, in no particular order. */
export function getRecords<Name extends Entity>(
  connection: Connection,
  entity: Name,
  ids: readonly string[],
): Promise<RecordsByEntity[Name][]> {
  return selectRecords(connection, entity, { where: isOneOf(TABLES_BY_ENTITY[entity].id, ids) });
}

/** Returns the record with this `id`, or null when it is missing or deleted. */
export async function getLiveRecord<Name extends Entity>(
  connection: Connection,
  entity: Name,
  id: string,
): Promise<RecordsByEntity[Name] | null> {
  const [record] = await getRecords(connection, entity, [id]);
  return record?.deletedAt === null ? record : null;
}

function addDerivedColumns(record: RecordsByEntity[Entity]): object {
  return 'transcript' in record ? { ...record, searchText: createSearchText(record) } : record;
}

/** Inserts whole records, or replaces those that exist. `updatedAt` is stored as given. */
export async function putRecords<Name extends Entity>(
  connection: Connection,
  entity: Name,
  records: readonly StoredRecord<Name>[],
): Promise<void> {
  const { getUpsertSql, encodeRow } = ROW_CODECS[entity];
  for (const batch of splitIntoBatches(records, INSERT_BATCH_SIZE)) {
    const parameters = batch.flatMap((record) => encodeRow(addDerivedColumns(record)));
    await connection.executeStatement(getUpsertSql(batch.length), parameters);
  }
}

/** Applies `changes` to the records with these `ids`, and advances `updatedAt` as `origin` requires. */
export async function updateRecords<Name extends Entity>(
  connection: Connection,
  entity: Name,
  ids: readonly string[],
  changes: RecordChanges<Name>,
  origin: WriteOrigin,
): Promise<void> {
  if (ids.length === 0) return;
  const table = TABLES_BY_ENTITY[entity];
  await connection
    .update(table as SQLiteTable)
    .set({ ...changes, updatedAt: sql`max(${getUpdatedAtLowerBound(origin)}, ${table.updatedAt} + 1)` })
    .where(isOneOf(table.id, ids));
}
