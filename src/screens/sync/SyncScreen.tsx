import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Footer } from '../../components/ui/Footer';
import { ProBadge } from '../../components/ui/ProBadge';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { spacing } from '../../constants/theme';
import { formatCount } from '../../domain/formatQuantities';
import type { SyncStatus, SyncStatusType } from '../../domain/sync/syncStatus';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSyncStatus, useSyncSwitch } from '../../hooks/useSyncStatus';
import { SyncAction } from './SyncAction';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';

const CLOUD_READABLE_TYPES: SyncStatusType[] = ['upToDate', 'syncing', 'storageFull'];

function formatPendingCount(count: number): string {
  return count === 0 ? 'Nothing' : formatCount(count, 'item');
}

/** A phone that cannot read the cloud does not know that nothing is waiting there. */
function formatIncomingCount({ type, incomingCount, newerCount }: SyncStatus): string {
  const count = incomingCount + newerCount;
  return count === 0 && !CLOUD_READABLE_TYPES.includes(type) ? 'Not known' : formatPendingCount(count);
}

function SyncDetails({ status }: { status: SyncStatus }): ReactElement {
  const { providerName } = useServiceContext().cloudFiles;
  const { formatRelativeDateTime } = useDateFormat();
  const syncSwitch = useSyncSwitch();
  const lastSynced = status.lastSyncedAt === null ? 'Not yet' : formatRelativeDateTime(status.lastSyncedAt);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Cloud}
          label={`Sync with ${providerName}`}
          accessory={!status.isPro && <ProBadge />}
          isOn={status.isOn}
          disabled={syncSwitch.isPending}
          onChange={syncSwitch.mutate}
        />
        {status.isOn && (
          <>
            <Row icon={CloudUpload} label="To send" value={formatPendingCount(status.outgoingCount)} />
            <Row icon={CloudDownload} label="To receive" value={formatIncomingCount(status)} />
            <Row icon={Clock} label="Last synced" value={lastSynced} />
          </>
        )}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        Your work goes only to your own {providerName}. Turning sync off deletes nothing. The notes of a
        deleted finding stay in {providerName} until you remove Snagwren’s data there. To move between an
        iPhone and an Android phone, use a backup.
      </AppText>
    </>
  );
}

export function SyncScreen(): ReactElement {
  const statusQuery = useSyncStatus();
  const footer = statusQuery.data && (
    <Footer>
      <SyncAction type={statusQuery.data.type} />
    </Footer>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader title="Sync" />
      <QueryBoundary query={statusQuery} errorMessage="Couldn’t load the sync status.">
        {(status) => (
          <ScrollBody>
            <SyncNotices status={status} />
            <SyncStatusCard status={status} />
            {status.isConfigured && <SyncDetails status={status} />}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
