import type { Skia, SkTypeface } from '@shopify/react-native-skia';

import type { Size } from '../domain/markup/geometry';

export type SkiaApi = typeof Skia;

export interface DownscaleRequest {
  uri: string;
  /** Upright size in pixels, after EXIF orientation. */
  sourceSize: Size;
  targetSize: Size;
}

export interface Graphics {
  skia: SkiaApi;
  /**
   * Returns an upright, near-lossless JPEG of `targetSize`. It decodes off the JavaScript thread, and rejects
   * when the file is not an image.
   */
  downscaleImage(request: DownscaleRequest): Promise<Uint8Array>;
  /** Returns the typefaces of markup labels, in order of preference. A phone falls back to its system fonts. */
  loadLabelTypefaces(): Promise<SkTypeface[]>;
}
