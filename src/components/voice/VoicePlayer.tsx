import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { formatDuration } from '../../domain/formatQuantities';
import type { VoiceNote } from '../../domain/records';
import { resampleLevels } from '../../domain/waveform';
import { useIsDownloading } from '../../hooks/useIsDownloading';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Waveform } from './Waveform';

const BAR_PITCH = 6;
const SEEK_STEP_SEC = 5;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function VoicePlayer({ voiceNote }: { voiceNote: VoiceNote }): ReactElement {
  const { isPlaying, positionSec, togglePlayback, seekPlayback } = useVoicePlayback(voiceNote);
  const [width, setWidth] = useState(0);
  const pressFractionRef = useRef(0);
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = useMemo(() => resampleLevels(voiceNote.levels, barCount), [voiceNote.levels, barCount]);
  const { durationSec } = voiceNote;
  const isAtStart = !isPlaying && positionSec === 0;
  const isDownloading = useIsDownloading(voiceNote.filePath);

  if (isDownloading)
    return <Banner icon={CloudDownload} message="Downloading voice note…" style={styles.banner} />;
  return (
    <View style={styles.player}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause voice note' : 'Play voice note'}
        variant="primary"
        onPress={togglePlayback}
      />
      <AppPressable
        label="Position in voice note"
        role="slider"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekPlayback(
            positionSec + (nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => {
          pressFractionRef.current = nativeEvent.locationX / width || 0;
        }}
        // A touch that turns into a scroll never reaches `onPress`.
        onPress={() => seekPlayback(pressFractionRef.current * durationSec)}
        style={styles.track}
      >
        <Waveform
          levels={levels}
          activeCount={isAtStart ? barCount : Math.round((positionSec / durationSec) * barCount)}
          activeColor="link"
        />
      </AppPressable>
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        {formatDuration(isAtStart ? durationSec : positionSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flex: 1 },
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', height: sizes.touchTarget },
  time: { minWidth: 30, fontVariant: ['tabular-nums'] },
});
