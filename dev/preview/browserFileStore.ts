import { del, delMany, entries, set } from 'idb-keyval';

import type { FileStore } from '../../src/platform/FileStore';
import { assertRelativePath } from '../../src/platform/relativePath';
import { encodeBase64 } from './encodeBase64';
import { fetchBlob } from './fetchBlob';
import { computeMd5 } from './md5';
import { filesStore } from './previewStorage';

/** An empty resource: it fails to decode, as a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Files as blobs in IndexedDB. `getUri` is synchronous, so every blob handle is loaded at start-up. */
export async function openBrowserFileStore(): Promise<Omit<FileStore, 'getFreeBytes'>> {
  const blobs = new Map(await entries<string, Blob>(filesStore));
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`File "${path}" does not exist`);
    return blob;
  }

  async function putBlob(path: string, blob: Blob): Promise<void> {
    assertRelativePath(path);
    await set(path, blob, filesStore);
    blobs.set(path, blob);
  }

  const readBytes = async (path: string): Promise<Uint8Array> =>
    new Uint8Array(await getBlob(path).arrayBuffer());
  const copyFromUri = async (sourceUri: string, path: string): Promise<void> =>
    putBlob(path, await fetchBlob(sourceUri));
  const listDescendants = (path: string): string[] =>
    [...blobs.keys()].filter((key) => key.startsWith(`${path}/`));

  return {
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return MISSING_FILE_URI;
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
    getFileSize: async (path) => blobs.get(path)?.size ?? null,
    getChecksum: async (path) => computeMd5(await readBytes(path)),
    readBytes,
    readBase64: async (path) => encodeBase64(await readBytes(path)),
    readText: async (path) => getBlob(path).text(),
    writeFile: (path, content) => putBlob(path, new Blob([content.slice()])),
    appendBytes: (path, bytes) => putBlob(path, new Blob([blobs.get(path) ?? '', bytes.slice()])),
    moveFromUri: copyFromUri,
    copyFromUri,
    async moveFile(sourcePath, destinationPath) {
      await putBlob(destinationPath, getBlob(sourcePath));
      await del(sourcePath, filesStore);
      blobs.delete(sourcePath);
    },
    async deletePath(path) {
      const paths = [path, ...listDescendants(path)];
      await delMany(paths, filesStore);
      for (const deletedPath of paths) blobs.delete(deletedPath);
    },
    async listDirectory(path) {
      const names = listDescendants(path).map((key) => key.slice(path.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)];
    },
  };
}
