import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getListItems } from '../../../src/db/queries/listItems';
import { createListItem } from '../../../src/services/lists/editListItems';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { navigateTo, renderApp } from '../../support/renderApp';

async function openWalk({ doneStatusNames = ['Signed off'] } = {}) {
  const context = await createTestContext();
  for (const name of doneStatusNames) await createListItem(context, 'status', { name, isDone: true });
  const leak = await captureFinding(context, { text: 'Leak' });
  await captureFinding(context, { text: 'Crack' });
  const visit = await startReinspection(context, leak.visitId);
  await renderApp({ context });
  navigateTo('Reinspection', { visitId: visit.id });
  await screen.findByText('#1 Leak');
  return { context, leak };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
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

  fireEvent.press(await screen.findByRole('radio', { name: 'Waived' }));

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
