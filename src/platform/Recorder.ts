/** AAC audio in the cache. The caller takes it with `FileStore.moveFromUri`. */
export interface CachedAudio {
  uri: string;
  durationSec: number;
}

export interface RecorderStatus {
  /** False once the system has paused or ended the recording, as it does for a call. */
  isRecording: boolean;
  durationSec: number;
  /** The input level, from 0 to 1. */
  level: number;
}

export interface ActiveRecording {
  getStatus(): RecorderStatus;
  /** Finishes the file and releases the microphone. Call it once. */
  stopRecording(): Promise<CachedAudio>;
}

export interface Recorder {
  /** Needs the microphone permission. One recording runs at a time. */
  startRecording(): Promise<ActiveRecording>;
}
