import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { renderControlPanel } from './controlPanel';
import { createPreviewDependencies, type PreviewDependencies } from './createPreviewDependencies';
import { startNotificationBanners } from './notificationBanners';
import { clearPreviewStorage, previewStorage, scenarioName, storageNamespace } from './previewStorage';
import { isScenarioSeeded, seedScenario } from './seedScenario';
import { showMessage } from './showMessage';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';

declare global {
  interface Window {
    /** The stand-ins and the navigator, for Playwright and the browser console. */
    snagwren: PreviewDependencies & { navigation: typeof navigationRef };
  }
}

/** Each tab stores whole snapshots of its database, so two tabs would overwrite each other's changes. */
function acquireTabLock(): Promise<void> {
  showMessage('Waiting for the other tab that shows this scenario to close.');
  return new Promise((resolve) => {
    void navigator.locks.request(storageNamespace, () => {
      showMessage('Starting…');
      resolve();
      // The browser releases the lock when the page unloads.
      return new Promise(() => undefined);
    });
  });
}

function persistClockOffset({ clock }: PreviewDependencies): void {
  clock.advanceTime(Number(previewStorage.getItem(CLOCK_OFFSET_KEY)));
  clock.subscribe((time) => {
    previewStorage.setItem(CLOCK_OFFSET_KEY, String(time - Date.now()));
  });
}

export async function startPreview(): Promise<void> {
  await acquireTabLock();
  const unseededScenario = isScenarioSeeded() ? null : scenarioName;
  // A reload can interrupt seeding.
  if (unseededScenario !== null) await clearPreviewStorage();
  const dependencies = await createPreviewDependencies();
  persistClockOffset(dependencies);
  renderControlPanel(dependencies);
  startNotificationBanners(dependencies.notifications);
  if (unseededScenario !== null) await seedScenario(dependencies, unseededScenario);

  window.snagwren = { ...dependencies, navigation: navigationRef };
  registerRootComponent(() => createElement(App, { dependencies }));
}
