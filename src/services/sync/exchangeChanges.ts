import { getMediaQueueEntries, type MediaQueueEntry } from '../../db/queries/syncMedia';
import { getSyncProblem } from '../../domain/sync/cloudErrors';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { removeUnusedMedia } from './removeUnusedMedia';
import { repairRecords } from './repairRecords';
import { SyncCancelledError, type SyncSession } from './SyncSession';
import { transferMedia } from './transferMedia';

/** Files between two pushes, so that edits do not wait behind a long upload. */
const MEDIA_BATCH_SIZE = 50;

/** A dead connection must not be tried for each file. */
const MAX_UNREACHABLE_TRANSFERS = 3;

/** Receives, repairs and sends records, and then media. It does all that it can before it throws. */
export async function exchangeChanges(session: SyncSession): Promise<void> {
  const deferredErrors: unknown[] = [];
  let canUpload = true;
  let unreachableCount = 0;

  /** A full cloud stops uploads, and downloads go on. */
  async function attemptPush(): Promise<void> {
    try {
      if (canUpload) await pushChanges(session);
    } catch (error) {
      if (getSyncProblem(error) !== 'storageFull') throw error;
      canUpload = false;
      deferredErrors.push(error);
    }
  }

  /** A failure of one file blocks no others. */
  async function attemptTransfer(entry: MediaQueueEntry): Promise<void> {
    try {
      await transferMedia(session, entry, canUpload);
    } catch (error) {
      const problem = getSyncProblem(error);
      if (error instanceof SyncCancelledError || problem === 'signedOut' || problem === 'accountChanged') {
        throw error;
      }
      if (problem === 'storageFull') canUpload = false;
      if (problem === 'unreachable') unreachableCount += 1;
      if (unreachableCount >= MAX_UNREACHABLE_TRANSFERS) throw error;
      deferredErrors.push(error);
    }
  }

  await pullChanges(session);
  await repairRecords(session);
  await removeUnusedMedia(session);
  let afterPath = '';
  for (;;) {
    await attemptPush();
    const entries = await session.read((connection) =>
      getMediaQueueEntries(connection, afterPath, MEDIA_BATCH_SIZE),
    );
    if (entries.length === 0) break;
    for (const entry of entries) {
      await attemptTransfer(entry);
      afterPath = entry.path;
    }
  }
  if (deferredErrors.length > 0) throw deferredErrors[0];
}
