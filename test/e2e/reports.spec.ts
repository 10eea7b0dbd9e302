import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { ACTIVE_VISIT } from '../../dev/preview/demo/activeVisit';
import { readPdfImages, readPdfPages } from '../support/readPdf';
import { readWord } from '../support/readWord';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';
import { drawSignature, generateAndDownload } from './support/reports';

async function openBuilder(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'New report' }).click();
  await expect(page.getByRole('button', { name: 'Visit, Plot 14 handover' })).toBeVisible();
}

test('acceptance 7: a Word report holds exactly the two chosen sections, with their counts and photos', async ({
  page,
}) => {
  await openPreview(page, 'demo-pro');
  await openBuilder(page);
  await page.getByRole('checkbox', { name: 'Open items' }).click();
  await page.getByRole('checkbox', { name: 'Recommended follow-up' }).click();
  await page.getByRole('radio', { name: 'Word' }).click();

  const { html, text, images } = await readWord(await generateAndDownload(page));

  const [, ...parts] = html.split('<h1>');
  expect(parts.map((part) => [part.split('</h1>')[0], part.split('<h2>').length - 1])).toEqual([
    ['Summary', 0],
    ['Findings at a glance', 0],
    ['Critical items\t3', 3],
    ['Completed work\t2', 2],
  ]);
  expect(text).not.toMatch(/Open items|Recommended follow-up/);
  expect(images).toHaveLength(5);
});

test('acceptance 8: a CSV has one row for each finding of the visit', async ({ page }) => {
  await openPreview(page, 'demo-pro');
  await openBuilder(page);
  await page.getByRole('radio', { name: 'CSV' }).click();

  const [header, ...rows] = parse(await readFile(await generateAndDownload(page)), { bom: true });

  expect(header?.join()).toBe(
    'id,capturedAt,area,status,owner,category,priority,text,transcript,sequenceNumber,visit,site,dueAt',
  );
  expect(rows.map(([id]) => id).sort()).toEqual(
    ACTIVE_VISIT.findings.map((_, index) => `plot-14-${index + 1}`).sort(),
  );
  expect(rows.find(([id]) => id === 'plot-14-7')?.slice(6, 8)).toEqual([
    'critical',
    'Waste pipe leaking under the basin',
  ]);
});

test('a free user shares a PDF with their company and signature', async ({ page }) => {
  await openPreview(page, 'demo');
  await openBuilder(page);
  await page.getByRole('button', { name: 'Report details and logo' }).click();
  await page.getByRole('textbox', { name: 'Company' }).fill('Alder Surveys');
  await page.getByRole('button', { name: 'Add signature' }).click();
  await drawSignature(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Change signature' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const path = await generateAndDownload(page);

  const pages = await readPdfPages(path);
  expect(pages[0]).toMatch(/^Alder Surveys Inspection report Plot 14 handover/);
  expect(pages.at(-1)).toContain('Signed Alder Surveys');
  expect((await readPdfImages(path)).at(-1)?.at(-1)?.width).toBeGreaterThan(400);
});
