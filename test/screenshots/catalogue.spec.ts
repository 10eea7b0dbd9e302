import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

import type { Page } from '@playwright/test';

import { getAccessibilityViolations } from '../e2e/support/accessibility';
import { expect, test } from '../e2e/support/fixtures';
import { openPreview } from '../e2e/support/preview';
import type { ScreenshotEntry } from './ScreenshotEntry';

const CATALOGUE_DIRECTORY = join(__dirname, 'catalogue');
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** Resolves once the DOM has been unchanged for `quietMs`, or after `timeoutMs` on a screen that animates. */
function waitForStableDom(page: Page, quietMs: number, timeoutMs: number): Promise<void> {
  return page.evaluate(
    async ([quietMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      let lastFrameTime = performance.now();
      while (performance.now() - lastChangeTime < quietMs && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        // A long frame means that background work, such as rendering thumbnails, is still running.
        if (performance.now() - lastFrameTime > 100) lastChangeTime = performance.now();
        lastFrameTime = performance.now();
      }
      observer.disconnect();
    },
    [quietMs, timeoutMs] as const,
  );
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitForStableDom(page, 300, 1500);
  const fileName = `${name}-${page.viewportSize()?.width}.png`;
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY ?? 'test-results', fileName) });
}

for (const fileName of readdirSync(CATALOGUE_DIRECTORY)) {
  const { SCREENSHOTS } = require(join(CATALOGUE_DIRECTORY, fileName)) as { SCREENSHOTS: ScreenshotEntry[] };
  for (const entry of SCREENSHOTS) {
    const name = `${parse(fileName).name}-${entry.name}`;
    test(name, async ({ page, takePageErrors }) => {
      await openPreview(page, entry.scenario);
      await waitForStableDom(page, 300, 20_000);
      await entry.runSteps?.(page);
      await page.mouse.move(0, 0);
      await saveScreenshot(page, name);
      const violations = await getAccessibilityViolations(page);
      for (const size of entry.isMainScreen ? [SMALL_PHONE, TABLET] : [SMALL_PHONE]) {
        await page.setViewportSize(size);
        await saveScreenshot(page, name);
      }
      if (entry.expectsLoggedError) takePageErrors();
      expect(violations).toEqual([]);
    });
  }
}
