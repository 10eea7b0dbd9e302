import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { markupColors } from '../../../src/constants/theme';
import { getDraft } from '../../../src/db/queries/drafts';
import type { FindingPhoto } from '../../../src/db/queries/photos';
import type { Shape } from '../../../src/domain/records';
import { recordHandles, recordShapes } from '../../../src/screens/annotate/recordPictures';
import { notifyMediaArrival } from '../../../src/services/photos/mediaArrivals';
import { saveMarkup } from '../../../src/services/photos/saveMarkup';
import { fillDraft } from '../../support/captureFinding';
import { capturePhotos, readFindingPhotos } from '../../support/capturePhotos';
import type { TestContext } from '../../support/createTestContext';
import { findUnsafeCaptures } from '../../support/findUnsafeCaptures';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';
import { RED_ARROW } from '../../support/sidewaysPhoto';
import { fireGesture, layOutFrame } from './photoScreenActions';

let context: TestContext;
let photo: FindingPhoto;

beforeEach(async () => {
  context = await renderApp();
});

const findCanvas = (name: string | RegExp = /^Photo with/): Promise<unknown> =>
  screen.findByRole('img', { name });

async function openEditor(shapes: Shape[] = []): Promise<void> {
  photo = await capturePhotos(context, { width: 200, height: 200, shapes });
  navigateTo('Annotate', { source: 'finding', photoId: photo.id });
  await layOutFrame();
  await findCanvas();
}

function dragFinger(...points: [x: number, y: number, numberOfPointers?: number][]): Promise<void> {
  return fireGesture(
    'markup-drag',
    points.map(([x, y, numberOfPointers = 1]) => ({ x, y, numberOfPointers })),
  );
}

async function saveShapes(): Promise<Shape[] | undefined> {
  await pressButton('Save');
  await waitFor(() => expect(getCurrentRouteName()).not.toBe('Annotate'));
  return (await readFindingPhotos(context, photo.findingId))[0]?.shapes;
}

test('draws a circle in the chosen colour', async () => {
  await openEditor();
  await pressControl('radio', 'Circle');
  await pressControl('radio', 'Blue');
  await dragFinger([100, 100], [150, 150], [300, 200]);
  expect(await saveShapes()).toMatchObject([
    { type: 'circle', color: markupColors.blue, points: [0.25, 0.25, 0.75, 0.5] },
  ]);
});

test('stores a freehand path without its redundant points', async () => {
  await openEditor();
  await pressControl('radio', 'Draw');
  await dragFinger([100, 100], [150, 100], [200, 100], [200, 150], [200, 200]);
  expect(await saveShapes()).toMatchObject([{ type: 'path', points: [0.25, 0.25, 0.5, 0.25, 0.5, 0.5] }]);
});

test('a second finger cancels the stroke', async () => {
  await openEditor();
  await dragFinger([100, 100], [150, 150], [200, 200, 2], [300, 300]);
  expect(await saveShapes()).toEqual([]);
});

test('a second finger fails the tap, so that a pinch adds no label', async () => {
  await openEditor();
  const stateManager = { fail: jest.fn() };
  const { onTouchesDown } = getByGestureTestId('markup-tap').handlers as Record<
    string,
    (...parameters: object[]) => void
  >;
  for (const numberOfTouches of [1, 2]) onTouchesDown?.({ numberOfTouches }, stateManager);
  expect(stateManager.fail).toHaveBeenCalledTimes(1);
});

test('Save without an edit keeps markup that arrived while the app was away', async () => {
  await openEditor();
  await act(async () => {
    context.appLifecycle.setState('background');
    await saveMarkup(context, photo.id, [RED_ARROW]);
    context.appLifecycle.setState('active');
  });
  await pressControl('radio', 'Select');
  expect(await saveShapes()).toEqual([RED_ARROW]);
});

test('draws in photo coordinates while zoomed in', async () => {
  await openEditor();
  await fireGesture(
    'photo-pinch',
    [1, 1, 2].map((scale) => ({ scale })),
  );
  await dragFinger([200, 200], [300, 300], [400, 200]);
  expect(await saveShapes()).toMatchObject([{ points: [0.5, 0.5, 0.75, 0.5] }]);
});

test('a tap selects a saved shape, which can then be deleted, and Undo brings it back', async () => {
  await openEditor([RED_ARROW]);
  await fireGesture('markup-tap', [{ x: 200, y: 250 }]);
  await pressButton('Delete arrow');
  await findCanvas('Photo with no markup');
  await pressButton('Undo');
  expect(await findCanvas('Photo with Red arrow')).toBeTruthy();
});

test('adds a label and changes its text', async () => {
  await openEditor();
  await pressControl('radio', 'Label');
  for (const text of ['Leak', ' تسرب 漏水 ']) {
    await fireGesture('markup-tap', [{ x: 200, y: 100 }]);
    fireEvent.changeText(await screen.findByLabelText('Label text'), text);
    await pressButton('Done');
  }
  expect(await saveShapes()).toMatchObject([{ type: 'label', text: 'تسرب 漏水', points: [0.5, 0.25] }]);
});

test('a shape can be selected and moved with buttons alone', async () => {
  await openEditor([RED_ARROW]);
  await pressControl('radio', 'Select');
  await pressButton('Shapes');
  await pressControl('radio', 'Red arrow');
  await pressButton('Adjust arrow');
  await pressButton('Move right');
  await pressButton('Close');
  expect(await saveShapes()).toMatchObject([{ points: [0.23, 0.5, 0.83, 0.7] }]);
});

test('hidden markup is neither drawn over nor lost', async () => {
  await openEditor([RED_ARROW]);
  await pressButton('Hide markup');
  await dragFinger([10, 10], [50, 50], [100, 100]);
  expect(await saveShapes()).toEqual([RED_ARROW]);
});

test('leaving with changes asks first, and discarding saves nothing', async () => {
  await openEditor();
  await pressButton('Add arrow');
  await pressButton('Cancel');
  await pressButton('Discard changes');
  await waitFor(() => expect(getCurrentRouteName()).not.toBe('Annotate'));
  expect(await readFindingPhotos(context, photo.findingId)).toMatchObject([{ shapes: [] }]);
});

test('a failed save keeps the markup for another try', async () => {
  await openEditor();
  await pressButton('Add arrow');
  context.disk.setDatabaseWritesFailing(true);
  await pressButton('Save');
  await screen.findByText('Couldn’t save. Try again.');
  context.disk.setDatabaseWritesFailing(false);
  expect(await saveShapes()).toHaveLength(1);
  expect(context.takeLoggedErrors()).not.toEqual([]);
});

test('saves the markup of a draft photo to the draft', async () => {
  await fillDraft(context, { photos: 1 });
  const readDraftPhoto = async () => (await context.database.read(getDraft)).photos[0];
  navigateTo('Annotate', { source: 'draft', photoId: (await readDraftPhoto())?.id ?? '' });
  await pressButton('Add arrow');
  await pressButton('Save');
  await waitFor(async () => expect((await readDraftPhoto())?.shapes).toMatchObject([{ type: 'arrow' }]));
});

test('a missing photo shows a message until its file arrives', async () => {
  photo = await capturePhotos(context, {});
  await context.fileStore.moveFile(photo.filePath, 'temporary/download');
  navigateTo('Annotate', { source: 'finding', photoId: photo.id });
  await layOutFrame();
  await waitFor(() => expect(screen.queryAllByRole('radio').length).toBe(0));
  await findCanvas('This photo isn’t on this phone.');
  await context.fileStore.moveFile('temporary/download', photo.filePath);
  notifyMediaArrival(context, photo.filePath);
  expect(await findCanvas()).toBeTruthy();
});

test('gestures and drawing capture only what the UI runtime can use', async () => {
  await openEditor();
  const handlers = ['markup-drag', 'markup-tap', 'photo-pinch'].map(
    (testId) => getByGestureTestId(testId).handlers,
  );
  const unsafeCaptures = findUnsafeCaptures([handlers, recordShapes, recordHandles], ['drawing']);
  // These two only ever reach `scheduleOnRN`.
  expect(unsafeCaptures).toEqual(['onPutShape', 'onTap']);
});
