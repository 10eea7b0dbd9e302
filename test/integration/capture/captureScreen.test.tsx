import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getDraft } from '../../../src/db/queries/drafts';
import { setPinnedField } from '../../../src/services/capture/captureTarget';
import { createListItem } from '../../../src/services/lists/editListItems';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createVisit } from '../../../src/services/visits/createVisit';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import type { TestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, relaunchApp, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';
import { openCapture, readRecords, recordVoiceNote, typeNote } from './captureActions';

let context: TestContext;
beforeEach(async () => {
  context = await renderApp();
});

test('Save tapped while the picture is being written includes it, and the camera stays ready', async () => {
  await openCapture();
  context.camera.gate.close();

  await pressButton('Take photo');
  await pressButton('Save');
  context.camera.gate.open();

  await screen.findByText('Saved as #1');
  expect(await readRecords(context, 'photo')).toHaveLength(1);
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test('a picture taken after Save starts the next finding', async () => {
  await openCapture();
  context.camera.gate.close();

  for (const name of ['Take photo', 'Save', 'Take photo']) await pressButton(name);
  context.camera.gate.open();

  await screen.findByText('Saved as #1');
  await waitFor(async () => expect((await context.database.read(getDraft)).photos).toHaveLength(1));
  expect(await readRecords(context, 'photo')).toHaveLength(1);
});

test('Save does not go ahead without a picture that failed', async () => {
  await openCapture();
  context.camera.gate.close();
  context.camera.isFailing = true;
  typeNote('Crack');

  await pressButton('Take photo');
  await pressButton('Save');
  context.camera.gate.open();

  await screen.findByText(/^Couldn’t take the photo/);
  expect(await readRecords(context, 'finding')).toEqual([]);
});

test('double save: two taps as capture 30 make one finding and no Paywall', async () => {
  await changeSettings(context, { captureCount: 29 });
  await openCapture();
  await screen.findByText('1 free capture left');
  typeNote('Crack');

  fireEvent.press(screen.getByLabelText('Save'));
  fireEvent.press(screen.getByLabelText('Save'));

  await screen.findByText('No free captures left');
  expect(screen.getByText('Saved as #1')).toBeOnTheScreen();
  expect(await readRecords(context, 'finding')).toHaveLength(1);
  expect(getCurrentRouteName()).toBe('Capture');
});

test('lost draft: three photos, a voice note and text are back after a kill', async () => {
  await openCapture();
  typeNote('Door edge split');
  for (let count = 0; count < 3; count += 1) await pressButton('Take photo');
  await recordVoiceNote(context, 8);

  await relaunchApp(context);
  await openCapture();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Door edge split');
  expect(screen.getAllByLabelText(/^Photo \d$/)).toHaveLength(3);
  expect(screen.getByLabelText('Play voice note, 0:08')).toBeOnTheScreen();
});

test.each(['setFileWritesFailing', 'setDatabaseWritesFailing'] as const)(
  'full disk: after %s, Save explains, and later saves the photo and the note',
  async (setFailing) => {
    await openCapture();
    context.disk[setFailing](true);
    typeNote('Crack');
    await pressButton('Take photo');
    await screen.findByText(/isn’t stored yet/);
    await pressButton('Save');
    await screen.findByText(/^Couldn’t save\. Your draft is still here/);
    expect(await readRecords(context, 'finding')).toEqual([]);
    expect(context.takeLoggedErrors()).not.toEqual([]);

    context.disk[setFailing](false);
    await pressButton('Save');

    await screen.findByText('Saved as #1');
    expect(await readRecords(context, 'finding')).toMatchObject([{ text: 'Crack' }]);
    expect(await readRecords(context, 'photo')).toHaveLength(1);
  },
);

test('typing shows the match and does not render the camera', async () => {
  await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });
  await openCapture();
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  const { renderCount } = context.camera;

  typeNote('gutter leaking');

  await screen.findByLabelText('Matched area, Roof');
  await waitFor(async () => expect((await context.database.read(getDraft)).text).toBe('gutter leaking'));
  expect(context.camera.renderCount).toBe(renderCount);
});

test('the chosen visit, a pin and Critical reach the finding, and the note clears', async () => {
  const visit = await createVisit(context, { name: 'Plot 14' });
  await createVisit(context, { name: 'Plot 15' });
  const hallway = await createListItem(context, 'area', { name: 'Hallway' });
  await openCapture();

  await pressButton('Saving to Plot 15');
  await pressControl('radio', /^Plot 14/);
  await pressButton('Pin a field');
  await pressButton(/^Area/);
  await pressControl('radio', /^Hallway/);
  await screen.findByLabelText('Pinned area, Hallway');
  fireEvent.press(screen.getByLabelText('Critical'));
  typeNote('Crack');
  await pressButton('Save');

  await screen.findByText('Saved as #1');
  expect(await readRecords(context, 'finding')).toMatchObject([
    { visitId: visit.id, areaId: hallway.id, priority: 'critical' },
  ]);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('a pin can be removed', async () => {
  const hallway = await createListItem(context, 'area', { name: 'Hallway' });
  await setPinnedField(context, { field: 'areaId', itemId: hallway.id });
  await openCapture();

  await pressButton('Pinned area, Hallway');
  await pressControl('radio', 'Remove the pin');

  await waitFor(() => expect(screen.queryByLabelText('Pinned area, Hallway')).toBeNull());
});

test('a draft photo can be removed', async () => {
  await fillDraft(context, { photos: 2 });
  await openCapture();

  await pressButton('Photo 1');
  await pressButton('Remove photo');

  await waitFor(() => expect(screen.getAllByLabelText(/^Photo \d$/)).toHaveLength(1));
});

test('the torch and zoom buttons reach the camera', async () => {
  await openCapture();

  await pressButton('Turn torch on');
  await pressButton('Zoom, 1×');

  expect(context.camera.props).toMatchObject({ isTorchOn: true, zoomFactor: 2 });
});

test('without free captures Save opens the Paywall, releases the camera and keeps the draft', async () => {
  await changeSettings(context, { captureCount: 30 });
  await openCapture();
  typeNote('Crack');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Paywall'));
  expect(context.camera.props).toBeNull();
  expect((await context.database.read(getDraft)).text).toBe('Crack');
});

test('with the keyboard open, Save stays and the shutter gives up its space', async () => {
  const getKeyboardState = jest.mocked(useKeyboardState).getMockImplementation();
  jest.mocked(useKeyboardState).mockImplementation(() => true);
  await openCapture();
  jest.mocked(useKeyboardState).mockImplementation(getKeyboardState);

  expect(screen.getByLabelText('Save')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('a denied camera leaves voice and text, and links to the system settings', async () => {
  context.permissions.setStatus('camera', 'denied');
  await openCapture();

  await pressButton('Open settings');

  await waitFor(() => expect(context.permissions.getSettingsOpenCount()).toBe(1));
  expect(screen.queryByLabelText('Take photo')).toBeNull();
  expect(screen.getByLabelText('Record voice note')).toBeOnTheScreen();
});

test('a camera that fails to start can be started again', async () => {
  await openCapture();
  act(() => context.camera.props?.onError(new Error('in use')));

  await pressButton('Try again');

  expect(await screen.findByLabelText('Take photo')).toBeEnabled();
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('low storage shows a warning', async () => {
  context.disk.setFreeBytes(120_000_000);

  await openCapture();

  expect(await screen.findByText(/^Storage is low: 120 MB left/)).toBeOnTheScreen();
});

test('Add photo appends to a saved finding, closes, and is not a capture', async () => {
  const finding = await captureFinding(context, { photos: 1 });
  await changeSettings(context, { captureCount: 30 });
  navigateTo('AddPhoto', { findingId: finding.id });

  await pressButton('Take photo');

  await waitFor(() => expect(getCurrentRouteName()).not.toBe('AddPhoto'));
  expect((await readRecords(context, 'photo')).map(({ order }) => order).sort()).toEqual([0, 1]);
});
