import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FindingPhoto } from '../../../src/db/queries/photos';
import { notifyMediaArrival } from '../../../src/services/photos/mediaArrivals';
import type { PhotoContent } from '../../support/captureFinding';
import { capturePhotos, readFindingPhotos } from '../../support/capturePhotos';
import type { TestContext } from '../../support/createTestContext';
import { findUnsafeCaptures } from '../../support/findUnsafeCaptures';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { fireGesture, layOutFrame } from './photoScreenActions';

const CORRUPT_PHOTO: PhotoContent = { bytes: new Uint8Array([1, 2, 3]) };

let context: TestContext;

beforeEach(async () => {
  context = await renderApp();
});

async function openViewer({ findingId, id: photoId }: FindingPhoto): Promise<void> {
  navigateTo('PhotoViewer', { findingId, photoId });
  await layOutFrame();
  await screen.findByRole('button', { name: 'Zoom in' });
}

test('a swipe turns the page', async () => {
  await openViewer(await capturePhotos(context, {}, {}, {}));
  await fireGesture(
    'viewer-swipe',
    [0, -20, -260].map((translationX) => ({ translationX, velocityX: 0 })),
  );
  expect(await screen.findByRole('heading', { name: 'Photo 2 of 3' })).toBeTruthy();
});

test('zooming in loads the sharpest copy', async () => {
  await openViewer(await capturePhotos(context, {}));
  await fireGesture('viewer-double-tap', [{ x: 200, y: 200 }]);
  expect(await screen.findByTestId('photo-zoom')).toBeTruthy();
});

test('Share offers the photo on screen', async () => {
  await openViewer(await capturePhotos(context, {}, {}));
  await pressButton('Next photo');
  await screen.findByRole('heading', { name: 'Photo 2 of 2' });
  await pressButton('Share');
  await waitFor(() => expect(context.shareSheet.requests[0]?.fileName).toMatch(/Finding 1 photo 2\.jpg$/));
});

test('removing the only photo closes the viewer', async () => {
  const photo = await capturePhotos(context, {});
  await openViewer(photo);
  await pressButton('Remove');
  await pressButton('Remove photo');
  await waitFor(() => expect(getCurrentRouteName()).not.toBe('PhotoViewer'));
  expect(await readFindingPhotos(context, photo.findingId)).toEqual([]);
});

test('a corrupt photo shows a message, and the next photo still opens', async () => {
  await openViewer(await capturePhotos(context, CORRUPT_PHOTO, {}));
  await screen.findByRole('img', { name: 'This photo can’t be opened.' });
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  await pressButton('Next photo');
  expect(await screen.findByTestId('photo-high')).toBeTruthy();
});

test('a finding with a corrupt photo still shows its note', async () => {
  const { findingId } = await capturePhotos(context, CORRUPT_PHOTO);
  navigateTo('FindingDetail', { findingId });
  await screen.findAllByLabelText('This photo can’t be opened.');
  expect(screen.getByDisplayValue('Cracked tile')).toBeTruthy();
});

test('a missing photo appears once its file arrives', async () => {
  const photo = await capturePhotos(context, {});
  await context.fileStore.moveFile(photo.filePath, 'temporary/download');
  await openViewer(photo);
  await screen.findByRole('img', { name: 'This photo isn’t on this phone.' });
  await context.fileStore.moveFile('temporary/download', photo.filePath);
  notifyMediaArrival(context);
  expect(await screen.findByTestId('photo-image')).toBeTruthy();
});

test('a frame whose file failed to load tries it again', async () => {
  await openViewer(await capturePhotos(context, {}));
  const failedImage = await screen.findByTestId('photo-image');
  fireEvent(failedImage, 'error', { nativeEvent: { error: 'No such file' } });
  expect(screen.getByTestId('photo-image') === failedImage).toBe(false);
});

test('gestures capture only what the UI runtime can use', async () => {
  await openViewer(await capturePhotos(context, {}));
  const handlers = ['viewer-swipe', 'viewer-double-tap'].map((testId) => getByGestureTestId(testId).handlers);
  // It only ever reaches `scheduleOnRN`.
  expect(findUnsafeCaptures(handlers)).toEqual(['onSelectIndex']);
});
