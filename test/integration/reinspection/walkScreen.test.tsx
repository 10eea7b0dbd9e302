import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getListItems } from '../../../src/db/queries/listItems';
import { createListItem } from '../../../src/services/lists/editListItems';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { navigateTo, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';

async function openWalk({ doneStatusNames = ['Signed off'], photoCount = 0 } = {}) {
  const context = await createTestContext();
  for (const name of doneStatusNames) await createListItem(context, 'status', { name, isDone: true });
  const leak = await captureFinding(context, { text: 'Leak', photos: photoCount });
  await captureFinding(context, { text: 'Crack' });
  const visit = await startReinspection(context, leak.visitId);
  await renderApp({ context });
  navigateTo('Reinspection', { visitId: visit.id });
  await screen.findByText('#1 Leak');
  return { context, leak, visit };
}

test.each(['Fixed', 'Not fixed'])('one tap on %s records it and shows the next finding', async (label) => {
  await openWalk();

  await pressButton(label);

  expect(await screen.findByText('#2 Crack')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 2 checked')).toBeOnTheScreen();
});

test('Undo returns to the finding and takes its done status away', async () => {
  const { context, leak } = await openWalk();
  await pressButton('Fixed');
  await screen.findByText('#2 Crack');

  await pressButton('Undo');

  await screen.findByText('#1 Leak');
  expect((await readRecord(context, 'finding', leak.id)).statusId).toBeNull();
});

test('Undo of a changed answer puts back the earlier answer', async () => {
  await openWalk();
  await pressButton('Not fixed');
  await screen.findByText('#2 Crack');
  await pressButton('Previous');
  await screen.findByText('Clear answer');
  await pressButton('Fixed');
  await screen.findByText('1 fixed · 0 not fixed');
  await screen.findByText('Marked fixed');

  await pressButton('Undo');

  expect(await screen.findByText('0 fixed · 1 not fixed')).toBeOnTheScreen();
});

test('Next leaves an answered finding without answering again', async () => {
  await openWalk();
  await pressButton('Fixed');
  await screen.findByText('#2 Crack');
  await pressButton('Previous');
  await screen.findByText('#1 Leak');

  await pressButton('Next');

  expect(await screen.findByText('#2 Crack')).toBeOnTheScreen();
});

test('the card shows every earlier photo', async () => {
  await openWalk({ photoCount: 3 });

  expect(screen.getAllByRole('button', { name: /^Open .*photo/ })).toHaveLength(3);
});

test('today’s photo is not shown as the earlier one', async () => {
  await openWalk();
  await pressButton('Add today’s photo');
  await pressButton('Take photo');

  await screen.findByRole('button', { name: 'Open re-inspection photo 1' });

  expect(screen.queryByRole('button', { name: 'Open photo' })).toBeNull();
});

test('today’s photo opens in Annotate', async () => {
  await openWalk({ photoCount: 1 });
  await pressButton('Add today’s photo');
  await pressButton('Take photo');
  await pressButton('Open re-inspection photo 1');
  await screen.findByText('Photo 2 of 2');

  await pressButton('Mark up');

  expect(await screen.findByRole('radio', { name: 'Arrow' })).toBeOnTheScreen();
});

test('Visit Detail gives the outcome of each carried finding, and marks a new one', async () => {
  const { context, visit } = await openWalk();
  await pressButton('Not fixed');
  await screen.findByText('#2 Crack');
  await captureFinding(context, { text: 'Chip' });

  navigateTo('VisitDetail', { visitId: visit.id });

  for (const name of ['#1 Leak, Not fixed', '#2 Crack, Not checked', '#3 Chip, New'])
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('skipped findings are offered again at the end', async () => {
  await openWalk();
  await pressButton('Skip');
  await screen.findByText('#2 Crack');
  await pressButton('Not fixed');

  await pressButton('Check the rest');

  expect(await screen.findByText('#1 Leak')).toBeOnTheScreen();
});

test('Fixed offers to create a done status when there is none', async () => {
  const { context } = await openWalk({ doneStatusNames: [] });
  await pressButton('Fixed');

  await pressButton('Use “Fixed”');

  await screen.findByText('1 of 2 checked');
  expect(await context.database.read(getListItems)).toMatchObject([{ name: 'Fixed', isDone: true }]);
});

test('Fixed asks which done status to use when there are several', async () => {
  const { context, leak } = await openWalk({ doneStatusNames: ['Signed off', 'Waived'] });
  await pressButton('Fixed');

  await pressControl('radio', 'Waived');

  await screen.findByText('1 of 2 checked');
  const { statusId } = await readRecord(context, 'finding', leak.id);
  expect((await readRecord(context, 'listItem', statusId)).name).toBe('Waived');
});

test('a note typed just before the answer appears in the finding’s history', async () => {
  const { leak } = await openWalk();
  fireEvent.changeText(screen.getByLabelText('Today’s note'), 'Still dripping');
  await pressButton('Not fixed');
  await screen.findByText('#2 Crack');

  navigateTo('FindingDetail', { findingId: leak.id });

  await waitFor(() => expect(screen.getByText('Still dripping')).toBeOnTheScreen());
});
