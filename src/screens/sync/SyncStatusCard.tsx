import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYNC_APPEARANCE } from '../../components/sync/syncAppearance';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { spacing, tones } from '../../constants/theme';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { getSyncDetail, getSyncTitle } from '../../domain/sync/syncStatusText';
import { useServiceContext } from '../../hooks/useServiceContext';

export function SyncStatusCard({ status }: { status: SyncStatus }): ReactElement {
  const { cloudFiles } = useServiceContext();
  const { icon, tone } = SYNC_APPEARANCE[status.type];
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} size={64} color={tones[tone].foreground} background={tones[tone].background} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {getSyncTitle(status)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {getSyncDetail(status, cloudFiles.providerName)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingVertical: spacing.lg },
  texts: { gap: spacing.xs, maxWidth: 420 },
});
