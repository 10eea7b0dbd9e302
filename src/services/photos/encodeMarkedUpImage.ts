import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../../domain/markup/geometry';
import type { Shape } from '../../domain/records';
import type { DrawingContext } from './drawing/DrawingContext';
import { drawPhoto } from './drawing/drawPhoto';
import { drawShape } from './drawing/drawShape';
import { JPEG_FORMAT } from './drawing/skiaEnums';

/** Returns a JPEG of `image` under `shapes`. It is encoded from pixels, so it has none of the photo's metadata. */
export function encodeMarkedUpImage(
  drawing: DrawingContext,
  image: SkImage,
  shapes: readonly Shape[],
  { width, height, quality }: Size & { quality: number },
): Uint8Array {
  const surface = drawing.skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Allocating a ${width}x${height} surface failed`);
  let snapshot: SkImage | undefined;
  try {
    const canvas = surface.getCanvas();
    drawPhoto(canvas, image, { width, height });
    canvas.scale(width / drawing.sheet.width, height / drawing.sheet.height);
    for (const shape of shapes) drawShape(drawing, canvas, shape);
    surface.flush();
    snapshot = surface.makeImageSnapshot();
    return snapshot.encodeToBytes(JPEG_FORMAT, quality);
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}
