import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { ActiveRecording, Recorder, RecorderStatus } from '../Recorder';
import type { WakeLock } from '../WakeLock';
import { setAudioMode, VOICE_FORMAT } from './audioSettings';

const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: VOICE_FORMAT.sampleRate,
  numberOfChannels: VOICE_FORMAT.channelCount,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** The metering value, in dBFS, that counts as level 0. */
const SILENCE_DECIBELS = -55;
/** How long `stopRecording` waits for the event that reports an error. Without the event the file is kept. */
const FINISH_EVENT_TIMEOUT_MS = 1000;

function createActiveRecording(recorder: AudioRecorder, uri: string): ActiveRecording {
  let durationSec = 0;
  let finishStatus: RecordingStatus | null = null;
  let onFinish: (() => void) | null = null;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished) return;
    finishStatus = status;
    onFinish?.();
  });

  function getStatus(): RecorderStatus {
    const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    // The library reports a duration of 0 once the recording has ended.
    durationSec = Math.max(durationSec, durationMillis / 1000);
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
    // On iOS only the property sees a recorder that the system paused for a call: the status still says recording.
    return { isRecording: recorder.isRecording && finishStatus === null, durationSec, level };
  }

  async function waitForFinishStatus(): Promise<RecordingStatus | null> {
    // After an error in mid-recording, Android's `stop` can still finish the file, and then reports again.
    if (finishStatus?.hasError === false) return finishStatus;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, FINISH_EVENT_TIMEOUT_MS);
      onFinish = () => {
        clearTimeout(timer);
        resolve();
      };
    });
    return finishStatus;
  }

  return {
    getStatus,
    async stopRecording() {
      try {
        getStatus();
        await recorder.stop();
        const status = await waitForFinishStatus();
        if (status?.hasError) throw new Error(`Recording "${uri}" failed: ${status.error ?? 'no detail'}`);
        return { uri, durationSec };
      } finally {
        subscription.remove();
        recorder.release();
      }
    },
  };
}

async function startRecording(): Promise<ActiveRecording> {
  await setAudioMode('recording');
  // Unlike `prepareToRecordAsync`, the constructor takes the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const { uri } = recorder;
    if (!uri) throw new Error('The prepared recorder has no uri');
    recorder.record();
    // iOS ignores the result of its own `record`, which fails during a call.
    if (!recorder.isRecording) throw new Error(`The recorder for "${uri}" did not start`);
    return createActiveRecording(recorder, uri);
  } catch (error) {
    recorder.release();
    throw error;
  }
}

/** The screen stays on during a recording, because the automatic lock would end it. */
export function createDeviceRecorder(wakeLock: WakeLock): Recorder {
  return {
    async startRecording() {
      const recording = await startRecording();
      const releaseWakeLock = wakeLock.acquire();
      return {
        ...recording,
        stopRecording() {
          releaseWakeLock();
          return recording.stopRecording();
        },
      };
    },
  };
}
