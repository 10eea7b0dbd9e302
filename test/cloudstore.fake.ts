import { resolve } from 'node:path';

import { createStandInCloudFiles, type StandInCloud, type StandInCloudFiles } from '../dev/standIns/cloud';
import type { FileStore } from '../src/platform/FileStore';
import { createNodeFileStore } from './support/nodeFileStore';

/**
 * Cloud storage as a directory on disk. `cloud` makes it signed out, slow, full, unreachable or late. An account
 * is a directory under `rootDirectory`, or an absolute path that several phones share.
 */
export function createFakeCloudFiles(
  cloud: StandInCloud,
  fileStore: FileStore,
  rootDirectory: string,
): StandInCloudFiles {
  return createStandInCloudFiles(cloud, fileStore, (account) =>
    createNodeFileStore(resolve(rootDirectory, account)),
  );
}
