import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getVoiceNotes } from '../../db/queries/voiceNotes';
import type { Finding, VoiceNote } from '../../domain/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { removeVoiceNote } from '../../services/voice/editVoiceNotes';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { AddVoiceNoteControl } from './AddVoiceNoteControl';
import { RemoveVoiceNoteSheet } from './RemoveVoiceNoteSheet';
import { TranscriptField } from './TranscriptField';
import { TranscriptStatus } from './TranscriptStatus';
import { VoicePlayer } from './VoicePlayer';

/** A finding's voice note and transcript, or the control that records one. */
export function VoiceNoteSection({ finding }: { finding: Finding }): ReactElement | null {
  const [voiceNoteToRemove, setVoiceNoteToRemove] = useState<VoiceNote | null>(null);
  const removal = useServiceMutation(removeVoiceNote);
  const {
    data: voiceNotes,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['voiceNotes', finding.id],
    tables: ['voice_notes'],
    query: (connection) => getVoiceNotes(connection, [finding.id]),
  });

  if (isError) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Banner tone="error" message="Couldn’t load the voice note." action={action} />;
  }
  if (voiceNotes === undefined) return null;
  if (voiceNotes.length === 0 && finding.transcript === null)
    return <AddVoiceNoteControl findingId={finding.id} />;

  const isUnfinished = finding.transcriptState === 'pending' || finding.transcriptState === 'failed';
  return (
    <Card style={styles.card}>
      {voiceNotes.map((voiceNote) => (
        <View key={voiceNote.id} style={styles.playerRow}>
          <VoicePlayer voiceNote={voiceNote} />
          <IconButton
            icon={Trash}
            label="Remove voice note"
            onPress={() => setVoiceNoteToRemove(voiceNote)}
          />
        </View>
      ))}
      {isUnfinished && <TranscriptStatus finding={finding} />}
      <TranscriptField finding={finding} />
      {voiceNoteToRemove && (
        <RemoveVoiceNoteSheet
          message={voiceNotes.length > 1 ? 'The transcript stays.' : 'Its transcript is removed too.'}
          onRemove={() => removal.mutate(voiceNoteToRemove)}
          onClose={() => setVoiceNoteToRemove(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 12 },
  playerRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -12 },
});
