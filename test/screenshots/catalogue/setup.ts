import type { Page } from '@playwright/test';

import type { BillingMode } from '../../../dev/billing.fake';
import { navigateTo, pressButton } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

function openSettings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

function setBillingMode(page: Page, mode: BillingMode): Promise<void> {
  return page.evaluate((mode) => window.snagwren.billing.setMode(mode), mode);
}

function createPaywallEntry(name: string, mode: BillingMode, buttonName?: string): ScreenshotEntry {
  return {
    name: `paywall-${name}`,
    scenario: 'empty',
    isMainScreen: name === 'price',
    async runSteps(page) {
      await setBillingMode(page, mode);
      await navigateTo(page, 'Paywall');
      if (buttonName !== undefined) await pressButton(page, buttonName);
    },
  };
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { name: 'onboarding-template', isMainScreen: true },
  {
    name: 'onboarding-permissions',
    async runSteps(page) {
      await page.evaluate(() => window.snagwren.permissions.setStatus('microphone', 'denied'));
      await pressButton(page, 'Continue');
      await pressButton(page, 'Allow camera');
    },
  },
  { name: 'settings-free', scenario: 'demo', isMainScreen: true, runSteps: openSettings },
  { name: 'settings-pro', scenario: 'demo-pro', runSteps: openSettings },
  {
    name: 'settings-toast',
    scenario: 'empty',
    async runSteps(page) {
      await openSettings(page);
      await setBillingMode(page, 'unavailable');
      await pressButton(page, 'Restore purchases');
    },
  },
  createPaywallEntry('price', 'available'),
  createPaywallEntry('loading', 'slow'),
  createPaywallEntry('buying', 'slow', 'Buy'),
  createPaywallEntry('cancelled', 'cancelled', 'Buy'),
  createPaywallEntry('nothing-to-restore', 'available', 'Restore'),
  createPaywallEntry('unavailable', 'unavailable'),
  {
    name: 'paywall-quota',
    scenario: 'quota-used',
    runSteps: (page) => navigateTo(page, 'Paywall', { feature: 'capture' }),
  },
  { name: 'paywall-subscribed', scenario: 'demo-pro', runSteps: (page) => navigateTo(page, 'Paywall') },
  {
    name: 'lapse-notice',
    scenario: 'demo-pro',
    runSteps: (page) =>
      page.evaluate(() => {
        window.snagwren.billing.setSubscription('expired');
        window.snagwren.network.setConnected(true);
      }),
  },
  { name: 'lock', scenario: 'locked' },
  {
    name: 'error-boundary',
    scenario: 'empty',
    expectsLoggedError: true,
    // The screen fails to render without its parameters.
    runSteps: (page) => navigateTo(page, 'FindingDetail'),
  },
  { name: 'about', scenario: 'empty', runSteps: (page) => navigateTo(page, 'About') },
  { name: 'privacy', scenario: 'empty', runSteps: (page) => navigateTo(page, 'Privacy') },
  { name: 'terms', scenario: 'empty', runSteps: (page) => navigateTo(page, 'Terms') },
  { name: 'licenses', scenario: 'empty', runSteps: (page) => navigateTo(page, 'Licenses') },
  {
    name: 'license-text',
    scenario: 'empty',
    async runSteps(page) {
      await navigateTo(page, 'Licenses');
      await pressButton(page, '@expo-google-fonts/dm-sans');
    },
  },
];
