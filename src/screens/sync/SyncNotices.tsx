import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { getDamagedNotice, getTrashedNotice } from '../../domain/sync/syncStatusText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { dismissDamagedNotice, dismissTrashedNotice } from '../../services/sync/syncSettings';

export function SyncNotices({ status }: { status: SyncStatus }): ReactElement {
  const navigation = useAppNavigation();
  const viewTrashed = useServiceMutation(dismissTrashedNotice, {
    onSuccess: () => navigation.navigate('RecentlyDeleted'),
  });
  const dismissDamaged = useServiceMutation(dismissDamagedNotice);
  return (
    <>
      {status.trashedCount > 0 && (
        <Banner
          tone="warning"
          message={getTrashedNotice(status.trashedCount)}
          action={{ label: 'View', onPress: () => viewTrashed.mutate() }}
        />
      )}
      {status.damagedCount > 0 && (
        <Banner
          tone="warning"
          message={getDamagedNotice(status.damagedCount)}
          action={{ label: 'Dismiss', onPress: () => dismissDamaged.mutate() }}
        />
      )}
    </>
  );
}
