import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, spacing } from '../../constants/theme';
import { getQueuedVoiceNotes } from '../../db/queries/voiceNotes';
import type { Finding } from '../../domain/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import type { TranscriberAvailability } from '../../platform/Transcriber';
import { prepareTranscriber } from '../../services/transcription/prepareTranscriber';
import { retryTranscription } from '../../services/transcription/transcribeVoiceNote';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

const UNAVAILABLE_TEXTS: Partial<Record<TranscriberAvailability, { message: string; actionLabel: string }>> =
  {
    permissionNeeded: {
      message:
        'Transcribing needs permission for speech recognition and the microphone. Audio stays on this phone.',
      actionLabel: 'Allow',
    },
    modelMissing: {
      message: 'Download your language once to transcribe offline.',
      actionLabel: 'Download',
    },
    unsupportedLanguage: {
      message: 'This phone can’t transcribe its language offline. The audio is kept.',
      actionLabel: 'Try again',
    },
    unsupportedDevice: {
      message: 'This phone can’t transcribe offline, and Snagwren never sends audio away. The audio is kept.',
      actionLabel: 'Try again',
    },
  };

/** Says where a pending or failed transcription stands, and what would move it on. */
export function TranscriptStatus({ finding }: { finding: Finding }): ReactElement | null {
  const { transcriber } = useServiceContext();
  const { showToast } = useToast();
  const isActive = useStore(useStores().transcription, (state) => state.activeFindingId === finding.id);
  const availability = useQuery({
    queryKey: ['transcriberAvailability'],
    queryFn: () => transcriber.getAvailability(),
    meta: { tables: ['findings'] },
    staleTime: 0,
  });
  const isQueuedHere = useDatabaseQuery({
    queryKey: ['isTranscriptionQueued', finding.id],
    tables: ['findings', 'voice_notes'],
    query: async (connection) => (await getQueuedVoiceNotes(connection, finding.id)).length > 0,
  }).data;
  const retry = useServiceMutation(
    async (context) => {
      const result = await prepareTranscriber(context);
      await retryTranscription(context, finding.id);
      if (result === 'modelMissing') {
        showToast({
          message: 'The phone will download your language. Try again in a few minutes.',
          tone: 'info',
        });
      }
    },
    { errorMessage: 'Couldn’t start transcribing. Try again.' },
  );

  if (isQueuedHere === undefined) return null;
  if (retry.isPending || isActive || (isQueuedHere && finding.transcriptAttemptCount === 0)) {
    const isDownloading = retry.isPending && availability.data === 'modelMissing';
    return (
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.link} />
        <AppText variant="captionMedium" color="link" style={styles.progressText}>
          {isDownloading ? 'Downloading your language…' : 'Transcribing…'}
        </AppText>
      </View>
    );
  }

  function getTexts(): { message: string; actionLabel: string } {
    if (finding.transcriptState === 'pending' && !isQueuedHere) {
      return { message: 'The phone that recorded this will transcribe it.', actionLabel: 'Transcribe here' };
    }
    const message =
      finding.transcriptState === 'failed'
        ? 'Couldn’t transcribe this voice note. The audio is kept.'
        : 'Not transcribed yet. Snagwren tries again when it next opens.';
    return UNAVAILABLE_TEXTS[availability.data ?? 'available'] ?? { message, actionLabel: 'Try again' };
  }

  const { message, actionLabel } = getTexts();
  return (
    <Banner
      tone={finding.transcriptState === 'failed' ? 'warning' : 'info'}
      message={message}
      action={{ label: actionLabel, onPress: () => retry.mutate() }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  progressText: { flex: 1 },
});
