import type { DirectoryPicker } from '../../src/platform/DirectoryPicker';
import type { DocumentPicker } from '../../src/platform/DocumentPicker';
import type { FileStore } from '../../src/platform/FileStore';
import type { ShareSheet } from '../../src/platform/ShareSheet';
import { pickFiles } from './pickFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await pickFiles(false);
    return file ? { uri: URL.createObjectURL(file), isTemporaryCopy: false, size: file.size } : null;
  },
};

/** Always picks the browser's downloads, where the preview's share sheet also puts a file. */
export function createBrowserDirectoryPicker(fileStore: FileStore, shareSheet: ShareSheet): DirectoryPicker {
  return {
    pickDirectory: async () => ({
      copyFile: (path) =>
        shareSheet.shareFile({
          uri: fileStore.getUri(path),
          fileName: path.slice(path.lastIndexOf('/') + 1),
          mimeType: 'application/octet-stream',
        }),
    }),
  };
}
