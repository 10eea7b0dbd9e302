import { copyFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DirectoryPicker } from '../../src/platform/DirectoryPicker';
import type { DocumentPicker } from '../../src/platform/DocumentPicker';

interface Selection {
  /** Sets the absolute path that the user picks from now on. Null, the default, cancels the picker. */
  setSelection(path: string | null): void;
}

export function createNodeDocumentPicker(): DocumentPicker & Selection {
  let selection: string | null = null;
  return {
    setSelection(path) {
      selection = path;
    },
    pickDocument: async () =>
      selection === null
        ? null
        : { uri: pathToFileURL(selection).href, isTemporaryCopy: false, size: statSync(selection).size },
  };
}

export function createNodeDirectoryPicker(documentDirectory: string): DirectoryPicker & Selection {
  let selection: string | null = null;
  return {
    setSelection(path) {
      selection = path;
    },
    async pickDirectory() {
      const directory = selection;
      if (directory === null) return null;
      return {
        async copyFile(path) {
          copyFileSync(join(documentDirectory, path), join(directory, basename(path)));
        },
      };
    },
  };
}
