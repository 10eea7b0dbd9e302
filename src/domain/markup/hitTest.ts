/** Finds what a touch means. These are worklets, each defined before its first use. Lengths are sheet units. */
import type { Shape } from '../records';
import {
  decodePoints,
  getDistance,
  getRectCenter,
  getSegmentDistance,
  type Point,
  type Rect,
  type Size,
} from './geometry';

/** A shape with its bounds, which for a label depend on text layout. */
export interface MeasuredShape {
  shape: Shape;
  bounds: Rect;
}

const ELLIPSE_SEGMENT_COUNT = 32;

function getOutline({ shape, bounds }: MeasuredShape, sheet: Size): Point[] {
  'worklet';
  if (shape.type !== 'circle') return decodePoints(shape.points, sheet);
  const center = getRectCenter(bounds);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (Math.cos(angle) * bounds.width) / 2,
      y: center.y + (Math.sin(angle) * bounds.height) / 2,
    };
  });
}

function getRectDistance(point: Point, rect: Rect): number {
  'worklet';
  return Math.hypot(
    Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width),
    Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height),
  );
}

/** Returns the distance to a shape's stroke, or to a label's box. */
export function getShapeDistance(measured: MeasuredShape, point: Point, sheet: Size): number {
  'worklet';
  if (measured.shape.type === 'label') return getRectDistance(point, measured.bounds);
  const outline = getOutline(measured, sheet);
  return outline.reduce(
    (minimum, start, index) =>
      Math.min(minimum, getSegmentDistance(point, start, outline[index + 1] ?? start)),
    Infinity,
  );
}

/** Returns the index of the nearest shape within `tolerance`, else of a circle around `point`, else null. */
export function findShapeIndex(
  shapes: readonly MeasuredShape[],
  point: Point,
  tolerance: number,
  sheet: Size,
): number | null {
  'worklet';
  const distances = shapes.map((measured) => {
    const distance = getShapeDistance(measured, point, sheet);
    const isInsideCircle = measured.shape.type === 'circle' && getRectDistance(point, measured.bounds) === 0;
    return isInsideCircle ? Math.min(distance, tolerance) : distance;
  });
  const nearest = distances.reduce((minimum, distance) => Math.min(minimum, distance), tolerance);
  // The last of equally near shapes is the one drawn on top.
  const index = distances.lastIndexOf(nearest);
  return index === -1 ? null : index;
}

/** Returns an arrow's two ends, a label's bottom corners, or the four corners of another shape, clockwise. */
export function getHandles({ shape, bounds }: MeasuredShape, sheet: Size): Point[] {
  'worklet';
  if (shape.type === 'arrow') return decodePoints(shape.points, sheet);
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;
  const corners = [
    { x: bounds.x, y: bounds.y },
    { x: right, y: bounds.y },
    { x: right, y: bottom },
    { x: bounds.x, y: bottom },
  ];
  return shape.type === 'label' ? corners.slice(2) : corners;
}

/** Returns the nearest handle within `tolerance`. A touch nearer to the centre is left for moving the shape. */
export function findHandleIndex(
  measured: MeasuredShape,
  point: Point,
  tolerance: number,
  sheet: Size,
): number | null {
  'worklet';
  const distances = getHandles(measured, sheet).map((handle) => getDistance(handle, point));
  const limit = Math.min(tolerance, getDistance(getRectCenter(measured.bounds), point));
  const index = distances.indexOf(
    distances.reduce((minimum, distance) => Math.min(minimum, distance), limit),
  );
  return index === -1 ? null : index;
}
