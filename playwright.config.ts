import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium';

const port = process.env.PREVIEW_PORT ?? '8089';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    baseURL,
    // An exit animation keeps a copy of a closed sheet in the page, which locators would match.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --localhost`,
    cwd: __dirname,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    url: `${baseURL}/preview.html`,
  },
  globalSetup: require.resolve('./test/e2e/support/buildPreview'),
});
