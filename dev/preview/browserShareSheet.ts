import type { ShareSheet } from '../../src/platform/ShareSheet';
import { fetchBlob } from './fetchBlob';

/** Sharing downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await fetchBlob(uri)], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
