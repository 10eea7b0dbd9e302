/** The editor's layers. Those that follow a gesture are worklets, each defined before its first use. */
import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import { colors } from '../../constants/theme';
import { getHandles } from '../../domain/markup/hitTest';
import type { Shape } from '../../domain/records';
import type { DrawingContext } from '../../services/photos/drawing/DrawingContext';
import { drawPhoto } from '../../services/photos/drawing/drawPhoto';
import { createPaint, drawShape } from '../../services/photos/drawing/drawShape';
import { measureShape } from '../../services/photos/drawing/measureShape';

/** Concentric discs, with radii in points on screen. */
const HANDLE_DISCS = [
  { color: colors.darkPage, radius: 9 },
  { color: colors.onDark, radius: 8 },
  { color: colors.accent, radius: 5.5 },
];
const FRAME_COLOR = colors.accent;

function recordPicture({ skia }: DrawingContext, drawContent: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  // Handles reach beyond the sheet, and a picture's bounds may clip.
  drawContent(recorder.beginRecording({ x: -1000, y: -1000, width: 3000, height: 3000 }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function recordPhoto(drawing: DrawingContext, image: SkImage): SkPicture {
  return recordPicture(drawing, (canvas) => drawPhoto(canvas, image, drawing.sheet));
}

export function recordShapes(drawing: DrawingContext, shapes: readonly Shape[]): SkPicture {
  'worklet';
  return recordPicture(drawing, (canvas) => {
    for (const shape of shapes) drawShape(drawing, canvas, shape);
  });
}

/** `sheetScale` is the points on screen per sheet unit: handles keep their size at any zoom. */
export function recordHandles(
  drawing: DrawingContext,
  shape: Shape | undefined,
  sheetScale: number,
): SkPicture {
  'worklet';
  const { skia, sheet } = drawing;
  return recordPicture(drawing, (canvas) => {
    if (shape === undefined) return;
    const measured = measureShape(drawing, shape);
    if (shape.type === 'circle' || shape.type === 'path') {
      const paint = createPaint(skia, skia.Color(FRAME_COLOR), 1 / sheetScale);
      canvas.drawRect(measured.bounds, paint);
      paint.dispose();
    }
    for (const { color, radius } of HANDLE_DISCS) {
      const paint = createPaint(skia, skia.Color(color));
      for (const { x, y } of getHandles(measured, sheet)) canvas.drawCircle(x, y, radius / sheetScale, paint);
      paint.dispose();
    }
  });
}
