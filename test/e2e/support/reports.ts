import type { Page } from '@playwright/test';

/** Presses Generate in the Report Builder, and returns the path of the file that is shared. */
export async function generateAndDownload(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Generate' }).click();
  return (await download).path();
}

/** Draws a few loops on the open signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  // Hovering waits until the sheet has stopped moving.
  await pad.hover({ position: { x: 58, y: 90 } });
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.down();
  for (let step = 0; step < 36; step += 1) {
    await page.mouse.move(x + 40 + step * 5 + 18 * Math.cos(step / 1.5), y + 90 + 36 * Math.sin(step / 1.5));
  }
  await page.mouse.up();
}
