import { deviceDirectoryPicker } from './deviceDirectoryPicker';

const mockPickDirectory = jest.fn<Promise<object>, []>();
const mockCopy = jest.fn<Promise<void>, unknown[]>();

jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///documents/' } },
  Directory: { pickDirectoryAsync: () => mockPickDirectory() },
  File: jest.fn((uri: string) => ({ copy: (...parameters: unknown[]) => mockCopy(uri, ...parameters) })),
}));

test('copies a file into the picked directory', async () => {
  const directory = { uri: 'content://tree/Backups' };
  mockPickDirectory.mockResolvedValueOnce(directory);

  await (await deviceDirectoryPicker.pickDirectory())?.copyFile('temporary/a b.zip');

  expect(mockCopy).toHaveBeenCalledWith('file:///documents/temporary/a%20b.zip', directory, {
    overwrite: true,
  });
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('returns null for %s', async (code) => {
  mockPickDirectory.mockRejectedValueOnce(Object.assign(new Error('cancelled'), { code }));

  expect(await deviceDirectoryPicker.pickDirectory()).toBeNull();
});

test('rethrows any other failure', async () => {
  mockPickDirectory.mockRejectedValueOnce(new Error('no activity'));

  await expect(deviceDirectoryPicker.pickDirectory()).rejects.toThrow('no activity');
});
