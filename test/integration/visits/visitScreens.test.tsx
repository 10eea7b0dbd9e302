import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createListItem } from '../../../src/services/lists/editListItems';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';

async function openVisit() {
  const context = await createTestContext();
  await createListItem(context, 'owner', { name: 'Plumber' });
  const { visitId } = await captureFinding(context, { text: 'Leak for the plumber' });
  await captureFinding(context, { text: 'Crack' });
  await renderApp({ context });
  navigateTo('VisitDetail', { visitId });
  await screen.findByRole('button', { name: /^#2 Crack/ });
}

test('a phone with no visits says how to start', async () => {
  await renderApp();

  expect(await screen.findByText('No visits yet. Start one to capture findings.')).toBeOnTheScreen();
});

test('a new visit opens, and is listed as active after going back', async () => {
  await renderApp();
  await pressButton('New visit');
  fireEvent.changeText(screen.getByLabelText('Visit name'), ' Plot 14 ');

  await pressButton('Start visit');
  await screen.findByText('No findings yet.');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Plot 14, active visit/ })).toBeOnTheScreen();
});

test('a visit with no name shows the error beside the field', async () => {
  await renderApp();
  await pressButton('New visit');

  await pressButton('Start visit');

  expect(screen.getByText('The visit name can’t be empty.')).toBeOnTheScreen();
});

test('leaving the form with typed text asks first', async () => {
  await renderApp();
  await pressButton('New visit');
  fireEvent.changeText(screen.getByLabelText('Site'), 'Alder Row');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRouteName()).toBe('VisitForm');
});

test('typing in a visit’s search field narrows its findings', async () => {
  await openVisit();

  fireEvent.changeText(screen.getByLabelText('Search notes and voice'), 'lea');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^#2 Crack/ })).toBeNull());
  expect(screen.getByRole('button', { name: /^#1 Leak/ })).toBeOnTheScreen();
});

test('the owner chip narrows a visit’s findings', async () => {
  await openVisit();

  await pressButton(/^Owner filter/);
  await pressControl('radio', 'Plumber');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^#2 Crack/ })).toBeNull());
  expect(screen.getByRole('button', { name: /^#1 Leak/ })).toBeOnTheScreen();
});

test('a visit is deleted after a confirmation', async () => {
  await openVisit();
  await pressButton('Visit options');
  await pressButton('Delete visit');
  await screen.findByText('Delete this visit?');

  await pressButton('Delete visit');

  expect(await screen.findByText('No visits yet. Start one to capture findings.')).toBeOnTheScreen();
});
