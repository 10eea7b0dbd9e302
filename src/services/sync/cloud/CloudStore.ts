import type { Change, RawChange } from '../../../domain/sync/changes';

/** The cursor of a phone that has read nothing. Every other cursor comes from the store, and is opaque. */
export const INITIAL_CURSOR = '{}';

export interface ChangePage {
  changes: RawChange[];
  /** Store it only after `changes`, which may safely be delivered twice. */
  cursor: string;
  hasMore: boolean;
  /** The log files that `changes` came from. */
  readFileCount: number;
  /** Log files that are known to exist and have not arrived whole. It is complete on the last page. */
  waitingFileCount: number;
}

export interface StoredMedia {
  cloudId: string;
  size: number;
}

/** One device's view of the cloud. Methods reject with the errors of `createCloudError`. */
export interface CloudStore {
  /** Returns changes that `since` does not cover, in no guaranteed order. */
  list(since: string): Promise<ChangePage>;
  /** Rejects with `accountChanged` when the signed-in account is not the one that `cursor` came from. */
  verifyAccount(cursor: string): Promise<void>;
  /** Appends `changes` to this device's log as one file, and returns `cursor` extended to cover it. */
  put(changes: readonly Change[], cursor: string): Promise<string>;
  /** Uploads a file of the file store. Repeating it with the same `version` replaces a partial upload. */
  putMedia(path: string, version: number): Promise<StoredMedia>;
  /** Downloads to `path`. Returns false, and writes nothing, when the copy has not arrived whole. */
  getMedia(path: string, media: StoredMedia): Promise<boolean>;
  /** Deletes a media file. Log files are never deleted: a deleted record travels as a tombstone. */
  delete(cloudId: string): Promise<void>;
}
