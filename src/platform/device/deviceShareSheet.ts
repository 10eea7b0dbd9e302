import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../ShareSheet';

export const deviceShareSheet: ShareSheet = {
  // Android reads `mimeType`; iOS reads the extension of `uri`.
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
