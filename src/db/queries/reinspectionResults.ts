import { and, isNull } from 'drizzle-orm';

import type { ReinspectionResult } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { reinspectionResults } from '../schema';
import { selectRecords } from './records';

/** Returns the live re-inspection results of these findings, in no particular order. */
export function getFindingResults(
  connection: Connection,
  findingIds: readonly string[],
): Promise<ReinspectionResult[]> {
  return selectRecords(connection, 'reinspectionResult', {
    where: and(isOneOf(reinspectionResults.findingId, findingIds), isNull(reinspectionResults.deletedAt)),
  });
}
