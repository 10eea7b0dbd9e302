import { getOpenFindingIds } from '../../db/queries/findings';
import { putRecords, updateRecords } from '../../db/queries/records';
import { getLinkedVisitIds, getNextVisit } from '../../db/queries/visits';
import { AppError } from '../../domain/errors';
import type { ReinspectionResult, Visit } from '../../domain/records';
import { getReinspectionName } from '../../domain/reinspection';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import { insertVisit } from '../visits/createVisit';

/** Finishes a visit and starts a linked one, with a pending result for each finding of the chain that is not done. */
export function startReinspection(context: ServiceContext, previousVisitId: string): Promise<Visit> {
  return context.database.write(async (connection) => {
    const previousVisit = await requireRecord(connection, 'visit', previousVisitId);
    const nextVisit = await getNextVisit(connection, previousVisitId);
    if (nextVisit !== null) {
      throw new AppError(
        'visitReinspected',
        `Visit "${previousVisitId}" is followed by visit "${nextVisit.id}"`,
        {
          userMessage: `This visit has been re-inspected. Re-inspect “${nextVisit.name}” instead.`,
        },
      );
    }
    const findingIds = await getOpenFindingIds(
      connection,
      await getLinkedVisitIds(connection, previousVisitId),
    );
    if (findingIds.length === 0) {
      throw new AppError(
        'nothingToReinspect',
        `The chain of visit "${previousVisitId}" has no open finding`,
        {
          userMessage: 'There are no open findings to re-inspect.',
        },
      );
    }

    const now = context.clock.getTime();
    if (previousVisit.closedAt === null) {
      await updateRecords(connection, 'visit', [previousVisitId], { closedAt: now }, createUserWrite(now));
    }
    const { site, clientName } = previousVisit;
    const name = getReinspectionName(previousVisit.name);
    const visit = await insertVisit(context, connection, { name, site, clientName, previousVisitId });
    const results = findingIds.map((findingId): ReinspectionResult => ({
      id: context.createId(),
      findingId,
      visitId: visit.id,
      outcome: 'pending',
      previousStatusId: null,
      note: null,
      checkedAt: null,
      updatedAt: now,
      deletedAt: null,
    }));
    await putRecords(connection, 'reinspectionResult', results);
    return visit;
  });
}
