import { expect, test } from './support/fixtures';
import { openPreview, pressButton } from './support/preview';

test('acceptance 1: the 31st capture opens the Paywall and keeps the draft', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('tab', { name: 'Capture' }).click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  for (let findingNumber = 1; findingNumber <= 30; findingNumber += 1) {
    await noteField.fill(`Crack ${findingNumber}`);
    await saveButton.click();
    await expect(noteField).toHaveValue('');
  }

  await noteField.fill('Crack 31');
  await saveButton.click();

  await expect(page.getByRole('heading', { name: 'Keep walking with Snagwren Pro' })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(noteField).toHaveValue('Crack 31');
});

test('buying Pro at the limit returns to the draft, which then saves', async ({ page }) => {
  await openPreview(page, 'quota-used');
  await page.getByRole('tab', { name: 'Capture' }).click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await noteField.fill('Gutter leaking');
  await saveButton.click();

  await page.getByRole('button', { name: 'Buy' }).click();

  await expect(noteField).toHaveValue('Gutter leaking');
  await saveButton.click();
  await expect(noteField).toHaveValue('');
});

test('acceptance 10: after 2 minutes away, failing biometrics keeps content hidden', async ({ page }) => {
  await openPreview(page, 'demo-pro');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'App Lock' }).click();
  await expect(page.getByRole('switch', { name: 'App Lock' })).toBeChecked();
  await page.getByRole('tab', { name: 'Visits' }).click();

  await page.evaluate(() => {
    const { appLifecycle, appLock, clock } = window.snagwren;
    appLock.setAuthenticationSucceeds(false);
    appLifecycle.setState('background');
    clock.advanceTime(120_000);
    appLifecycle.setState('active');
  });

  await expect(page.getByText('Couldn’t confirm it’s you. Try again.')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText(['Snagwren is locked']);
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  await page.evaluate(() => window.snagwren.appLock.setAuthenticationSucceeds(true));
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('heading', { name: 'Visits' })).toBeVisible();
});
