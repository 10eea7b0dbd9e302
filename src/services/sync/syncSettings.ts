import { updateSettings } from '../../db/queries/settings';
import { deleteDamagedChanges } from '../../db/queries/syncHeldChanges';
import { resetSyncState, updateSyncState } from '../../db/queries/syncState';
import { AppError } from '../../domain/errors';
import { assertFeatureAllowed, getPlan } from '../billing/enforcePlan';
import type { ServiceContext } from '../ServiceContext';
import { changeSettings } from '../settings/changeSettings';
import { runSync } from './runSync';
import { runWithSyncLock } from './syncLock';

/** Returns false on cancel. It holds the sync lock, so that no run sees the account change. */
async function chooseAccount(context: ServiceContext): Promise<boolean> {
  const { signIn } = context.cloudFiles;
  return signIn === null || runWithSyncLock(context, signIn);
}

/** Stays off when the user cancels the account chooser. The sync job makes the first run. */
export async function turnSyncOn(context: ServiceContext): Promise<void> {
  if (!context.cloudFiles.isConfigured()) {
    throw new AppError('syncNotConfigured', 'The build has no iCloud container or OAuth client ID', {
      userMessage: 'Sync isn’t set up in this version of Snagwren.',
    });
  }
  assertFeatureAllowed(await context.database.read((connection) => getPlan(context, connection)), 'sync');
  if (!(await chooseAccount(context))) return;
  await context.database.write(async (connection) => {
    await updateSettings(connection, { syncOn: true });
    await updateSyncState(connection, { problem: null, lastSyncedAt: null });
  });
}

/** Deletes nothing, here or in the cloud. Changes keep queuing. */
export function turnSyncOff(context: ServiceContext): Promise<void> {
  return changeSettings(context, { syncOn: false });
}

export async function signInToCloud(context: ServiceContext): Promise<void> {
  if (await chooseAccount(context)) await runSync(context);
}

/** The user's consent to merge this phone's work into the account that is now signed in. */
export function acceptCloudAccount(context: ServiceContext): Promise<void> {
  return context.database.write(async (connection) => {
    await resetSyncState(connection);
    // Logs under the old ID would make the two accounts look alike.
    await updateSettings(connection, { deviceId: context.createId() });
  });
}

export function dismissTrashedNotice(context: ServiceContext): Promise<void> {
  return context.database.write((connection) => updateSyncState(connection, { trashedCount: 0 }));
}

/** The cloud keeps the damaged changes. Only this phone's note of them is removed. */
export function dismissDamagedNotice(context: ServiceContext): Promise<void> {
  return context.database.write(deleteDamagedChanges);
}
