import type { ScreenshotEntry } from '../ScreenshotEntry';

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'demo', scenario: 'demo', isMainScreen: true },
  { name: 'long-text', scenario: 'long-text' },
];
