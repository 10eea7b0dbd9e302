import type { Page } from '@playwright/test';

import { navigateTo } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

/** `route` must be a screen that has not been opened in `scenario`, because a cached result hides both states. */
function createEntries(
  name: string,
  scenario: string | undefined,
  ...route: [Parameters<typeof navigateTo>[1], object?]
): ScreenshotEntry[] {
  async function openScreen(page: Page, condition: 'pending' | 'failing'): Promise<void> {
    await page.evaluate((value) => window.snagwren.disk.setDatabaseReadCondition(value), condition);
    await navigateTo(page, ...route);
  }
  return [
    {
      name: `${name}-loading`,
      scenario,
      async runSteps(page) {
        await openScreen(page, 'pending');
        await page.getByRole('progressbar').first().waitFor();
      },
    },
    {
      name: `${name}-error`,
      scenario,
      expectsLoggedError: true,
      async runSteps(page) {
        await openScreen(page, 'failing');
        await page.getByRole('button', { name: 'Try again' }).waitFor();
      },
    },
  ];
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  // Only a fresh install starts on a screen other than Visits.
  ...createEntries('visits', undefined, 'Tabs', { screen: 'Visits' }),
  ...createEntries('visit-detail', 'empty', 'VisitDetail', { visitId: 'unread' }),
  ...createEntries('inbox', 'empty', 'Tabs', { screen: 'Inbox' }),
  ...createEntries('daily-review', 'empty', 'DailyReview'),
  ...createEntries('reports', 'empty', 'Tabs', { screen: 'Reports' }),
  ...createEntries('finding', 'empty', 'FindingDetail', { findingId: 'unread' }),
  ...createEntries('viewer', 'empty', 'PhotoViewer', { findingId: 'unread', photoId: 'unread' }),
  ...createEntries('markup', 'empty', 'Annotate', { source: 'finding', photoId: 'unread' }),
  ...createEntries('reinspection', 'empty', 'Reinspection', { visitId: 'unread' }),
  ...createEntries('report-builder', 'empty', 'ReportBuilder'),
  ...createEntries('report-details', 'empty', 'ReportProfile'),
  ...createEntries('export', 'empty', 'ExportBackup'),
  ...createEntries('trash', 'empty', 'RecentlyDeleted'),
];
