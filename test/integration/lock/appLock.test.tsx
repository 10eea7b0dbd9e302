import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { grantPro } from '../../../dev/billing.fake';
import { getSettings } from '../../../src/db/queries/settings';
import { getCachedEntitlement } from '../../../src/services/billing/entitlementCache';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { getCurrentRouteName, navigateTo, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

const LOCK_TITLE = 'Snagwren is locked';
const REFUSAL = 'Couldn’t confirm it’s you. Try again.';

async function createLockedContext(): Promise<TestContext> {
  const context = await createTestContext();
  await grantPro(context);
  await changeSettings(context, { appLockOn: true });
  return context;
}

/** Launches with App Lock on and unlocks. Later prompts fail until `unlockApp`. */
async function renderUnlockedApp(): Promise<TestContext> {
  const context = await renderApp({ context: await createLockedContext() });
  await screen.findByRole('tab', { name: 'Settings' });
  context.appLock.setAuthenticationSucceeds(false);
  return context;
}

function leaveApp(context: TestContext, durationMs: number): void {
  act(() => context.appLifecycle.setState('background'));
  context.clock.advanceTime(durationMs);
  act(() => context.appLifecycle.setState('active'));
}

async function unlockApp(context: TestContext): Promise<void> {
  await screen.findByText(REFUSAL);
  context.appLock.setAuthenticationSucceeds(true);
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen());
}

async function expectLocked(): Promise<void> {
  await screen.findByText(REFUSAL);
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.getAllByRole('button')).toHaveLength(1);
}

test('the app launches locked', async () => {
  const context = await createLockedContext();
  context.appLock.setAuthenticationSucceeds(false);

  await renderApp({ context });

  await expectLocked();
});

test('the app is hidden in the background and in the app switcher', async () => {
  const context = await renderUnlockedApp();

  act(() => context.appLifecycle.setState('background'));

  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(context.appLock.isAppSwitcherProtected()).toBe(true);
});

test('a return within a minute needs no prompt', async () => {
  const context = await renderUnlockedApp();

  leaveApp(context, 59_000);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
  expect(context.appLock.promptMessages).toHaveLength(1);
});

test('an open sheet is hidden while locked and is back after unlocking', async () => {
  const context = await renderUnlockedApp();
  navigateTo('Licenses');
  await pressButton('@babel/runtime');

  leaveApp(context, 60_000);
  await expectLocked();
  await unlockApp(context);

  expect(screen.getByRole('heading', { name: '@babel/runtime' })).toBeVisible();
});

test('lock bypass: cancelling the prompt, leaving and returning within 60 seconds', async () => {
  const context = await renderUnlockedApp();
  leaveApp(context, 120_000);
  await screen.findByText(REFUSAL);

  leaveApp(context, 5_000);

  await expectLocked();
});

test('lock bypass: setting the clock back', async () => {
  const context = await renderUnlockedApp();

  leaveApp(context, -3_600_000);

  await expectLocked();
});

test('lock bypass: setting the clock back to just after the app was left', async () => {
  const context = await renderUnlockedApp();

  act(() => context.appLifecycle.setState('background'));
  context.appLock.advanceMonotonicTime(600_000);
  leaveApp(context, 10_000);

  await expectLocked();
});

test('lock bypass: a screen that opens while locked stays hidden', async () => {
  const context = await renderUnlockedApp();
  leaveApp(context, 120_000);

  navigateTo('About');

  expect(getCurrentRouteName()).toBe('About');
  await expectLocked();
});

test('a lapse while locked turns App Lock off only after the next unlock', async () => {
  const context = await renderUnlockedApp();
  context.billing.setSubscription('expired');
  leaveApp(context, 120_000);
  await waitFor(async () => expect(await getCachedEntitlement(context)).toMatchObject({ isPro: false }));
  await expectLocked();

  await unlockApp(context);

  expect(await screen.findByText('App Lock is off because Pro has ended.')).toBeVisible();
  expect(await context.database.read(getSettings)).toMatchObject({ appLockOn: false });
});

test('removing the passcode does not lock the user out', async () => {
  const context = await renderUnlockedApp();
  context.appLock.setHasPasscode(false);

  leaveApp(context, 120_000);

  expect(await screen.findByText('App Lock is off because this phone has no passcode.')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('lock bypass: a prompt that succeeds after the app was left still starts the timeout', async () => {
  const context = await createLockedContext();
  const authenticateUser = jest.spyOn(context.appLock, 'authenticateUser').mockResolvedValue(false);
  await renderApp({ context });
  await screen.findByText(REFUSAL);
  authenticateUser.mockImplementationOnce(() => {
    context.appLifecycle.setState('background');
    return Promise.resolve(true);
  });
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen());

  context.clock.advanceTime(120_000);
  act(() => context.appLifecycle.setState('active'));

  await expectLocked();
});

test('a launch in the background prompts only once the app is active', async () => {
  const context = await createLockedContext();
  context.appLifecycle.setState('background');
  await renderApp({ context });
  expect(context.appLock.promptMessages).toEqual([]);

  act(() => context.appLifecycle.setState('active'));

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeVisible();
});
