import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getAttentionMessage } from '../../domain/sync/syncStatusText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../ui/Banner';
import { SYNC_APPEARANCE } from './syncAppearance';

/** Takes no space while sync is off or working. */
export function SyncStatusStrip(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: status } = useSyncStatus();
  const message = status ? getAttentionMessage(status) : null;
  if (!status || message === null) return null;
  const isNotice = status.trashedCount > 0 || status.type === 'upToDate' || status.type === 'syncing';
  return (
    <Banner
      message={message}
      tone={status.type === 'unreachable' && !isNotice ? 'info' : 'warning'}
      icon={isNotice ? undefined : SYNC_APPEARANCE[status.type].icon}
      action={{ label: 'Details', onPress: () => navigation.navigate('Sync') }}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: spacing.md, marginBottom: 12 },
});
