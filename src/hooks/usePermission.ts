import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionName, PermissionStatus } from '../platform/Permissions';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

interface PermissionControl {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings when the permission is denied. */
  requestPermission: () => void;
}

/** Follows a permission, also when the user changes it in the system settings and returns. */
export function usePermission(name: PermissionName): PermissionControl {
  const { permissions, appLifecycle } = useServiceContext();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.getStatus(name),
    staleTime: 0,
  });

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [appLifecycle, refetch],
  );

  const request = useServiceMutation(
    async () => {
      await (status === 'denied' ? permissions.openSystemSettings() : permissions.requestPermission(name));
      // One answer can settle two permissions: on Android, speech is the microphone's.
      await queryClient.invalidateQueries({ queryKey: ['permission'] });
    },
    { errorMessage: 'Couldn’t ask for permission. Try again.' },
  );

  return { status, requestPermission: () => request.mutate() };
}
