import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';

import { App } from '../../src/App';
import { updateSettings } from '../../src/db/queries/settings';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/routes';
import * as serviceContextModule from '../../src/services/ServiceContext';
import { registerCleanup } from './cleanup';
import { createTestContext, relaunchTestContext, type TestContext } from './createTestContext';
import type { RelaunchOptions } from './createTestDependencies';

interface RenderOptions {
  /** A context that the test has already filled. The default is a fresh install. */
  context?: TestContext;
  /** False leaves the settings as they are, so that a fresh install opens Onboarding. */
  isOnboarded?: boolean;
  wrapper?: ComponentType<PropsWithChildren>;
}

/**
 * Mounts the real `App` with its navigator and background jobs. The app uses the returned context's own
 * database handle, so a write by the test refreshes the screens.
 */
export async function renderApp({
  context,
  isOnboarded = true,
  wrapper,
}: RenderOptions = {}): Promise<TestContext> {
  const appContext = context ?? (await createTestContext());
  if (isOnboarded)
    await appContext.database.write((connection) => updateSettings(connection, { isOnboarded }));
  jest.spyOn(serviceContextModule, 'createServiceContext').mockResolvedValueOnce(appContext);
  const { unmount } = render(<App dependencies={appContext} />, { wrapper });
  registerCleanup(unmount);
  await waitFor(() => {
    expect(navigationRef.isReady()).toBe(true);
  });
  return appContext;
}

/** Kills the mounted app and launches it again on the same files. */
export async function relaunchApp(context: TestContext, options?: RelaunchOptions): Promise<TestContext> {
  const { unmount } = screen;
  const nextContext = await relaunchTestContext(context, options);
  unmount();
  return renderApp({ context: nextContext, isOnboarded: false });
}

export function navigateTo<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): void {
  act(() => {
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } });
  });
}

export function getCurrentRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}
