import { and, eq } from 'drizzle-orm';

import { PURGE_GRACE_MS, type PurgeKind } from '../../domain/retention';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { purgeMarks } from '../schema';

const INSERT_BATCH_SIZE = 500;

export async function deletePurgeMarks(
  connection: Connection,
  kind: PurgeKind,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await connection.delete(purgeMarks).where(and(eq(purgeMarks.kind, kind), isOneOf(purgeMarks.id, ids)));
}

export async function deleteAllPurgeMarks(connection: Connection): Promise<void> {
  await connection.delete(purgeMarks);
}

/** Makes `candidateIds` the marked set of `kind`, and returns those whose grace period has passed at `now`. */
export async function updatePurgeMarks(
  connection: Connection,
  kind: PurgeKind,
  candidateIds: readonly string[],
  now: number,
): Promise<Set<string>> {
  const unmarkedIds = new Set(candidateIds);
  const staleIds: string[] = [];
  const expiredIds = new Set<string>();
  for (const { id, markedAt } of await connection
    .select()
    .from(purgeMarks)
    .where(eq(purgeMarks.kind, kind))) {
    if (!unmarkedIds.delete(id)) staleIds.push(id);
    else if (now - markedAt >= PURGE_GRACE_MS) expiredIds.add(id);
  }
  await deletePurgeMarks(connection, kind, staleIds);
  const newMarks = [...unmarkedIds].map((id) => ({ kind, id, markedAt: now }));
  for (const batch of splitIntoBatches(newMarks, INSERT_BATCH_SIZE)) {
    await connection.insert(purgeMarks).values(batch);
  }
  return expiredIds;
}
