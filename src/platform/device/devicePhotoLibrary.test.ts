import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoLibrary } from './devicePhotoLibrary';

const SAVED_IMAGE = { uri: 'file:///cache/copy.jpg', width: 3000, height: 4000 };
const mockImage = { width: 3000, height: 4000, saveAsync: jest.fn(), release: jest.fn() };
const mockManipulation = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockManipulation },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockImage.saveAsync.mockResolvedValue(SAVED_IMAGE);
  mockManipulation.renderAsync.mockResolvedValue(mockImage);
  mockManipulation.resize.mockReturnValue(mockManipulation);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...SAVED_IMAGE, uri: 'file:///cache/a.heic' }] });
});

test('a picked photo is encoded once as JPEG, and its references are released', async () => {
  expect(await devicePhotoLibrary.pickPhotos({ maxCount: 5 })).toEqual([SAVED_IMAGE]);
  expect(mockImage.saveAsync.mock.calls).toMatchObject([[{ format: 'jpeg' }]]);
  expect(mockImage.release).toHaveBeenCalled();
  expect(mockManipulation.release).toHaveBeenCalled();
});

test('a logo is scaled by its long edge and keeps its transparency', async () => {
  await devicePhotoLibrary.pickPhotos({ maxCount: 1, keepsTransparency: true, maxLongEdge: 600 });

  expect(mockManipulation.resize).toHaveBeenCalledWith({ height: 600 });
  expect(mockImage.saveAsync.mock.calls).toMatchObject([[{ format: 'png' }]]);
});

test('cancelling picks nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoLibrary.pickPhotos({ maxCount: 5 })).toEqual([]);
});

test('a file that does not decode is an unreadableImage', async () => {
  mockManipulation.renderAsync.mockRejectedValue(new Error('decode failed'));

  await expect(devicePhotoLibrary.pickPhotos({ maxCount: 5 })).rejects.toMatchObject({
    code: 'unreadableImage',
  });
});
