import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Entity } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { syncQueue, syncWriters } from '../schema';

export type QueueEntry = typeof syncQueue.$inferSelect;

export function getQueueEntries(connection: Connection, limit: number): Promise<QueueEntry[]> {
  return connection.select().from(syncQueue).orderBy(syncQueue.id).limit(limit);
}

/** A record that changed since `entries` were read has a new entry, which stays. */
export async function deleteQueueEntries(
  connection: Connection,
  entries: readonly QueueEntry[],
): Promise<void> {
  const ids = entries.map((entry) => entry.id);
  await connection.delete(syncQueue).where(inArray(syncQueue.id, ids));
}

export async function getQueuedIds(
  connection: Connection,
  entity: Entity,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await connection
    .select({ id: syncQueue.recordId })
    .from(syncQueue)
    .where(and(eq(syncQueue.entity, entity), isOneOf(syncQueue.recordId, ids)));
  return new Set(rows.map((row) => row.id));
}

export async function dequeueRecords(
  connection: Connection,
  entity: Entity,
  ids: readonly string[],
): Promise<void> {
  await connection
    .delete(syncQueue)
    .where(and(eq(syncQueue.entity, entity), isOneOf(syncQueue.recordId, ids)));
}

/** Maps record IDs to device IDs. */
export async function getWriters(
  connection: Connection,
  entity: Entity,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const rows = await connection
    .select()
    .from(syncWriters)
    .where(and(eq(syncWriters.entity, entity), isOneOf(syncWriters.recordId, ids)));
  return new Map(rows.map((row) => [row.recordId, row.deviceId]));
}

export async function putWriters(
  connection: Connection,
  writers: (typeof syncWriters.$inferInsert)[],
): Promise<void> {
  if (writers.length === 0) return;
  await connection
    .insert(syncWriters)
    .values(writers)
    .onConflictDoUpdate({
      target: [syncWriters.entity, syncWriters.recordId],
      set: { deviceId: sql`excluded.device_id` },
    });
}
