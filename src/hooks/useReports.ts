import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Connection } from '../db/Database';
import { getLiveRecord } from '../db/queries/records';
import { FINDING_GROUP_TABLES, getFindingGroups, getPhotoGroups } from '../db/queries/reportFindings';
import { getReportTemplates } from '../db/queries/reportTemplates';
import { REPORT_PROFILE_ID, type ReportProfile, type ReportTemplate } from '../domain/records';
import type { FindingGroup, PhotoGroup } from '../domain/report/reportCounts';
import type { ReportSelection } from '../domain/report/reportRequest';
import type { SavedReport } from '../domain/report/savedReport';
import { shareReport } from '../services/report/savedReports';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation } from './useServiceMutation';

function useGroups<Group>(
  name: string,
  getGroups: (connection: Connection, selection: ReportSelection, now: number) => Promise<Group[]>,
  { scope, areaIds, ownerIds }: ReportSelection,
): UseQueryResult<Group[]> {
  const selection = { scope, areaIds, ownerIds };
  return useDatabaseQuery({
    queryKey: [name, selection],
    tables: FINDING_GROUP_TABLES,
    query: (connection, now) => getGroups(connection, selection, now),
    keepsPreviousData: true,
  });
}

export function useFindingGroups(selection: ReportSelection): UseQueryResult<FindingGroup[]> {
  return useGroups('findingGroups', getFindingGroups, selection);
}

export function usePhotoGroups(selection: ReportSelection): UseQueryResult<PhotoGroup[]> {
  return useGroups('photoGroups', getPhotoGroups, selection);
}

export function useReportTemplates(): UseQueryResult<ReportTemplate[]> {
  return useDatabaseQuery({
    queryKey: ['reportTemplates'],
    tables: ['report_templates'],
    query: getReportTemplates,
  });
}

/** The data is null until the user fills in a field. */
export function useReportProfile(): UseQueryResult<ReportProfile | null> {
  return useDatabaseQuery({
    queryKey: ['reportProfile'],
    tables: ['report_profiles'],
    query: (connection) => getLiveRecord(connection, 'reportProfile', REPORT_PROFILE_ID),
  });
}

export function useShareReport(): UseMutationResult<void, Error, SavedReport> {
  return useServiceMutation(shareReport, {
    errorMessage: 'Couldn’t open sharing. The report is saved in Reports.',
  });
}
