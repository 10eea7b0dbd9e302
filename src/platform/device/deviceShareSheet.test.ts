import { shareAsync } from 'expo-sharing';

import { deviceShareSheet } from './deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the file with its MIME type', async () => {
  await deviceShareSheet.shareFile({ uri: 'file:///a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});
