import { useState } from 'react';

/** Rows in a list's first page: three screens' worth on a phone. */
export const FIRST_PAGE_SIZE = 24;

const NEXT_PAGE_SIZE = 100;

interface PageLimit {
  limit: number;
  /** Call with the number of loaded rows when the list nears its end. */
  loadNextPage: (loadedCount: number) => void;
}

/** The `limit` of a list query, which grows as the user scrolls and starts again when `listKey` changes. */
export function usePageLimit(listKey = ''): PageLimit {
  const [page, setPage] = useState({ listKey, limit: FIRST_PAGE_SIZE });
  const limit = page.listKey === listKey ? page.limit : FIRST_PAGE_SIZE;
  return {
    limit,
    loadNextPage: (loadedCount) => {
      if (loadedCount >= limit) setPage({ listKey, limit: limit + NEXT_PAGE_SIZE });
    },
  };
}
