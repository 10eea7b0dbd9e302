import { DIRECTORIES } from '../../constants/directories';
import { AppError } from '../../domain/errors';
import type { Dependencies } from '../../platform/Dependencies';
import { verifyOwner } from '../lock/appLock';
import { listMediaFiles } from '../media/listMediaFiles';
import { assertFreeSpace } from './assertFreeSpace';
import type { TaskOptions } from './progress';
import { estimateArchiveBytes, EXPORT_DIRECTORY, writeArchive, type ArchiveFile } from './writeArchive';

/** The App Lock setting is in the database, so the export asks whether or not it was on. */
async function assertDeviceOwner({ appLock }: Dependencies): Promise<void> {
  if (await verifyOwner(appLock, 'Export your files')) return;
  throw new AppError('notAuthenticated', 'authenticateUser returned false', {
    userMessage: 'Unlock with your face, fingerprint or passcode to export the files.',
  });
}

/** Zips the database files and the media as they are, for when the database cannot be opened. */
export async function exportRawFiles(dependencies: Dependencies, options: TaskOptions): Promise<ArchiveFile> {
  const { clock, fileStore } = dependencies;
  await assertDeviceOwner(dependencies);
  await fileStore.deletePath(EXPORT_DIRECTORY);
  const databaseFileNames = await fileStore.listDirectory(DIRECTORIES.database);
  const paths = [
    ...databaseFileNames.map((name) => `${DIRECTORIES.database}/${name}`),
    ...(await listMediaFiles(fileStore)),
  ];
  if (paths.length === 0) {
    throw new AppError('nothingToExport', 'The database and media directories are empty', {
      userMessage: 'There are no files on this phone to export.',
    });
  }
  const estimatedBytes = await estimateArchiveBytes(fileStore, paths, options.signal);
  await assertFreeSpace(fileStore, estimatedBytes);
  return writeArchive(
    dependencies,
    {
      title: 'Snagwren raw files',
      createdAt: clock.getTime(),
      dataDirectory: DIRECTORIES.database,
      estimatedBytes,
    },
    options,
  );
}
