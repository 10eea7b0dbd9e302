import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getDraft } from '../db/queries/drafts';
import type { Draft } from '../domain/draft';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStores } from './useStores';

export type DraftContent = Omit<Draft, 'text'>;

/** The stored draft without its text, so that a keystroke leaves the result unchanged. */
export function useDraftContent(): UseQueryResult<DraftContent> {
  return useDatabaseQuery({
    queryKey: ['draftContent'],
    tables: ['drafts'],
    async query(connection) {
      const { priority, photos, voiceNote } = await getDraft(connection);
      return { priority, photos, voiceNote };
    },
  });
}

/** Returns the note as it is on screen, or undefined while the stored one loads. */
export function useDraftText(): string | undefined {
  const typedText = useStore(useStores().draft, (state) => state.typedText);
  const { data: storedText } = useDatabaseQuery({
    queryKey: ['draftText'],
    tables: ['drafts'],
    query: async (connection) => (await getDraft(connection)).text,
    enabled: typedText === null,
  });
  return typedText ?? storedText;
}
