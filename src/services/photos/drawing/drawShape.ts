/** The one routine that draws markup: the editor runs it on the UI runtime, derived images on the JS thread. */
import type { SkCanvas, SkColor, SkPaint, SkPathBuilder } from '@shopify/react-native-skia';

import {
  decodePoints,
  getBoundingRect,
  getDistance,
  SHEET_LONG_EDGE,
  type Point,
} from '../../../domain/markup/geometry';
import type { Shape } from '../../../domain/records';
import type { SkiaApi } from '../../../platform/Graphics';
import { getContrastColor, type DrawingContext } from './DrawingContext';
import { layoutLabel } from './layoutLabel';
import { ROUND_CAP, ROUND_JOIN, STROKE_STYLE } from './skiaEnums';

/** Lengths as multiples of the stroke width. */
const OUTLINE_WIDTH = 1.7;
const ARROWHEAD_LENGTH = 6;
const ARROWHEAD_ANGLE = Math.PI / 6;

export function createPaint(skia: SkiaApi, color: SkColor, strokeWidth?: number): SkPaint {
  'worklet';
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(color);
  if (strokeWidth !== undefined) {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
  }
  return paint;
}

function addPolyline(builder: SkPathBuilder, points: readonly Point[]): void {
  'worklet';
  points.forEach((point, index) => {
    if (index === 0) builder.moveTo(point.x, point.y);
    else builder.lineTo(point.x, point.y);
  });
}

function getArrowheadPoints(tail: Point, tip: Point, strokeWidth: number): Point[] {
  'worklet';
  const length = Math.min(strokeWidth * ARROWHEAD_LENGTH, getDistance(tail, tip) * 0.6);
  const direction = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const getBarb = (angle: number): Point => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  });
  return [getBarb(direction - ARROWHEAD_ANGLE), tip, getBarb(direction + ARROWHEAD_ANGLE)];
}

function drawStrokedShape({ skia, sheet }: DrawingContext, canvas: SkCanvas, shape: Shape): void {
  'worklet';
  const points = decodePoints(shape.points, sheet);
  const [start, end] = points;
  if (start === undefined || end === undefined) return;
  const strokeWidth = shape.strokeWidth * SHEET_LONG_EDGE;
  const builder = skia.PathBuilder.Make();
  if (shape.type === 'circle') builder.addOval(getBoundingRect(points));
  else addPolyline(builder, points);
  if (shape.type === 'arrow') addPolyline(builder, getArrowheadPoints(start, end, strokeWidth));

  const path = builder.build();
  for (const paint of [
    createPaint(skia, getContrastColor(skia, shape.color), strokeWidth * OUTLINE_WIDTH),
    createPaint(skia, skia.Color(shape.color), strokeWidth),
  ]) {
    canvas.drawPath(path, paint);
    paint.dispose();
  }
  path.dispose();
  builder.dispose();
}

function drawLabel(drawing: DrawingContext, canvas: SkCanvas, label: Shape): void {
  'worklet';
  const { skia } = drawing;
  const { paragraph, rect, paddingX, paddingY, scale } = layoutLabel(drawing, label);
  const radius = paddingY * 1.4 * scale;
  const outlineWidth = label.strokeWidth * SHEET_LONG_EDGE * (OUTLINE_WIDTH - 1) * scale;
  for (const paint of [
    createPaint(skia, getContrastColor(skia, label.color), outlineWidth),
    createPaint(skia, skia.Color(label.color)),
  ]) {
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
    paint.dispose();
  }
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(scale, scale);
  paragraph.paint(canvas, paddingX, paddingY);
  canvas.restore();
  paragraph.dispose();
}

/** Draws in sheet units; the caller scales `canvas` to its own resolution. */
export function drawShape(drawing: DrawingContext, canvas: SkCanvas, shape: Shape): void {
  'worklet';
  if (shape.type === 'label') drawLabel(drawing, canvas, shape);
  else drawStrokedShape(drawing, canvas, shape);
}
