import { DIRECTORIES } from '../../constants/directories';
import { inspectEntries } from '../../domain/backup/archiveLayout';
import { createUnreadableError } from '../../domain/backup/errors';
import { countContent, type ContentCounts, type Dump, type Manifest } from '../../domain/backup/format';
import { describeMissingFiles, type MissingFile } from '../../domain/backup/missingMedia';
import { AppError } from '../../domain/errors';
import type { PickedDocument } from '../../platform/DocumentPicker';
import type { ServiceContext } from '../ServiceContext';
import { assertFreeSpace } from './assertFreeSpace';
import { createStepOptions, type TaskOptions } from './progress';

/** The new rows, their search text and indexes, in the write-ahead log and then in the database file. */
const DATABASE_BYTES_PER_DUMP_BYTE = 3;

/** A backup that is extracted and validated, and has changed nothing yet. */
export interface StagedBackup {
  stagingDirectory: string;
  /** The file store path of the extracted manifest's directory, with a trailing "/". */
  rootPrefix: string;
  manifest: Manifest;
  dump: Dump;
  counts: ContentCounts;
  missingFiles: MissingFile[];
}

async function extractAndValidate(
  { archiver, fileStore }: ServiceContext,
  document: PickedDocument,
  stagingDirectory: string,
  options: TaskOptions,
): Promise<StagedBackup> {
  const archivePath = `${stagingDirectory}/archive.zip`;
  const outputDirectory = `${stagingDirectory}/content`;
  if (document.isTemporaryCopy) {
    await fileStore.moveFromUri(document.uri, archivePath);
  } else {
    await assertFreeSpace(fileStore, document.size ?? 0);
    await fileStore.copyFromUri(document.uri, archivePath);
  }

  const layout = inspectEntries(await archiver.listEntries(archivePath));
  await assertFreeSpace(fileStore, layout.extractedBytes + layout.dumpBytes * DATABASE_BYTES_PER_DUMP_BYTE);
  await archiver.extractArchive(archivePath, outputDirectory, createStepOptions(options, 0.1, 0.5));
  await fileStore.deletePath(archivePath);

  const rootPrefix = `${outputDirectory}/${layout.rootPrefix}`;
  const { readBackup } = await import('./readBackup');
  const { manifest, dump } = await readBackup(fileStore, rootPrefix, createStepOptions(options, 0.5, 1));
  const missingFiles = describeMissingFiles(manifest.missingFiles, dump.records);
  return { stagingDirectory, rootPrefix, manifest, dump, counts: countContent(dump.records), missingFiles };
}

/** A failure is logged and not thrown, because the next launch deletes the directory. */
export function discardStagedBackup(
  context: ServiceContext,
  { stagingDirectory }: Pick<StagedBackup, 'stagingDirectory'>,
): Promise<void> {
  return context.fileStore.deletePath(stagingDirectory).catch(context.logError);
}

/** Writes only below the temporary directory. Every failure is an `AppError`. */
export async function stageBackup(
  context: ServiceContext,
  document: PickedDocument,
  options: TaskOptions,
): Promise<StagedBackup> {
  const stagingDirectory = `${DIRECTORIES.temporary}/restore-${context.createId()}`;
  try {
    return await extractAndValidate(context, document, stagingDirectory, options);
  } catch (error) {
    await discardStagedBackup(context, { stagingDirectory });
    throw error instanceof AppError ? error : createUnreadableError(`Cannot read "${document.uri}"`, error);
  }
}
