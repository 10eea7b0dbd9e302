import type { Page } from '@playwright/test';

import type {} from '../../../dev/preview/startPreview';
import type { RootStackParamList } from '../../../src/navigation/routes';

const STARTUP_TIMEOUT_MS = 90_000;

async function waitForApp(page: Page): Promise<void> {
  const state = await page.waitForFunction(
    () => {
      const message = document.querySelector('.message')?.textContent;
      if (message?.startsWith('The preview could not start')) return message;
      return 'snagwren' in window && document.querySelector('#root [role=button]') !== null;
    },
    undefined,
    { timeout: STARTUP_TIMEOUT_MS },
  );
  const value = await state.jsonValue();
  if (typeof value === 'string') throw new Error(value);
}

/** Opens a file of `dev/preview/scenarios`, or a fresh install without `scenario`. */
export async function openPreview(page: Page, scenario?: string): Promise<void> {
  await page.goto(scenario === undefined ? '/preview.html' : `/preview.html?scenario=${scenario}`);
  await waitForApp(page);
}

/** Kills the app and launches it again on its stored data. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitForApp(page);
}

export async function navigateTo<Name extends keyof RootStackParamList>(
  page: Page,
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await page.evaluate(
    (payload) => {
      window.snagwren.navigation.dispatch({ type: 'NAVIGATE', payload });
    },
    { name, params },
  );
}

/** A string must equal the whole name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
