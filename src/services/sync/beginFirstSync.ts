import {
  putInitialFindings,
  queueAllMedia,
  queueAllRecords,
  resetSyncState,
  updateSyncState,
} from '../../db/queries/syncState';
import { ENTITIES } from '../../domain/records';
import { INITIAL_CURSOR } from './cloud/CloudStore';
import type { SyncSession } from './SyncSession';

/**
 * Queues every record and media file, parents first. Each table has its own transaction, so that Save can run
 * between them. The cursor is stored last, so a kill before then makes the next run start again.
 */
export async function beginFirstSync(session: SyncSession): Promise<void> {
  await session.write(resetSyncState);
  for (const entity of ENTITIES) await session.write((connection) => queueAllRecords(connection, entity));
  await session.write(queueAllMedia);
  await session.write(putInitialFindings);
  await session.write((connection) => updateSyncState(connection, { cursor: INITIAL_CURSOR }));
}
