import { AppError } from '../domain/errors';
import type { CachedImage } from './CachedImage';

export interface PickPhotosOptions {
  maxCount: number;
  /** Encodes PNG instead of JPEG, as a logo needs. */
  keepsTransparency?: boolean;
  /** A larger image is scaled down to this many pixels. */
  maxLongEdge?: number;
}

export interface PhotoLibrary {
  /**
   * Shows the system picker, which needs no permission. Resolves to upright copies without metadata, or to none
   * when the user cancels. Rejects with the code `unreadableImage` when a file is not an image.
   */
  pickPhotos(options: PickPhotosOptions): Promise<CachedImage[]>;
}

/** Keeps a 12 MP photo at full size. */
export const DEFAULT_MAX_LONG_EDGE = 4096;

export const JPEG_QUALITY = 0.85;

export function createUnreadableImageError(cause: unknown): AppError {
  return new AppError('unreadableImage', 'A picked file could not be decoded as an image', {
    userMessage: 'That file isn’t a photo that Snagwren can open. Choose another.',
    cause,
  });
}
