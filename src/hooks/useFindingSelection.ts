import type { QueryKey } from '@tanstack/react-query';
import type { SQL } from 'drizzle-orm';
import { useCallback, useState } from 'react';

import { getFindingIds } from '../db/queries/findings';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface FindingSelection {
  isActive: boolean;
  /** Holds only findings that the list shows now, so an edit never reaches one that a filter hides. */
  selectedIds: readonly string[];
  areAllSelected: boolean;
  /** Returns undefined while the selection is not active. */
  getIsSelected: (findingId: string) => boolean | undefined;
  startSelection: () => void;
  endSelection: () => void;
  /** Stable. Starts the selection when it is not active. */
  toggleFinding: (findingId: string) => void;
  /** Selects every finding of the list, also those of pages that are not loaded, or else none. */
  toggleAll: () => void;
}

/** Selects among the findings that meet `condition`, which `listKey` identifies. */
export function useFindingSelection(listKey: QueryKey, condition: SQL | undefined): FindingSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const { data: listedIds = [] } = useDatabaseQuery({
    queryKey: ['selectableFindingIds', ...listKey],
    tables: ['findings', 'reinspection_results'],
    query: (connection) => getFindingIds(connection, condition),
    enabled: checkedIds !== null,
    structuralSharing: false,
  });
  const selectedIds = checkedIds === null ? [] : listedIds.filter((id) => checkedIds.has(id));
  const areAllSelected = selectedIds.length > 0 && selectedIds.length === listedIds.length;

  const toggleFinding = useCallback((findingId: string) => {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(findingId)) ids.add(findingId);
      return ids;
    });
  }, []);

  return {
    isActive: checkedIds !== null,
    selectedIds,
    areAllSelected,
    getIsSelected: (findingId) => checkedIds?.has(findingId),
    startSelection: () => setCheckedIds(new Set()),
    endSelection: () => setCheckedIds(null),
    toggleFinding,
    toggleAll: () => setCheckedIds(new Set(areAllSelected ? [] : listedIds)),
  };
}
