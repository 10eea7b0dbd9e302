import type { UseQueryResult } from '@tanstack/react-query';

import { getSettings } from '../db/queries/settings';
import type { Settings } from '../domain/settings';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery({ queryKey: ['settings'], tables: ['settings'], query: getSettings });
}
