import type { Page } from '@playwright/test';

import type { TranscriberAvailability } from '../../../src/platform/Transcriber';
import { holdTalkButton, recordVoiceNote } from '../../e2e/support/capture';
import { navigateTo } from '../../e2e/support/preview';
import type { ScreenshotEntry } from '../ScreenshotEntry';

const clickButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

async function openCapture(page: Page): Promise<void> {
  await navigateTo(page, 'Capture');
  await page.getByRole('textbox', { name: 'Note' }).waitFor();
}

async function fillDraft(page: Page): Promise<void> {
  await openCapture(page);
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Take photo');
  await recordVoiceNote(page, 8);
  await clickButton(page, 'Pin a field');
  await page.getByRole('button', { name: /^Area/ }).click();
  await page.getByRole('radio', { name: /^Hall/ }).first().click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Door edge split at the lock');
}

async function openVoiceFinding(page: Page, availability: TranscriberAvailability | 'busy'): Promise<void> {
  await page.evaluate((state) => {
    if (state === 'busy') window.snagwren.transcriber.gate.close();
    else window.snagwren.transcriber.setAvailability(state);
  }, availability);
  await openCapture(page);
  await recordVoiceNote(page, 21);
  await clickButton(page, 'Save');
  await clickButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Transcript' }).waitFor();
}

function createEntry(name: string, runSteps: (page: Page) => Promise<unknown>): ScreenshotEntry {
  return { name, scenario: 'demo', runSteps: async (page) => void (await runSteps(page)) };
}

export const SCREENSHOTS: ScreenshotEntry[] = [
  { ...createEntry('draft', fillDraft), isMainScreen: true },
  { ...createEntry('first', openCapture), scenario: 'empty' },
  { ...createEntry('long-text', openCapture), scenario: 'long-text' },
  createEntry('recording', async (page) => {
    await openCapture(page);
    await page.getByRole('checkbox', { name: 'Critical' }).click();
    await holdTalkButton(page, 6);
  }),
  createEntry('saved', async (page) => {
    await openCapture(page);
    await clickButton(page, 'Take photo');
    await clickButton(page, 'Save');
    await page.getByText(/^Saved as/).waitFor();
  }),
  createEntry('photo-sheet', async (page) => {
    await openCapture(page);
    await clickButton(page, 'Take photo');
    await clickButton(page, 'Photo 1');
  }),
  createEntry('pin-sheet', async (page) => {
    await openCapture(page);
    await clickButton(page, 'Pin a field');
  }),
  createEntry('second-recording', async (page) => {
    await openCapture(page);
    await recordVoiceNote(page, 8);
    await clickButton(page, 'Record voice note');
    await page.getByRole('dialog').waitFor();
  }),
  createEntry('camera-denied', async (page) => {
    await page.evaluate(() => window.snagwren.permissions.setStatus('camera', 'denied'));
    await openCapture(page);
  }),
  createEntry('microphone-denied', async (page) => {
    await page.evaluate(() => window.snagwren.permissions.setStatus('microphone', 'denied'));
    await openCapture(page);
    await clickButton(page, 'Record voice note');
    await page.getByRole('button', { name: 'Open settings' }).waitFor();
  }),
  {
    ...createEntry('storage-full', async (page) => {
      await page.evaluate(() => {
        window.snagwren.disk.setFreeBytes(2_000_000);
        window.snagwren.disk.setFileWritesFailing(true);
      });
      await openCapture(page);
      await clickButton(page, 'Take photo');
      await page.getByText(/stored yet/).waitFor();
    }),
    expectsLoggedError: true,
  },
  createEntry('add-photo', (page) => navigateTo(page, 'AddPhoto', { findingId: 'plot-14-7' })),
  createEntry('voice-note', async (page) => {
    await navigateTo(page, 'FindingDetail', { findingId: 'plot-14-7' });
    await page.getByRole('slider').click();
  }),
  createEntry('voice-recording', async (page) => {
    await openCapture(page);
    await page.getByRole('textbox', { name: 'Note' }).fill('Skirting loose');
    await clickButton(page, 'Save');
    await clickButton(page, 'Edit');
    await clickButton(page, 'Record voice note');
  }),
  createEntry('transcribing', (page) => openVoiceFinding(page, 'busy')),
  createEntry('model-missing', (page) => openVoiceFinding(page, 'modelMissing')),
];
