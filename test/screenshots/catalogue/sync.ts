import type { Page } from '@playwright/test';

import type { CloudCondition } from '../../../dev/standIns/cloud';
import { navigateTo, reloadPreview } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

async function openSyncScreen(page: Page, expectedTitle: string | RegExp): Promise<void> {
  await navigateTo(page, 'Sync');
  await page.getByRole('heading', { name: expectedTitle }).waitFor();
}

async function setCondition(page: Page, condition: CloudCondition): Promise<void> {
  await page.evaluate((name) => window.snagwren.cloud.setCondition(name), condition);
}

async function relaunchWith(page: Page, condition: CloudCondition): Promise<void> {
  await setCondition(page, condition);
  await reloadPreview(page);
}

async function turnOnWith(
  page: Page,
  condition: CloudCondition,
  expectedTitle: string | RegExp,
): Promise<void> {
  await setCondition(page, condition);
  await openSyncScreen(page, 'Sync is off');
  await page.getByRole('button', { name: 'Turn on sync' }).click();
  await page.getByRole('heading', { name: expectedTitle }).waitFor();
}

/** Runs `change` in the page while the app is in the background, so that sync runs afterwards. */
async function changeInBackground(page: Page, change: () => unknown): Promise<void> {
  await page.evaluate(() => window.snagwren.appLifecycle.setState('background'));
  await page.evaluate(change);
  await page.evaluate(() => window.snagwren.appLifecycle.setState('active'));
}

async function changeAccount(page: Page): Promise<void> {
  await changeInBackground(page, () => window.snagwren.cloud.setAccount('second-account'));
  await openSyncScreen(page, 'Your cloud account has changed');
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'off', scenario: 'demo', runSteps: (page) => openSyncScreen(page, 'Sync is off') },
  {
    name: 'up-to-date',
    scenario: 'synced',
    isMainScreen: true,
    runSteps: (page) => openSyncScreen(page, 'Up to date'),
  },
  { name: 'syncing', scenario: 'demo-pro', runSteps: (page) => turnOnWith(page, 'slow', /^Syncing \d/) },
  { name: 'offline', scenario: 'demo-pro', runSteps: (page) => turnOnWith(page, 'unreachable', /^Waiting/) },
  { name: 'storage-full', scenario: 'demo-pro', runSteps: (page) => turnOnWith(page, 'full', /is full$/) },
  { name: 'signed-out', scenario: 'demo-pro', runSteps: (page) => turnOnWith(page, 'signedOut', /^Sign in/) },
  { name: 'notices', scenario: 'sync-notices', runSteps: (page) => openSyncScreen(page, 'Up to date') },
  {
    name: 'waiting-for-device',
    scenario: 'sync-incoming',
    runSteps: (page) => openSyncScreen(page, 'Waiting for another device'),
  },
  { name: 'account-changed', scenario: 'synced', runSteps: changeAccount },
  {
    name: 'account-confirmation',
    scenario: 'synced',
    async runSteps(page) {
      await changeAccount(page);
      await page.getByRole('button', { name: 'Sync with this account' }).click();
    },
  },
  {
    name: 'not-set-up',
    scenario: 'empty',
    async runSteps(page) {
      await relaunchWith(page, 'notConfigured');
      await openSyncScreen(page, 'Sync isn’t set up');
    },
  },
  {
    name: 'update-required',
    scenario: 'synced',
    async runSteps(page) {
      await changeInBackground(page, () =>
        window.snagwren.cloudFiles.writeText('log-tablet.1/0001-a.json', '[{"formatVersion":999}]'),
      );
      await openSyncScreen(page, /^Update/);
    },
  },
  {
    name: 'failed',
    scenario: 'synced',
    expectsLoggedError: true,
    async runSteps(page) {
      await changeInBackground(page, () => {
        window.snagwren.cloud.beforeCall = () => Promise.reject(new Error('The storage call failed'));
      });
      await openSyncScreen(page, 'Couldn’t sync');
    },
  },
  {
    name: 'phone-full',
    scenario: 'synced',
    async runSteps(page) {
      await changeInBackground(page, () => {
        const { cloudFiles, disk } = window.snagwren;
        disk.setFreeBytes(0);
        const file = { filePath: 'media/branding/logo.png', width: 1, height: 1 };
        const profile = {
          id: 'profile',
          updatedAt: Date.now(),
          deletedAt: null,
          companyName: null,
          inspectorName: null,
          contactLine: null,
          logo: file,
          signature: null,
        };
        const media = { path: file.filePath, version: 1, cloudId: 'media-tablet/logo.png', size: 1 };
        const changes = [
          { formatVersion: 1, entity: 'reportProfile', record: profile },
          { formatVersion: 1, entity: 'media', record: media },
        ];
        return cloudFiles.writeText('log-tablet.1/0001-a.json', JSON.stringify(changes));
      });
      await openSyncScreen(page, 'This phone is low on storage');
    },
  },
  {
    name: 'paused',
    scenario: 'synced',
    async runSteps(page) {
      await changeInBackground(page, () => window.snagwren.billing.setSubscription('expired'));
      await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      await openSyncScreen(page, /^Paused/);
    },
  },
  {
    name: 'settings',
    scenario: 'synced',
    async runSteps(page) {
      await navigateTo(page, 'Tabs', { screen: 'Settings' });
      await page.getByRole('switch', { name: 'App Lock' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'visits-strip',
    scenario: 'synced',
    async runSteps(page) {
      await relaunchWith(page, 'signedOut');
      await page.getByText('Sign in to your device account to sync').waitFor();
    },
  },
  {
    name: 'downloading',
    scenario: 'sync-incoming',
    async runSteps(page) {
      await page.getByText('Plot 15 snagging').waitFor();
      await navigateTo(page, 'FindingDetail', { findingId: 'tablet-finding' });
      await page.getByText('Downloading voice note…').waitFor();
    },
  },
];
