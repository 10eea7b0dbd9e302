import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { grantPro } from '../../../dev/billing.fake';
import { runSync } from '../../../src/services/sync/runSync';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createPhonePair, createSyncingPhone, syncInOrder } from './phones';

async function pressSyncSwitch(): Promise<void> {
  navigateTo('Tabs', { screen: 'Settings' });
  await pressControl('switch', 'Sync');
}

test('without Pro the switch opens the Paywall', async () => {
  await renderApp();
  await pressSyncSwitch();
  await waitFor(() => expect(getCurrentRouteName()).toBe('Paywall'));
});

test('with Pro the switch starts sync, and Settings shows the time', async () => {
  const context = await createTestContext();
  await grantPro(context);
  await renderApp({ context });
  await pressSyncSwitch();
  expect(await screen.findByText('Up to date · Today, 10:00')).toBeOnTheScreen();
});

test('Visits says when the account is signed out, and leads to the Sync screen', async () => {
  const context = await createSyncingPhone(createTemporaryDirectory());
  context.cloud.setCondition('signedOut');
  await renderApp({ context });
  expect(await screen.findByText('Sign in to your device account to sync')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Details' }));
  context.cloud.setCondition('available');
  await pressButton('Sync now');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a changed account is synced only after the user confirms', async () => {
  const context = await createSyncingPhone(createTemporaryDirectory());
  await captureFinding(context, { text: 'Crack' });
  await runSync(context);
  context.cloud.setAccount(createTemporaryDirectory());
  await renderApp({ context });
  navigateTo('Sync');
  await pressButton('Sync with this account');
  await pressButton('Upload and sync');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a photo and a voice note show as downloading until they arrive', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  const { id } = await captureFinding(phoneA, { photos: 1, voiceNoteSeconds: 3 });
  phoneB.disk.setFreeBytes(0);
  await syncInOrder(phoneA, phoneB);
  await renderApp({ context: phoneB });
  navigateTo('FindingDetail', { findingId: id });
  expect(await screen.findByLabelText('Downloading photo…')).toBeOnTheScreen();
  expect(await screen.findByText('Downloading voice note…')).toBeOnTheScreen();

  phoneB.disk.setFull(false);
  await runSync(phoneB);

  expect(await screen.findByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
  expect(await screen.findByTestId('photo-image')).toBeOnTheScreen();
});
