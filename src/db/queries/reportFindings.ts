/** The Builder's counts and the report's content share these conditions, so they cannot disagree. */
import { and, between, count, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { ReinspectionResult } from '../../domain/records';
import type { FindingGroup, PhotoGroup } from '../../domain/report/reportCounts';
import type { ReportScope, ReportSelection } from '../../domain/report/reportRequest';
import type { SectionFlags } from '../../domain/report/sections';
import { countWhere, isOneOf } from '../conditions';
import type { Connection, TableName } from '../Database';
import { findings, photos, reinspectionResults, visits } from '../schema';
import { belongsToVisit, IS_CRITICAL, IS_DONE, IS_LIVE_FINDING } from './findingConditions';
import { selectRecords } from './records';

export const FINDING_GROUP_TABLES: readonly TableName[] = [
  'findings',
  'photos',
  'list_items',
  'reinspection_results',
];

/** A range holds the findings that were captured or re-inspected in it. */
function isInScope(scope: ReportScope): SQL | undefined {
  if (scope.type === 'visit') return belongsToVisit(scope.visitId);
  const isCheckedInRange = and(
    between(reinspectionResults.checkedAt, scope.startsAt, scope.endsAt),
    isNull(reinspectionResults.deletedAt),
  );
  return or(
    between(findings.capturedAt, scope.startsAt, scope.endsAt),
    sql`${findings.id} in (select ${reinspectionResults.findingId} from ${reinspectionResults} where ${isCheckedInRange})`,
  );
}

function matchesFilter(column: SQLiteColumn, ids: readonly (string | null)[]): SQL | undefined {
  if (ids.length === 0) return undefined;
  return isOneOf(
    sql`coalesce(${column}, '')`,
    ids.map((id) => id ?? ''),
  );
}

function isSelected({ scope, areaIds, ownerIds }: ReportSelection): SQL | undefined {
  return and(
    IS_LIVE_FINDING,
    isInScope(scope),
    matchesFilter(findings.areaId, areaIds),
    matchesFilter(findings.ownerId, ownerIds),
  );
}

/** A report tells a finding's history up to its own visit, or to the end of its range. */
function isReportedResult(scope: ReportScope): SQL | undefined {
  const isEarlyEnough =
    scope.type === 'dateRange'
      ? or(isNull(reinspectionResults.checkedAt), lte(reinspectionResults.checkedAt, scope.endsAt))
      : sql`${reinspectionResults.visitId} in (
          with recursive chain(id) as (
            select ${scope.visitId}
            union select ${visits.previousVisitId} from ${visits} join chain on ${visits.id} = chain.id
          )
          select id from chain)`;
  return and(isNull(reinspectionResults.deletedAt), isEarlyEnough);
}

export async function getSelectedFindingIds(
  connection: Connection,
  selection: ReportSelection,
): Promise<string[]> {
  const rows = await connection.values<[string]>(
    sql`select ${findings.id} from ${findings} where ${isSelected(selection)}`,
  );
  return rows.map(([id]) => id);
}

/** Returns the results to print for these findings, oldest visit first. */
export function getReportedResults(
  connection: Connection,
  scope: ReportScope,
  findingIds: readonly string[],
): Promise<ReinspectionResult[]> {
  return selectRecords(connection, 'reinspectionResult', {
    where: and(isOneOf(reinspectionResults.findingId, findingIds), isReportedResult(scope)),
    orderBy: [
      sql`(select ${visits.startedAt} from ${visits} where ${eq(visits.id, reinspectionResults.visitId)})`,
      reinspectionResults.updatedAt,
    ],
  });
}

function selectFlags(now: number): Record<keyof SectionFlags, SQL<boolean>> {
  return {
    isCritical: sql`${IS_CRITICAL}`.mapWith(Boolean),
    isDone: sql`${IS_DONE}`.mapWith(Boolean),
    isDueInFuture: sql`coalesce(${findings.dueAt} > ${now}, 0)`.mapWith(Boolean),
  };
}

/** Counts in one pass. Choosing sections or a format then needs no further query. */
export function getFindingGroups(
  connection: Connection,
  selection: ReportSelection,
  now: number,
): Promise<FindingGroup[]> {
  return connection
    .select({
      ...selectFlags(now),
      findingCount: count(),
      inboxCount: countWhere(eq(findings.needsReview, true)),
    })
    .from(findings)
    .where(isSelected(selection))
    .groupBy(sql`1, 2, 3`);
}

/** Apart from `getFindingGroups`, so that the section counts do not wait for a lookup for each finding. */
export function getPhotoGroups(
  connection: Connection,
  selection: ReportSelection,
  now: number,
): Promise<PhotoGroup[]> {
  const isReportedPhoto = and(
    eq(photos.findingId, findings.id),
    isNull(photos.deletedAt),
    or(
      isNull(photos.reinspectionResultId),
      sql`${photos.reinspectionResultId} in (
        select ${reinspectionResults.id} from ${reinspectionResults} where ${isReportedResult(selection.scope)})`,
    ),
  );
  return connection
    .select({
      ...selectFlags(now),
      photoCount: sql<number>`sum((select count(*) from ${photos} where ${isReportedPhoto}))`,
    })
    .from(findings)
    .where(isSelected(selection))
    .groupBy(sql`1, 2, 3`);
}
