import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Returns a stable function, so that memoized list rows do not render again. */
export function useOpenFinding(): (findingId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((findingId) => navigation.navigate('FindingDetail', { findingId }), [navigation]);
}
