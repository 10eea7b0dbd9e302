import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../DocumentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers disagree on a zip's MIME type, so a filter would hide backups. Android would make the cache
    // copy on the main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, size: asset.size ?? null } : null;
  },
};
