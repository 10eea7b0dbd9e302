import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { SYNC_STATUS_TABLE_NAMES } from '../db/queries/syncState';
import type { SyncStatus } from '../domain/sync/syncStatus';
import { getSyncStatus } from '../services/sync/getSyncStatus';
import { turnSyncOff, turnSyncOn } from '../services/sync/syncSettings';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePaywallHandler } from './usePaywallHandler';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  const context = useServiceContext();
  return useDatabaseQuery({
    queryKey: ['syncStatus'],
    tables: SYNC_STATUS_TABLE_NAMES,
    query: (connection) => getSyncStatus(context, connection),
  });
}

/** Turns sync on or off. Without Pro, turning it on opens the Paywall. */
export function useSyncSwitch(): UseMutationResult<void, Error, boolean> {
  return useServiceMutation((context, isOn: boolean) => (isOn ? turnSyncOn(context) : turnSyncOff(context)), {
    errorMessage: 'Couldn’t change sync. Try again.',
    handleError: usePaywallHandler('sync'),
  });
}
