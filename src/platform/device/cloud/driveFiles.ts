/** Google Drive's app data directory, which only this app can read. */
import { CloudStorage, CloudStorageErrorCode, CloudStorageProvider } from 'react-native-cloud-storage';

import type { CloudFiles } from '../../CloudFiles';
import type { FileStore } from '../../FileStore';
import { BINARY_MIME_TYPE, getPlainPath, splitCloudPath } from './cloudPaths';
import { getHttpStatus, translateDriveError } from './driveErrors';
import { createGoogleAccount } from './googleAccount';
import { hasStorageErrorCode, recoverFromCodes } from './storageErrors';

const { DIRECTORY_NOT_FOUND, FILE_NOT_FOUND } = CloudStorageErrorCode;

/** It covers a whole log file on a slow connection. The library's default is 3 seconds. */
const REQUEST_TIMEOUT_MS = 60_000;

export function createDriveFiles(fileStore: FileStore, webClientId: string | undefined): CloudFiles {
  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, { timeout: REQUEST_TIMEOUT_MS });
  const account = createGoogleAccount(webClientId ?? '');

  /** A token lasts an hour and the library refreshes none, so a refused request is repeated once. */
  async function runAuthorized<Result>(operation: () => Promise<Result>, canRetry = true): Promise<Result> {
    const accessToken = await account.getAccessToken();
    storage.setProviderOptions({ accessToken });
    try {
      return await operation();
    } catch (error) {
      if (getHttpStatus(error) === 401) {
        await account.discardAccessToken(accessToken);
        if (canRetry) return runAuthorized(operation, false);
      }
      throw await translateDriveError(error, accessToken);
    }
  }

  function runWrite(path: string, write: () => Promise<void>): Promise<void> {
    return runAuthorized(async () => {
      try {
        await write();
      } catch (error) {
        if (!hasStorageErrorCode(error, DIRECTORY_NOT_FOUND)) throw error;
        await storage.mkdir(splitCloudPath(path).directory);
        await write();
      }
    });
  }

  function runUnlessMissing<Result>(operation: () => Promise<Result>, fallback: Result): Promise<Result> {
    return runAuthorized(() => recoverFromCodes(operation(), [FILE_NOT_FOUND], fallback));
  }

  return {
    providerName: 'Google Drive',
    isConfigured: () => Boolean(webClientId),
    signIn: () => account.signIn(),
    listDirectory: (path) => runUnlessMissing(() => storage.readdir(path), []),
    readText: (path) => runUnlessMissing<string | null>(() => storage.readFile(path), null),
    writeText: (path, text) => runWrite(path, () => storage.writeFile(path, text)),
    uploadFile: (path, localPath) =>
      runWrite(path, () =>
        storage.uploadFile(path, getPlainPath(fileStore, localPath), { mimeType: BINARY_MIME_TYPE }),
      ),
    downloadFile: (path, localPath) =>
      runUnlessMissing(
        () => storage.downloadFile(path, getPlainPath(fileStore, localPath)).then(() => true),
        false,
      ),
    deleteFile: (path) => runUnlessMissing(() => storage.unlink(path), undefined),
  };
}
