import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import {
  getDailyReviewCounts,
  getDailyReviewFindings,
  type DailyReviewCounts,
} from '../db/queries/dailyReview';
import { FINDING_SUMMARY_TABLES } from '../db/queries/findingSummaries';
import { getInboxFindings } from '../db/queries/inbox';
import type { FindingSummary } from '../domain/findingSummary';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useInboxFindings(limit: number): UseQueryResult<FindingSummary[]> {
  return useDatabaseQuery({
    queryKey: ['inboxFindings', limit],
    tables: FINDING_SUMMARY_TABLES,
    query: (connection) => getInboxFindings(connection, limit),
    keepsPreviousData: true,
  });
}

export function useDailyReviewCounts(): UseQueryResult<DailyReviewCounts> {
  return useDatabaseQuery({
    queryKey: ['dailyReviewCounts'],
    tables: ['findings', 'list_items'],
    query: getDailyReviewCounts,
  });
}

export interface DailyReviewPage {
  /** Null when nothing is left. */
  finding: FindingSummary | null;
  remainingCount: number;
}

export function useDailyReviewPage(): UseQueryResult<DailyReviewPage> {
  // Progress is measured from the first result, so that must not be a cached one of an earlier review.
  const reviewId = useId();
  return useDatabaseQuery({
    queryKey: ['dailyReviewPage', reviewId],
    tables: FINDING_SUMMARY_TABLES,
    query: async (connection, now) => {
      const [finding = null] = await getDailyReviewFindings(connection, now, 1);
      return { finding, remainingCount: (await getDailyReviewCounts(connection, now)).totalCount };
    },
  });
}
