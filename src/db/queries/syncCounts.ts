import { eq } from 'drizzle-orm';

import type { SyncFacts } from '../../domain/sync/syncStatus';
import type { Connection } from '../Database';
import { syncMediaQueue, syncQueue } from '../schema';
import { countHeldChanges } from './syncHeldChanges';
import { countRows } from './syncState';

type SyncCounts = Pick<SyncFacts, 'outgoingCount' | 'incomingCount' | 'newerCount' | 'damagedCount'>;

export async function getSyncCounts(connection: Connection): Promise<SyncCounts> {
  const countMedia = (isIncoming: boolean): Promise<number> =>
    countRows(connection, syncMediaQueue, eq(syncMediaQueue.isIncoming, isIncoming));
  return {
    outgoingCount: (await countRows(connection, syncQueue)) + (await countMedia(false)),
    incomingCount: (await countHeldChanges(connection, 'missingParent')) + (await countMedia(true)),
    newerCount: await countHeldChanges(connection, 'newerVersion'),
    damagedCount: await countHeldChanges(connection, 'damaged'),
  };
}
