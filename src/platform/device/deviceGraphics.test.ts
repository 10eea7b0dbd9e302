import { deviceGraphics } from './deviceGraphics';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockManipulator = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };
const mockFile = { bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockManipulator },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

const REQUEST = {
  uri: 'file:///documents/media/photos/a.jpg',
  sourceSize: { width: 4000, height: 3000 },
  targetSize: { width: 800, height: 600 },
};

beforeEach(() => {
  jest.clearAllMocks();
  mockManipulator.renderAsync.mockResolvedValue(mockImage);
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///cache/b.jpg' });
  mockFile.bytes.mockResolvedValue(new Uint8Array([1]));
});

test('never shrinks to less than half in one step', async () => {
  await deviceGraphics.downscaleImage(REQUEST);
  expect(mockManipulator.resize.mock.calls).toEqual([
    [{ width: 2000, height: 1500 }],
    [{ width: 1000, height: 750 }],
    [REQUEST.targetSize],
  ]);
});

test('returns the bytes, and frees the bitmaps and the cache file', async () => {
  expect(await deviceGraphics.downscaleImage(REQUEST)).toEqual(new Uint8Array([1]));
  for (const release of [mockImage.release, mockManipulator.release, mockFile.delete]) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});

test('frees the manipulator when the file is not an image', async () => {
  mockManipulator.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(deviceGraphics.downscaleImage(REQUEST)).rejects.toThrow('Could not load');
  expect(mockManipulator.release).toHaveBeenCalledTimes(1);
});
