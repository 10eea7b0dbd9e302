import { useEffect, useState } from 'react';

export const PAGE_TURN_DURATION_MS = 250;

/**
 * Returns true while the page `pageId` is replacing another. Disable the page's actions for that time, or the
 * second tap of a double tap answers for a finding that the user has not seen.
 */
export function usePageTurn(pageId: string | undefined): boolean {
  const [settledPageId, setSettledPageId] = useState(pageId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPageId(pageId), PAGE_TURN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pageId]);
  return settledPageId !== pageId;
}
