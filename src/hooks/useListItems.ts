import type { UseQueryResult } from '@tanstack/react-query';

import { getListItems } from '../db/queries/listItems';
import type { ListItem } from '../domain/records';
import { useDatabaseQuery } from './useDatabaseQuery';

const NO_ITEMS: readonly ListItem[] = [];

export function useListItemsQuery(): UseQueryResult<readonly ListItem[]> {
  return useDatabaseQuery({
    queryKey: ['listItems'],
    tables: ['list_items'],
    query: getListItems,
    structuralSharing: false,
  });
}

/** Returns the live items of all four lists in list order, or none while they load. */
export function useListItems(): readonly ListItem[] {
  return useListItemsQuery().data ?? NO_ITEMS;
}
