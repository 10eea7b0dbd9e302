import { grantPro } from '../../../dev/billing.fake';
import { getSettings } from '../../../src/db/queries/settings';
import { setCachedEntitlement } from '../../../src/services/billing/entitlementCache';
import { setAppLock, unlockApp } from '../../../src/services/lock/appLock';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext } from '../../support/createTestContext';

test('the free plan cannot turn App Lock on', async () => {
  const context = await createTestContext();

  await expect(setAppLock(context, true)).rejects.toMatchObject({ code: 'planRequired' });
});

test('a phone with no passcode cannot turn App Lock on', async () => {
  const context = await createTestContext();
  await grantPro(context);
  context.appLock.setHasPasscode(false);

  await expect(setAppLock(context, true)).rejects.toMatchObject({ code: 'noPasscode' });
});

test.each([true, false])('a failed prompt leaves appLockOn %s', async (appLockOn) => {
  const context = await createTestContext();
  await grantPro(context);
  await changeSettings(context, { appLockOn });
  context.appLock.setAuthenticationSucceeds(false);

  expect(await setAppLock(context, !appLockOn)).toBe(false);
  expect(await context.database.read(getSettings)).toMatchObject({ appLockOn });
});

test('a missing entitlement cache does not turn App Lock off', async () => {
  const context = await createTestContext();
  await changeSettings(context, { appLockOn: true });

  expect(await unlockApp(context)).toBe('unlocked');
  expect(await context.database.read(getSettings)).toMatchObject({ appLockOn: true });
});

test('a full disk does not lock out a user whose Pro has ended', async () => {
  const context = await createTestContext();
  await setCachedEntitlement(context, { isPro: false, expiresAt: null, checkedAt: 0 });
  context.disk.setFull(true);

  expect(await unlockApp(context)).toBe('unlocked');
  expect(context.takeLoggedErrors()).toHaveLength(1);
});
