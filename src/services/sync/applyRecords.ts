import type { Connection } from '../../db/Database';
import { getRecords, putRecords, type StoredRecord } from '../../db/queries/records';
import { queueIncomingMedia } from '../../db/queries/syncMedia';
import { dequeueRecords, getQueuedIds, getWriters, putWriters } from '../../db/queries/syncQueue';
import { deletePurgedChildren, getLocalColumns } from '../../db/queries/syncRepairs';
import { updateSyncState } from '../../db/queries/syncState';
import { getMediaPaths } from '../../domain/mediaPaths';
import type { Entity, RecordsByEntity } from '../../domain/records';
import { mergeRecord, resolveConflict, type RecordVersion } from '../../domain/sync/resolveConflict';
import { createBareTombstone, isBareTombstone, isRestorable } from '../../domain/tombstones';
import type { SyncSession } from './SyncSession';

type AnyRecord = RecordsByEntity[Entity];

export interface IncomingRecord extends RecordVersion<AnyRecord> {
  isOwnerPurged: boolean;
}

type StoredVersion = RecordVersion<AnyRecord> & { isQueued: boolean };

async function getStoredVersions(
  session: SyncSession,
  connection: Connection,
  entity: Entity,
  ids: readonly string[],
): Promise<Map<string, StoredVersion>> {
  const queuedIds = await getQueuedIds(connection, entity, ids);
  const writers = await getWriters(connection, entity, ids);
  const records = await getRecords(connection, entity, ids);
  return new Map(
    records.map((record) => {
      const isQueued = queuedIds.has(record.id);
      const writerId = isQueued ? undefined : writers.get(record.id);
      return [record.id, { record, isQueued, deviceId: writerId ?? session.deviceId }];
    }),
  );
}

/** A deletion enters Recently deleted when this phone learns of it. A delivered voice note is not local. */
async function addLocalColumns(
  connection: Connection,
  entity: Entity,
  records: AnyRecord[],
  now: number,
): Promise<StoredRecord<Entity>[]> {
  if (entity !== 'finding' && entity !== 'visit' && entity !== 'voiceNote') return records;
  const ids = records.map((record) => record.id);
  const storedColumns = await getLocalColumns(connection, entity, ids);
  return records.map((record) => {
    const { isLocal = false, trashedAt } = storedColumns.get(record.id) ?? {};
    if (entity === 'voiceNote') return { ...record, isLocal };
    const isTrashed = isRestorable<Entity>(entity, record);
    return { ...record, trashedAt: isTrashed ? (trashedAt ?? now) : null };
  });
}

/** An edit on another phone has beaten a deletion that this phone purged. The logs still hold the children. */
async function recoverPurgedChildren(connection: Connection, entity: Entity, id: string): Promise<void> {
  if (entity !== 'finding' && entity !== 'photo') return;
  await deletePurgedChildren(connection, entity, id);
  await updateSyncState(connection, { needsRescan: true });
}

/** Stores those of `incomingRecords` that win, and returns how many did. Their parents must be stored. */
export async function applyRecords(
  session: SyncSession,
  connection: Connection,
  entity: Entity,
  incomingRecords: readonly IncomingRecord[],
): Promise<number> {
  const now = session.context.clock.getTime();
  const ids = incomingRecords.map(({ record }) => record.id);
  const versions = await getStoredVersions(session, connection, entity, ids);
  const replacements = new Map<string, AnyRecord>();
  const writers = new Map<string, string>();

  for (const { isOwnerPurged, ...incoming } of incomingRecords) {
    const { id } = incoming.record;
    const stored = versions.get(id);
    if (isOwnerPurged && stored !== undefined) continue;
    const resolution = stored === undefined ? 'replace' : resolveConflict(stored, incoming);
    if (resolution === 'keep') continue;

    const record = isOwnerPurged
      ? createBareTombstone(entity, incoming.record, now)
      : mergeRecord(entity, stored?.record, incoming.record);
    if (stored !== undefined && isBareTombstone(entity, stored.record) && record.deletedAt === null) {
      await recoverPurgedChildren(connection, entity, id);
    }
    versions.set(id, { record, deviceId: incoming.deviceId, isQueued: false });
    writers.set(id, incoming.deviceId);
    if (resolution === 'replace') replacements.set(id, record);
  }
  if (writers.size === 0) return 0;

  const records = [...replacements.values()];
  await putRecords(connection, entity, await addLocalColumns(connection, entity, records, now));
  await queueIncomingMedia(connection, records.flatMap(getMediaPaths));
  // The triggers have queued what was just written, and the cloud already has it.
  await dequeueRecords(connection, entity, [...writers.keys()]);
  await putWriters(
    connection,
    [...writers].map(([recordId, deviceId]) => ({ entity, recordId, deviceId })),
  );
  return records.length;
}
