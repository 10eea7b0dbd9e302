import { colors } from '../../constants/theme';
import { getBoundingRect, type Size } from '../../domain/markup/geometry';
import { createSignaturePath, SIGNATURE_STROKE_WIDTH, type Stroke } from '../../domain/report/signaturePath';
import type { SkiaApi } from '../../platform/Graphics';
import { ROUND_CAP, ROUND_JOIN, STROKE_STYLE } from '../photos/drawing/skiaEnums';

const PIXELS_PER_POINT = 3;
const PADDING = 2 * SIGNATURE_STROKE_WIDTH;

/** Returns a transparent PNG of `strokes`, cropped to them. */
export function renderSignature(skia: SkiaApi, strokes: readonly Stroke[]): Size & { bytes: Uint8Array } {
  const path = strokes.length > 0 ? skia.Path.MakeFromSVGString(createSignaturePath(strokes)) : null;
  if (path === null) throw new Error(`strokes (length ${strokes.length}) do not form a path`);
  const bounds = getBoundingRect(strokes.flat());
  const width = Math.ceil((bounds.width + 2 * PADDING) * PIXELS_PER_POINT);
  const height = Math.ceil((bounds.height + 2 * PADDING) * PIXELS_PER_POINT);
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Allocating a ${width}x${height} surface failed`);

  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(colors.brand));
  paint.setStyle(STROKE_STYLE);
  paint.setStrokeWidth(SIGNATURE_STROKE_WIDTH);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeJoin(ROUND_JOIN);
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(colors.transparent));
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  canvas.translate(PADDING - bounds.x, PADDING - bounds.y);
  canvas.drawPath(path, paint);
  surface.flush();
  const snapshot = surface.makeImageSnapshot();
  try {
    return { width, height, bytes: snapshot.encodeToBytes() };
  } finally {
    for (const resource of [snapshot, paint, path, surface]) resource.dispose();
  }
}
