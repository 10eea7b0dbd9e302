import { grantPro } from '../../../dev/billing.fake';
import { getSettings } from '../../../src/db/queries/settings';
import { getCacheStatus } from '../../../src/services/billing/entitlementCache';
import { refreshEntitlement } from '../../../src/services/billing/subscription';
import { unlockApp } from '../../../src/services/lock/appLock';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';

async function createFailingKeychainContext(): Promise<TestContext> {
  const context = await createTestContext();
  await grantPro(context);
  context.secureStore.getItem = () => Promise.reject(new Error('Keychain read failed'));
  return context;
}

test.each([0, 500])('a keychain failure does not block Save at captureCount %i', async (captureCount) => {
  const context = await createFailingKeychainContext();
  await changeSettings(context, { captureCount });

  expect(await captureFinding(context, { text: 'Cracked tile' })).toMatchObject({ sequenceNumber: 1 });
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('a keychain failure neither locks the user out nor turns App Lock off', async () => {
  const context = await createFailingKeychainContext();
  await changeSettings(context, { appLockOn: true });

  expect(await unlockApp(context)).toBe('unlocked');
  expect(await context.database.read(getSettings)).toMatchObject({ appLockOn: true });
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('the next answer from the store repairs a corrupt cache', async () => {
  const context = await createTestContext();
  await grantPro(context);
  await context.secureStore.setItem('entitlement', '{"isPro');

  await refreshEntitlement(context);

  expect(await getCacheStatus(context)).toBe('pro');
  expect(context.takeLoggedErrors()).not.toEqual([]);
});
