import { expect, type Page } from '@playwright/test';

/** Presses the talk button, and leaves it held with `seconds` recorded. */
export async function holdTalkButton(page: Page, seconds: number): Promise<void> {
  await page.getByRole('button', { name: 'Record voice note' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.evaluate((durationMs) => window.snagwren.clock.advanceTime(durationMs), seconds * 1000);
}

export async function recordVoiceNote(page: Page, seconds: number): Promise<void> {
  await holdTalkButton(page, seconds);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: /^Play voice note/ })).toBeVisible();
}
