import { and, count, eq, getTableName, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Entity } from '../../domain/records';
import type { Connection } from '../Database';
import * as schema from '../schema';
import { countRows } from './countRows';
import { TABLES_BY_ENTITY } from './records';
import { NAMED_MEDIA_PATHS } from './syncMedia';

const { findings, syncInitialFindings, syncMediaQueue, syncQueue, syncState } = schema;

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const BOOKKEEPING_TABLES = [
  syncQueue,
  syncMediaQueue,
  syncInitialFindings,
  syncState,
  schema.syncHeldChanges,
  schema.syncMedia,
  schema.syncWriters,
];

export const SYNCED_TABLE_NAMES = Object.values(TABLES_BY_ENTITY).map((table) => getTableName(table));

/** `Database.subscribe` does not see the triggers' writes, so the synced tables stand in for the queues. */
export const SYNC_STATUS_TABLE_NAMES = [
  ...SYNCED_TABLE_NAMES,
  ...BOOKKEEPING_TABLES.map((table) => getTableName(table)),
  'settings' as const,
];

export async function getSyncState(connection: Connection): Promise<SyncState> {
  const [row] = await connection.select().from(syncState);
  if (row === undefined) throw new Error('The sync_state table has no row');
  return row;
}

export async function updateSyncState(connection: Connection, changes: Partial<SyncState>): Promise<void> {
  await connection.update(syncState).set(changes);
}

/** Forgets everything about the cloud. The next run is a first sync. Pair it with a new device ID. */
export async function resetSyncState(connection: Connection): Promise<void> {
  for (const table of BOOKKEEPING_TABLES) await connection.delete(table);
  await connection.insert(syncState).values({ id: schema.SINGLETON_ID });
}

export async function queueAllRecords(connection: Connection, entity: Entity): Promise<void> {
  await connection.run(
    sql`insert into ${syncQueue} (entity, record_id) select ${entity}, id from ${TABLES_BY_ENTITY[entity]}`,
  );
}

export async function queueAllMedia(connection: Connection): Promise<void> {
  await connection.run(
    sql`insert or ignore into ${syncMediaQueue} (path) select path from ${NAMED_MEDIA_PATHS} where path <> ''`,
  );
}

/** Stores the set of findings that `finishFirstSync` checks. */
export async function putInitialFindings(connection: Connection): Promise<void> {
  await connection
    .insert(syncInitialFindings)
    .select(connection.select({ findingId: findings.id }).from(findings).where(isNull(findings.deletedAt)));
}

/** Counts the findings that were live before the first sync and that it deleted, then forgets that set. */
export async function finishFirstSync(connection: Connection): Promise<void> {
  if ((await countRows(connection, syncInitialFindings)) === 0) return;
  const [row] = await connection
    .select({ value: count() })
    .from(syncInitialFindings)
    .innerJoin(findings, eq(findings.id, syncInitialFindings.findingId))
    .innerJoin(
      schema.syncWriters,
      and(eq(schema.syncWriters.entity, 'finding'), eq(schema.syncWriters.recordId, findings.id)),
    )
    .innerJoin(schema.settings, sql`${schema.settings.deviceId} <> ${schema.syncWriters.deviceId}`)
    .where(isNotNull(findings.trashedAt));
  await updateSyncState(connection, { trashedCount: row?.value ?? 0 });
  await connection.delete(syncInitialFindings);
}
