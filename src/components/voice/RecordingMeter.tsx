import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatDuration } from '../../domain/formatQuantities';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Waveform } from './Waveform';

const BAR_COUNT = 24;

/** The timer and the latest input levels of a running recording. */
export function RecordingMeter({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  const { durationSec, levels } = useStore(recorder.progressStore);
  const recentLevels = Array.from(
    { length: BAR_COUNT },
    (_, index) => levels[levels.length - BAR_COUNT + index] ?? 0,
  );
  const duration = formatDuration(Math.floor(durationSec));
  return (
    <View accessible role="timer" aria-label={`Recording, ${duration}`} style={styles.meter}>
      <ColorDot color={colors.critical} />
      <AppText variant="bodyBold" color="critical" style={styles.duration}>
        {duration}
      </AppText>
      <Waveform levels={recentLevels} activeCount={BAR_COUNT} activeColor="critical" />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: colors.criticalTint,
  },
  duration: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
