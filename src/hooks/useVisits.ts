import type { UseQueryResult } from '@tanstack/react-query';

import { FINDING_SUMMARY_TABLES } from '../db/queries/findingSummaries';
import { getLiveRecord } from '../db/queries/records';
import { getVisitFindings, type VisitFilter, type VisitFindings } from '../db/queries/visitFindings';
import {
  getVisitCounts,
  VISIT_COUNT_TABLES,
  VISIT_SUMMARY_TABLES,
  type VisitCounts,
} from '../db/queries/visitSummaries';
import type { Visit } from '../domain/records';
import { getVisitList, type VisitList } from '../services/visits/getVisitList';
import { useDatabaseQuery } from './useDatabaseQuery';

export type VisitWithCounts = Visit & VisitCounts;

export function useVisitList(limit: number): UseQueryResult<VisitList> {
  return useDatabaseQuery({
    queryKey: ['visitList', limit],
    tables: [...VISIT_SUMMARY_TABLES, 'settings'],
    query: (connection, now) => getVisitList(connection, now, limit),
    keepsPreviousData: true,
  });
}

/** The data is null when the visit has been deleted. */
export function useVisit(visitId: string): UseQueryResult<VisitWithCounts | null> {
  return useDatabaseQuery({
    queryKey: ['visit', visitId],
    tables: VISIT_COUNT_TABLES,
    query: async (connection) => {
      const visit = await getLiveRecord(connection, 'visit', visitId);
      const getCounts = await getVisitCounts(connection, [visitId]);
      return visit && { ...visit, ...getCounts(visitId) };
    },
  });
}

export function useVisitFindings(filter: VisitFilter, limit: number): UseQueryResult<VisitFindings> {
  return useDatabaseQuery({
    queryKey: ['visitFindings', filter, limit],
    tables: FINDING_SUMMARY_TABLES,
    query: (connection) => getVisitFindings(connection, filter, limit),
    keepsPreviousData: true,
  });
}
