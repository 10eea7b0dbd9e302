import { updatePurgeMarks } from '../../db/queries/purgeMarks';
import { getSettings, updateSettings } from '../../db/queries/settings';
import { PURGE_GRACE_MS } from '../../domain/retention';
import type { BackgroundJob } from '../background/BackgroundJob';
import { deleteUnreferencedMedia } from '../media/deleteUnreferencedMedia';
import { findUnreferencedPaths } from '../media/findUnreferencedPaths';
import { listMediaFiles } from '../media/listMediaFiles';
import { runWithMediaLock } from '../media/mediaLock';
import type { ServiceContext } from '../ServiceContext';
import { purgeExpiredRecords } from './purgeTrash';

/**
 * Deletes the files that two scans, a grace period apart, both find unreferenced. A file that is written just
 * before its row is therefore safe. Listing every file is slow, so it scans once in each grace period.
 */
export async function purgeUnreferencedMedia(context: ServiceContext): Promise<void> {
  const now = context.clock.getTime();
  const { lastMediaScanAt } = await context.database.read(getSettings);
  if (lastMediaScanAt !== null && Math.abs(now - lastMediaScanAt) < PURGE_GRACE_MS) return;

  await runWithMediaLock(context, async () => {
    const paths = await findUnreferencedPaths(context, await listMediaFiles(context.fileStore));
    const expiredPaths = await context.database.write(async (connection) => {
      await updateSettings(connection, { lastMediaScanAt: now });
      return updatePurgeMarks(connection, 'file', paths, now);
    });
    await deleteUnreferencedMedia(context, [...expiredPaths]);
  });
}

export function createPurgeJob(context: ServiceContext): BackgroundJob {
  return {
    tables: [],
    runsOnForeground: true,
    async run(signal) {
      await purgeExpiredRecords(context);
      if (!signal.aborted) await purgeUnreferencedMedia(context);
    },
  };
}
