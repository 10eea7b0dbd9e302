/** react-native-cloud-storage's iOS module, as `CloudStorageCloudKit.swift` implements it. Import it first. */
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { NativeModules } from 'react-native';

export const iCloudState = {
  /** Null when iCloud Drive is off for the app. */
  containerDirectory: null as string | null,
  isSignedIn: true,
  requestedPaths: [] as string[],
};

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function getAbsolutePath(path: string): string {
  if (iCloudState.containerDirectory === null) throw createNativeError('ERR_DIRECTORY_NOT_FOUND');
  return join(iCloudState.containerDirectory, path);
}

function getPlaceholderPath(path: string): string {
  return join(dirname(getAbsolutePath(path)), `.${basename(path)}.icloud`);
}

function assertExists(absolutePath: string, code: string): string {
  if (!fs.existsSync(absolutePath)) throw createNativeError(code);
  return absolutePath;
}

/** Replaces a file by the placeholder of one that has not been downloaded. */
export function evictFile(path: string): void {
  fs.renameSync(getAbsolutePath(path), getPlaceholderPath(path));
}

export function finishRequestedDownloads(): void {
  for (const path of new Set(iCloudState.requestedPaths.splice(0))) {
    fs.renameSync(getPlaceholderPath(path), getAbsolutePath(path));
  }
}

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: () => iCloudState.isSignedIn,
  fileExists: (path: string) => fs.existsSync(getAbsolutePath(path)),
  createDirectory: (path: string) => fs.mkdirSync(getAbsolutePath(path), { recursive: true }),
  listFiles: (path: string) => fs.readdirSync(assertExists(getAbsolutePath(path), 'ERR_READ_ERROR')),
  readFile: (path: string) =>
    fs.readFileSync(assertExists(getAbsolutePath(path), 'ERR_FILE_NOT_FOUND'), 'utf8'),
  deleteFile: (path: string) => fs.rmSync(assertExists(getAbsolutePath(path), 'ERR_DELETE_ERROR')),
  createFile(path: string, data: string) {
    assertExists(dirname(getAbsolutePath(path)), 'ERR_WRITE_ERROR');
    fs.writeFileSync(getAbsolutePath(path), data);
  },
  triggerSync(path: string) {
    assertExists(getPlaceholderPath(path), 'ERR_FILE_NOT_DOWNLOADABLE');
    iCloudState.requestedPaths.push(path);
  },
  uploadFile(remotePath: string, localPath: string) {
    fs.mkdirSync(dirname(getAbsolutePath(remotePath)), { recursive: true });
    fs.copyFileSync(assertExists(localPath, 'ERR_FILE_NOT_FOUND'), getAbsolutePath(remotePath));
  },
  downloadFile(remotePath: string, localPath: string) {
    const sourcePath = assertExists(getAbsolutePath(remotePath), 'ERR_FILE_NOT_FOUND');
    assertExists(dirname(localPath), 'ERR_DIRECTORY_NOT_FOUND');
    if (fs.existsSync(localPath)) throw createNativeError('ERR_FILE_EXISTS');
    fs.copyFileSync(sourcePath, localPath);
  },
};
