import { act, screen, waitFor } from '@testing-library/react-native';

import { grantPro } from '../../../dev/billing.fake';
import { getSettings } from '../../../src/db/queries/settings';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, relaunchApp, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/screenActions';

const STORE_UNAVAILABLE = 'Store unavailable, try again';

async function openSettings(): Promise<TestContext> {
  const context = await renderApp();
  await pressControl('tab', 'Settings');
  return context;
}

async function openPaywall(): Promise<TestContext> {
  const context = await openSettings();
  await pressButton('See Snagwren Pro');
  await screen.findByText('£39.99');
  return context;
}

test('the meter in Settings follows the capture count', async () => {
  const context = await openSettings();

  await changeSettings(context, { captureCount: 24 });

  expect(await screen.findByText('24 of 30 captures used')).toBeVisible();
});

test('a purchase returns to the previous screen, which shows Pro', async () => {
  await openPaywall();

  await pressButton('Buy');

  expect(await screen.findByRole('button', { name: 'Snagwren Pro, active' })).toBeVisible();
  expect(getCurrentRouteName()).toBe('Settings');
});

test('a cancelled purchase stays on the Paywall and says so', async () => {
  const context = await openPaywall();
  context.billing.setMode('cancelled');

  await pressButton('Buy');

  expect(await screen.findByText('Purchase cancelled. You haven’t been charged.')).toBeVisible();
});

test('a purchase that cannot reach the store says so', async () => {
  const context = await openPaywall();
  context.billing.setMode('unavailable');

  await pressButton('Buy');

  expect(await screen.findByText(STORE_UNAVAILABLE)).toBeVisible();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('No subscription to restore on this store account.')).toBeVisible();
});

test('the price appears once an offline phone reconnects', async () => {
  const context = await renderApp();
  context.network.setConnected(false);
  navigateTo('Paywall');
  await screen.findByText(STORE_UNAVAILABLE);

  act(() => context.network.setConnected(true));

  expect(await screen.findByText('£39.99')).toBeVisible();
});

test('the App Lock switch opens the Paywall with its own heading on the free plan', async () => {
  await openSettings();

  await pressControl('switch', 'App Lock');

  expect(await screen.findByRole('heading', { name: 'Keep your clients’ sites private' })).toBeVisible();
});

test('Restore purchases in Settings brings Pro back', async () => {
  const context = await openSettings();
  context.billing.setSubscription('active');

  await pressButton('Restore purchases');

  expect(await screen.findByText('Snagwren Pro restored')).toBeVisible();
});

test('the lapse notice appears once', async () => {
  const context = await createTestContext();
  await grantPro(context);
  context.billing.setSubscription('expired');
  await renderApp({ context });
  await screen.findByRole('heading', { name: 'Snagwren Pro has ended' });

  await pressButton('Not now');
  await waitFor(async () =>
    expect(await context.database.read(getSettings)).toMatchObject({ hasUnseenLapse: false }),
  );
  await relaunchApp(context);

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('the Paywall says how the subscription renews', async () => {
  await openPaywall();

  expect(screen.getByText(/^Renews automatically each year/)).toBeVisible();
});

test.each(['Terms of use', 'Privacy'])('the Paywall opens the page "%s"', async (name) => {
  await openPaywall();

  await pressButton(name);

  expect(await screen.findByRole('heading', { name })).toBeVisible();
});
