import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '../../../domain/markup/geometry';
import { LINEAR_FILTER, LINEAR_MIPMAP } from './skiaEnums';

/**
 * Fills `size` with `image`. `drawImageRect` and `<Image>` would alias fine detail: they constrain sampling to
 * their source rectangle, and Skia then ignores mipmaps.
 */
export function drawPhoto(canvas: SkCanvas, image: SkImage, size: Size): void {
  canvas.save();
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
  canvas.restore();
}
