import { useEffect } from 'react';

import { parseNotificationId } from '../domain/notifications';
import { useIsLocked } from '../hooks/useIsLocked';
import { useServiceContext } from '../hooks/useServiceContext';
import { navigationRef } from './navigationRef';

/** Opens what a tapped notification names. The tap waits in `Notifications` until the app can navigate. */
export function useNotificationTaps(isNavigationReady: boolean): void {
  const { notifications } = useServiceContext();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!isNavigationReady || isLocked) return;
    function openTappedNotification(): void {
      const id = notifications.takeTappedId();
      const target = id === null ? null : parseNotificationId(id);
      if (target?.type === 'dailyReview') navigationRef.navigate('DailyReview');
      if (target?.type === 'reminder')
        navigationRef.navigate('FindingDetail', { findingId: target.findingId });
    }
    openTappedNotification();
    return notifications.subscribeToTaps(openTappedNotification);
  }, [notifications, isNavigationReady, isLocked]);
}
