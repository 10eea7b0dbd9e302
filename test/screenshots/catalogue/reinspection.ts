import { navigateTo, pressButton } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

async function startWalk(page, visitId = 'roof-survey') {
  await navigateTo(page, 'VisitDetail', { visitId });
  await pressButton(page, 'Visit options');
  await page.getByRole('dialog').getByRole('button', { name: 'Re-inspect' }).click();
  await page.getByLabel('Today’s note').waitFor();
}

async function answerCard(page, label, checkedCount) {
  await pressButton(page, label);
  await page
    .getByText(new RegExp(`^${checkedCount} of \\d+ checked`))
    .last()
    .waitFor();
}

/** Finding #7 of the demo has two photos, one with markup. */
async function walkToMarkedPhoto(page) {
  await startWalk(page, 'plot-14');
  const heading = page.getByRole('heading', { name: /^#\d/ });
  while (!(await heading.innerText()).startsWith('#7 ')) await pressButton(page, 'Skip');
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'walk', scenario: 'demo', isMainScreen: true, runSteps: walkToMarkedPhoto },
  {
    name: 'walk-after-photo',
    scenario: 'demo',
    async runSteps(page) {
      await walkToMarkedPhoto(page);
      await pressButton(page, 'Add today’s photo');
      await pressButton(page, 'Take photo');
      await page.getByRole('button', { name: 'Open re-inspection photo 1' }).waitFor();
    },
  },
  { name: 'walk-long-text', scenario: 'long-text', runSteps: (page) => startWalk(page, 'long') },
  {
    name: 'walk-answered',
    scenario: 'demo',
    async runSteps(page) {
      await startWalk(page);
      await answerCard(page, 'Fixed', 1);
      await pressButton(page, 'Previous');
    },
  },
  {
    name: 'walk-end',
    scenario: 'demo',
    async runSteps(page) {
      await startWalk(page);
      await answerCard(page, 'Fixed', 1);
      while (!(await page.getByText(/still to check/).isVisible())) await pressButton(page, 'Skip');
    },
  },
  {
    name: 'visit',
    scenario: 'demo',
    async runSteps(page) {
      await startWalk(page);
      await answerCard(page, 'Fixed', 1);
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'earlier-visit-delete',
    scenario: 'demo',
    async runSteps(page) {
      await startWalk(page);
      await navigateTo(page, 'VisitDetail', { visitId: 'roof-survey' });
      await page.getByRole('button', { name: 'Visit options' }).last().click();
      await pressButton(page, 'Delete visit');
    },
  },
  {
    name: 'history',
    scenario: 'demo',
    async runSteps(page) {
      await startWalk(page);
      await page.getByLabel('Today’s note').fill('Sheet still lifting on the north side.');
      await answerCard(page, 'Not fixed', 1);
      await pressButton(page, 'Close');
      await page.getByRole('button', { name: /^#\d/ }).first().click();
      await page.getByText('Sheet still lifting').scrollIntoViewIfNeeded();
    },
  },
];
