import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { deviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('picks any type of file without a cache copy', async () => {
  const asset = { uri: 'content://downloads/7', name: 'a.zip', size: 9, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });

  expect(await deviceDocumentPicker.pickDocument()).toEqual({
    uri: asset.uri,
    isTemporaryCopy: Platform.OS === 'ios',
    size: 9,
  });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('returns null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});
