import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { RemoveVoiceNoteSheet } from '../../components/voice/RemoveVoiceNoteSheet';
import { colors, radii, sizes } from '../../constants/theme';
import type { DraftVoiceNote } from '../../domain/draft';
import { formatDuration } from '../../domain/formatQuantities';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { removeDraftVoiceNote } from '../../services/capture/editDraft';

export function DraftVoiceChip({ voiceNote }: { voiceNote: DraftVoiceNote }): ReactElement {
  const { isPlaying, positionSec, togglePlayback } = useVoicePlayback(voiceNote);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: removeVoiceNote } = useServiceMutation(removeDraftVoiceNote);
  const duration = formatDuration(voiceNote.durationSec);

  return (
    <View style={styles.chip}>
      <AppPressable
        label={isPlaying ? 'Pause voice note' : `Play voice note, ${duration}`}
        onPress={togglePlayback}
        style={styles.play}
      >
        <Icon icon={isPlaying ? Pause : Play} color="onDark" size={sizes.iconSmall} />
        <AppText variant="bodyMedium" color="onDark" style={styles.time}>
          {isPlaying ? formatDuration(positionSec) : duration}
        </AppText>
      </AppPressable>
      <AppPressable label="Remove voice note" onPress={() => setIsSheetOpen(true)} style={styles.remove}>
        <Icon icon={X} color="onDarkSecondary" size={sizes.iconSmall} />
      </AppPressable>
      {isSheetOpen && (
        <RemoveVoiceNoteSheet
          message="You can record another afterwards."
          onRemove={() => removeVoiceNote()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.darkControl },
  play: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingStart: 12 },
  time: { fontVariant: ['tabular-nums'] },
  remove: { alignItems: 'center', justifyContent: 'center' },
});
