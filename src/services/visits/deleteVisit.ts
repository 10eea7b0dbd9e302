import { getOwnFindingIds } from '../../db/queries/findings';
import { updateRecords } from '../../db/queries/records';
import { getNextVisit } from '../../db/queries/visits';
import { AppError } from '../../domain/errors';
import { getDeletionRefusal } from '../../domain/reinspection';
import { createUserWrite } from '../../domain/updatedAt';
import { deleteVisitResults } from '../reinspection/deleteResults';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

/**
 * Moves a visit and its own findings to Recently deleted. They share one `deletedAt`, which tells them apart
 * from findings that were deleted earlier.
 */
export function deleteVisit(context: ServiceContext, visitId: string): Promise<void> {
  return context.database.write(async (connection) => {
    await requireRecord(connection, 'visit', visitId);
    const nextVisit = await getNextVisit(connection, visitId);
    if (nextVisit !== null) {
      throw new AppError('visitReinspected', `Visit "${visitId}" is followed by visit "${nextVisit.id}"`, {
        userMessage: getDeletionRefusal(nextVisit),
      });
    }
    const now = context.clock.getTime();
    const deletion = { deletedAt: now, trashedAt: now };
    await deleteVisitResults(connection, visitId, now, createUserWrite(now));
    const findingIds = await getOwnFindingIds(connection, [visitId]);
    await updateRecords(connection, 'finding', findingIds, deletion, createUserWrite(now));
    await updateRecords(connection, 'visit', [visitId], deletion, createUserWrite(now));
  });
}
