import type { UseQueryResult } from '@tanstack/react-query';

import { getBackupStatus } from '../db/queries/backup';
import { formatBackupAge, isBackupDue } from '../domain/backup/backupStatus';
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
