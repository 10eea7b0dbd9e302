import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { RECORD_FORMAT_VERSION } from '../../domain/recordFormat';
import type { RawChange } from '../../domain/sync/changes';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { syncHeldChanges } from '../schema';
import { countRows } from './countRows';

export type HoldReason = typeof syncHeldChanges.$inferSelect.reason;

export interface HeldChange extends RawChange {
  reason: HoldReason;
  formatVersion: number;
}

export async function putHeldChanges(connection: Connection, changes: readonly HeldChange[]): Promise<void> {
  if (changes.length === 0) return;
  await connection
    .insert(syncHeldChanges)
    .values(changes.map(({ content, ...change }) => ({ ...change, json: JSON.stringify(content) })))
    .onConflictDoUpdate({ target: syncHeldChanges.id, set: { reason: sql`excluded.reason` } });
}

/** Returns the next held changes after `afterId` whose format this version of the app knows. */
export async function getRetryableChanges(
  connection: Connection,
  afterId: string,
  limit: number,
): Promise<RawChange[]> {
  const rows = await connection
    .select()
    .from(syncHeldChanges)
    .where(and(gt(syncHeldChanges.id, afterId), lte(syncHeldChanges.formatVersion, RECORD_FORMAT_VERSION)))
    .orderBy(syncHeldChanges.id)
    .limit(limit);
  return rows.map(({ id, deviceId, json }) => ({ id, deviceId, content: JSON.parse(json) as unknown }));
}

export async function deleteHeldChanges(connection: Connection, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await connection.delete(syncHeldChanges).where(isOneOf(syncHeldChanges.id, ids));
}

export async function deleteDamagedChanges(connection: Connection): Promise<void> {
  await connection.delete(syncHeldChanges).where(eq(syncHeldChanges.reason, 'damaged'));
}

export function countHeldChanges(connection: Connection, reason: HoldReason): Promise<number> {
  return countRows(connection, syncHeldChanges, eq(syncHeldChanges.reason, reason));
}
