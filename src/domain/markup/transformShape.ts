/** Moves and resizes shapes. These are worklets, each defined before its first use. Lengths are sheet units. */
import type { Shape } from '../records';
import {
  clampNumber,
  decodePoints,
  encodePoints,
  getDistance,
  getRectCenter,
  type Point,
  type Size,
} from './geometry';
import { getHandles, type MeasuredShape } from './hitTest';

/** The smallest length that resizing leaves, so that a shape never collapses out of sight. */
const MIN_SHAPE_LENGTH = 12;
/** A label's stroke width sets its text size. */
const MIN_LABEL_STROKE_WIDTH = 0.004;
const MAX_LABEL_STROKE_WIDTH = 0.03;

/** Moves the whole shape by `offset`, stopping at the photo's edges. */
export function moveShape({ shape, bounds }: MeasuredShape, offset: Point, sheet: Size): Shape {
  'worklet';
  const x = clampNumber(offset.x, -bounds.x, sheet.width - bounds.x - bounds.width);
  const y = clampNumber(offset.y, -bounds.y, sheet.height - bounds.y - bounds.height);
  // A label at an edge is drawn away from its stored point, and must move from where it is seen.
  const points = shape.type === 'label' ? [getRectCenter(bounds)] : decodePoints(shape.points, sheet);
  const movedPoints = points.map((point) => ({ x: point.x + x, y: point.y + y }));
  return { ...shape, points: encodePoints(movedPoints, sheet) };
}

/** Scales by `factor` and rotates by `angle` radians around the centre. A label only scales. */
export function scaleShape(
  { shape, bounds }: MeasuredShape,
  factor: number,
  angle: number,
  sheet: Size,
): Shape {
  'worklet';
  const center = getRectCenter(bounds);
  if (shape.type === 'label') {
    const strokeWidth = clampNumber(
      shape.strokeWidth * factor,
      MIN_LABEL_STROKE_WIDTH,
      MAX_LABEL_STROKE_WIDTH,
    );
    return { ...shape, strokeWidth, points: encodePoints([center], sheet) };
  }
  if (factor < 1 && Math.hypot(bounds.width, bounds.height) * factor < MIN_SHAPE_LENGTH) return shape;
  const cosine = Math.cos(angle) * factor;
  const sine = Math.sin(angle) * factor;
  const points = decodePoints(shape.points, sheet).map(({ x, y }) => ({
    x: center.x + (x - center.x) * cosine - (y - center.y) * sine,
    y: center.y + (x - center.x) * sine + (y - center.y) * cosine,
  }));
  return { ...shape, points: encodePoints(points, sheet) };
}

/** Returns the factor that takes one axis of a handle from `from` to `to` while `anchor` stays. */
function getStretchFactor(anchor: number, from: number, to: number): number {
  'worklet';
  if (from === anchor) return 1;
  const minimum = Math.min(1, MIN_SHAPE_LENGTH / Math.abs(from - anchor));
  return Math.max(minimum, (to - anchor) / (from - anchor));
}

/** Moves one of the handles that `getHandles` returns by `offset`. */
export function moveHandle(measured: MeasuredShape, handleIndex: number, offset: Point, sheet: Size): Shape {
  'worklet';
  const { shape, bounds } = measured;
  const handles = getHandles(measured, sheet);
  const handle = handles[handleIndex];
  const anchor = handles[(handleIndex + handles.length / 2) % handles.length];
  if (handle === undefined || anchor === undefined) return shape;
  const target = { x: handle.x + offset.x, y: handle.y + offset.y };

  if (shape.type === 'label') {
    const center = getRectCenter(bounds);
    return scaleShape(measured, getDistance(center, target) / getDistance(center, handle), 0, sheet);
  }
  if (shape.type === 'arrow') {
    const ends = handleIndex === 0 ? [target, anchor] : [anchor, target];
    return { ...shape, points: encodePoints(ends, sheet) };
  }
  const factorX = getStretchFactor(anchor.x, handle.x, clampNumber(target.x, 0, sheet.width));
  const factorY = getStretchFactor(anchor.y, handle.y, clampNumber(target.y, 0, sheet.height));
  const points = decodePoints(shape.points, sheet).map(({ x, y }) => ({
    x: anchor.x + (x - anchor.x) * factorX,
    y: anchor.y + (y - anchor.y) * factorY,
  }));
  return { ...shape, points: encodePoints(points, sheet) };
}
