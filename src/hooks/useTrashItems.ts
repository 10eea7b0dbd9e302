import type { UseQueryResult } from '@tanstack/react-query';

import { getTrashItems } from '../db/queries/trash';
import type { TrashItem } from '../domain/trashItem';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTrashItems(limit: number): UseQueryResult<TrashItem[]> {
  return useDatabaseQuery({
    queryKey: ['trashItems', limit],
    tables: ['visits', 'findings', 'photos', 'purge_marks'],
    query: (connection) => getTrashItems(connection, limit),
    keepsPreviousData: true,
  });
}
