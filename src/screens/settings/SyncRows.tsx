import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { SYNC_APPEARANCE } from '../../components/sync/syncAppearance';
import { ProBadge } from '../../components/ui/ProBadge';
import { Row } from '../../components/ui/Row';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { getSyncTitle } from '../../domain/sync/syncStatusText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSyncStatus, useSyncSwitch } from '../../hooks/useSyncStatus';

export function SyncRows(): ReactElement {
  const navigation = useAppNavigation();
  const { formatRelativeDateTime } = useDateFormat();
  const { data: status } = useSyncStatus();
  const syncSwitch = useSyncSwitch();
  const openSyncScreen = (): void => navigation.navigate('Sync');

  function describeStatus(shownStatus: SyncStatus): string {
    const { type, lastSyncedAt } = shownStatus;
    const title = getSyncTitle(shownStatus);
    return type === 'upToDate' && lastSyncedAt !== null
      ? `${title} · ${formatRelativeDateTime(lastSyncedAt)}`
      : title;
  }

  if (status?.type === 'notConfigured') {
    return <Row icon={Cloud} label="Sync" value="Not set up" valueTone="muted" onPress={openSyncScreen} />;
  }
  return (
    <>
      <SwitchRow
        icon={Cloud}
        label="Sync"
        accessory={status?.isPro === false && <ProBadge />}
        isOn={status?.isOn ?? false}
        disabled={syncSwitch.isPending}
        onChange={syncSwitch.mutate}
      />
      {status?.isOn && (
        <Row
          icon={SYNC_APPEARANCE[status.type].icon}
          label="Sync status"
          description={describeStatus(status)}
          accessibilityLabel={`Sync status, ${describeStatus(status)}`}
          onPress={openSyncScreen}
        />
      )}
    </>
  );
}
