import { QueryClient } from '@tanstack/react-query';

import { ALL_TABLE_NAMES, type Database, type TableName } from '../db/Database';
import type { AppLifecycle } from '../platform/AppLifecycle';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

/** Data is local, so a query never waits for a network and is stale only after a commit to one of its tables. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Invalidates the queries that read a table after each commit to it. Returns the unsubscribe function. */
export function invalidateQueriesOnCommit(queryClient: QueryClient, database: Database): () => void {
  return database.subscribe(ALL_TABLE_NAMES, (writtenTables) => {
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.tables.some((tableName) => writtenTables.has(tableName)) ?? false,
    });
  });
}

/** "Today", "overdue" and the active visit depend on the time, which passes while the app is away. */
export function invalidateQueriesOnForeground(
  queryClient: QueryClient,
  appLifecycle: AppLifecycle,
): () => void {
  return appLifecycle.subscribe((state) => {
    if (state === 'active')
      void queryClient.invalidateQueries({ predicate: (query) => query.meta !== undefined });
  });
}
