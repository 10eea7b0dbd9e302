import { getReferencedPaths } from '../../db/queries/mediaPaths';
import { getSettings } from '../../db/queries/settings';
import { getEntryPath, type BackupFile } from '../../domain/backup/format';
import { renameMedia } from '../../domain/backup/renameMedia';
import { forEachYielding } from '../background/forEachYielding';
import { deleteUnreferencedMedia } from '../media/deleteUnreferencedMedia';
import { runWithMediaLock } from '../media/mediaLock';
import { notifyMediaArrival } from '../photos/mediaArrivals';
import type { ServiceContext } from '../ServiceContext';
import { getFileDigest, isSameDigest } from './fileDigest';
import { replaceRecords } from './replaceRecords';
import { discardStagedBackup, type StagedBackup } from './stageBackup';

const MOVE_PROGRESS_SHARE = 0.5;

export interface RestoreResult {
  wasSyncOn: boolean;
}

/** Keeps the directory and the extension. */
function replaceBaseName(path: string, baseName: string): string {
  return path.replace(/[^/]*?(\.\w+)?$/, `${baseName}$1`);
}

/**
 * Moves a staged file into the media directory, and returns its path there. An existing file is never
 * replaced, because the current records need it until the commit: other content gets a new name.
 */
async function moveStagedFile(
  { createId, fileStore }: ServiceContext,
  rootPrefix: string,
  file: BackupFile,
): Promise<string> {
  const existingDigest = await getFileDigest(fileStore, file.path);
  if (isSameDigest(existingDigest, file)) return file.path;
  const path = existingDigest === null ? file.path : replaceBaseName(file.path, createId());
  await fileStore.moveFile(rootPrefix + getEntryPath(file.path), path);
  return path;
}

/**
 * Replaces the phone's data with `backup`, and consumes it. The commit is the only step that changes what the
 * user sees, so an interruption leaves all of the old data or all of the new, and at worst unreferenced files.
 */
export function restoreBackup(
  context: ServiceContext,
  backup: StagedBackup,
  onProgress: (fraction: number) => void,
): Promise<RestoreResult> {
  const { manifest, dump, rootPrefix } = backup;
  return runWithMediaLock(context, async () => {
    const newPaths = new Map<string, string>();
    const restoredPaths: string[] = [];
    try {
      const { syncOn } = await context.database.read(getSettings);
      const previousPaths = await context.database.read(getReferencedPaths);
      await forEachYielding(
        manifest.files,
        async (file) => {
          const path = await moveStagedFile(context, rootPrefix, file);
          restoredPaths.push(path);
          if (path !== file.path) newPaths.set(file.path, path);
        },
        { onProgress: (fraction) => onProgress(fraction * MOVE_PROGRESS_SHARE) },
      );
      const records = renameMedia(dump.records, newPaths);
      await replaceRecords(context, { ...dump, records }, manifest.createdAt, (fraction) =>
        onProgress(MOVE_PROGRESS_SHARE + fraction * (1 - MOVE_PROGRESS_SHARE)),
      );
      notifyMediaArrival(context);
      await deleteUnreferencedMedia(context, [...previousPaths]);
      return { wasSyncOn: syncOn };
    } catch (error) {
      await deleteUnreferencedMedia(context, restoredPaths);
      throw error;
    } finally {
      await discardStagedBackup(context, backup);
    }
  });
}
