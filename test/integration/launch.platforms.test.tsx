import { screen } from '@testing-library/react-native';

import { getCurrentRouteName, relaunchApp, renderApp } from '../support/renderApp';

test('a fresh install opens Onboarding', async () => {
  await renderApp({ isOnboarded: false });

  expect(getCurrentRouteName()).toBe('Onboarding');
});

test('an onboarded phone opens the tabs, also after its container has moved', async () => {
  const context = await renderApp();

  await relaunchApp(context, { moveContainer: true });

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});
