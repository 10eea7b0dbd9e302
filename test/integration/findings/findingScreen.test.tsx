import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editNote } from '../../../src/services/findings/editNote';
import { createListItem } from '../../../src/services/lists/editListItems';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { navigateTo, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';

async function openFinding() {
  const context = await createTestContext();
  await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });
  await createListItem(context, 'area', { name: 'Garden' });
  const { id } = await captureFinding(context, { text: 'Gutter leaking' });
  await renderApp({ context });
  navigateTo('FindingDetail', { findingId: id });
  await screen.findByText('Finding #1');
  const expectFinding = (expected) =>
    waitFor(async () => expect(await readRecord(context, 'finding', id)).toMatchObject(expected));
  return { context, id, expectFinding };
}

const typeNote = (text) => fireEvent.changeText(screen.getByLabelText('Note'), text);

test('a matched value is marked as automatic until the user picks one', async () => {
  await openFinding();

  await pressButton('Area, Roof, automatic');
  await pressControl('radio', 'Garden');

  expect(await screen.findByRole('button', { name: 'Area, Garden' })).toBeOnTheScreen();
});

test('a saved note keeps the space that was just typed', async () => {
  const { expectFinding } = await openFinding();

  typeNote('Gutter leaking at ');

  await expectFinding({ text: 'Gutter leaking at' });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gutter leaking at ', {
    normalizer: (text) => text,
  });
});

test('a note is saved when the screen is left at once', async () => {
  const { expectFinding } = await openFinding();

  typeNote('Gutter blocked');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await expectFinding({ text: 'Gutter blocked' });
});

test('a note that cannot be saved stays on screen with the reason', async () => {
  const { context } = await openFinding();
  context.disk.setDatabaseWritesFailing(true);

  typeNote('Gutter blocked');

  expect(await screen.findByText(/Couldn’t save this text/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gutter blocked');
  context.disk.setDatabaseWritesFailing(false);
  context.takeLoggedErrors();
});

test('leaving with a note that cannot be saved asks first', async () => {
  const { context } = await openFinding();
  context.disk.setDatabaseWritesFailing(true);
  typeNote('Gutter blocked');
  await screen.findByText(/Couldn’t save this text/);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  context.disk.setDatabaseWritesFailing(false);
  context.takeLoggedErrors();
});

test('a note that changes elsewhere replaces the saved text on screen', async () => {
  const { context, id, expectFinding } = await openFinding();
  typeNote('Gutter blocked');
  await expectFinding({ text: 'Gutter blocked' });

  await act(() => editNote(context, id, 'Gutter cleared'));

  expect(await screen.findByDisplayValue('Gutter cleared')).toBeOnTheScreen();
});

test('the Reviewed switch takes the finding out of the Inbox', async () => {
  const { context, expectFinding } = await openFinding();

  fireEvent.press(screen.getByRole('switch', { name: 'Reviewed' }));

  await expectFinding({ needsReview: false, reviewedAt: context.clock.getTime() });
});

test('a finding that is deleted while open says so', async () => {
  const { context, id } = await openFinding();

  await act(() => deleteFinding(context, id));

  expect(await screen.findByText('This finding has been deleted.')).toBeOnTheScreen();
});
