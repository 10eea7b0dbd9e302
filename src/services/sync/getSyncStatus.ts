import type { Connection } from '../../db/Database';
import { getSettings } from '../../db/queries/settings';
import { getSyncCounts } from '../../db/queries/syncCounts';
import { getSyncState } from '../../db/queries/syncState';
import { getSyncStatusType, type SyncFacts, type SyncStatus } from '../../domain/sync/syncStatus';
import { getPlan } from '../billing/enforcePlan';
import type { ServiceContext } from '../ServiceContext';

export async function getSyncStatus(context: ServiceContext, connection: Connection): Promise<SyncStatus> {
  const { syncOn } = await getSettings(connection);
  const { isPro } = await getPlan(context, connection);
  const { problem, lastSyncedAt, trashedCount, waitingFileCount } = await getSyncState(connection);
  const counts = syncOn
    ? await getSyncCounts(connection)
    : { outgoingCount: 0, incomingCount: 0, notUploadedCount: 0, newerCount: 0, damagedCount: 0 };
  const facts: SyncFacts = {
    ...counts,
    incomingCount: counts.incomingCount + waitingFileCount,
    isConfigured: context.cloudFiles.isConfigured(),
    isOn: syncOn,
    isPro,
    problem,
    lastSyncedAt,
    trashedCount,
  };
  return { ...facts, type: getSyncStatusType(facts) };
}
