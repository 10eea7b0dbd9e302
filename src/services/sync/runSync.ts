import { getSettings } from '../../db/queries/settings';
import { getSyncState, updateSyncState } from '../../db/queries/syncState';
import { isFeatureAllowed } from '../../domain/plan';
import { getSyncProblem } from '../../domain/sync/cloudErrors';
import type { SyncProblem } from '../../domain/sync/syncStatus';
import { getPlan } from '../billing/enforcePlan';
import type { ServiceContext } from '../ServiceContext';
import { beginFirstSync } from './beginFirstSync';
import { exchangeChanges } from './exchangeChanges';
import { runWithSyncLock } from './syncLock';
import { createSyncSession, SyncCancelledError, type SyncSession } from './SyncSession';

/** `inactive` means that sync is off, paused or not set up, or that the run was cancelled. */
export type SyncOutcome = 'completed' | 'inactive' | SyncProblem;

/** Returns null when sync must not run. */
function getActiveDeviceId(context: ServiceContext): Promise<string | null> {
  return context.database.read(async (connection) => {
    const { syncOn, deviceId } = await getSettings(connection);
    if (!syncOn || !context.cloudFiles.isConfigured()) return null;
    return isFeatureAllowed(await getPlan(context, connection), 'sync') ? deviceId : null;
  });
}

async function attemptExchange(session: SyncSession): Promise<SyncProblem | null> {
  if (!(await session.context.network.isConnected())) return 'unreachable';
  try {
    await exchangeChanges(session);
    return null;
  } catch (error) {
    if (error instanceof SyncCancelledError) throw error;
    const problem = getSyncProblem(error);
    if (problem === 'failed') session.context.logError(error);
    return problem;
  }
}

async function runSession(session: SyncSession): Promise<SyncOutcome> {
  if ((await session.read(getSyncState)).cursor === null) await beginFirstSync(session);
  const problem = await attemptExchange(session);
  const lastSyncedAt = problem === null ? session.context.clock.getTime() : undefined;
  await session.write((connection) => updateSyncState(connection, { problem, lastSyncedAt }));
  return problem ?? 'completed';
}

/** Syncs once, after any run in progress, and stores the outcome for the status. */
export function runSync(context: ServiceContext, signal?: AbortSignal): Promise<SyncOutcome> {
  return runWithSyncLock(context, async () => {
    const deviceId = await getActiveDeviceId(context);
    if (deviceId === null) return 'inactive';
    try {
      return await runSession(createSyncSession(context, deviceId, signal));
    } catch (error) {
      if (error instanceof SyncCancelledError) return 'inactive';
      throw error;
    }
  });
}
