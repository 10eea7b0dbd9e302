import { format } from 'date-fns/format';

import { DIRECTORIES } from '../../constants/directories';
import { createFileName } from '../../domain/fileName';
import type { Dependencies } from '../../platform/Dependencies';
import type { FileStore } from '../../platform/FileStore';
import { forEachYielding } from '../background/forEachYielding';
import type { TaskOptions } from './progress';

/** Holds one export at a time. */
export const EXPORT_DIRECTORY = `${DIRECTORIES.temporary}/export`;

const PROGRESS_INTERVAL_MS = 250;
/** An upper bound for an entry's local and central zip headers, and its line in the manifest. */
const ENTRY_OVERHEAD_BYTES = 512;

export interface ArchiveFile {
  path: string;
  fileName: string;
  size: number;
}

interface ArchiveRequest {
  /** The start of the file name, before the date. */
  title: string;
  createdAt: number;
  /** A directory of files, stored beside the content of the media directory. */
  dataDirectory: string;
  estimatedBytes: number;
}

export async function estimateArchiveBytes(
  fileStore: FileStore,
  paths: readonly string[],
  signal: AbortSignal,
): Promise<number> {
  let byteCount = 0;
  await forEachYielding(
    paths,
    async (path) => {
      byteCount += ((await fileStore.getFileSize(path)) ?? 0) + ENTRY_OVERHEAD_BYTES;
    },
    { signal },
  );
  return byteCount;
}

/** Zips the media where it is, without a second copy, into `EXPORT_DIRECTORY`. */
export async function writeArchive(
  { archiver, fileStore, logError }: Dependencies,
  { title, createdAt, dataDirectory, estimatedBytes }: ArchiveRequest,
  { onProgress, signal }: TaskOptions,
): Promise<ArchiveFile> {
  const fileName = createFileName([`${title} ${format(createdAt, 'yyyy-MM-dd HH.mm')}`], 'zip');
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const sourceDirectories: string[] = [];
  for (const directory of [dataDirectory, DIRECTORIES.media]) {
    if ((await fileStore.listDirectory(directory)).length > 0) sourceDirectories.push(directory);
  }
  // Creates the parent directory. The archiver replaces the file.
  await fileStore.writeFile(path, '');

  // Android's zip reports progress only after each top-level directory, so the archive's size is polled.
  const timer = setInterval(() => {
    fileStore.getFileSize(path).then((size) => {
      onProgress(Math.min((size ?? 0) / estimatedBytes, 1));
    }, logError);
  }, PROGRESS_INTERVAL_MS);
  try {
    await archiver.createArchive(sourceDirectories, path, signal);
  } finally {
    clearInterval(timer);
  }
  return { path, fileName, size: (await fileStore.getFileSize(path)) ?? 0 };
}
