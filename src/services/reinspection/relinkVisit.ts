import type { Connection } from '../../db/Database';
import { updateRecords } from '../../db/queries/records';
import { getNextVisit } from '../../db/queries/visits';
import type { Visit } from '../../domain/records';
import type { WriteOrigin } from '../../domain/updatedAt';

/**
 * Call before restoring a deleted visit. Its previous visit may have been re-inspected again since, and a chain
 * must not fork, so the visit is linked between the live ones by its `startedAt`.
 */
export async function relinkVisit(connection: Connection, visit: Visit, origin: WriteOrigin): Promise<void> {
  let { previousVisitId } = visit;
  if (previousVisitId === null) return;
  let nextVisit = await getNextVisit(connection, previousVisitId);
  while (nextVisit !== null && nextVisit.startedAt < visit.startedAt) {
    previousVisitId = nextVisit.id;
    nextVisit = await getNextVisit(connection, previousVisitId);
  }
  if (previousVisitId !== visit.previousVisitId) {
    await updateRecords(connection, 'visit', [visit.id], { previousVisitId }, origin);
  }
  if (nextVisit !== null) {
    await updateRecords(connection, 'visit', [nextVisit.id], { previousVisitId: visit.id }, origin);
  }
}
