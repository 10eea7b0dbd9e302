import type { Entity, RecordsByEntity, SyncedRecord } from '../records';
import { createBareTombstone, isBareTombstone } from '../tombstones';
import type { CloudMedia } from './changes';

export interface RecordVersion<Content extends SyncedRecord = SyncedRecord> {
  record: Content;
  deviceId: string;
}

/** `adopt` keeps the stored record, and notes that the cloud has it from the incoming device. */
export type Resolution = 'keep' | 'adopt' | 'replace';

function serializeWithSortedKeys(record: SyncedRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)))
      : value,
  );
}

/**
 * Orders two versions of a record in the same way on every phone. The first row that applies decides.
 *
 * | Difference                        | Result                                                       |
 * |-----------------------------------|--------------------------------------------------------------|
 * | `updatedAt`                       | the later wins                                               |
 * | none in content                   | `adopt` when `stored` is queued or has the lower device ID   |
 * | device ID                         | the higher wins                                              |
 * | content (a copy of a whole phone) | a live record wins, and then the higher serialized content   |
 */
export function resolveConflict(
  stored: RecordVersion & { isQueued: boolean },
  incoming: RecordVersion,
): Resolution {
  const selectIncomingIf = (isIncomingNewer: boolean): Resolution => (isIncomingNewer ? 'replace' : 'keep');
  if (incoming.record.updatedAt !== stored.record.updatedAt) {
    return selectIncomingIf(incoming.record.updatedAt > stored.record.updatedAt);
  }
  const storedContent = serializeWithSortedKeys(stored.record);
  const incomingContent = serializeWithSortedKeys(incoming.record);
  if (incomingContent === storedContent) {
    return stored.isQueued || incoming.deviceId > stored.deviceId ? 'adopt' : 'keep';
  }
  if (incoming.deviceId !== stored.deviceId) return selectIncomingIf(incoming.deviceId > stored.deviceId);
  const isIncomingLive = incoming.record.deletedAt === null;
  if (isIncomingLive !== (stored.record.deletedAt === null)) return selectIncomingIf(isIncomingLive);
  return selectIncomingIf(incomingContent > storedContent);
}

/**
 * Returns what to store when `incoming` replaces `stored`. Each phone purges by itself, so a deletion neither
 * takes away content that this phone still has nor brings back content that it has purged.
 */
export function mergeRecord<Name extends Entity>(
  entity: Name,
  stored: RecordsByEntity[Name] | undefined,
  incoming: RecordsByEntity[Name],
): RecordsByEntity[Name] {
  const { updatedAt, deletedAt } = incoming;
  if (stored === undefined || deletedAt === null) return incoming;
  if (isBareTombstone(entity, stored)) return createBareTombstone(entity, incoming, deletedAt);
  return isBareTombstone(entity, incoming) ? { ...stored, updatedAt, deletedAt } : incoming;
}

/** The higher version wins. Within one version a copy beats its absence. */
export function isNewerMedia(incoming: CloudMedia, stored: CloudMedia | undefined): boolean {
  if (stored === undefined) return true;
  if (incoming.version !== stored.version) return incoming.version > stored.version;
  return (incoming.cloudId ?? '') > (stored.cloudId ?? '');
}
