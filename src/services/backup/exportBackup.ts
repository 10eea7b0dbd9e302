import { getMediaOwners } from '../../db/queries/backup';
import { inspectEntries } from '../../domain/backup/archiveLayout';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  DUMP_FILE_NAME,
  getEntryPath,
  MANIFEST_FILE_NAME,
  type Manifest,
} from '../../domain/backup/format';
import { describeMissingFiles, type MissingFile } from '../../domain/backup/missingMedia';
import { RECORD_FORMAT_VERSION } from '../../domain/recordFormat';
import { forEachYielding } from '../background/forEachYielding';
import { listMediaFiles } from '../media/listMediaFiles';
import { runWithMediaLock } from '../media/mediaLock';
import type { ServiceContext } from '../ServiceContext';
import { getDownloadingFiles } from '../sync/getDownloadingFiles';
import { assertFreeSpace } from './assertFreeSpace';
import { getFileDigest } from './fileDigest';
import { createStepOptions, type TaskOptions } from './progress';
import { estimateArchiveBytes, EXPORT_DIRECTORY, writeArchive, type ArchiveFile } from './writeArchive';
import { appendText, writeDump } from './writeDump';

const DATA_DIRECTORY = `${EXPORT_DIRECTORY}/data`;
const DUMP_PATH = `${DATA_DIRECTORY}/${DUMP_FILE_NAME}`;

export interface ExportedBackup extends ArchiveFile {
  createdAt: number;
  missingFiles: MissingFile[];
  /** False when this version would refuse a record. The archive is still made, as the only full copy. */
  isRestorable: boolean;
}

async function writeDumpAndManifest(
  context: ServiceContext,
  mediaBytes: number,
  options: TaskOptions,
): Promise<{ manifest: Manifest; isRestorable: boolean }> {
  const { database, fileStore } = context;
  const createdAt = context.clock.getTime();
  const { recordCounts, mediaPaths, validationMessage } = await database.read((connection) =>
    writeDump(connection, fileStore, DUMP_PATH, createStepOptions(options, 0, 0.2)),
  );
  if (validationMessage !== null) context.logError(new Error(validationMessage));
  const dump = await getFileDigest(fileStore, DUMP_PATH);
  if (dump === null) throw new Error(`The dump "${DUMP_PATH}" was not written`);
  await assertFreeSpace(fileStore, mediaBytes + dump.size);

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_FORMAT_VERSION,
    recordVersion: RECORD_FORMAT_VERSION,
    createdAt,
    recordCounts,
    dump,
    files: [],
    missingFiles: [],
  };
  await forEachYielding(
    mediaPaths,
    async (path) => {
      const digest = await getFileDigest(fileStore, path);
      if (digest === null) manifest.missingFiles.push(path);
      else manifest.files.push({ path, ...digest });
    },
    createStepOptions(options, 0.2, 1),
  );
  await appendText(fileStore, `${DATA_DIRECTORY}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest));
  return { manifest, isRestorable: validationMessage === null };
}

/** An incomplete archive, or one past the restore limits, must fail now, while the phone still has the data. */
async function assertArchiveComplete(
  context: ServiceContext,
  archivePath: string,
  manifest: Manifest,
): Promise<void> {
  const entries = await context.archiver.listEntries(archivePath);
  inspectEntries(entries);
  const sizes = new Map(entries.map(({ path, size }) => [path, size]));
  const isComplete =
    sizes.get(DUMP_FILE_NAME) === manifest.dump.size &&
    manifest.files.every(({ path, size }) => sizes.get(getEntryPath(path)) === size);
  if (!isComplete) throw new Error(`The entries of "${archivePath}" differ from its manifest`);
}

async function writeBackup(context: ServiceContext, options: TaskOptions): Promise<ExportedBackup> {
  const { database, fileStore } = context;
  await fileStore.deletePath(EXPORT_DIRECTORY);
  const mediaBytes = await estimateArchiveBytes(fileStore, await listMediaFiles(fileStore), options.signal);
  await assertFreeSpace(fileStore, mediaBytes);

  const { manifest, isRestorable } = await writeDumpAndManifest(
    context,
    mediaBytes,
    createStepOptions(options, 0, 0.5),
  );
  const { createdAt, missingFiles, dump } = manifest;
  const archive = await writeArchive(
    context,
    {
      title: 'Snagwren backup',
      createdAt,
      dataDirectory: DATA_DIRECTORY,
      estimatedBytes: mediaBytes + dump.size,
    },
    createStepOptions(options, 0.5, 1),
  );
  await assertArchiveComplete(context, archive.path, manifest);
  await fileStore.deletePath(DATA_DIRECTORY);
  const owners = await database.read((connection) => getMediaOwners(connection, missingFiles));
  const downloadingPaths = await getDownloadingFiles(context, missingFiles);
  const describedFiles = describeMissingFiles(missingFiles, owners).map(({ path, label }) => ({
    path,
    label: downloadingPaths.has(path) ? `${label} (still downloading)` : label,
  }));
  return { ...archive, createdAt, isRestorable, missingFiles: describedFiles };
}

/** Writes the archive to a temporary file. It counts as a backup only once it has left the app. */
export function exportBackup(context: ServiceContext, options: TaskOptions): Promise<ExportedBackup> {
  return runWithMediaLock(context, async () => {
    try {
      return await writeBackup(context, options);
    } catch (error) {
      await context.fileStore.deletePath(EXPORT_DIRECTORY).catch(context.logError);
      throw error;
    }
  });
}

export function discardExport(context: ServiceContext): Promise<void> {
  return runWithMediaLock(context, () => context.fileStore.deletePath(EXPORT_DIRECTORY));
}
