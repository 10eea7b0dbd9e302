import { act, fireEvent, screen } from '@testing-library/react-native';

import { getListItems } from '../../../src/db/queries/listItems';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { getCurrentRouteName, relaunchApp, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

async function openPermissionsStep(templateName: string): Promise<TestContext> {
  const context = await createTestContext();
  context.permissions.setStatus('camera', 'askable');
  await renderApp({ context, isOnboarded: false });
  fireEvent.press(await screen.findByRole('radio', { name: templateName }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  return context;
}

async function finishOnboarding(): Promise<void> {
  await pressButton('Get started');
  await screen.findByRole('tab', { name: 'Visits' });
}

test('the chosen template fills the lists', async () => {
  const context = await openPermissionsStep('Snagging');

  await finishOnboarding();

  expect(await context.database.read(getListItems)).toContainEqual(
    expect.objectContaining({ name: 'Kitchen' }),
  );
});

test('starting blank leaves the lists empty', async () => {
  const context = await openPermissionsStep('Start blank');

  await finishOnboarding();

  expect(await context.database.read(getListItems)).toEqual([]);
});

test('a skipped permission shows no prompt', async () => {
  const context = await openPermissionsStep('Start blank');

  await finishOnboarding();

  expect(context.permissions.promptedNames).toEqual([]);
});

test('a denied permission links to the system settings and is read again on return', async () => {
  const context = await openPermissionsStep('Start blank');
  context.permissions.setPromptAnswer('camera', 'denied');
  await pressButton('Allow camera');
  await screen.findByRole('button', { name: 'Settings for camera' });

  act(() => context.appLifecycle.setState('background'));
  context.permissions.setStatus('camera', 'granted');
  act(() => context.appLifecycle.setState('active'));

  expect(await screen.findByText('To photograph what you find.')).toBeVisible();
});

test('restored data skips the template, which would add to its lists', async () => {
  const context = await renderApp({ isOnboarded: false });

  await changeSettings(context, { isOnboarded: true });
  await finishOnboarding();

  expect(await context.database.read(getListItems)).toEqual([]);
});

test('the next launch opens Visits', async () => {
  const context = await openPermissionsStep('Start blank');
  await finishOnboarding();

  await relaunchApp(context);

  expect(getCurrentRouteName()).toBe('Visits');
});
