import { getMediaQueueEntries } from '../../db/queries/syncMedia';
import { getSyncProblem } from '../../domain/sync/cloudErrors';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { removeUnusedMedia } from './removeUnusedMedia';
import { repairRecords } from './repairRecords';
import { SyncCancelledError, type SyncSession } from './SyncSession';
import { transferMedia } from './transferMedia';

/** Files between two pushes, so that edits do not wait behind a long upload. */
const MEDIA_BATCH_SIZE = 50;

/** One file that always fails must not block the rest, and a dead connection must not be tried for each. */
const MAX_TRANSFER_FAILURES = 3;

/** Receives, repairs and sends records, and then media. It does all that it can before it throws. */
export async function exchangeChanges(session: SyncSession): Promise<void> {
  const errors: unknown[] = [];
  let canUpload = true;
  let transferFailureCount = 0;

  async function runStep(step: () => Promise<void>, isTransfer = false): Promise<void> {
    try {
      await step();
    } catch (error) {
      const problem = getSyncProblem(error);
      if (problem === 'storageFull') canUpload = false;
      else if (problem !== 'phoneFull') {
        transferFailureCount += 1;
        const isFatal = error instanceof SyncCancelledError || problem === 'signedOut';
        if (isFatal || !isTransfer || transferFailureCount >= MAX_TRANSFER_FAILURES) throw error;
      }
      errors.push(error);
    }
  }

  const pushIfPossible = (): Promise<void> =>
    runStep(async () => (canUpload ? pushChanges(session) : undefined));

  await pullChanges(session);
  await repairRecords(session);
  await removeUnusedMedia(session);
  let afterPath = '';
  for (;;) {
    await pushIfPossible();
    const entries = await session.read((connection) =>
      getMediaQueueEntries(connection, afterPath, MEDIA_BATCH_SIZE),
    );
    if (entries.length === 0) break;
    for (const entry of entries) {
      await runStep(() => transferMedia(session, entry, canUpload), true);
      afterPath = entry.path;
    }
  }
  if (errors.length > 0) throw errors[0];
}
