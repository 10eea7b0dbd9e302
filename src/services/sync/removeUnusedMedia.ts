import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS } from '../../constants/limits';
import type { Connection } from '../../db/Database';
import { countHeldChanges } from '../../db/queries/syncHeldChanges';
import {
  announceCloudMedia,
  getRemovableMedia,
  isMediaNamed,
  updateCloudMedia,
} from '../../db/queries/syncMedia';
import { getSyncState } from '../../db/queries/syncState';
import type { SyncSession } from './SyncSession';

/** A record that this phone has not applied may name any file. */
async function hasUnappliedChanges(connection: Connection): Promise<boolean> {
  return (
    (await getSyncState(connection)).waitingFileCount > 0 ||
    (await countHeldChanges(connection, 'missingParent')) > 0 ||
    (await countHeldChanges(connection, 'newerVersion')) > 0
  );
}

/**
 * Deletes the cloud copies of purged media. It waits as long as Recently deleted does, because another phone may
 * still restore the finding. A phone that needs the file after that, and has it, uploads it again.
 */
export async function removeUnusedMedia(session: SyncSession): Promise<void> {
  const cutoffTime = session.context.clock.getTime() - LIMITS.recentlyDeletedDays * millisecondsInDay;
  const candidates = await session.read(async (connection) =>
    (await hasUnappliedChanges(connection)) ? [] : getRemovableMedia(connection, cutoffTime),
  );
  for (const { path, version, cloudId, obsoleteCloudId } of candidates) {
    // The withdrawal is stored before the deletion, so that no phone believes in a copy that is gone.
    const withdrawnId =
      obsoleteCloudId ??
      (await session.write(async (connection) => {
        if (await isMediaNamed(connection, path)) return null;
        await announceCloudMedia(connection, { path, version: version + 1, cloudId: null, size: 0 });
        await updateCloudMedia(connection, path, { obsoleteCloudId: cloudId });
        return cloudId;
      }));
    if (withdrawnId === null) continue;
    await session.cloudStore.delete(withdrawnId);
    await session.write((connection) => updateCloudMedia(connection, path, { obsoleteCloudId: null }));
  }
}
