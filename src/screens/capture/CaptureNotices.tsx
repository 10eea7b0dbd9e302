import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { LIMITS } from '../../constants/limits';
import { colors, radii, spacing } from '../../constants/theme';
import { formatCount } from '../../domain/formatQuantities';
import { usePlan } from '../../hooks/usePlan';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useStores } from '../../hooks/useStores';

/** The count of free captures shows from this many down. */
const QUOTA_NOTICE_THRESHOLD = 10;

function QuotaNotice(): ReactElement | null {
  const { data: plan } = usePlan();
  if (plan === undefined || plan.isPro) return null;
  const remainingCount = Math.max(0, LIMITS.freeCaptures - plan.captureCount);
  if (remainingCount > QUOTA_NOTICE_THRESHOLD) return null;
  return (
    <View style={styles.quota}>
      <AppText variant="captionMedium" color="onDark">
        {remainingCount === 0
          ? 'No free captures left'
          : `${formatCount(remainingCount, 'free capture')} left`}
      </AppText>
    </View>
  );
}

function FailedMediaNotice(): ReactElement | null {
  const draftStore = useStores().draft;
  const hasFailedMedia = useStore(draftStore, (state) =>
    state.pendingMedia.some(({ failedWrite }) => failedWrite !== null),
  );
  const { retryFailedMedia, discardFailedMedia } = draftStore.getState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const retry = useServiceMutation(retryFailedMedia, {
    errorMessage: 'Still couldn’t store it. Free up more space.',
  });
  if (!hasFailedMedia) return null;

  return (
    <>
      <Banner
        tone="error"
        message="A photo or voice note isn’t stored yet. Free up some space, then save."
        action={{ label: 'Options', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Not stored yet"
          actions={[
            { label: 'Try again', onPress: () => retry.mutate() },
            {
              label: 'Discard',
              description: 'The rest of the draft stays.',
              isDestructive: true,
              onPress: discardFailedMedia,
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CaptureNotices(): ReactElement {
  return (
    <>
      <QuotaNotice />
      <FailedMediaNotice />
    </>
  );
}

const styles = StyleSheet.create({
  quota: {
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.darkControl,
  },
});
