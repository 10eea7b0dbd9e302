import type { Page } from '@playwright/test';

import { getEditorCanvas } from '../../e2e/support/markup';
import { navigateTo } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

const PHOTO_ID = 'plot-14-7-photo-1';

async function openEditor(page: Page, ...controlNames: string[]): Promise<void> {
  await navigateTo(page, 'Annotate', { source: 'finding', photoId: PHOTO_ID });
  await getEditorCanvas(page).waitFor();
  for (const name of controlNames) await page.getByLabel(name, { exact: true }).click();
}

async function openViewer(page: Page): Promise<void> {
  await navigateTo(page, 'PhotoViewer', { findingId: 'plot-14-7', photoId: PHOTO_ID });
  await page.getByRole('button', { name: 'Zoom in' }).waitFor();
}

async function corruptOriginals(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { fileStore } = window.snagwren;
    for (const name of await fileStore.listDirectory('media/photos')) {
      await fileStore.writeFile(`media/photos/${name}`, 'not an image');
    }
  });
}

const ENTRIES: ScreenshotEntry[] = [
  { name: 'editor', isMainScreen: true, runSteps: (page) => openEditor(page) },
  { name: 'editor-selected', runSteps: (page) => openEditor(page, 'Circle', 'Yellow', 'Add circle') },
  { name: 'editor-hidden', runSteps: (page) => openEditor(page, 'Hide markup') },
  { name: 'editor-shapes', runSteps: (page) => openEditor(page, 'Select', 'Shapes') },
  { name: 'editor-adjust', runSteps: (page) => openEditor(page, 'Add arrow', 'Adjust arrow') },
  { name: 'editor-label', runSteps: (page) => openEditor(page, 'Label', 'Add label', 'Done') },
  { name: 'editor-discard', runSteps: (page) => openEditor(page, 'Add arrow', 'Cancel') },
  {
    name: 'editor-corrupt',
    async runSteps(page) {
      await corruptOriginals(page);
      await navigateTo(page, 'Annotate', { source: 'finding', photoId: PHOTO_ID });
      await page.getByText('This photo can’t be opened.').waitFor();
    },
  },
  { name: 'viewer', isMainScreen: true, runSteps: openViewer },
  {
    name: 'viewer-remove',
    async runSteps(page) {
      await openViewer(page);
      await page.getByRole('button', { name: 'Remove' }).click();
    },
  },
  {
    name: 'viewer-missing',
    async runSteps(page) {
      await page.evaluate(() => window.snagwren.fileStore.deletePath('media/photos'));
      await openViewer(page);
      await page.getByText('This photo isn’t on this phone.').first().waitFor();
    },
  },
];

export const SCREENSHOTS: ScreenshotEntry[] = ENTRIES.map((entry) => ({ ...entry, scenario: 'demo' }));
