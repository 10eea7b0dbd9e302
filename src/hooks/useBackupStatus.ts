import type { UseQueryResult } from '@tanstack/react-query';

import { getBackupStatus, getContentCounts } from '../db/queries/backup';
import { getDraft } from '../db/queries/drafts';
import { getSettings } from '../db/queries/settings';
import { formatBackupAge, isBackupDue } from '../domain/backup/backupStatus';
import type { ContentCounts } from '../domain/backup/format';
import { isDraftEmpty } from '../domain/draft';
import type { Settings } from '../domain/settings';
import { useDatabaseQuery } from './useDatabaseQuery';

interface BackupStatusView {
  ageText: string;
  hasBackup: boolean;
  isDue: boolean;
}

export function useBackupStatus(): UseQueryResult<BackupStatusView> {
  return useDatabaseQuery({
    queryKey: ['backupStatus'],
    tables: [
      'settings',
      'visits',
      'findings',
      'photos',
      'annotations',
      'voice_notes',
      'reinspection_results',
    ],
    query: async (connection, now) => {
      const status = await getBackupStatus(connection);
      return {
        ageText: formatBackupAge(status.lastBackupAt, now),
        hasBackup: status.lastBackupAt !== null,
        isDue: isBackupDue(status, now),
      };
    },
  });
}

export interface PhoneContent {
  counts: ContentCounts;
  hasDraft: boolean;
  settings: Settings;
}

/** What an export would hold and a restore would replace. */
export function usePhoneContent(): UseQueryResult<PhoneContent> {
  return useDatabaseQuery({
    queryKey: ['phoneContent'],
    tables: ['settings', 'drafts', 'visits', 'findings', 'photos', 'voice_notes'],
    query: async (connection) => ({
      counts: await getContentCounts(connection),
      hasDraft: !isDraftEmpty(await getDraft(connection)),
      settings: await getSettings(connection),
    }),
  });
}
