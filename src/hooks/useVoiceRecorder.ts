import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LIMITS } from '../constants/limits';
import type { FinishedRecording } from '../services/media/storeMediaFiles';
import {
  startRecordingSession,
  type AutomaticStopReason,
  type RecordingProgress,
  type RecordingSession,
} from '../services/voice/recordingSession';
import { useInterruption } from './useInterruption';
import { usePermission } from './usePermission';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';
import { useToast } from './useToast';

const INITIAL_PROGRESS: RecordingProgress = { durationSec: 0, levels: [] };

const STOP_MESSAGES: Partial<Record<AutomaticStopReason, string>> = {
  limitReached: `Recording stopped at ${LIMITS.voiceNoteSeconds / 60} minutes. It has been kept.`,
  interrupted: 'Recording was interrupted. What you said has been kept.',
};

export interface VoiceRecorder {
  isRecording: boolean;
  /** Changes ten times a second, so only the timer subscribes to it. */
  progressStore: StoreApi<RecordingProgress>;
  /** Without the microphone permission it asks for that instead. */
  startRecording: () => void;
  /** Does nothing when no recording runs. */
  stopRecording: () => void;
}

/**
 * Records voice. However a recording ends, `onRecording` is called at that moment with the result to come, which
 * is null for a recording that is too short.
 */
export function useVoiceRecorder(
  onRecording: (result: Promise<FinishedRecording | null>) => void,
): VoiceRecorder {
  const context = useServiceContext();
  const { showToast } = useToast();
  const microphone = usePermission('microphone');
  const sessionRef = useRef<RecordingSession | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [progressStore] = useState(() => createStore(() => INITIAL_PROGRESS));

  const queryClient = useQueryClient();
  const permissionRequest = useServiceMutation(
    async ({ permissions }) => {
      // Someone who skipped both prompts in Onboarding would otherwise record notes that are never transcribed.
      const isGranted = (await permissions.requestPermission('microphone')) === 'granted';
      if (isGranted) await permissions.requestPermission('speech');
      await queryClient.invalidateQueries({ queryKey: ['permission'] });
    },
    { errorMessage: 'Couldn’t ask for permission. Try again.' },
  );

  function stopRecording(): void {
    const session = sessionRef.current;
    if (session === null) return;
    sessionRef.current = null;
    setIsRecording(false);
    onRecording(session.stopRecording());
  }

  function requestMicrophone(): void {
    if (microphone.status !== 'denied') {
      permissionRequest.mutate();
      return;
    }
    showToast({
      message: 'The microphone is off.',
      tone: 'info',
      action: { label: 'Open settings', onPress: microphone.requestPermission },
    });
  }

  function startRecording(): void {
    if (sessionRef.current !== null) return;
    // A press before the status has loaded records: the recorder itself refuses without the permission.
    if (microphone.status === 'askable' || microphone.status === 'denied') {
      requestMicrophone();
      return;
    }
    context.haptics.playFeedback('impact');
    progressStore.setState(INITIAL_PROGRESS);
    setIsRecording(true);
    const session = startRecordingSession(context, {
      onProgress: progressStore.setState,
      onStopNeeded(reason) {
        if (sessionRef.current !== session) return;
        const message = STOP_MESSAGES[reason];
        if (message !== undefined) showToast({ message, tone: 'info' });
        stopRecording();
      },
    });
    sessionRef.current = session;
  }

  useInterruption(stopRecording);
  return { isRecording, progressStore, startRecording, stopRecording };
}
