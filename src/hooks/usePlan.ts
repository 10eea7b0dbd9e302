import type { UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '../domain/plan';
import { getPlan } from '../services/billing/enforcePlan';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

/** A change of entitlement also writes to the settings, which refreshes this query. */
export function usePlan(): UseQueryResult<Plan> {
  const context = useServiceContext();
  return useDatabaseQuery({
    queryKey: ['plan'],
    tables: ['settings'],
    query: (connection) => getPlan(context, connection),
  });
}
