import type { Locator, Page } from '@playwright/test';

export function getInboxRow(page: Page, sequenceNumber: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^#${sequenceNumber} `) }).first();
}

/** Drags `row` sideways by `distance` and keeps the pointer down. */
export async function dragRow(page: Page, row: Locator, distance: number): Promise<void> {
  await row.hover({ position: { x: 150, y: 16 } });
  const box = await row.boundingBox();
  if (box === null) throw new Error('The row has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + 150 + distance, box.y + 16, { steps: 8 });
}
