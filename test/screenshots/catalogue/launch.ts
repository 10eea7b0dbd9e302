import type { ScreenshotEntry } from '../ScreenshotEntry';

export const SCREENSHOTS: ScreenshotEntry[] = [{ name: 'long-text', scenario: 'long-text' }];
