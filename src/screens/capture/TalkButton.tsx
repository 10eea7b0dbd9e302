import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { RemoveVoiceNoteSheet } from '../../components/voice/RemoveVoiceNoteSheet';
import { colors, radii, spacing } from '../../constants/theme';
import { usePermission } from '../../hooks/usePermission';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { removeDraftVoiceNote } from '../../services/capture/editDraft';
import type { DraftMedia } from './useDraftMedia';

const CIRCLE_SIZE = 56;
/** A thumb that drifts while its owner walks must not end the recording. */
const PRESS_RETENTION_OFFSET = 2000;
const TOGGLE_ACTIONS = [{ name: 'activate' }];

/** Hold to record. A screen reader cannot hold, so its activation starts and stops instead. */
export function TalkButton({ media: { recorder, hasVoiceNote } }: { media: DraftMedia }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: removeVoiceNote } = useServiceMutation(removeDraftVoiceNote);
  const isDenied = usePermission('microphone').status === 'denied';
  const { isRecording } = recorder;

  function startRecording(): void {
    if (hasVoiceNote) setIsSheetOpen(true);
    else recorder.startRecording();
  }
  const toggleRecording = isRecording ? recorder.stopRecording : startRecording;
  const idleCaption = isDenied ? 'Mic is off' : 'Hold to talk';

  return (
    <>
      <AppPressable
        label={isRecording ? 'Stop recording' : 'Record voice note'}
        onPressIn={startRecording}
        onPressOut={recorder.stopRecording}
        // Ends a quick tap at once: `Pressable` delays its `onPressOut`.
        onPress={recorder.stopRecording}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        cancelable={false}
        accessibilityActions={TOGGLE_ACTIONS}
        onAccessibilityAction={toggleRecording}
        onAccessibilityTap={toggleRecording}
        style={styles.button}
        pressedStyle={styles.pressed}
      >
        <View style={[styles.circle, isRecording && styles.recording]}>
          <Icon icon={isDenied ? MicOff : Mic} color="onDark" />
        </View>
        <AppText variant="captionMedium" color="onDark" align="center" selectable={false}>
          {isRecording ? 'Recording' : idleCaption}
        </AppText>
      </AppPressable>
      {isSheetOpen && (
        <RemoveVoiceNoteSheet
          title="This finding has a voice note"
          message="Save the finding to start the next one, or remove its voice note to record again."
          onRemove={() => removeVoiceNote()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  pressed: { transform: [{ scale: 1.08 }] },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.darkBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  recording: { borderColor: colors.onDark, backgroundColor: colors.critical },
});
