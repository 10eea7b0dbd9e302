import { useState } from 'react';

import { FIRST_PAGE_SIZE, NEXT_PAGE_SIZE } from '../constants/paging';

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
