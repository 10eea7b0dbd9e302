import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { appendFile, copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '../../src/platform/FileStore';
import { assertRelativePath } from '../../src/platform/relativePath';

export function createNodeFileStore(documentDirectory: string): Omit<FileStore, 'getFreeBytes'> {
  function getAbsolutePath(path: string): string {
    assertRelativePath(path);
    return join(documentDirectory, path);
  }

  async function prepareDestination(path: string): Promise<string> {
    const absolutePath = getAbsolutePath(path);
    await mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    getUri: (path) => pathToFileURL(getAbsolutePath(path)).href,
    async getFileSize(path) {
      const stats = statSync(getAbsolutePath(path), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async getChecksum(path) {
      const hash = createHash('md5');
      for await (const chunk of createReadStream(getAbsolutePath(path))) hash.update(chunk as Buffer);
      return hash.digest('hex');
    },
    // A plain Uint8Array, because a phone has no Buffer methods.
    readBytes: async (path) => new Uint8Array(await readFile(getAbsolutePath(path))),
    readBase64: async (path) => readFile(getAbsolutePath(path), 'base64'),
    readText: async (path) => readFile(getAbsolutePath(path), 'utf8'),
    writeFile: async (path, content) => writeFile(await prepareDestination(path), content),
    appendBytes: async (path, bytes) => appendFile(await prepareDestination(path), bytes),
    moveFromUri: async (sourceUri, path) => rename(fileURLToPath(sourceUri), await prepareDestination(path)),
    copyFromUri: async (sourceUri, path) =>
      copyFile(fileURLToPath(sourceUri), await prepareDestination(path)),
    moveFile: async (sourcePath, destinationPath) =>
      rename(getAbsolutePath(sourcePath), await prepareDestination(destinationPath)),
    deletePath: async (path) => rm(getAbsolutePath(path), { recursive: true, force: true }),
    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      return existsSync(absolutePath) ? readdir(absolutePath) : [];
    },
  };
}
