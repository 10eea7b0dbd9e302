import type { FileDigest } from '../../domain/backup/format';
import type { FileStore } from '../../platform/FileStore';

/** Returns null when no file exists at `path`. */
export async function getFileDigest(fileStore: FileStore, path: string): Promise<FileDigest | null> {
  const size = await fileStore.getFileSize(path);
  return size === null ? null : { size, md5: await fileStore.getChecksum(path) };
}

export function isSameDigest(actual: FileDigest | null, expected: FileDigest): boolean {
  return actual?.size === expected.size && actual.md5 === expected.md5;
}
