import type { Page } from '@playwright/test';

import { navigateTo } from '../../e2e/support/preview';
import { drawSignature, generateAndDownload } from '../../e2e/support/reports';
import type { ScreenshotEntry } from '../ScreenshotEntry';

/** A pair presses the control with that role whose name starts with the text. */
type Step =
  [role: 'button' | 'checkbox' | 'radio' | 'switch', name: string] | ((page: Page) => Promise<unknown>);

function createEntry(name: string, scenario: string, ...steps: Step[]): ScreenshotEntry {
  return {
    name,
    scenario,
    async runSteps(page) {
      for (const step of steps) {
        if (typeof step === 'function') await step(page);
        else await page.getByRole(step[0], { name: new RegExp(`^${step[1]}`) }).click();
      }
    },
  };
}

const openBuilder: Step = (page) => navigateTo(page, 'ReportBuilder');
const openTab: Step = (page) => navigateTo(page, 'Tabs', { screen: 'Reports' });
const openProfile: Step = (page) => navigateTo(page, 'ReportProfile');
const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).waitFor();
const fillField =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole('textbox', { name }).fill(text);

const stallPrinter: Step = (page) =>
  page.evaluate(() => {
    window.snagwren.printer.printHtml = () => new Promise(() => undefined);
  });
const fillDisk: Step = (page) => page.evaluate(() => window.snagwren.disk.setFreeBytes(0));
const deletePhotos: Step = (page) =>
  page.evaluate(() => window.snagwren.fileStore.deletePath('media/photos'));

const GENERATE: Step = ['button', 'Generate'];
const NAME_TEMPLATE: Step[] = [
  openBuilder,
  ['checkbox', 'Completed'],
  ['button', 'Section template'],
  ['button', 'Save as'],
  fillField('Template name', 'Outstanding work'),
];
const MAKE_OWNER_REPORTS: Step[] = [
  openBuilder,
  ['radio', 'CSV'],
  ['switch', 'One report'],
  GENERATE,
  waitForText('reports ready'),
];
const SIGN: Step[] = [
  openProfile,
  fillField('Company', 'Alder Surveys'),
  ['button', 'Add signature'],
  drawSignature,
];

export const SCREENSHOTS: ScreenshotEntry[] = [
  { ...createEntry('builder', 'demo', openBuilder, ['checkbox', 'Completed']), isMainScreen: true },
  createEntry('builder-long-text', 'long-text', openBuilder),
  createEntry('builder-no-visits', 'empty', openBuilder),
  createEntry('builder-options', 'demo-pro', openBuilder, ['button', 'Photo quality'], ['radio', 'High']),
  createEntry('date-range', 'demo-pro', openBuilder, ['radio', 'Date range']),
  createEntry('periods', 'demo-pro', openBuilder, ['radio', 'Date range'], ['button', 'Period']),
  createEntry(
    'filters',
    'demo-pro',
    openBuilder,
    ['button', 'Area and'],
    ['button', 'Owners'],
    ['checkbox', 'Carpenter'],
    ['button', 'Done'],
  ),
  createEntry('template-name', 'demo-pro', ...NAME_TEMPLATE),
  createEntry(
    'templates',
    'demo-pro',
    ...NAME_TEMPLATE,
    ['button', 'Save$'],
    waitForText('Save as a template'),
  ),
  createEntry('progress', 'demo', openBuilder, stallPrinter, GENERATE, waitForText('% done')),
  createEntry('failure', 'demo', openBuilder, fillDisk, GENERATE, waitForText('Couldn’t make')),
  createEntry('missing-photos', 'demo', openBuilder, deletePhotos, GENERATE, waitForText('Report ready')),
  createEntry('per-owner', 'demo-pro', ...MAKE_OWNER_REPORTS),
  createEntry('tab-empty', 'demo', openTab),
  {
    ...createEntry(
      'tab',
      'demo-pro',
      ...MAKE_OWNER_REPORTS,
      ['button', 'Done'],
      ['switch', 'One report'],
      ['radio', 'Word'],
      generateAndDownload,
      ['button', 'Back'],
      openTab,
    ),
    isMainScreen: true,
  },
  createEntry('signature', 'demo', ...SIGN),
  createEntry('details', 'demo', ...SIGN, ['button', 'Save$'], waitForText('Change')),
];
