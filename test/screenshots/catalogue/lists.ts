import type { Page } from '@playwright/test';

import type { ListKind } from '../../../src/domain/records';
import { navigateTo, pressButton } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

/** A string presses the button of that name; a pair fills the text field of that label. */
type Step = string | [label: string, text: string];

async function runSteps(page: Page, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string') await pressButton(page, step);
    else await page.getByLabel(step[0], { exact: true }).fill(step[1]);
  }
}

function createEntry(name: string, kind: ListKind, ...steps: Step[]): ScreenshotEntry {
  return {
    name,
    scenario: 'demo',
    async runSteps(page) {
      await navigateTo(page, 'Lists', { kind });
      await runSteps(page, steps);
    },
  };
}

const PASTE: Step = [
  'Paste or type a list',
  'Upstairs:\n• Nursery: cot, baby\n• KITCHEN\n• Plant room, boiler\n• Porch',
];

export const SCREENSHOTS: ScreenshotEntry[] = [
  { ...createEntry('areas', 'area'), isMainScreen: true },
  createEntry('shared-keyword', 'status', 'Edit In progress', ['Keywords', 'ongoing, broken'], 'Save'),
  createEntry('edit', 'owner', 'Edit Decorator'),
  createEntry(
    'edit-warning',
    'status',
    'Add status',
    ['Name', 'Accepted'],
    ['Keywords', 'approved, closed out'],
  ),
  createEntry('edit-error', 'area', 'Add area', ['Name', 'kitchen'], 'Save'),
  createEntry('delete', 'owner', 'Edit Decorator', 'Delete'),
  createEntry('move', 'area', 'Move Living room'),
  createEntry('no-matches', 'area', ['Search names and keywords', 'helipad']),
  createEntry('paste', 'area', 'Add several'),
  createEntry('paste-preview', 'area', 'Add several', PASTE, 'Preview'),
  createEntry('template', 'area', 'Apply template'),
  createEntry('try-note', 'area', 'Try a note', ['Note', 'Socket loose between kitchen and hall']),
  { ...createEntry('long-text', 'status'), scenario: 'long-text' },
  {
    name: 'empty',
    async runSteps(page) {
      await page.getByRole('radio', { name: 'Start blank' }).click();
      await runSteps(page, ['Continue', 'Get started']);
      await page.getByRole('tab', { name: 'Settings' }).click();
      await runSteps(page, ['Lists']);
    },
  },
  {
    name: 'picker',
    scenario: 'demo',
    async runSteps(page) {
      await navigateTo(page, 'FindingDetail', { findingId: 'plot-14-7' });
      await page.getByRole('button', { name: /^Area/ }).click();
    },
  },
];
