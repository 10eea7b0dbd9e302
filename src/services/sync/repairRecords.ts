/** Repairs the inconsistencies of merged edits. Repairs are automatic writes, and sync like any other. */
import type { Connection } from '../../db/Database';
import { getNextSequenceNumber } from '../../db/queries/findings';
import { getRecords, updateRecords } from '../../db/queries/records';
import {
  getDeletedListItemsInUse,
  getDeletedResultsWithPhotos,
  getDeletedVisitsInUse,
  getDuplicateNumberIds,
} from '../../db/queries/syncRepairs';
import { getSyncState, updateSyncState } from '../../db/queries/syncState';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { isBareTombstone } from '../../domain/tombstones';
import { AUTOMATIC_WRITE } from '../../domain/updatedAt';
import { clearFindingFields } from '../lists/deleteListItem';
import { undeleteVisit } from '../trash/restoreFromTrash';
import type { SyncSession } from './SyncSession';

/** A late log file may hold the edit that makes a repair needless, so repair waits this long for it. */
const LATE_FILE_TIMEOUT_MS = 60 * 60 * 1000;
const RENUMBER_BATCH_SIZE = 20;

export async function requestRepair(connection: Connection, now: number): Promise<void> {
  const { repairDueAt } = await getSyncState(connection);
  if (repairDueAt === null) await updateSyncState(connection, { repairDueAt: now + LATE_FILE_TIMEOUT_MS });
}

/** A live finding, result or photo under a deleted parent would be invisible, so the parent is restored. */
async function restoreParents(connection: Connection): Promise<void> {
  for (const visit of await getDeletedVisitsInUse(connection)) {
    await undeleteVisit(connection, visit.id, AUTOMATIC_WRITE);
  }
  // A visit brings back the results that were deleted with it, except when it has been purged.
  const resultIds = (await getDeletedResultsWithPhotos(connection)).map((result) => result.id);
  await updateRecords(connection, 'reinspectionResult', resultIds, { deletedAt: null }, AUTOMATIC_WRITE);
}

async function clearDeletedListItems(connection: Connection): Promise<void> {
  for (const item of await getDeletedListItemsInUse(connection)) {
    await clearFindingFields(connection, item);
  }
}

async function renumberFindings(connection: Connection, ids: readonly string[]): Promise<void> {
  for (const id of ids) {
    const [finding] = await getRecords(connection, 'finding', [id]);
    // The user may have purged it since `ids` were read.
    if (finding === undefined || isBareTombstone('finding', finding)) continue;
    const sequenceNumber = await getNextSequenceNumber(connection, finding.visitId);
    const changes = { sequenceNumber, needsReview: true, reviewedAt: null };
    await updateRecords(connection, 'finding', [id], changes, AUTOMATIC_WRITE);
  }
}

export async function repairRecords(session: SyncSession): Promise<void> {
  const { repairDueAt, waitingFileCount } = await session.read(getSyncState);
  if (repairDueAt === null || (waitingFileCount > 0 && session.context.clock.getTime() < repairDueAt)) return;

  await session.write(restoreParents);
  await session.write(clearDeletedListItems);
  const duplicateIds = await session.read(getDuplicateNumberIds);
  for (const ids of splitIntoBatches(duplicateIds, RENUMBER_BATCH_SIZE)) {
    await session.write((connection) => renumberFindings(connection, ids));
  }
  await session.write((connection) => updateSyncState(connection, { repairDueAt: null }));
}
