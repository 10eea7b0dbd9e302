import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Product } from '../platform/Billing';
import { useServiceContext } from './useServiceContext';

/** Asks the store for the yearly plan on mount, and again when the phone reconnects. */
export function useProduct(): UseQueryResult<Product> {
  const { billing, network } = useServiceContext();
  const query = useQuery({ queryKey: ['product'], queryFn: () => billing.getProduct(), gcTime: 0 });
  const { refetch } = query;
  useEffect(
    () =>
      network.subscribe((isConnected) => {
        if (isConnected) void refetch();
      }),
    [network, refetch],
  );
  return query;
}
