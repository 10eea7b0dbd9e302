import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getListItems } from '../../../src/db/queries/listItems';
import type { ListItem, ListKind } from '../../../src/domain/records';
import { createListItems } from '../../../src/services/lists/editListItems';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { navigateTo, renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressControl } from '../../support/screenActions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openList(kind: ListKind, items: Parameters<typeof createListItems>[2] = []): Promise<void> {
  await createListItems(context, kind, items);
  await renderApp({ context });
  navigateTo('Lists', { kind });
  await screen.findByRole('button', { name: 'Add several' });
}

function readItems(): Promise<readonly ListItem[]> {
  return context.database.read(getListItems);
}

test('a status is added with its keywords, colour and done flag', async () => {
  await openList('status');
  await pressButton('Add status');
  fillField('Name', 'Accepted');
  fillField('Keywords', 'approved; passed');
  fireEvent.press(screen.getByRole('switch', { name: 'Counts as done' }));
  fireEvent.press(screen.getByRole('radio', { name: 'green' }));
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit Accepted, counts as done' });
  expect(await readItems()).toMatchObject([{ keywords: ['approved', 'passed'], color: '#16A34A' }]);
});

test('a duplicate name is refused beside the field', async () => {
  await openList('area', [{ name: 'Roof' }]);
  await pressButton('Add area');
  fillField('Name', 'ROOF');
  await pressButton('Save');
  expect(await screen.findByText('“Roof” is already in this list.')).toBeTruthy();
});

test('closing an edited item asks first and can keep the text', async () => {
  await openList('area', [{ name: 'Roof' }]);
  await pressButton('Edit Roof');
  fillField('Keywords', 'gutter');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('gutter')).toBeTruthy();
});

test('a shared keyword is flagged while it is typed and in the list', async () => {
  await openList('area', [{ name: 'Kitchen', keywords: ['sink'] }, { name: 'Utility' }]);
  await pressButton('Edit Utility');
  fillField('Keywords', 'sinks');
  expect(await screen.findByText(/“sinks” also matches Kitchen/)).toBeTruthy();
  await pressButton('Save');
  expect(await screen.findByText('Shares “sink” with Utility')).toBeTruthy();
});

test('Try a note explains a tie', async () => {
  await openList('area', [{ name: 'Kitchen' }, { name: 'Hall' }]);
  await pressButton('Try a note');
  fillField('Note', 'door from hall to kitchen');
  expect(screen.getByText('Could be Kitchen or Hall')).toBeTruthy();
});

test('an item moves without a drag', async () => {
  await openList('area', [{ name: 'Hall' }, { name: 'Roof' }]);
  await pressButton('Move Roof');
  await pressButton('Move up');
  await waitFor(async () => {
    expect((await readItems()).map((item) => item.name)).toEqual(['Roof', 'Hall']);
  });
});

test('Add several previews the pasted rows before it adds them', async () => {
  await openList('area', [{ name: 'Roof' }]);
  await pressButton('Add several');
  fillField('Paste or type a list', 'Kitchen\tsink; hob\r\n• roof\r\nKITCHEN ');
  await pressButton('Preview');
  expect(await screen.findByText('Skipped: already in this list')).toBeTruthy();
  expect(await readItems()).toHaveLength(1);

  await pressButton('Add 1 area');
  expect(await screen.findByRole('button', { name: 'Edit Kitchen' })).toBeTruthy();
});

test('an empty list is filled from a template', async () => {
  await openList('status');
  await pressButton('Apply template');
  fireEvent.press(screen.getByRole('radio', { name: 'Snagging' }));
  await pressButton('Apply');
  expect(await screen.findByRole('button', { name: 'Edit Open' })).toBeTruthy();
});

test('a new keyword offers to match the Inbox again', async () => {
  await captureFinding(context, { text: 'gutter leaking' });
  await openList('area', [{ name: 'Roof' }]);
  await pressButton('Edit Roof');
  fillField('Keywords', 'gutter');
  await pressButton('Save');
  await pressButton('Match again');
  expect(await screen.findByText('1 finding updated')).toBeTruthy();
});

describe('the picker', () => {
  beforeEach(async () => {
    await createListItems(context, 'area', [{ name: 'Roof' }]);
    const finding = await captureFinding(context, { text: 'Roof light cracked' });
    await renderApp({ context });
    navigateTo('FindingDetail', { findingId: finding.id });
    await pressButton('Area, Roof, automatic');
  });

  test('adds the search text as an item and selects it', async () => {
    fillField('Search or add new', 'Lantern');
    await pressButton('Add “Lantern”');
    expect(await screen.findByRole('button', { name: 'Area, Lantern' })).toBeTruthy();
  });

  test('clears the field', async () => {
    await pressControl('radio', 'No area');
    expect(await screen.findByRole('button', { name: 'Area, not set' })).toBeTruthy();
  });
});
