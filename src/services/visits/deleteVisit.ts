import { getOwnFindingIds } from '../../db/queries/findings';
import { updateRecords } from '../../db/queries/records';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

/**
 * Moves a visit and its own findings to Recently deleted. They share one `deletedAt`, which tells them apart
 * from findings that were deleted earlier.
 */
export function deleteVisit(context: ServiceContext, visitId: string): Promise<void> {
  return context.database.write(async (connection) => {
    await requireRecord(connection, 'visit', visitId);
    const now = context.clock.getTime();
    const deletion = { deletedAt: now, trashedAt: now };
    const findingIds = await getOwnFindingIds(connection, [visitId]);
    await updateRecords(connection, 'finding', findingIds, deletion, createUserWrite(now));
    await updateRecords(connection, 'visit', [visitId], deletion, createUserWrite(now));
  });
}
