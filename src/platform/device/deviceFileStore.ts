/**
 * `File.md5`, `Directory.list` and `Directory.delete` block the JavaScript thread: for several frames on one
 * photo, and for seconds on thousands. Their `legacy` counterparts run on a native thread.
 */
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../FileStore';
import { assertRelativePath } from '../relativePath';

/** The library's own join leaves characters such as `[` and `|` unescaped, which Android's `URI` rejects. */
function getUri(path: string): string {
  assertRelativePath(path);
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function isDirectory(path: string): boolean {
  return new Directory(getUri(path)).exists;
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Android ignores the count that `FileChannel.write` returns, so a disk that fills can truncate silently. */
function writeBytes(path: string, bytes: Uint8Array, append: boolean): void {
  const file = prepareDestination(path);
  const expectedSize = (append && file.exists ? file.size : 0) + bytes.byteLength;
  file.write(bytes, { append });
  if (file.size !== expectedSize) {
    throw new Error(`Short write to "${path}": expected ${expectedSize} bytes, found ${file.size}`);
  }
}

/** Both platforms delete the destination before they open the source. */
function assertFileExists(file: File): File {
  if (!file.exists) throw new Error(`Source file "${file.uri}" does not exist`);
  return file;
}

export const deviceFileStore: FileStore = {
  getUri,
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async getChecksum(path) {
    const info = await getInfoAsync(getUri(path), { md5: true });
    if (!info.exists || !info.md5) throw new Error(`File "${path}" is missing or unreadable`);
    return info.md5;
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  readBytes: async (path) => getFile(path).bytes(),
  readBase64: async (path) => getFile(path).base64(),
  readText: async (path) => getFile(path).text(),
  async writeFile(path, content) {
    if (typeof content === 'string') prepareDestination(path).write(content);
    else writeBytes(path, content, false);
  },
  async appendBytes(path, bytes) {
    writeBytes(path, bytes, true);
  },
  async moveFromUri(sourceUri, path) {
    await assertFileExists(new File(sourceUri)).move(prepareDestination(path), { overwrite: true });
  },
  async copyFromUri(sourceUri, path) {
    const destination = prepareDestination(path);
    // `File.copy` trusts the descriptor's size, which is 0 when an Android provider streams through a pipe.
    if (sourceUri.startsWith('content://')) await copyAsync({ from: sourceUri, to: destination.uri });
    else await new File(sourceUri).copy(destination, { overwrite: true });
  },
  async moveFile(sourcePath, destinationPath) {
    await assertFileExists(getFile(sourcePath)).move(prepareDestination(destinationPath), {
      overwrite: true,
    });
  },
  async deletePath(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
    else if (isDirectory(path)) await deleteAsync(getUri(path), { idempotent: true });
  },
  listDirectory: async (path) => (isDirectory(path) ? readDirectoryAsync(getUri(path)) : []),
};
