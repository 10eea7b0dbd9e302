export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Returns the options of a step that covers the range from `start` to `end` of the whole task. */
export function createStepOptions(
  { onProgress, signal }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) => {
      onProgress(start + (end - start) * fraction);
    },
  };
}
