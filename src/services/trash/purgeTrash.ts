import type { Connection } from '../../db/Database';
import { purgeRecords, type PurgeTargets } from '../../db/queries/purge';
import { updatePurgeMarks } from '../../db/queries/purgeMarks';
import { getDeletions } from '../../db/queries/trash';
import { getMarkCutoff, RETENTION_MS } from '../../domain/retention';
import type { TrashItemKey } from '../../domain/trashItem';
import { deleteUnreferencedMedia } from '../media/deleteUnreferencedMedia';
import { runWithMediaLock } from '../media/mediaLock';
import type { ServiceContext } from '../ServiceContext';
import { requireTrashedRecord } from './restoreFromTrash';

const NO_TARGETS: PurgeTargets = { visit: [], finding: [], photo: [], voiceNote: [] };

/** Files are deleted only after the commit, so no record is ever left without its file. */
function purgeTargets(
  context: ServiceContext,
  selectTargets: (connection: Connection, now: number) => Promise<PurgeTargets>,
): Promise<void> {
  return runWithMediaLock(context, async () => {
    const paths = await context.database.write(async (connection) => {
      const now = context.clock.getTime();
      const targets = await selectTargets(connection, now);
      const hasTargets = Object.values(targets).some((ids) => ids.length > 0);
      return hasTargets ? purgeRecords(connection, targets, now) : [];
    });
    await deleteUnreferencedMedia(context, paths);
  });
}

export function deletePermanently(context: ServiceContext, { entity, id }: TrashItemKey): Promise<void> {
  return purgeTargets(context, async (connection) => {
    await requireTrashedRecord(connection, entity, id);
    return { ...NO_TARGETS, [entity]: [id] };
  });
}

export function emptyTrash(context: ServiceContext): Promise<void> {
  return purgeTargets(context, async (connection) => {
    const getIds = async (entity: TrashItemKey['entity']): Promise<string[]> =>
      (await getDeletions(connection, entity, Number.MAX_SAFE_INTEGER)).map(({ id }) => id);
    return { ...NO_TARGETS, visit: await getIds('visit'), finding: await getIds('finding') };
  });
}

/** Marks and purges deleted records as `domain/retention` describes. */
export function purgeExpiredRecords(context: ServiceContext): Promise<void> {
  return purgeTargets(context, async (connection, now) => {
    const targets = { ...NO_TARGETS };
    for (const entity of ['visit', 'finding', 'photo', 'voiceNote'] as const) {
      const deletions = await getDeletions(connection, entity, getMarkCutoff(now));
      const expiredIds = await updatePurgeMarks(
        connection,
        entity,
        deletions.map(({ id }) => id),
        now,
      );
      targets[entity] = deletions
        .filter(({ id, deletedAt }) => expiredIds.has(id) && now - deletedAt >= RETENTION_MS)
        .map(({ id }) => id);
    }
    return targets;
  });
}
