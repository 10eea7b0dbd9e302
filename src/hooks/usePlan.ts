import type { UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '../domain/plan';
import { getPlan } from '../services/billing/enforcePlan';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

/** The entitlement is not in the database: invalidate this key after caching a new one. */
export const PLAN_QUERY_KEY = ['plan'];

export function usePlan(): UseQueryResult<Plan> {
  const context = useServiceContext();
  return useDatabaseQuery({
    queryKey: PLAN_QUERY_KEY,
    tables: ['settings'],
    query: (connection) => getPlan(context, connection),
  });
}
