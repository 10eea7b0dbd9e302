/**
 * The app's iCloud container. Calls read and write a local directory, and the system transfers it later, so
 * they work offline and never report a full account.
 */
import { CloudStorage, CloudStorageErrorCode, CloudStorageProvider } from 'react-native-cloud-storage';

import { createCloudError } from '../../../domain/sync/cloudErrors';
import type { CloudFiles } from '../../CloudFiles';
import type { FileStore } from '../../FileStore';
import { BINARY_MIME_TYPE, getPlainPath, splitCloudPath } from './cloudPaths';
import { hasStorageErrorCode, recoverFromCodes } from './storageErrors';

const { DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND, READ_ERROR, WRITE_ERROR } =
  CloudStorageErrorCode;

/** A file that has not been downloaded is listed as `.name.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

export function createICloudFiles(fileStore: FileStore, isConfigured: boolean): CloudFiles {
  const storage = new CloudStorage(CloudStorageProvider.ICloud);

  async function runSignedIn<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (!(await storage.isCloudAvailable())) throw createCloudError('signedOut', 'No iCloud identity token');
    try {
      return await operation();
    } catch (error) {
      // The container is missing when iCloud Drive is off for this app.
      if (!hasStorageErrorCode(error, DIRECTORY_NOT_FOUND)) throw error;
      throw createCloudError('signedOut', 'The iCloud container is unavailable', error);
    }
  }

  /** The system refuses when it has not heard of the file yet. The next run asks again. */
  function requestDownload(path: string): Promise<unknown> {
    return recoverFromCodes(storage.triggerSync(path), [FILE_NOT_DOWNLOADABLE], null);
  }

  async function listDirectory(path: string): Promise<string[]> {
    if (!(await storage.exists(path))) {
      await requestDownload(path);
      return [];
    }
    const names = await storage.readdir(path);
    return [...new Set(names.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')))];
  }

  async function readText(path: string): Promise<string | null> {
    const text = await recoverFromCodes(storage.readFile(path), [FILE_NOT_FOUND, READ_ERROR], null);
    if (text === null) await requestDownload(path);
    return text;
  }

  async function writeText(path: string, text: string): Promise<void> {
    await storage.mkdir(splitCloudPath(path).directory);
    await storage.writeFile(path, text);
  }

  async function downloadFile(path: string, localPath: string): Promise<boolean> {
    const copying = storage.downloadFile(path, getPlainPath(fileStore, localPath)).then(() => true);
    // The library reports a source without local content as an error of the copy's destination.
    const isCopied = await recoverFromCodes(copying, [FILE_NOT_FOUND, WRITE_ERROR], false);
    if (!isCopied) await requestDownload(path);
    return isCopied;
  }

  async function deleteFile(path: string): Promise<void> {
    const { directory, name } = splitCloudPath(path);
    for (const storedPath of [path, `${directory}/.${name}.icloud`]) {
      if (await storage.exists(storedPath)) await storage.unlink(storedPath);
    }
  }

  return {
    providerName: 'iCloud',
    isConfigured: () => isConfigured,
    signIn: null,
    listDirectory: (path) => runSignedIn(() => listDirectory(path)),
    readText: (path) => runSignedIn(() => readText(path)),
    writeText: (path, text) => runSignedIn(() => writeText(path, text)),
    uploadFile: (path, localPath) =>
      runSignedIn(() =>
        storage.uploadFile(path, getPlainPath(fileStore, localPath), { mimeType: BINARY_MIME_TYPE }),
      ),
    downloadFile: (path, localPath) => runSignedIn(() => downloadFile(path, localPath)),
    deleteFile: (path) => runSignedIn(() => deleteFile(path)),
  };
}
