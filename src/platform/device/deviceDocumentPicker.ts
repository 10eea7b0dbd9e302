import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../DocumentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers disagree on a zip's MIME type, so a filter would hide backups. Android would make the cache
    // copy on the main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    // iOS's picker always copies the document to the app's `tmp` directory.
    return { uri: asset.uri, isTemporaryCopy: Platform.OS === 'ios', size: asset.size ?? null };
  },
};
