import { getListItems } from '../db/queries/listItems';
import type { ListItem } from '../domain/records';
import { useDatabaseQuery } from './useDatabaseQuery';

const NO_ITEMS: readonly ListItem[] = [];

/** Returns the live items of all four lists in list order, or none while they load. */
export function useListItems(): readonly ListItem[] {
  const { data } = useDatabaseQuery({
    queryKey: ['listItems'],
    tables: ['list_items'],
    query: getListItems,
    structuralSharing: false,
  });
  return data ?? NO_ITEMS;
}
