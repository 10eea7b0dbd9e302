import { Directory, File } from 'expo-file-system';

import type { DirectoryPicker } from '../DirectoryPicker';
import { deviceFileStore } from './deviceFileStore';

/** Android's and iOS's. The library reports a cancellation as a rejection. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

export const deviceDirectoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        // Android's document providers can create a file only through its directory.
        copyFile: (path) => new File(deviceFileStore.getUri(path)).copy(directory, { overwrite: true }),
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
