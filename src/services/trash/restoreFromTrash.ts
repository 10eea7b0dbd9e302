import type { Connection } from '../../db/Database';
import { deletePurgeMarks } from '../../db/queries/purgeMarks';
import { getRecords, updateRecords } from '../../db/queries/records';
import { getFindingIdsDeletedWithVisits } from '../../db/queries/trash';
import { AppError } from '../../domain/errors';
import type { RecordsByEntity } from '../../domain/records';
import { isBareTombstone, isRestorable } from '../../domain/tombstones';
import type { TrashItemKey } from '../../domain/trashItem';
import { createUserWrite, type WriteOrigin } from '../../domain/updatedAt';
import { restoreVisitResults } from '../reinspection/deleteResults';
import { relinkVisit } from '../reinspection/relinkVisit';
import type { ServiceContext } from '../ServiceContext';

const UNDELETION = { deletedAt: null, trashedAt: null };
const PURGED_VISIT_NAME = 'Restored findings';

/** Another phone, or the purge job, may have restored or purged the record since the list was read. */
export async function requireTrashedRecord<Name extends TrashItemKey['entity']>(
  connection: Connection,
  entity: Name,
  id: string,
): Promise<RecordsByEntity[Name]> {
  const [record] = await getRecords(connection, entity, [id]);
  if (!record || !isRestorable(entity, record)) {
    throw new AppError('notInTrash', `No ${entity} with id "${id}" is in Recently deleted`, {
      userMessage: `This ${entity} is no longer in Recently deleted.`,
    });
  }
  return record;
}

async function undeleteFindings(
  connection: Connection,
  ids: readonly string[],
  origin: WriteOrigin,
): Promise<void> {
  await updateRecords(connection, 'finding', ids, UNDELETION, origin);
  await deletePurgeMarks(connection, 'finding', ids);
}

/** Restores a visit with the findings that were deleted with it, unless it is live or purged. */
async function undeleteWholeVisit(
  connection: Connection,
  visitId: string,
  origin: WriteOrigin,
): Promise<void> {
  const [visit] = await getRecords(connection, 'visit', [visitId]);
  if (!visit || isBareTombstone('visit', visit)) return;
  await undeleteFindings(connection, await getFindingIdsDeletedWithVisits(connection, [visitId]), origin);
  await undeleteVisit(connection, visitId, origin);
}

/** Restores the visit without its findings, unless it is live. A re-inspection brings back the visits before it. */
export async function undeleteVisit(
  connection: Connection,
  visitId: string,
  origin: WriteOrigin,
): Promise<void> {
  const [visit] = await getRecords(connection, 'visit', [visitId]);
  if (!visit || visit.deletedAt === null) return;
  if (visit.previousVisitId !== null) await undeleteWholeVisit(connection, visit.previousVisitId, origin);
  await relinkVisit(connection, visit, origin);
  const name = isBareTombstone('visit', visit) ? PURGED_VISIT_NAME : visit.name;
  await updateRecords(connection, 'visit', [visitId], { ...UNDELETION, name }, origin);
  await deletePurgeMarks(connection, 'visit', [visitId]);
  if (!isBareTombstone('visit', visit))
    await restoreVisitResults(connection, visitId, visit.deletedAt, origin);
}

/** A visit comes back with the findings that were deleted with it. A finding brings back its deleted visit. */
export function restoreFromTrash(context: ServiceContext, { entity, id }: TrashItemKey): Promise<void> {
  return context.database.write(async (connection) => {
    const origin = createUserWrite(context.clock.getTime());
    const record = await requireTrashedRecord(connection, entity, id);
    if (!('visitId' in record)) return undeleteWholeVisit(connection, id, origin);
    await undeleteVisit(connection, record.visitId, origin);
    await undeleteFindings(connection, [id], origin);
  });
}
