import { CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage';

import { createCloudError } from '../../../domain/sync/cloudErrors';
import { hasStorageErrorCode } from './storageErrors';

const QUOTA_URL = 'https://www.googleapis.com/drive/v3/about?fields=storageQuota';
const QUOTA_TIMEOUT_MS = 15_000;

/** Drive refuses an upload that would pass the limit, so a refused account can still have a little room. */
const FULL_MARGIN_BYTES = 20 * 1024 * 1024;

/** The library wraps some failures and not others. */
function getCause(error: unknown): unknown {
  return error instanceof CloudStorageError && error.details instanceof Error ? error.details : error;
}

/** Returns null when no response arrived. Binary transfers state the status only in their message. */
export function getHttpStatus(error: unknown): number | null {
  if (hasStorageErrorCode(error, CloudStorageErrorCode.AUTHENTICATION_FAILED)) return 401;
  const cause = getCause(error);
  if (!(cause instanceof Error)) return null;
  if ('status' in cause && typeof cause.status === 'number') return cause.status;
  const status = /: HTTP (\d{3}):/.exec(cause.message)?.[1];
  return status === undefined ? null : Number(status);
}

/** A binary upload drops the response body, which alone tells a full account from a rate limit. */
async function isStorageFull(accessToken: string): Promise<boolean> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), QUOTA_TIMEOUT_MS);
  try {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await fetch(QUOTA_URL, { headers, signal: abortController.signal });
    const { storageQuota } = (await response.json()) as { storageQuota?: { limit?: string; usage?: string } };
    return Number(storageQuota?.limit) - Number(storageQuota?.usage) < FULL_MARGIN_BYTES;
  } catch (error) {
    throw createCloudError('unreachable', 'The storage quota request failed', error);
  } finally {
    clearTimeout(timer);
  }
}

function isTransientError(error: unknown, status: number | null): boolean {
  const { NETWORK_ERROR, WRITE_ERROR } = CloudStorageErrorCode;
  // The transfer module reports a connection that drops during a download as a write error.
  if (hasStorageErrorCode(error, WRITE_ERROR)) return true;
  // A transfer follows an authorized lookup of its file, so its 403 is a rate limit.
  if (hasStorageErrorCode(error, NETWORK_ERROR) && (status === null || status === 403)) return true;
  // `fetch` rejects with a plain error when no response arrives.
  if (status === null) return !(getCause(error) instanceof CloudStorageError);
  return status === 429 || status >= 500;
}

/** Returns the error of `createCloudError` that `error` stands for, or `error` itself when it is unexpected. */
export async function translateDriveError(error: unknown, accessToken: string): Promise<unknown> {
  const status = getHttpStatus(error);
  const message = `Google Drive request failed with status ${status ?? 'none'}`;
  if (status === 401) return createCloudError('signedOut', message, error);
  if (status === 403 && (await isStorageFull(accessToken)))
    return createCloudError('storageFull', message, error);
  return isTransientError(error, status) ? createCloudError('unreachable', message, error) : error;
}
