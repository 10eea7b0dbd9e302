import { CloudStorageError, type CloudStorageErrorCode } from 'react-native-cloud-storage';

export function hasStorageErrorCode(error: unknown, ...codes: CloudStorageErrorCode[]): boolean {
  return error instanceof CloudStorageError && codes.includes(error.code);
}

/** Resolves to `fallback` when `operation` rejects with one of `codes`. */
export async function recoverFromCodes<Result, Fallback>(
  operation: Promise<Result>,
  codes: CloudStorageErrorCode[],
  fallback: Fallback,
): Promise<Result | Fallback> {
  try {
    return await operation;
  } catch (error) {
    if (hasStorageErrorCode(error, ...codes)) return fallback;
    throw error;
  }
}
