import { and, count, eq, isNull, sql } from 'drizzle-orm';

import type { AnnotatedPhoto, Visit } from '../../domain/records';
import { countWhere, isOneOf } from '../conditions';
import type { Connection, TableName } from '../Database';
import { findings, photos, reinspectionResults } from '../schema';
import { IS_CRITICAL, IS_LIVE_FINDING, IS_OPEN } from './findingConditions';
import { getFindingPhotos } from './photos';

export interface VisitCounts {
  findingCount: number;
  openCount: number;
  criticalCount: number;
}

export interface VisitSummary extends Visit, VisitCounts {
  coverPhoto: AnnotatedPhoto | null;
}

export const VISIT_COUNT_TABLES: readonly TableName[] = [
  'visits',
  'findings',
  'list_items',
  'reinspection_results',
];

export const VISIT_SUMMARY_TABLES: readonly TableName[] = [...VISIT_COUNT_TABLES, 'photos', 'annotations'];

const COUNT_COLUMNS = {
  findingCount: count(),
  openCount: countWhere(IS_OPEN),
  criticalCount: countWhere(IS_CRITICAL),
};

/** Counts each visit's own findings and those that a re-inspection carried into it. */
export async function getVisitCounts(
  connection: Connection,
  visitIds: readonly string[],
): Promise<(visitId: string) => VisitCounts> {
  const ownRows = await connection
    .select({ visitId: findings.visitId, ...COUNT_COLUMNS })
    .from(findings)
    .where(and(isOneOf(findings.visitId, visitIds), IS_LIVE_FINDING))
    .groupBy(findings.visitId);
  const carriedRows = await connection
    .select({ visitId: reinspectionResults.visitId, ...COUNT_COLUMNS })
    .from(reinspectionResults)
    .innerJoin(findings, eq(findings.id, reinspectionResults.findingId))
    .where(
      and(
        isOneOf(reinspectionResults.visitId, visitIds),
        isNull(reinspectionResults.deletedAt),
        IS_LIVE_FINDING,
      ),
    )
    .groupBy(reinspectionResults.visitId);

  return (visitId) => {
    const own = ownRows.find((row) => row.visitId === visitId);
    const carried = carriedRows.find((row) => row.visitId === visitId);
    const getTotal = (name: keyof VisitCounts): number => (own?.[name] ?? 0) + (carried?.[name] ?? 0);
    return {
      findingCount: getTotal('findingCount'),
      openCount: getTotal('openCount'),
      criticalCount: getTotal('criticalCount'),
    };
  };
}

/** Returns, in the order of `visitIds`, the ID of each visit's first finding that has a photo, or null. */
async function getCoverFindingIds(
  connection: Connection,
  visitIds: readonly string[],
): Promise<(string | null)[]> {
  const hasPhoto = sql`exists (
    select 1 from ${photos} where ${photos.findingId} = ${findings.id} and ${photos.deletedAt} is null
  )`;
  const rows = await connection.values<[string | null]>(sql`
    select coalesce(
      (select ${findings.id} from ${findings}
        where ${findings.visitId} = visit.value and ${IS_LIVE_FINDING} and ${hasPhoto}
        order by ${findings.sequenceNumber} limit 1),
      (select ${findings.id} from ${reinspectionResults} join ${findings} on ${findings.id} = ${reinspectionResults.findingId}
        where ${reinspectionResults.visitId} = visit.value and ${IS_LIVE_FINDING} and ${hasPhoto} limit 1)
    ) from json_each(${JSON.stringify(visitIds)}) as visit order by visit.key`);
  return rows.map(([findingId]) => findingId);
}

export async function getVisitSummaries(
  connection: Connection,
  visits: readonly Visit[],
): Promise<VisitSummary[]> {
  const visitIds = visits.map((visit) => visit.id);
  const getCounts = await getVisitCounts(connection, visitIds);
  const coverFindingIds = await getCoverFindingIds(connection, visitIds);
  const coverPhotos = await getFindingPhotos(
    connection,
    coverFindingIds.filter((id) => id !== null),
  );
  return visits.map((visit, index) => ({
    ...visit,
    ...getCounts(visit.id),
    coverPhoto: coverPhotos.find((photo) => photo.findingId === coverFindingIds[index]) ?? null,
  }));
}
