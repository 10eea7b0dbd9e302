/**
 * The cloud file layout, which every platform shares. Each directory has one writer, because Google Drive lets
 * two devices create directories of the same name.
 */
import { DIRECTORIES } from '../../../constants/directories';
import type { Change } from '../../../domain/sync/changes';
import type { Dependencies } from '../../../platform/Dependencies';
import type { CloudStore } from './CloudStore';
import { createCursorEntry, getNextLogPosition, parseCursor } from './logCursor';
import { listVerifiedRoot, readLogs } from './readLogs';

/** Files in a log directory. It bounds the listing that every run makes. */
const SEGMENT_SIZE = 250;
const TOKEN_LENGTH = 8;
const DOWNLOAD_DIRECTORY = `${DIRECTORIES.temporary}/sync`;

/** ASCII only, because the Drive client sends a string's character count as its `Content-Length`. */
function serializeChanges(changes: readonly Change[]): string {
  return JSON.stringify(changes).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function createCloudStore(
  { cloudFiles, fileStore, createId }: Pick<Dependencies, 'cloudFiles' | 'fileStore' | 'createId'>,
  deviceId: string,
  segmentSize = SEGMENT_SIZE,
): CloudStore {
  return {
    list: (since) => readLogs(cloudFiles, since, segmentSize),

    async verifyAccount(cursor) {
      await listVerifiedRoot(cloudFiles, parseCursor(cursor));
    },

    async put(changes, serializedCursor) {
      const cursor = parseCursor(serializedCursor);
      const token = createId().replace(/\W/g, '').slice(-TOKEN_LENGTH);
      const { directory, fileName, readNames } = getNextLogPosition(cursor, deviceId, token, segmentSize);
      await cloudFiles.writeText(`${directory}/${fileName}`, serializeChanges(changes));
      const entry = createCursorEntry([...readNames, fileName], segmentSize);
      return JSON.stringify({ ...cursor, [directory]: entry });
    },

    async putMedia(path, version) {
      const size = await fileStore.getFileSize(path);
      if (size === null) throw new Error(`Media file "${path}" does not exist`);
      // The version keeps the deletion of an earlier copy from removing this one.
      const cloudId = `media-${deviceId}/${version}-${path.replaceAll('/', '-')}`;
      await cloudFiles.uploadFile(cloudId, path);
      return { cloudId, size };
    },

    async getMedia(path, { cloudId, size }) {
      const downloadPath = `${DOWNLOAD_DIRECTORY}/download`;
      // Writing creates the directory, and the download needs the path to be free.
      await fileStore.writeFile(downloadPath, '');
      await fileStore.deletePath(downloadPath);
      const isDownloaded = await cloudFiles.downloadFile(cloudId, downloadPath);
      if (!isDownloaded || (await fileStore.getFileSize(downloadPath)) !== size) return false;
      await fileStore.moveFile(downloadPath, path);
      return true;
    },

    delete: (cloudId) => cloudFiles.deleteFile(cloudId),
  };
}
