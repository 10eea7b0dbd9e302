import { readPdfImages, readPdfPages } from '../support/readPdf';
import { readWord } from '../support/readWord';
import { expect, test } from './support/fixtures';
import { openPreview, pressButton } from './support/preview';
import { generateAndDownload } from './support/reports';

async function captureFinding(page, note, number) {
  await pressButton(page, 'Take photo');
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill(note);
  await pressButton(page, 'Save');
  await expect(page.getByText(`Saved as #${number}`)).toBeVisible();
}

async function startReinspection(page) {
  await pressButton(page, 'Visit options');
  await page.getByRole('dialog').getByRole('button', { name: 'Re-inspect' }).click();
}

async function answerCard(page, heading, answer) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await pressButton(page, answer);
}

async function addNewFinding(page, note, number) {
  await pressButton(page, 'Add a new finding');
  await captureFinding(page, note, number);
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Create report' })).toBeVisible();
}

test('three linked visits end in a PDF and a Word file with every outcome', async ({ page }) => {
  await openPreview(page, 'demo-pro');
  await pressButton(page, 'New visit');
  await page.getByLabel('Visit name').fill('Plot 20');
  await pressButton(page, 'Start visit');
  await pressButton(page, 'Add finding');
  for (const [index, note] of ['Alpha', 'Bravo', 'Charlie', 'Delta'].entries())
    await captureFinding(page, note, index + 1);
  await pressButton(page, 'Close');

  await startReinspection(page);
  await answerCard(page, '#1 Alpha', 'Fixed');
  await answerCard(page, '#2 Bravo', 'Not fixed');
  await answerCard(page, '#3 Charlie', 'Not fixed');
  await answerCard(page, '#4 Delta', 'Skip');
  await addNewFinding(page, 'Echo', 5);
  await pressButton(page, 'Close');

  await startReinspection(page);
  await pressButton(page, 'Add today’s photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Open re-inspection photo 1' })).toBeVisible();
  await page.getByLabel('Today’s note').fill('Refitted and sealed');
  await answerCard(page, '#2 Bravo', 'Fixed');
  await answerCard(page, '#3 Charlie', 'Not fixed');
  await answerCard(page, '#4 Delta', 'Skip');
  await answerCard(page, '#5 Echo', 'Fixed');
  await addNewFinding(page, 'Foxtrot', 6);
  await pressButton(page, 'Create report');

  const pdfPath = await generateAndDownload(page);
  await page.getByRole('radio', { name: 'Word' }).click();
  const word = await readWord(await generateAndDownload(page));

  const pdfPages = await readPdfPages(pdfPath);
  for (const text of [pdfPages.join(' '), word.text]) {
    expect(text).toContain('Plot 20, re-inspection 2');
    expect(text).toMatch(/2 Fixed 1 Not fixed 1 Not checked 1 New/);
    expect(text).toMatch(
      /#2 Bravo.* Not fixed · .* Fixed · [^:]+: Refitted and sealed .*Before · .*After · /,
    );
    expect(text).not.toContain('Alpha');
  }
  expect(pdfPages[0]).toContain('1 Not checked');
  expect((await readPdfImages(pdfPath)).flat()).toHaveLength(6);
  expect(word.images).toHaveLength(6);
});
