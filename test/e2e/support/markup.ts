import type { Locator, Page } from '@playwright/test';

import type { Point, Size } from '../../../src/domain/markup/geometry';

export function getEditorCanvas(page: Page): Locator {
  return page.getByRole('img', { name: /^Photo with/ });
}

/** Converts fractions of the fitted photo to page coordinates. */
export async function getPagePoint(page: Page, photoSize: Size, { x, y }: Point): Promise<Point> {
  const frame = await getEditorCanvas(page).boundingBox();
  if (frame === null) throw new Error('The editor canvas is not visible');
  const scale = Math.min(frame.width / photoSize.width, frame.height / photoSize.height);
  return {
    x: frame.x + frame.width / 2 + (x - 0.5) * photoSize.width * scale,
    y: frame.y + frame.height / 2 + (y - 0.5) * photoSize.height * scale,
  };
}

/** Drags through `fractions` of the fitted photo. One point is a tap. */
export async function dragOnPhoto(page: Page, photoSize: Size, fractions: Point[]): Promise<void> {
  for (const [index, fraction] of fractions.entries()) {
    const { x, y } = await getPagePoint(page, photoSize, fraction);
    await page.mouse.move(x, y, { steps: index === 0 ? 1 : 6 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
