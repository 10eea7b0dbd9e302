import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Connection, TableName } from '../db/Database';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServiceContext } from './useServiceContext';

interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  /** A commit to one of these tables runs `query` again. */
  tables: readonly TableName[];
  /** Returns null, never undefined, for "nothing". */
  query: (connection: Connection, now: number) => Promise<Data>;
  enabled?: boolean;
  /** Shows the previous key's data while this key loads, as search results and longer pages need. */
  keepsPreviousData?: boolean;
  /** False when `query` returns a cached object whose identity matters. */
  structuralSharing?: boolean;
}

/** Reads from the database. A screen that is covered by another catches up when it is focused again. */
export function useDatabaseQuery<Data>({
  tables,
  query,
  keepsPreviousData = false,
  ...options
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database, clock } = useServiceContext();
  return useQuery({
    ...options,
    queryFn: () => database.read((connection) => query(connection, clock.getTime())),
    meta: { tables },
    subscribed: useIsScreenFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
