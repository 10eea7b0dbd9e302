import { Directory, File, Paths } from 'expo-file-system';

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
    const { md5 } = getFile(path);
    if (md5 === null) throw new Error(`File "${path}" is missing or unreadable`);
    return md5;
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
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  async moveFile(sourcePath, destinationPath) {
    await assertFileExists(getFile(sourcePath)).move(prepareDestination(destinationPath), {
      overwrite: true,
    });
  },
  async deletePath(path) {
    const directory = new Directory(getUri(path));
    const entry = directory.exists ? directory : getFile(path);
    if (entry.exists) entry.delete();
  },
  async listDirectory(path) {
    const directory = new Directory(getUri(path));
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },
};
