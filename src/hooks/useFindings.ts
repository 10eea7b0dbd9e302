import type { UseQueryResult } from '@tanstack/react-query';

import { FINDING_SUMMARY_TABLES, searchFindings } from '../db/queries/findingSummaries';
import { getFindingPhotos, type FindingPhoto } from '../db/queries/photos';
import { getLiveRecord } from '../db/queries/records';
import type { FindingSummary } from '../domain/findingSummary';
import type { Finding, Visit } from '../domain/records';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface FindingDetail {
  finding: Finding;
  visit: Visit | null;
  /** The finding's own photos and those of its re-inspection results. */
  photos: FindingPhoto[];
}

/** The data is null when the finding has been deleted. */
export function useFindingDetail(findingId: string): UseQueryResult<FindingDetail | null> {
  return useDatabaseQuery({
    queryKey: ['findingDetail', findingId],
    tables: ['findings', 'visits', 'photos', 'annotations'],
    query: async (connection) => {
      const finding = await getLiveRecord(connection, 'finding', findingId);
      if (finding === null) return null;
      const visit = await getLiveRecord(connection, 'visit', finding.visitId);
      return { finding, visit, photos: await getFindingPhotos(connection, [findingId]) };
    },
  });
}

export function useFindingSearch(searchQuery: string, limit: number): UseQueryResult<FindingSummary[]> {
  return useDatabaseQuery({
    queryKey: ['findingSearch', searchQuery, limit],
    tables: FINDING_SUMMARY_TABLES,
    query: (connection) => searchFindings(connection, searchQuery, limit),
    keepsPreviousData: true,
  });
}
