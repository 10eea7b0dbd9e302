import { unzipSync, Zip, ZipPassThrough } from 'fflate';

import type { ArchiveEntry, Archiver } from '../../src/platform/Archiver';
import type { FileStore } from '../../src/platform/FileStore';
import { assertNotAborted } from '../../src/services/background/forEachYielding';

const WRITE_BUFFER_BYTES = 8 * 1024 * 1024;

async function listFiles(fileStore: FileStore, directory: string): Promise<string[]> {
  const paths: string[] = [];
  for (const name of await fileStore.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    const isDirectory = (await fileStore.getFileSize(path)) === null;
    paths.push(...(isDirectory ? await listFiles(fileStore, path) : [path]));
  }
  return paths;
}

function createBufferedWriter(fileStore: FileStore, path: string) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  return {
    addChunk(chunk: Uint8Array): void {
      chunks.push(chunk);
      byteCount += chunk.length;
    },
    async flushChunks(minByteCount: number): Promise<void> {
      if (byteCount < minByteCount) return;
      const bytes = new Uint8Array(byteCount);
      byteCount = 0;
      let offset = 0;
      for (const chunk of chunks.splice(0)) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      await fileStore.appendBytes(path, bytes);
    },
  };
}

/** Writes and reads real zip files with fflate. Unlike the phone's, it loads an archive whole to read it. */
export function createStandInArchiver(fileStore: FileStore): Archiver {
  return {
    async createArchive(sourceDirectories, archivePath, signal) {
      await fileStore.deletePath(archivePath);
      const writer = createBufferedWriter(fileStore, archivePath);
      const archive = new Zip((error, chunk) => {
        if (error) throw error;
        writer.addChunk(chunk);
      });
      for (const directory of sourceDirectories) {
        for (const path of await listFiles(fileStore, directory)) {
          assertNotAborted(signal);
          const entry = new ZipPassThrough(path.slice(directory.length + 1));
          archive.add(entry);
          entry.push(await fileStore.readBytes(path), true);
          await writer.flushChunks(WRITE_BUFFER_BYTES);
        }
      }
      archive.end();
      await writer.flushChunks(0);
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileStore.readBytes(archivePath), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/')) entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, outputDirectory, { onProgress, signal }) {
      const archive = await fileStore.readBytes(archivePath);
      const files = Object.entries(unzipSync(archive, { filter: ({ name }) => !name.endsWith('/') }));
      for (const [index, [name, bytes]] of files.entries()) {
        assertNotAborted(signal);
        await fileStore.writeFile(`${outputDirectory}/${name}`, bytes);
        onProgress((index + 1) / files.length);
      }
    },
  };
}
