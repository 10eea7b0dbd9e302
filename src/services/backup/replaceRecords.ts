import type { Connection } from '../../db/Database';
import { deleteAllRecords } from '../../db/queries/backup';
import { deleteAllPurgeMarks } from '../../db/queries/purgeMarks';
import { putRecords, type StoredRecord } from '../../db/queries/records';
import { getSettings, updateSettings } from '../../db/queries/settings';
import { resetSyncState } from '../../db/queries/syncState';
import type { Dump } from '../../domain/backup/format';
import { ENTITIES, type Entity, type RecordsByEntity } from '../../domain/records';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { isRestorable } from '../../domain/tombstones';
import type { ServiceContext } from '../ServiceContext';

const BATCH_SIZE = 200;

/** A deleted visit or finding with content starts a new retention period, as this phone has just learned of it. */
function addLocalColumns<Name extends Entity>(
  entity: Name,
  record: RecordsByEntity[Name],
  now: number,
): StoredRecord<Name> {
  const isTrashed = (entity === 'visit' || entity === 'finding') && isRestorable(entity, record);
  return (isTrashed ? { ...record, trashedAt: now } : record) as StoredRecord<Name>;
}

/**
 * Resets everything that belongs to this phone and described the replaced records. The draft, App Lock and the
 * entitlement stay as they are.
 */
async function resetLocalState(
  connection: Connection,
  context: ServiceContext,
  dump: Dump,
  createdAt: number,
): Promise<void> {
  const { captureCount } = await getSettings(connection);
  await updateSettings(connection, {
    deviceId: context.createId(),
    isOnboarded: true,
    syncOn: false,
    dailyReviewTime: dump.settings.dailyReviewTime,
    captureCount: Math.max(captureCount, dump.settings.captureCount),
    lastBackupAt: createdAt,
    activeVisitId: null,
    activeVisitUsedAt: null,
    pinnedFields: null,
  });
  await deleteAllPurgeMarks(connection);
  await resetSyncState(connection);
}

/** Replaces every synced record with those of `dump`, made at `createdAt`, in one transaction. */
export function replaceRecords(
  context: ServiceContext,
  dump: Dump,
  createdAt: number,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return context.database.write(async (connection) => {
    const now = context.clock.getTime();
    const totalCount = ENTITIES.reduce((sum, entity) => sum + dump.records[entity].length, 0);
    let insertedCount = 0;
    await deleteAllRecords(connection);
    for (const entity of ENTITIES) {
      const records = dump.records[entity];
      for (const batch of splitIntoBatches<RecordsByEntity[Entity]>(records, BATCH_SIZE)) {
        await putRecords(
          connection,
          entity,
          batch.map((record) => addLocalColumns(entity, record, now)),
        );
        insertedCount += batch.length;
        onProgress(insertedCount / totalCount);
      }
    }
    await resetLocalState(connection, context, dump, createdAt);
  });
}
