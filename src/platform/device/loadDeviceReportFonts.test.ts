import { Asset } from 'expo-asset';

import { loadDeviceReportFonts } from './loadDeviceReportFonts';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ base64: () => Promise.resolve(`base64 of ${uri}`) })),
}));

function mockNextAsset(localUri: string | null): void {
  const asset = { downloadAsync: () => Promise.resolve({ localUri }) };
  jest.mocked(Asset.fromModule).mockReturnValueOnce(asset as Asset);
}

test('reads each font from the local file of its asset', async () => {
  mockNextAsset('file:///regular.ttf');
  mockNextAsset('file:///bold.ttf');

  expect(await loadDeviceReportFonts()).toEqual({
    regular: 'base64 of file:///regular.ttf',
    bold: 'base64 of file:///bold.ttf',
  });
});

test('rejects when an asset has no local file', async () => {
  mockNextAsset(null);

  await expect(loadDeviceReportFonts()).rejects.toThrow('has no local file');
});
