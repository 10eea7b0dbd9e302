import { Mutex } from 'async-mutex';
import { cancel, listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../Archiver';
import { deviceFileStore } from './deviceFileStore';

/** The library strips `file://` but does not percent-decode. */
function getNativePath(path: string): string {
  return decodeURIComponent(deviceFileStore.getUri(path));
}

/** The library has one cancellation flag, which each new call resets. */
const mutex = new Mutex();

/**
 * Settles only when the native work has stopped. The library's own `signal` option rejects at once, while
 * Android goes on writing to the same path until it has finished its current directory.
 */
function runCancellable(signal: AbortSignal, operation: () => Promise<unknown>): Promise<void> {
  const cancelOperation = (): void => void cancel();
  return mutex.runExclusive(async () => {
    if (signal.aborted) throw new Error('The archive operation was aborted before it started');
    signal.addEventListener('abort', cancelOperation);
    try {
      await operation();
    } finally {
      signal.removeEventListener('abort', cancelOperation);
    }
  });
}

export const deviceArchiver: Archiver = {
  createArchive: (sourceDirectories, archivePath, signal) =>
    runCancellable(signal, async () => {
      // Android adds to an existing archive.
      await deviceFileStore.deletePath(archivePath);
      // Given an array, both platforms store each directory's content at the root, and iOS can be cancelled.
      await zip(sourceDirectories.map(getNativePath), getNativePath(archivePath), NO_COMPRESSION);
    }),
  async listEntries(archivePath) {
    const entries = await mutex.runExclusive(() => listContents(getNativePath(archivePath)));
    return entries.filter((entry) => !entry.isDirectory).map(({ path, size }) => ({ path, size }));
  },
  extractArchive: (archivePath, outputDirectory, { onProgress, signal }) =>
    runCancellable(signal, async () => {
      const subscription = subscribe(({ progress }) => {
        onProgress(progress);
      });
      try {
        await unzip(getNativePath(archivePath), getNativePath(outputDirectory));
      } finally {
        subscription.remove();
      }
    }),
};
