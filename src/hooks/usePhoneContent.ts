import type { UseQueryResult } from '@tanstack/react-query';

import { getContentCounts } from '../db/queries/backup';
import { getDraft } from '../db/queries/drafts';
import { getSettings } from '../db/queries/settings';
import type { ContentCounts } from '../domain/backup/format';
import { isDraftEmpty } from '../domain/draft';
import type { Settings } from '../domain/settings';
import { useDatabaseQuery } from './useDatabaseQuery';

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
