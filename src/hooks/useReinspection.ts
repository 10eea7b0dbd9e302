import type { UseQueryResult } from '@tanstack/react-query';

import { FINDING_SUMMARY_TABLES, getFindingSummary } from '../db/queries/findingSummaries';
import { getFindingPhotos, type FindingPhoto } from '../db/queries/photos';
import {
  getOutcomeCounts,
  getVisitResults,
  getWalkItems,
  type OutcomeCounts,
  type WalkItem,
} from '../db/queries/reinspectionResults';
import { getNextVisit } from '../db/queries/visits';
import type { FindingSummary } from '../domain/findingSummary';
import type { Finding, Visit } from '../domain/records';
import type { VisitOutcome } from '../domain/reinspection';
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

/** Returns a function that gives a finding's outcome on `visit`, or undefined when it is not a re-inspection. */
export function useVisitOutcomes(visit: Visit): (finding: Finding) => VisitOutcome | undefined {
  const isReinspection = visit.previousVisitId !== null;
  const outcomes = useDatabaseQuery({
    queryKey: ['visitOutcomes', visit.id],
    tables: ['reinspection_results'],
    query: async (connection) => {
      const results = await getVisitResults(connection, visit.id, null);
      return new Map(results.map((result) => [result.findingId, result.outcome]));
    },
    enabled: isReinspection,
  }).data;
  return ({ id, visitId }) => (isReinspection && visitId === visit.id ? 'new' : outcomes?.get(id));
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
