import { navigateTo, pressButton } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

function openVisit(page, visitId = 'plot-14') {
  return navigateTo(page, 'VisitDetail', { visitId });
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'list', scenario: 'demo', isMainScreen: true },
  { name: 'list-empty', scenario: 'empty' },
  { name: 'list-long-text', scenario: 'long-text' },
  { name: 'search', scenario: 'demo', runSteps: (page) => page.getByRole('searchbox').fill('leak') },
  { name: 'search-no-match', scenario: 'demo', runSteps: (page) => page.getByRole('searchbox').fill('zzz') },
  {
    name: 'form-error',
    scenario: 'empty',
    async runSteps(page) {
      await pressButton(page, 'New visit');
      await pressButton(page, 'Start visit');
    },
  },
  {
    name: 'form-discard',
    scenario: 'demo',
    async runSteps(page) {
      await navigateTo(page, 'VisitForm', { visitId: 'plot-14' });
      await page.getByLabel('Site', { exact: true }).fill('Alder Row, phase 2');
      await pressButton(page, 'Close');
    },
  },
  { name: 'detail', scenario: 'demo', isMainScreen: true, runSteps: (page) => openVisit(page) },
  { name: 'detail-finished', scenario: 'demo', runSteps: (page) => openVisit(page, 'roof-survey') },
  { name: 'detail-long-text', scenario: 'long-text', runSteps: (page) => openVisit(page, 'long') },
  { name: 'detail-deleted', scenario: 'demo', runSteps: (page) => openVisit(page, 'missing') },
  {
    name: 'detail-empty',
    scenario: 'empty',
    async runSteps(page) {
      await pressButton(page, 'New visit');
      await page.getByLabel('Visit name').fill('Plot 15 handover');
      await pressButton(page, 'Start visit');
      await page.getByText('No findings yet.').waitFor();
    },
  },
  {
    name: 'detail-filtered',
    scenario: 'demo',
    async runSteps(page) {
      await openVisit(page);
      await pressButton(page, /^Owner filter/);
      await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('plumb');
      await page.getByRole('radio', { name: 'Plumber' }).click();
    },
  },
  {
    name: 'detail-menu',
    scenario: 'demo',
    async runSteps(page) {
      await openVisit(page);
      await pressButton(page, 'Visit options');
    },
  },
];
