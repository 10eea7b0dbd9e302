import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../Archiver';
import { deviceFileStore } from './deviceFileStore';

/** The library strips `file://` but does not percent-decode. */
function getNativePath(path: string): string {
  return decodeURIComponent(deviceFileStore.getUri(path));
}

export const deviceArchiver: Archiver = {
  async createArchive(sourceDirectories, archivePath, signal) {
    // Android adds to an existing archive.
    await deviceFileStore.deletePath(archivePath);
    // Given an array, both platforms store each directory's content at the root, and iOS can be cancelled.
    await zip(sourceDirectories.map(getNativePath), getNativePath(archivePath), {
      compressionLevel: NO_COMPRESSION,
      signal,
    });
  },
  async listEntries(archivePath) {
    const entries = await listContents(getNativePath(archivePath));
    return entries.filter((entry) => !entry.isDirectory).map(({ path, size }) => ({ path, size }));
  },
  async extractArchive(archivePath, outputDirectory, { onProgress, signal }) {
    const subscription = subscribe(({ progress }) => {
      onProgress(progress);
    });
    try {
      await unzip(getNativePath(archivePath), getNativePath(outputDirectory), { signal });
    } finally {
      subscription.remove();
    }
  },
};
