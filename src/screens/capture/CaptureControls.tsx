import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ImportButton } from '../../components/camera/ImportButton';
import { ShutterButton } from '../../components/camera/ShutterButton';
import { Button } from '../../components/ui/Button';
import { RecordingMeter } from '../../components/voice/RecordingMeter';
import { spacing } from '../../constants/theme';
import type { ListFieldValues } from '../../domain/records';
import type { CameraControl } from '../../hooks/useCamera';
import type { DraftContent } from '../../hooks/useDraft';
import { CriticalToggle } from './CriticalToggle';
import { DraftMediaStrip } from './DraftMediaStrip';
import { FieldChips } from './FieldChips';
import { NoteField } from './NoteField';
import { TalkButton } from './TalkButton';
import { useDraftMedia } from './useDraftMedia';
import { useSaveFinding } from './useSaveFinding';

/** Below this window width, divided by the font scale, Save has room only for its label. */
const MIN_SAVE_ICON_WINDOW_WIDTH = 280;

interface CaptureControlsProps {
  camera: CameraControl;
  draft: DraftContent;
  selectedVisitId: string | undefined;
  pinnedValues: Partial<ListFieldValues>;
}

/** With the keyboard open, Save moves beside the note and the bottom row gives up its space. */
export function CaptureControls({
  camera,
  draft,
  selectedVisitId,
  pinnedValues,
}: CaptureControlsProps): ReactElement {
  const media = useDraftMedia(draft);
  const saveFinding = useSaveFinding(selectedVisitId);
  const { recorder } = media;
  const isTyping = useKeyboardState((state) => state.isVisible) && !recorder.isRecording;
  const { width, fontScale } = useWindowDimensions();
  const saveIcon = width / fontScale < MIN_SAVE_ICON_WINDOW_WIDTH ? undefined : Check;

  function handleSave(): void {
    recorder.stopRecording();
    saveFinding();
  }

  return (
    <>
      <View style={[styles.row, styles.alignEnd]}>
        <View style={styles.fill}>
          <DraftMediaStrip draft={draft} />
        </View>
        <ImportButton photoCount={media.photoCount} onImport={media.addPhotos} />
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <FieldChips selectedVisitId={selectedVisitId} pinnedValues={pinnedValues} />
        </View>
        <CriticalToggle storedPriority={draft.priority} />
      </View>
      <View style={[styles.row, styles.alignEnd]}>
        <View style={styles.fill}>
          {recorder.isRecording ? <RecordingMeter recorder={recorder} /> : <NoteField />}
        </View>
        {isTyping && <Button label="Save" variant="accent" onPress={handleSave} />}
      </View>
      {!isTyping && (
        <View style={[styles.row, styles.actionRow]}>
          <View style={styles.fill}>
            <TalkButton media={media} />
          </View>
          {camera.problem === null && (
            <ShutterButton
              disabled={!camera.isReady}
              onPress={() => media.addPhotos(async () => [await camera.takePicture()])}
            />
          )}
          <View style={styles.fill}>
            <Button label="Save" icon={saveIcon} variant="accent" onPress={handleSave} style={styles.save} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  alignEnd: { alignItems: 'flex-end' },
  actionRow: { gap: spacing.md, paddingTop: spacing.sm },
  save: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 160,
    minHeight: 56,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
