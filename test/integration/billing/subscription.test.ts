import { grantPro } from '../../../dev/billing.fake';
import { getSettings } from '../../../src/db/queries/settings';
import type { StoreEntitlement } from '../../../src/platform/Billing';
import { getCachedEntitlement } from '../../../src/services/billing/entitlementCache';
import {
  purchasePro,
  refreshEntitlement,
  restorePurchases,
} from '../../../src/services/billing/subscription';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext } from '../../support/createTestContext';

const TWO_YEARS_MS = 2 * 365 * 24 * 60 * 60 * 1000;

test('a purchase is cached with the time of the answer', async () => {
  const context = await createTestContext();

  expect(await purchasePro(context)).toBe('purchased');
  expect(await getCachedEntitlement(context)).toMatchObject({
    isPro: true,
    checkedAt: context.clock.getTime(),
  });
});

test('a cancelled purchase caches nothing', async () => {
  const context = await createTestContext();
  context.billing.setMode('cancelled');

  expect(await purchasePro(context)).toBe('cancelled');
  expect(await getCachedEntitlement(context)).toBeNull();
});

test('restoring finds a subscription that was bought on another phone', async () => {
  const context = await createTestContext();
  context.billing.setSubscription('active');

  expect(await restorePurchases(context)).toBe('restored');
});

test('offline, the cached entitlement applies after its expiry', async () => {
  const context = await createTestContext();
  await purchasePro(context);
  context.billing.setSubscription('expired');
  context.network.setConnected(false);
  context.clock.advanceTime(TWO_YEARS_MS);

  await refreshEntitlement(context);

  expect(await getCachedEntitlement(context)).toMatchObject({ isPro: true });
});

test('a slow refresh does not undo a purchase made meanwhile', async () => {
  const context = await createTestContext();
  context.billing.getEntitlement = async (): Promise<StoreEntitlement> => {
    await purchasePro(context);
    return { isPro: false, expiresAt: null };
  };

  await refreshEntitlement(context);

  expect(await getCachedEntitlement(context)).toMatchObject({ isPro: true });
});

test('a user who never had Pro gets no lapse notice', async () => {
  const context = await createTestContext();

  await refreshEntitlement(context);

  expect(await context.database.read(getSettings)).toMatchObject({ hasUnseenLapse: false });
});

test('a lapse is reported only by the first refresh that learns of it', async () => {
  const context = await createTestContext();
  await grantPro(context);
  context.billing.setSubscription('expired');

  await refreshEntitlement(context);
  expect(await context.database.read(getSettings)).toMatchObject({ hasUnseenLapse: true });
  await changeSettings(context, { hasUnseenLapse: false });
  await refreshEntitlement(context);

  expect(await context.database.read(getSettings)).toMatchObject({ hasUnseenLapse: false });
});

test('a purchase takes effect on a full disk', async () => {
  const context = await createTestContext();
  context.disk.setFull(true);

  expect(await purchasePro(context)).toBe('purchased');
  expect(await getCachedEntitlement(context)).toMatchObject({ isPro: true });
  expect(context.takeLoggedErrors()).toHaveLength(1);
});
