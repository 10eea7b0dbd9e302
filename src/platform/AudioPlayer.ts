export interface PlaybackRequest {
  uri: string;
  startSec: number;
  /** Aborting stops the playback. */
  signal: AbortSignal;
  onProgress: (positionSec: number) => void;
}

/** `stopped` means aborted, or paused by the system for a call or unplugged headphones. */
export type PlaybackOutcome = 'finished' | 'stopped';

export interface AudioPlayer {
  /** Resolves when the sound ends. It never resumes by itself. Rejects when the file cannot be played. */
  playAudio(request: PlaybackRequest): Promise<PlaybackOutcome>;
}
