import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { generateReportFile, insertFinding, insertVisit } from '../../support/reportFixtures';
import { createProContext } from './support';

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openBuilder(context: TestContext): Promise<TestContext> {
  await insertFinding(context, 1, { ownerId: 'Joiner', priority: 'critical' });
  await insertFinding(context, 2, { statusId: 'Done' });
  await renderApp({ context });
  navigateTo('ReportBuilder');
  await screen.findByText(/^2 findings/);
  return context;
}

test('a Pro control opens the Paywall for a free user', async () => {
  const context = await createTestContext();
  await insertVisit(context);
  await openBuilder(context);

  await pressControl('radio', 'Word, Pro');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Paywall'));
});

test('clearing a section says how many findings are left out', async () => {
  await openBuilder(await createProContext());

  await pressControl('checkbox', 'Completed work, 1');

  expect(screen.getByText('1 finding is in none of these sections.')).toBeOnTheScreen();
});

test('an owner filter changes the counts', async () => {
  await openBuilder(await createProContext());

  await pressControl('button', 'Area and owner, All');
  await pressControl('button', 'Owners, All');
  await pressControl('checkbox', 'Joiner');
  await pressControl('button', 'Done');
  await pressControl('button', 'Done');

  expect(await screen.findByRole('checkbox', { name: 'Completed work, 0' })).toBeOnTheScreen();
});

test('a date range that ends before the captures holds none of them', async () => {
  const context = await openBuilder(await createProContext());

  await pressControl('radio', 'Date range');
  await pressControl('button', 'To, 13 October 2026');
  act(() => context.datePicker.getOpenPicker().onConfirm(new Date(2026, 9, 1).getTime()));

  expect(await screen.findByText(/^0 findings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From, 1 October 2026' })).toBeOnTheScreen();
});

test('a template is saved, applied, renamed and deleted', async () => {
  await openBuilder(await createProContext());
  await pressControl('checkbox', 'Open items, 1');
  await pressControl('button', 'Section template, None');
  await pressControl('button', 'Save as a template');
  fireEvent.changeText(screen.getByLabelText('Template name'), 'Client');
  await pressControl('button', 'Save');
  await screen.findByRole('radio', { name: 'Client' });
  await pressControl('button', 'Close');

  await pressControl('checkbox', 'Open items, 1');
  await pressControl('button', 'Section template, None');
  await pressControl('radio', 'Client');
  expect(screen.getByRole('checkbox', { name: 'Open items, 1' })).not.toBeChecked();

  await pressControl('button', 'Section template, Client');
  await pressControl('button', 'Options for Client');
  await pressControl('button', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Template name'), 'Handover');
  await pressControl('button', 'Save');
  await pressControl('button', 'Options for Handover');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete template');
  expect(await screen.findByText(/^No templates yet/)).toBeOnTheScreen();
});

test('one report per owner lists the files to share', async () => {
  const context = await openBuilder(await createProContext());

  await pressControl('radio', 'CSV');
  await pressControl('switch', 'One report per owner');
  await pressControl('button', 'Generate');
  await pressControl('button', 'Share Unassigned');

  await waitFor(() =>
    expect(context.shareSheet.requests).toMatchObject([
      { fileName: 'Plot 14 handover - Unassigned - 2026-10-13.csv' },
    ]),
  );
});

test('Cancel stops the report and shares nothing', async () => {
  const context = await openBuilder(await createProContext());
  let finishReading = (): void => undefined;
  const freeBytes = new Promise<number>((resolve) => (finishReading = () => resolve(1e9)));
  jest.spyOn(context.fileStore, 'getFreeBytes').mockReturnValue(freeBytes);
  const deletePath = jest.spyOn(context.fileStore, 'deletePath');
  await pressControl('radio', 'CSV');
  await pressControl('button', 'Generate');
  await waitFor(() => expect(context.fileStore.getFreeBytes).toHaveBeenCalled());

  await pressControl('button', 'Cancel');
  await screen.findByRole('button', { name: 'Generate' });
  finishReading();

  await waitFor(() => expect(deletePath).toHaveBeenCalled());
  expect(await context.fileStore.listDirectory('reports')).toEqual([]);
  expect(context.shareSheet.requests).toEqual([]);
});

test('a failure says why', async () => {
  const context = await openBuilder(await createProContext());
  context.disk.setFreeBytes(0);

  await pressControl('button', 'Generate');

  expect(await screen.findByText(/^Couldn’t make the report\. .* free space/)).toBeOnTheScreen();
});

test('the Reports tab shares a report again, and deletes its file', async () => {
  const context = await createProContext();
  await generateReportFile(context, { format: 'csv' });
  await renderApp({ context });
  await pressControl('tab', 'Reports');

  await pressControl('button', /^Share Plot 14 handover, CSV/);
  await waitFor(() => expect(context.shareSheet.requests).toHaveLength(1));
  await pressControl('button', 'Options for Plot 14 handover');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete report');

  expect(await screen.findByText(/^No reports yet/)).toBeOnTheScreen();
  expect(await context.fileStore.listDirectory('reports')).toEqual([]);
});
