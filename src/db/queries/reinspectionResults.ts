import { and, desc, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';

import type { ReinspectionOutcome, ReinspectionResult } from '../../domain/records';
import { countWhere, isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { findings, photos, reinspectionResults, visits } from '../schema';
import { IS_LIVE_FINDING } from './findingConditions';
import { selectRecords } from './records';
import { AREA_AND_NUMBER_ORDER } from './visitFindings';

/** One step of a re-inspection walk. */
export interface WalkItem {
  resultId: string;
  findingId: string;
  areaId: string | null;
  statusId: string | null;
  outcome: ReinspectionOutcome;
}

export type OutcomeCounts = Record<ReinspectionOutcome, number>;

const IS_RESULT_FINDING = eq(findings.id, reinspectionResults.findingId);

function isLiveResultOf(visitId: string): SQL | undefined {
  return and(
    eq(reinspectionResults.visitId, visitId),
    isNull(reinspectionResults.deletedAt),
    IS_LIVE_FINDING,
  );
}

/** Returns the live re-inspection results of these findings, in no particular order. */
export function getFindingResults(
  connection: Connection,
  findingIds: readonly string[],
): Promise<ReinspectionResult[]> {
  return selectRecords(connection, 'reinspectionResult', {
    where: and(isOneOf(reinspectionResults.findingId, findingIds), isNull(reinspectionResults.deletedAt)),
  });
}

/** Returns the results of a visit that have this `deletedAt`: null for the live ones. */
export function getVisitResults(
  connection: Connection,
  visitId: string,
  deletedAt: number | null,
): Promise<ReinspectionResult[]> {
  const column = reinspectionResults.deletedAt;
  return selectRecords(connection, 'reinspectionResult', {
    where: and(
      eq(reinspectionResults.visitId, visitId),
      deletedAt === null ? isNull(column) : eq(column, deletedAt),
    ),
  });
}

/** Returns the live results of the other visits that follow the same visit, as two phones can each start one. */
export function getSiblingResults(connection: Connection, visitId: string): Promise<ReinspectionResult[]> {
  const previousVisitId = connection
    .select({ id: visits.previousVisitId })
    .from(visits)
    .where(eq(visits.id, visitId));
  const siblingIds = connection
    .select({ id: visits.id })
    .from(visits)
    .where(and(inArray(visits.previousVisitId, previousVisitId), ne(visits.id, visitId)));
  return selectRecords(connection, 'reinspectionResult', {
    where: and(inArray(reinspectionResults.visitId, siblingIds), isNull(reinspectionResults.deletedAt)),
  });
}

/** Returns the IDs of these results' unpurged photos that have this `deletedAt`: null for the live ones. */
export async function getResultPhotoIds(
  connection: Connection,
  results: readonly ReinspectionResult[],
  deletedAt: number | null,
): Promise<string[]> {
  const rows = await connection
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        isOneOf(
          photos.findingId,
          results.map((result) => result.findingId),
        ),
        isOneOf(
          photos.reinspectionResultId,
          results.map((result) => result.id),
        ),
        deletedAt === null ? isNull(photos.deletedAt) : eq(photos.deletedAt, deletedAt),
        ne(photos.filePath, ''),
      ),
    );
  return rows.map((row) => row.id);
}

/** Returns a visit's carried findings in the order of the walk: by area, then number. */
export function getWalkItems(connection: Connection, visitId: string): Promise<WalkItem[]> {
  return connection
    .select({
      resultId: reinspectionResults.id,
      findingId: findings.id,
      areaId: findings.areaId,
      statusId: findings.statusId,
      outcome: reinspectionResults.outcome,
    })
    .from(reinspectionResults)
    .innerJoin(findings, IS_RESULT_FINDING)
    .where(isLiveResultOf(visitId))
    .orderBy(...AREA_AND_NUMBER_ORDER);
}

export async function getOutcomeCounts(connection: Connection, visitId: string): Promise<OutcomeCounts> {
  const countOutcome = (outcome: ReinspectionOutcome): SQL<number> =>
    countWhere(eq(reinspectionResults.outcome, outcome));
  const [counts] = await connection
    .select({
      pending: countOutcome('pending'),
      fixed: countOutcome('fixed'),
      notFixed: countOutcome('notFixed'),
    })
    .from(reinspectionResults)
    .innerJoin(findings, IS_RESULT_FINDING)
    .where(isLiveResultOf(visitId));
  return counts ?? { pending: 0, fixed: 0, notFixed: 0 };
}

/** Returns the status of the finding that was last marked fixed on this visit, or null. */
export async function getLastFixedStatusId(connection: Connection, visitId: string): Promise<string | null> {
  const [row] = await connection
    .select({ statusId: findings.statusId })
    .from(reinspectionResults)
    .innerJoin(findings, IS_RESULT_FINDING)
    .where(and(isLiveResultOf(visitId), eq(reinspectionResults.outcome, 'fixed')))
    .orderBy(desc(reinspectionResults.checkedAt))
    .limit(1);
  return row?.statusId ?? null;
}
