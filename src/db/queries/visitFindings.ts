import { and, count, sql, type SQL } from 'drizzle-orm';

import type { FindingSummary } from '../../domain/findingSummary';
import type { ListFieldValues } from '../../domain/records';
import type { Connection } from '../Database';
import { findings, listItems } from '../schema';
import { belongsToVisit, IS_LIVE_FINDING, matchesListFields, matchesSearch } from './findingConditions';
import { getFindingSummaries } from './findingSummaries';

export interface VisitFilter {
  visitId: string;
  searchQuery: string;
  fields: Partial<ListFieldValues>;
}

export interface VisitFindings {
  /** The first `limit` findings, by area and then number. Those with no area come last. */
  findings: FindingSummary[];
  /** Counts every finding that the filter matches, not only the first `limit`. */
  areaCounts: { areaId: string | null; findingCount: number }[];
}

const AREA_ORDER = sql`(
  select ${listItems.order} from ${listItems} where ${listItems.id} = ${findings.areaId} and ${listItems.deletedAt} is null
) nulls last`;

export const AREA_AND_NUMBER_ORDER = [AREA_ORDER, findings.areaId, findings.sequenceNumber];

export function matchesVisitFilter({ visitId, searchQuery, fields }: VisitFilter): SQL | undefined {
  return and(belongsToVisit(visitId), matchesListFields(fields), matchesSearch(searchQuery));
}

export async function getVisitFindings(
  connection: Connection,
  filter: VisitFilter,
  limit: number,
): Promise<VisitFindings> {
  const where = matchesVisitFilter(filter);
  return {
    findings: await getFindingSummaries(connection, {
      where,
      orderBy: AREA_AND_NUMBER_ORDER,
      limit,
    }),
    areaCounts: await connection
      .select({ areaId: findings.areaId, findingCount: count() })
      .from(findings)
      .where(and(IS_LIVE_FINDING, where))
      .groupBy(findings.areaId),
  };
}
