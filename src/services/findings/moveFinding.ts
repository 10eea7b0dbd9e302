import { getNextSequenceNumber } from '../../db/queries/findings';
import { updateRecords } from '../../db/queries/records';
import { getFindingResults } from '../../db/queries/reinspectionResults';
import { AppError } from '../../domain/errors';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

/** Moves a finding to another visit, and returns the number that it has there. */
export function moveFinding(context: ServiceContext, findingId: string, visitId: string): Promise<number> {
  return context.database.write(async (connection) => {
    const finding = await requireRecord(connection, 'finding', findingId);
    if (finding.visitId === visitId) return finding.sequenceNumber;
    await requireRecord(connection, 'visit', visitId);
    if ((await getFindingResults(connection, [findingId])).length > 0) {
      throw new AppError('findingReinspected', `Finding "${findingId}" has re-inspection results`, {
        userMessage:
          'This finding is part of a re-inspection, so it stays with the visit where it was found.',
      });
    }
    const sequenceNumber = await getNextSequenceNumber(connection, visitId);
    const origin = createUserWrite(context.clock.getTime());
    await updateRecords(connection, 'finding', [findingId], { visitId, sequenceNumber }, origin);
    return sequenceNumber;
  });
}
