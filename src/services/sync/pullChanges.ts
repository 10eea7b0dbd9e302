import { getRetryableChanges } from '../../db/queries/syncHeldChanges';
import { finishFirstSync, getSyncState, updateSyncState } from '../../db/queries/syncState';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { APPLY_BATCH_SIZE, applyChanges } from './applyChanges';
import { INITIAL_CURSOR } from './cloud/CloudStore';
import { rewindCursor } from './cloud/logCursor';
import { getCursor, type SyncSession } from './SyncSession';

/** Returns true when another page follows. */
async function pullPage(session: SyncSession): Promise<boolean> {
  const page = await session.cloudStore.list(await getCursor(session));
  if (page.changes.length > 0) {
    // The page counts as waiting until it is applied, so that the status is not "up to date" meanwhile.
    const waitingFileCount = page.waitingFileCount + page.readFileCount;
    await session.write((connection) => updateSyncState(connection, { waitingFileCount }));
  }
  for (const batch of splitIntoBatches(page.changes, APPLY_BATCH_SIZE)) {
    await applyChanges(session, batch);
  }
  await session.write((connection) =>
    updateSyncState(connection, { cursor: page.cursor, waitingFileCount: page.waitingFileCount }),
  );
  return page.hasMore;
}

/** Returns how many held changes were applied. One of them may be the parent of another. */
async function retryHeldChanges(session: SyncSession): Promise<number> {
  let appliedCount = 0;
  let afterId = '';
  for (;;) {
    const changes = await session.read((connection) =>
      getRetryableChanges(connection, afterId, APPLY_BATCH_SIZE),
    );
    const lastChange = changes.at(-1);
    if (lastChange === undefined) return appliedCount;
    appliedCount += await applyChanges(session, changes);
    afterId = lastChange.id;
  }
}

/** Returns true when the logs must be read again from the start. */
function finishPull(session: SyncSession): Promise<boolean> {
  return session.write(async (connection) => {
    const { needsRescan, cursor, waitingFileCount } = await getSyncState(connection);
    if (needsRescan) {
      await updateSyncState(connection, {
        needsRescan: false,
        cursor: rewindCursor(cursor ?? INITIAL_CURSOR),
      });
    } else if (waitingFileCount === 0) await finishFirstSync(connection);
    return needsRescan;
  });
}

/** Applies everything that the cloud shows and this phone has not read, its own unrecorded uploads included. */
export async function pullChanges(session: SyncSession): Promise<void> {
  do {
    while (await pullPage(session));
    while ((await retryHeldChanges(session)) > 0);
  } while (await finishPull(session));
}
