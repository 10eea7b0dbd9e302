import type { Connection } from '../../db/Database';
import { getRecords } from '../../db/queries/records';
import { getFindingResults } from '../../db/queries/reinspectionResults';
import type { ReinspectionResult } from '../../domain/records';

export interface HistoryEntry extends ReinspectionResult {
  visitName: string;
  visitStartedAt: number;
}

/** Returns a finding's re-inspection results, earliest visit first. */
export async function getFindingHistory(connection: Connection, findingId: string): Promise<HistoryEntry[]> {
  const results = await getFindingResults(connection, [findingId]);
  const visits = await getRecords(
    connection,
    'visit',
    results.map((result) => result.visitId),
  );
  return visits
    .sort((first, second) => first.startedAt - second.startedAt)
    .flatMap((visit) =>
      results
        .filter((result) => result.visitId === visit.id)
        .map((result) => ({ ...result, visitName: visit.name, visitStartedAt: visit.startedAt })),
    );
}
