import { createCloudError } from '../../src/domain/sync/cloudErrors';
import type { CloudFiles } from '../../src/platform/CloudFiles';
import type { FileStore } from '../../src/platform/FileStore';
import type { KeyValueStorage } from './keyValueStorage';

export const CLOUD_CONDITIONS = [
  'available',
  'notConfigured',
  'signedOut',
  'unreachable',
  'full',
  'slow',
  /** What this phone writes stays invisible until `showLateFiles`. */
  'late',
] as const;
export type CloudCondition = (typeof CLOUD_CONDITIONS)[number];

const CONDITION_KEY = 'cloud.condition';
const ACCOUNT_KEY = 'cloud.account';
const SLOW_DELAY_MS = 1_500;
const LATE_SUFFIX = '.late';

export type CloudOperation = Exclude<keyof CloudFiles, 'providerName' | 'isConfigured' | 'signIn'>;

/** Where an account's files are kept. */
export type CloudBackend = Pick<
  FileStore,
  'getFileSize' | 'readBytes' | 'readText' | 'writeFile' | 'moveFile' | 'deletePath' | 'listDirectory'
>;

/** One phone's connection to the cloud. Phones with the same account share files. */
export interface StandInCloud {
  getCondition(): CloudCondition;
  setCondition(condition: CloudCondition): void;
  getAccount(): string;
  setAccount(account: string): void;
  /** Every storage call so far, oldest first. */
  calls: { operation: CloudOperation; path: string }[];
  /** Runs before each storage call, and makes it fail by throwing. A failed upload leaves half of the file. */
  beforeCall: ((operation: CloudOperation, path: string) => Promise<void> | void) | null;
}

export interface StandInCloudFiles extends CloudFiles {
  /** Shows the late files, or those that `predicate` accepts, to every phone. */
  showLateFiles(predicate?: (path: string) => boolean): Promise<void>;
}

export function createStandInCloud(storage: KeyValueStorage): StandInCloud {
  return {
    getCondition: () =>
      CLOUD_CONDITIONS.find((name) => name === storage.getItem(CONDITION_KEY)) ?? 'available',
    setCondition: (condition) => storage.setItem(CONDITION_KEY, condition),
    getAccount: () => storage.getItem(ACCOUNT_KEY) ?? 'first-account',
    setAccount: (account) => storage.setItem(ACCOUNT_KEY, account),
    calls: [],
    beforeCall: null,
  };
}

export function createStandInCloudFiles(
  cloud: StandInCloud,
  fileStore: FileStore,
  getBackend: (account: string) => CloudBackend,
): StandInCloudFiles {
  const getAccountBackend = (): CloudBackend => getBackend(cloud.getAccount());
  const getWritePath = (path: string): string =>
    cloud.getCondition() === 'late' ? path + LATE_SUFFIX : path;

  async function beginCall(operation: CloudOperation, path: string): Promise<CloudBackend> {
    cloud.calls.push({ operation, path });
    const condition = cloud.getCondition();
    const message = `${operation} of "${path}" failed: the cloud is ${condition}`;
    if (condition === 'signedOut' || condition === 'unreachable') throw createCloudError(condition, message);
    if (condition === 'full' && (operation === 'writeText' || operation === 'uploadFile')) {
      throw createCloudError('storageFull', message);
    }
    if (condition === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (operation !== 'uploadFile') await cloud.beforeCall?.(operation, path);
    return getAccountBackend();
  }

  return {
    providerName: 'iCloud',
    isConfigured: () => cloud.getCondition() !== 'notConfigured',
    signIn: null,
    async listDirectory(path) {
      const names = await (await beginCall('listDirectory', path)).listDirectory(path);
      return names.filter((name) => !name.endsWith(LATE_SUFFIX));
    },
    async readText(path) {
      const backend = await beginCall('readText', path);
      return (await backend.getFileSize(path)) === null ? null : backend.readText(path);
    },
    async writeText(path, text) {
      await (await beginCall('writeText', path)).writeFile(getWritePath(path), text);
    },
    async uploadFile(path, localPath) {
      const backend = await beginCall('uploadFile', path);
      const bytes = await fileStore.readBytes(localPath);
      await backend.writeFile(getWritePath(path), bytes.subarray(0, Math.floor(bytes.length / 2)));
      await cloud.beforeCall?.('uploadFile', path);
      await backend.writeFile(getWritePath(path), bytes);
      if (cloud.getCondition() !== 'late') await backend.deletePath(path + LATE_SUFFIX);
    },
    async downloadFile(path, localPath) {
      const backend = await beginCall('downloadFile', path);
      if ((await backend.getFileSize(path)) === null) return false;
      await fileStore.writeFile(localPath, await backend.readBytes(path));
      return true;
    },
    async deleteFile(path) {
      await (await beginCall('deleteFile', path)).deletePath(path);
    },
    async showLateFiles(predicate = () => true) {
      const backend = getAccountBackend();
      for (const directory of await backend.listDirectory('')) {
        for (const name of await backend.listDirectory(directory)) {
          const path = `${directory}/${name.slice(0, -LATE_SUFFIX.length)}`;
          if (name.endsWith(LATE_SUFFIX) && predicate(path)) await backend.moveFile(path + LATE_SUFFIX, path);
        }
      }
    },
  };
}
