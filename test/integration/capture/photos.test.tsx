import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import type { TestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { openCapture, readRecords, typeNote } from './captureActions';

let context: TestContext;
beforeEach(async () => {
  context = await renderApp();
});

test('Save tapped while an import is being encoded includes its photos', async () => {
  await openCapture();
  context.photoLibrary.setSelection(3);
  context.photoLibrary.gate.close();
  typeNote('Crack');

  await pressButton('Add from photo library');
  await pressButton('Save');
  context.photoLibrary.gate.open();

  await screen.findByText('Saved as #1');
  expect(await readRecords(context, 'photo')).toHaveLength(3);
});

test('full disk: every photo of an import is saved once there is space', async () => {
  await openCapture();
  context.photoLibrary.setSelection(3);
  context.disk.setDatabaseWritesFailing(true);
  await pressButton('Add from photo library');
  await screen.findByText(/^Couldn’t store that/);
  context.takeLoggedErrors();

  context.disk.setDatabaseWritesFailing(false);
  await pressButton('Save');

  await screen.findByText('Saved as #1');
  expect(await readRecords(context, 'photo')).toHaveLength(3);
});

test('Critical answers while a picture is being written, and is off again after Save', async () => {
  await openCapture();
  context.camera.gate.close();
  await pressButton('Take photo');

  fireEvent.press(screen.getByLabelText('Critical'));

  expect(screen.getByRole('checkbox', { name: 'Critical' })).toBeChecked();
  context.camera.gate.open();
  await pressButton('Save');
  await screen.findByText('Saved as #1');
  expect(await screen.findByRole('checkbox', { name: 'Critical', checked: false })).toBeOnTheScreen();
});

test('a draft photo opens in Annotate, and the camera is released', async () => {
  await fillDraft(context, { photos: 1 });
  await openCapture();

  await pressButton('Photo 1');
  await pressButton('Mark up');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Annotate'));
  expect(context.camera.props).toBeNull();
});

test('Add photo stays open when the import is cancelled', async () => {
  const finding = await captureFinding(context, { text: 'Crack' });
  context.photoLibrary.setSelection(0);
  navigateTo('AddPhoto', { findingId: finding.id });

  await pressButton('Add from photo library');

  await screen.findByRole('button', { name: 'Add from photo library', busy: false });
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  expect(getCurrentRouteName()).toBe('AddPhoto');
});

test('Add photo gives a follow-up photo to its re-inspection result', async () => {
  const finding = await captureFinding(context, { text: 'Crack' });
  await startReinspection(context, finding.visitId);
  const [result] = await readRecords(context, 'reinspectionResult');
  navigateTo('AddPhoto', { findingId: finding.id, reinspectionResultId: result.id });

  await pressButton('Take photo');

  await waitFor(() => expect(getCurrentRouteName()).not.toBe('AddPhoto'));
  expect(await readRecords(context, 'photo')).toMatchObject([{ reinspectionResultId: result.id }]);
});
