import { AppError } from '../../domain/errors';
import { formatFileSize } from '../../domain/formatQuantities';
import type { FileStore } from '../../platform/FileStore';

/** Left free, so that the database can still commit. */
const RESERVED_BYTES = 20_000_000;

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (freeBytes >= requiredBytes) return;
  throw new AppError(
    'insufficientSpace',
    `freeBytes ${freeBytes} is less than requiredBytes ${requiredBytes}`,
    {
      userMessage: `There isn’t enough space on this phone. Free up ${formatFileSize(requiredBytes - freeBytes)} and try again.`,
    },
  );
}
