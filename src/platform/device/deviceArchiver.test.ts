import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { deviceArchiver } from './deviceArchiver';
import { deviceFileStore } from './deviceFileStore';

const mockRemoveSubscription = jest.fn();
const { signal } = new AbortController();

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(() => ({ remove: mockRemoveSubscription })),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('./deviceFileStore', () => ({
  deviceFileStore: {
    getUri: (path: string) => `file:///documents/${encodeURI(path)}`,
    deletePath: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

test('zips an array of decoded paths without compression', async () => {
  await deviceArchiver.createArchive(['data', 'media'], 'a 50%.zip', signal);

  expect(zip).toHaveBeenCalledWith(
    ['file:///documents/data', 'file:///documents/media'],
    'file:///documents/a 50%.zip',
    0,
  );
});

test('deletes an existing archive before zipping', async () => {
  jest.mocked(zip).mockImplementationOnce(async () => {
    expect(deviceFileStore.deletePath).toHaveBeenCalledWith('a.zip');
    return '';
  });

  await deviceArchiver.createArchive(['media'], 'a.zip', signal);

  expect(zip).toHaveBeenCalledTimes(1);
});

test('lists files without directories', async () => {
  const entry = { size: 5, compressedSize: 3, isEncrypted: false };
  jest.mocked(listContents).mockResolvedValueOnce([
    { ...entry, path: 'photos/', isDirectory: true },
    { ...entry, path: 'photos/a.jpg', isDirectory: false },
  ]);

  expect(await deviceArchiver.listEntries('a.zip')).toEqual([{ path: 'photos/a.jpg', size: 5 }]);
});

test('extracts with progress', async () => {
  const onProgress = jest.fn();

  await deviceArchiver.extractArchive('a b.zip', 'output', { onProgress, signal });
  jest.mocked(subscribe).mock.calls[0]?.[0]({ progress: 0.4, filePath: '' });

  expect(unzip).toHaveBeenCalledWith('file:///documents/a b.zip', 'file:///documents/output');
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('removes its progress subscription when extraction fails', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('corrupt'));

  await expect(
    deviceArchiver.extractArchive('a.zip', 'output', { onProgress: jest.fn(), signal }),
  ).rejects.toThrow('corrupt');
  expect(mockRemoveSubscription).toHaveBeenCalledTimes(1);
});

test('a cancelled zip blocks its caller and later calls until the native work stops', async () => {
  const controller = new AbortController();
  const onRejection = jest.fn();
  const flushPromises = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));
  let rejectZip: (error: Error) => void = () => undefined;
  jest.mocked(zip).mockReturnValueOnce(new Promise((_, reject) => (rejectZip = reject)));
  jest.mocked(listContents).mockResolvedValueOnce([]);
  const creation = deviceArchiver.createArchive(['media'], 'a.zip', controller.signal).catch(onRejection);
  await flushPromises();

  controller.abort();
  const listing = deviceArchiver.listEntries('b.zip');
  await flushPromises();

  expect(cancel).toHaveBeenCalledTimes(1);
  expect(onRejection).not.toHaveBeenCalled();
  expect(listContents).not.toHaveBeenCalled();
  rejectZip(new Error('Operation cancelled'));
  await Promise.all([creation, listing]);
  expect(onRejection).toHaveBeenCalledTimes(1);
});

test('an aborted signal starts no native work', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(deviceArchiver.createArchive(['media'], 'a.zip', controller.signal)).rejects.toThrow(
    'aborted',
  );
  expect(zip).not.toHaveBeenCalled();
});
