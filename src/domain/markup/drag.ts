/** What a one-finger drag does. These are worklets, each defined before its first use. Lengths are sheet units. */
import type { Shape, ShapeType } from '../records';
import { encodePoints, type Point, type Size } from './geometry';
import { findHandleIndex, findShapeIndex, getShapeDistance, type MeasuredShape } from './hitTest';
import { moveHandle, moveShape } from './transformShape';

export type Tool = 'select' | ShapeType;

export const DEFAULT_STROKE_WIDTH = 0.009;

/**
 * The index of a shape that is being drawn. The UI runtime's shapes can lag behind React's, so their count could
 * be the index of the previous stroke, which the new one would then replace.
 */
export const NEW_SHAPE_INDEX = Number.MAX_SAFE_INTEGER;

/** `index` is the dragged shape's among the photo's shapes. */
export type Drag =
  | { kind: 'draw'; index: number; start: Point; shape: Shape }
  | ({ kind: 'move'; index: number; start: Point } & MeasuredShape)
  | ({ kind: 'resize'; index: number; start: Point; handleIndex: number } & MeasuredShape);

interface DragScene {
  shapes: readonly MeasuredShape[];
  selectedIndex: number | null;
  tool: Tool;
  color: string;
  sheet: Size;
  /** How far from a stroke or a handle a touch still takes it. */
  tolerance: number;
}

function grabSelectedShape(scene: DragScene, start: Point): Drag | null {
  'worklet';
  const { selectedIndex: index, sheet, tolerance } = scene;
  const selected = index === null ? undefined : scene.shapes[index];
  if (index === null || selected === undefined) return null;
  const handleIndex = findHandleIndex(selected, start, tolerance, sheet);
  if (handleIndex !== null) return { kind: 'resize', index, start, handleIndex, ...selected };
  const isOnShape = getShapeDistance(selected, start, sheet) <= tolerance;
  return isOnShape ? { kind: 'move', index, start, ...selected } : null;
}

/**
 * Returns the drag that begins at `start`, or null when the finger should pan the photo.
 *
 * | `start` is on        | select, label | arrow, circle | path |
 * | -------------------- | ------------- | ------------- | ---- |
 * | a selected handle    | resize        | resize        | draw |
 * | the selected shape   | move          | move          | draw |
 * | another shape        | move          | draw          | draw |
 * | nothing              | pan           | draw          | draw |
 */
export function startDrag(scene: DragScene, start: Point): Drag | null {
  'worklet';
  const { shapes, tool, sheet } = scene;
  const grab = tool === 'path' ? null : grabSelectedShape(scene, start);
  if (grab !== null) return grab;
  if (tool === 'select' || tool === 'label') {
    const index = findShapeIndex(shapes, start, scene.tolerance, sheet);
    const measured = index === null ? undefined : shapes[index];
    return index === null || measured === undefined ? null : { kind: 'move', index, start, ...measured };
  }
  const points = encodePoints([start], sheet);
  const shape = { type: tool, points, color: scene.color, strokeWidth: DEFAULT_STROKE_WIDTH };
  return { kind: 'draw', index: NEW_SHAPE_INDEX, start, shape };
}

/** Returns the dragged shape with the finger at `point`. `previousShape` is the last result, or `drag.shape`. */
export function applyDrag(drag: Drag, previousShape: Shape, point: Point, sheet: Size): Shape {
  'worklet';
  const offset = { x: point.x - drag.start.x, y: point.y - drag.start.y };
  if (drag.kind === 'move') return moveShape(drag, offset, sheet);
  if (drag.kind === 'resize') return moveHandle(drag, drag.handleIndex, offset, sheet);
  const earlierPoints = drag.shape.type === 'path' ? previousShape.points : drag.shape.points;
  return { ...drag.shape, points: earlierPoints.concat(encodePoints([point], sheet)) };
}

/** Replaces the shape at `index`, or appends when `index` is past the end. */
export function putShape(shapes: readonly Shape[], index: number, shape: Shape): Shape[] {
  'worklet';
  return shapes.slice(0, index).concat([shape], shapes.slice(index + 1));
}
