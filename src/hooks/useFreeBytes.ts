import { useQuery } from '@tanstack/react-query';

import { useServiceContext } from './useServiceContext';

/** Returns the phone's free space, read again after each saved finding and on foreground. */
export function useFreeBytes(): number | undefined {
  const { fileStore } = useServiceContext();
  const { data } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => fileStore.getFreeBytes(),
    meta: { tables: ['findings'] },
    staleTime: 0,
  });
  return data;
}
