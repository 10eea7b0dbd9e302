import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Finding } from '../../domain/records';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { editTranscript } from '../../services/voice/editVoiceNotes';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { DiscardChangesGuard } from '../ui/DiscardChangesGuard';
import { Icon } from '../ui/Icon';

export function TranscriptField({ finding }: { finding: Finding }): ReactElement {
  const { error, ...inputProps } = useAutosavedText(finding.transcript ?? '', (context, text) =>
    editTranscript(context, finding.id, text),
  );
  const isSilent = finding.transcriptState === 'done' && !finding.manualFields.includes('transcript');
  return (
    <View>
      <AppTextInput
        {...inputProps}
        label="Transcript"
        placeholder={isSilent ? 'No speech was heard. Type it here.' : 'Type the transcript yourself'}
        multiline
        scrollEnabled={false}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Pencil} color="textSecondary" size={sizes.iconSmall} />
      </View>
      {error !== null && (
        <AppText role="alert" aria-live="polite" variant="caption" color="critical">
          {error}
        </AppText>
      )}
      <DiscardChangesGuard hasChanges={error !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingTop: spacing.sm,
    paddingBottom: 0,
    paddingStart: 0,
    paddingEnd: spacing.xl,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  icon: { position: 'absolute', top: 10, end: 2, pointerEvents: 'none' },
});
