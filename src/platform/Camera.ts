import type { Ref } from 'react';

import type { CachedImage } from './CachedImage';

export interface CameraHandle {
  /** Call it only after `onReady`. Overlapping calls run in order. */
  takePicture(): Promise<CachedImage>;
}

/** The view fills its parent. Mount one at a time. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Nominal magnification, from 1. The true one depends on the lens. */
  zoomFactor: number;
  onReady: () => void;
  onError: (error: Error) => void;
}
