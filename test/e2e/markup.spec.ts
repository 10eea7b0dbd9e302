import type { Page } from '@playwright/test';

import type { Point, Size } from '../../src/domain/markup/geometry';
import { readColorNames } from '../support/imagePixels';
import { readPdfImages } from '../support/readPdf';
import { expect, test } from './support/fixtures';
import { dragOnPhoto, getEditorCanvas, getPagePoint } from './support/markup';
import { navigateTo, openPreview, reloadPreview } from './support/preview';

test.use({ hasTouch: true });

/** Returns the checksum and upright size of the only original. */
function readOriginal(page: Page): Promise<Size & { checksum: string }> {
  return page.evaluate(async () => {
    const { fileStore } = window.snagwren;
    const path = `media/photos/${(await fileStore.listDirectory('media/photos'))[0]}`;
    const { width, height } = await createImageBitmap(await (await fetch(fileStore.getUri(path))).blob());
    return { width, height, checksum: await fileStore.getChecksum(path) };
  });
}

async function takePhoto(page: Page): Promise<void> {
  await openPreview(page, 'empty');
  await page.getByRole('tab', { name: 'Capture' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Photo 1' }).waitFor();
}

async function saveMarkup(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getEditorCanvas(page)).toBeHidden();
}

test('acceptance 3: an arrow leaves the original unchanged, stays editable and is in the PDF', async ({
  page,
}) => {
  await takePhoto(page);
  const original = await readOriginal(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Mark up' }).click();
  await dragOnPhoto(page, original, [
    { x: 0.2, y: 0.2 },
    { x: 0.8, y: 0.2 },
  ]);
  await expect(getEditorCanvas(page)).toHaveAccessibleName('Photo with Red arrow');
  await saveMarkup(page);

  await reloadPreview(page);
  await page.getByRole('button', { name: /active visit/ }).click();
  await page.getByRole('button', { name: /^#1/ }).click();
  await page.getByRole('button', { name: 'Mark up' }).click();
  await page.getByRole('radio', { name: 'Select' }).click();
  await dragOnPhoto(page, original, [{ x: 0.5, y: 0.2 }]);
  await page.getByRole('button', { name: 'Delete arrow' }).waitFor();
  await dragOnPhoto(page, original, [
    { x: 0.8, y: 0.2 },
    { x: 0.8, y: 0.8 },
  ]);
  await saveMarkup(page);

  await navigateTo(page, 'ReportBuilder');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Generate' }).click();
  const [image] = (await readPdfImages(await (await download).path())).flat();
  const editedShaft = [0.3, 0.5, 0.65].map((fraction) => ({ x: fraction, y: fraction }));
  expect(await readColorNames(image?.png ?? Buffer.of(), editedShaft)).toEqual(['red', 'red', 'red']);
  expect(await readColorNames(image?.png ?? Buffer.of(), [{ x: 0.6, y: 0.2 }])).not.toEqual(['red']);
  expect(await readOriginal(page)).toEqual(original);
});

test('two fingers zoom a draft photo without drawing on it', async ({ page }) => {
  await takePhoto(page);
  const original = await readOriginal(page);
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('button', { name: 'Mark up' }).click();
  const center = await getPagePoint(page, original, { x: 0.5, y: 0.5 });
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number): Point[] =>
    [-radius, radius].map((offset) => ({ x: center.x + offset, y: center.y }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(20) });
  for (let radius = 30; radius <= 150; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(radius),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(getEditorCanvas(page)).toHaveAccessibleName('Photo with no markup');

  // Zoomed in, a stroke across the frame covers only the middle of the photo.
  await dragOnPhoto(page, original, [
    { x: 0.1, y: 0.5 },
    { x: 0.9, y: 0.5 },
  ]);
  await expect(getEditorCanvas(page)).toHaveAccessibleName('Photo with Red arrow');
  await saveMarkup(page);
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('button', { name: 'Mark up' }).click();
  const screenshot = async (): Promise<Buffer> => getEditorCanvas(page).screenshot();
  const readRedness = async (): Promise<boolean[]> =>
    (
      await readColorNames(await screenshot(), [
        { x: 0.2, y: 0.5 },
        { x: 0.48, y: 0.5 },
      ])
    ).map((name) => name === 'red');
  await expect.poll(readRedness).toEqual([false, true]);
});
