import type { FileStore } from '../../src/platform/FileStore';
import {
  createStandInCloudFiles,
  type CloudBackend,
  type StandInCloud,
  type StandInCloudFiles,
} from '../standIns/cloud';

function createBackend(fileStore: FileStore, account: string): CloudBackend {
  const getPath = (path: string): string => `cloud/${account}/${path}`.replace(/\/$/, '');
  return {
    getFileSize: (path) => fileStore.getFileSize(getPath(path)),
    readBytes: (path) => fileStore.readBytes(getPath(path)),
    readText: (path) => fileStore.readText(getPath(path)),
    writeFile: (path, content) => fileStore.writeFile(getPath(path), content),
    moveFile: (sourcePath, destinationPath) =>
      fileStore.moveFile(getPath(sourcePath), getPath(destinationPath)),
    deletePath: (path) => fileStore.deletePath(getPath(path)),
    listDirectory: (path) => fileStore.listDirectory(getPath(path)),
  };
}

/** Keeps each account in a directory of the preview's own file store. */
export function createPreviewCloudFiles(cloud: StandInCloud, fileStore: FileStore): StandInCloudFiles {
  return createStandInCloudFiles(cloud, fileStore, (account) => createBackend(fileStore, account));
}
