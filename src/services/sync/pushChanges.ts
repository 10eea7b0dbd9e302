import type { Connection } from '../../db/Database';
import { getRecords } from '../../db/queries/records';
import { getCloudMedia } from '../../db/queries/syncMedia';
import { deleteQueueEntries, getQueueEntries, putWriters, type QueueEntry } from '../../db/queries/syncQueue';
import { updateSyncState } from '../../db/queries/syncState';
import { groupBy } from '../../domain/groupBy';
import { RECORD_FORMAT_VERSION } from '../../domain/recordFormat';
import type { Change } from '../../domain/sync/changes';
import { getParentStates } from './getParentStates';
import { getCursor, verifyAccount, type SyncSession } from './SyncSession';

/** Changes in one log file. */
const PUSH_BATCH_SIZE = 200;

async function getQueuedChanges(connection: Connection, entries: readonly QueueEntry[]): Promise<Change[]> {
  const formatVersion = RECORD_FORMAT_VERSION;
  const changes: Change[] = [];
  for (const [entity, group] of groupBy(entries, (entry) => entry.entity)) {
    const ids = group.map((entry) => entry.recordId);
    if (entity === 'media') {
      const announcements = await getCloudMedia(connection, ids);
      changes.push(...announcements.map((record) => ({ formatVersion, entity, record })));
      continue;
    }
    const records = await getRecords(connection, entity, ids);
    const parentStates = await getParentStates(connection, records);
    // A purge blanks children without advancing `updatedAt`. They are not deletions, and must not travel as such.
    const sentRecords = records.filter((_record, index) => parentStates[index] !== 'purged');
    changes.push(...sentRecords.map((record) => ({ formatVersion, entity, record })));
  }
  return changes;
}

/** Sends the queue. An entry leaves it only after its upload, so a kill in between sends the change twice. */
export async function pushChanges(session: SyncSession): Promise<void> {
  for (;;) {
    const entries = await session.read((connection) => getQueueEntries(connection, PUSH_BATCH_SIZE));
    if (entries.length === 0) return;

    await verifyAccount(session);
    const changes = await session.read((connection) => getQueuedChanges(connection, entries));
    const storedCursor = await getCursor(session);
    const cursor = changes.length === 0 ? storedCursor : await session.cloudStore.put(changes, storedCursor);
    const writers = changes.flatMap(({ entity, record }) =>
      entity === 'media' ? [] : { entity, recordId: record.id, deviceId: session.deviceId },
    );
    await session.write(async (connection) => {
      await deleteQueueEntries(connection, entries);
      await putWriters(connection, writers);
      await updateSyncState(connection, { cursor });
    });
  }
}
