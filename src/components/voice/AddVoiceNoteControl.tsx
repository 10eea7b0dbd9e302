import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppError } from '../../domain/errors';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { createMediaWrite, type MediaWrite } from '../../services/media/createMediaWrite';
import { storeAudioFile, type FinishedRecording } from '../../services/media/storeMediaFiles';
import { addVoiceNote } from '../../services/voice/editVoiceNotes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DiscardChangesGuard } from '../ui/DiscardChangesGuard';
import { RecordingMeter } from './RecordingMeter';

/** Records a voice note for a saved finding. It starts and stops by tap, because a hold would fight the scroll view. */
export function AddVoiceNoteControl({ findingId }: { findingId: string }): ReactElement {
  const { showToast } = useToast();
  const storage = useServiceMutation((_context, write: MediaWrite) => write(), {
    errorMessage: 'Couldn’t store the voice note. Free up some space.',
  });
  const completion = useServiceMutation(async (context, result: Promise<FinishedRecording | null>) => {
    const recording = await result;
    if (recording === null) {
      showToast({ message: 'That was too short to keep.', tone: 'info' });
      return;
    }
    storage.mutate(
      createMediaWrite(
        () => storeAudioFile(context, recording),
        (voiceNote) => addVoiceNote(context, findingId, voiceNote),
      ),
    );
  });
  const recorder = useVoiceRecorder(completion.mutate);

  if (storage.isError && !(storage.error instanceof AppError)) {
    return (
      <>
        <Banner
          tone="error"
          message="The voice note isn’t stored yet. Free up some space before you leave this finding."
          action={{ label: 'Try again', onPress: () => storage.mutate(storage.variables) }}
        />
        <DiscardChangesGuard hasChanges message="The voice note isn’t stored yet." />
      </>
    );
  }
  return (
    <View style={styles.control}>
      {recorder.isRecording && <RecordingMeter recorder={recorder} />}
      <Button
        label={recorder.isRecording ? 'Stop recording' : 'Record voice note'}
        icon={recorder.isRecording ? Square : Mic}
        variant={recorder.isRecording ? 'danger' : 'secondary'}
        isLoading={completion.isPending || storage.isPending}
        onPress={recorder.isRecording ? recorder.stopRecording : recorder.startRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
});
