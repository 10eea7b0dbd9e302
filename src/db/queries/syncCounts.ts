import { and, eq, notExists } from 'drizzle-orm';

import type { SyncFacts } from '../../domain/sync/syncStatus';
import type { Connection } from '../Database';
import { syncMedia, syncMediaQueue, syncQueue } from '../schema';
import { countRows } from './countRows';
import { countHeldChanges } from './syncHeldChanges';

type SyncCounts = Pick<
  SyncFacts,
  'outgoingCount' | 'incomingCount' | 'notUploadedCount' | 'newerCount' | 'damagedCount'
>;

export async function getSyncCounts(connection: Connection): Promise<SyncCounts> {
  const countMedia = (isIncoming: boolean): Promise<number> =>
    countRows(connection, syncMediaQueue, eq(syncMediaQueue.isIncoming, isIncoming));
  const announcement = connection.select().from(syncMedia).where(eq(syncMedia.path, syncMediaQueue.path));
  const isUnannounced = and(eq(syncMediaQueue.isIncoming, true), notExists(announcement));
  const missingParentCount = await countHeldChanges(connection, 'missingParent');
  return {
    outgoingCount: (await countRows(connection, syncQueue)) + (await countMedia(false)),
    incomingCount: missingParentCount + (await countMedia(true)),
    notUploadedCount: missingParentCount + (await countRows(connection, syncMediaQueue, isUnannounced)),
    newerCount: await countHeldChanges(connection, 'newerVersion'),
    damagedCount: await countHeldChanges(connection, 'damaged'),
  };
}
