import { AppError } from '../../domain/errors';
import type { AppLockDevice } from '../../platform/AppLockDevice';
import { assertFeatureAllowed, getPlan } from '../billing/enforcePlan';
import { getCacheStatus } from '../billing/entitlementCache';
import type { ServiceContext } from '../ServiceContext';
import { changeSettings } from '../settings/changeSettings';

/** `lapsed` and `noPasscode` unlock the app and turn App Lock off. */
export type UnlockOutcome = 'unlocked' | 'refused' | 'lapsed' | 'noPasscode';

export async function unlockApp(context: ServiceContext): Promise<UnlockOutcome> {
  const hasPasscode = await context.appLock.hasPasscode();
  if (hasPasscode) {
    if (!(await context.appLock.authenticateUser('Unlock Snagwren'))) return 'refused';
    // A missing or unreadable cache is not an answer from the store, so it does not turn App Lock off.
    if ((await getCacheStatus(context)) !== 'free') return 'unlocked';
  }
  try {
    await changeSettings(context, { appLockOn: false });
  } catch (error) {
    // A full disk must not lock the user out. The next unlock tries again.
    context.logError(error);
    return 'unlocked';
  }
  return hasPasscode ? 'lapsed' : 'noPasscode';
}

/** Resolves true when the user authenticates, or the phone has no passcode to authenticate with. */
export async function verifyOwner(appLock: AppLockDevice, promptMessage: string): Promise<boolean> {
  return !(await appLock.hasPasscode()) || appLock.authenticateUser(promptMessage);
}

async function assertAppLockAvailable(context: ServiceContext): Promise<void> {
  assertFeatureAllowed(await context.database.read((connection) => getPlan(context, connection)), 'appLock');
  if (!(await context.appLock.hasPasscode())) {
    throw new AppError('noPasscode', 'App Lock cannot be turned on: hasPasscode is false', {
      userMessage: 'Set a passcode in your phone’s settings first, then turn on App Lock.',
    });
  }
}

/** Turns App Lock on or off after authentication. Resolves false, changing nothing, when that fails. */
export async function setAppLock(context: ServiceContext, isOn: boolean): Promise<boolean> {
  if (isOn) await assertAppLockAvailable(context);
  if (!(await verifyOwner(context.appLock, isOn ? 'Turn on App Lock' : 'Turn off App Lock'))) return false;
  await changeSettings(context, { appLockOn: isOn });
  return true;
}
