import type { Page } from '@playwright/test';

/** A file in `catalogue/` exports an array of these as `SCREENSHOTS`. */
export interface ScreenshotEntry {
  /** The picture is named `<catalogue file>-<name>-<width>.png`. */
  name: string;
  /** A file of `dev/preview/scenarios`. Without it the app is a fresh install. */
  scenario?: string;
  /** A main screen is also captured at tablet size. */
  isMainScreen?: boolean;
  /** Brings the app to the state, at 390x844. The window is then resized for the other pictures. */
  runSteps?: (page: Page) => Promise<unknown>;
  /** Set when the state shows a failure that the app also passes to `logError`. */
  expectsLoggedError?: boolean;
}
