import { generateJpeg } from '../support/generateJpeg';
import { recordVoiceNote } from './support/capture';
import { expect, test } from './support/fixtures';
import { openPreview, pressButton, reloadPreview } from './support/preview';

test('acceptance 2: offline, a photo, a voice note and text save, and search finds a spoken word', async ({
  page,
  context,
}) => {
  await openPreview(page, 'empty');
  await page.getByRole('tab', { name: 'Capture' }).click();
  // The preview's camera fetches its sample photos, which a phone's does not.
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Photo 1' }).getByTestId('photo-image')).toBeVisible();
  await context.setOffline(true);
  await page.evaluate(() => {
    window.snagwren.network.setConnected(false);
    window.snagwren.transcriber.setText('The flashing has lifted behind the chimney');
    window.snagwren.transcriber.gate.close();
  });

  await recordVoiceNote(page, 8);
  await page.getByRole('textbox', { name: 'Note' }).fill('Damp patch on the ceiling');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit');

  await expect(page.getByRole('button', { name: /^Open photo 1/ })).toBeVisible();
  await expect(page.getByText('Transcribing…')).toBeVisible();
  await page.evaluate(() => window.snagwren.transcriber.gate.open());
  await expect(page.getByRole('textbox', { name: 'Transcript' })).toHaveValue(
    'The flashing has lifted behind the chimney',
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('searchbox', { name: 'Search all findings' }).fill('chimney');
  await expect(page.getByRole('button', { name: /^#1 Damp patch on the ceiling/ })).toBeVisible();
});

test('an imported photo stays in the draft across a reload, and a non-image is refused', async ({ page }) => {
  async function importFile(name: string, content: Uint8Array | string): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Add from photo library' }).click();
    await (await fileChooser).setFiles({ name, mimeType: 'image/jpeg', buffer: Buffer.from(content) });
  }
  await openPreview(page, 'empty');
  await page.getByRole('tab', { name: 'Capture' }).click();

  await importFile('notes.jpg', 'not an image');
  await expect(page.getByText('That file isn’t a photo that Snagwren can open.')).toBeVisible();
  await importFile('wall.jpg', await generateJpeg());
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await reloadPreview(page);
  await page.getByRole('tab', { name: 'Capture' }).click();

  await expect(page.getByRole('button', { name: /^Photo \d/ })).toHaveCount(1);
});
