import { navigateTo } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

function openFinding(page, findingId = 'plot-14-7') {
  return navigateTo(page, 'FindingDetail', { findingId });
}

async function chooseOption(page, name) {
  await openFinding(page);
  await page.getByRole('button', { name: 'Finding options' }).click();
  await page.getByRole('button', { name }).click();
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'detail', scenario: 'demo', isMainScreen: true, runSteps: (page) => openFinding(page) },
  {
    name: 'detail-end',
    scenario: 'demo',
    async runSteps(page) {
      await openFinding(page);
      await page.getByText('Found', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'long-text', scenario: 'long-text', runSteps: (page) => openFinding(page, 'long-1') },
  { name: 'deleted', scenario: 'demo', runSteps: (page) => openFinding(page, 'missing') },
  { name: 'move', scenario: 'demo', runSteps: (page) => chooseOption(page, 'Move to another visit') },
  { name: 'delete', scenario: 'demo', runSteps: (page) => chooseOption(page, 'Delete finding') },
];
