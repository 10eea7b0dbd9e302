import type { UseQueryResult } from '@tanstack/react-query';

import { FINDING_SUMMARY_TABLES, getFindingSummary } from '../db/queries/findingSummaries';
import { getFindingPhotos, type FindingPhoto } from '../db/queries/photos';
import {
  getOutcomeCounts,
  getWalkItems,
  type OutcomeCounts,
  type WalkItem,
} from '../db/queries/reinspectionResults';
import { getNextVisit } from '../db/queries/visits';
import type { FindingSummary } from '../domain/findingSummary';
import type { Visit } from '../domain/records';
import { getFindingHistory, type HistoryEntry } from '../services/reinspection/getFindingHistory';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface WalkPage {
  finding: FindingSummary;
  history: HistoryEntry[];
  photos: FindingPhoto[];
}

export function useWalkItems(visitId: string): UseQueryResult<WalkItem[]> {
  return useDatabaseQuery({
    queryKey: ['walkItems', visitId],
    tables: ['reinspection_results', 'findings', 'list_items'],
    query: (connection) => getWalkItems(connection, visitId),
  });
}

export function useWalkPage(findingId: string): UseQueryResult<WalkPage | null> {
  return useDatabaseQuery({
    queryKey: ['walkPage', findingId],
    tables: FINDING_SUMMARY_TABLES,
    query: async (connection) => {
      const finding = await getFindingSummary(connection, findingId);
      const history = await getFindingHistory(connection, findingId);
      return finding && { finding, history, photos: await getFindingPhotos(connection, [findingId]) };
    },
  });
}

export function useOutcomeCounts(visitId: string): UseQueryResult<OutcomeCounts> {
  return useDatabaseQuery({
    queryKey: ['outcomeCounts', visitId],
    tables: ['reinspection_results', 'findings'],
    query: (connection) => getOutcomeCounts(connection, visitId),
  });
}

/** The data is null for the latest visit of a chain. */
export function useNextVisit(visitId: string): UseQueryResult<Visit | null> {
  return useDatabaseQuery({
    queryKey: ['nextVisit', visitId],
    tables: ['visits'],
    query: (connection) => getNextVisit(connection, visitId),
  });
}

export function useFindingHistory(findingId: string): UseQueryResult<HistoryEntry[]> {
  return useDatabaseQuery({
    queryKey: ['findingHistory', findingId],
    tables: ['reinspection_results', 'visits'],
    query: (connection) => getFindingHistory(connection, findingId),
  });
}
