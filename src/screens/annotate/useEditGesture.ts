import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createOneFingerTap } from '../../components/photos/createOneFingerTap';
import { applyDrag, putShape, startDrag } from '../../domain/markup/drag';
import type { EditorState } from '../../domain/markup/editorState';
import type { Point } from '../../domain/markup/geometry';
import { getSheetPoint, getSheetScale, panViewport, type ViewportLayout } from '../../domain/markup/viewport';
import type { Shape } from '../../domain/records';
import type { DrawingContext } from '../../services/photos/drawing/DrawingContext';
import { measureShape } from '../../services/photos/drawing/measureShape';
import type { CanvasScene } from './useCanvasScene';

/** Distances in points on screen. The tolerance makes every stroke and handle a 48-point target. */
const TOUCH_TOLERANCE = 24;
const DRAG_THRESHOLD = 4;
/** A new arrow or circle smaller than this is a tap that slipped. */
const MIN_DRAWN_LENGTH = 14;

interface EditGestureOptions {
  state: EditorState;
  scene: CanvasScene;
  layout: ViewportLayout;
  drawing: DrawingContext;
  onPutShape: (index: number, shape: Shape) => void;
  /** `point` and `tolerance` are in sheet units. */
  onTap: (point: Point, tolerance: number) => void;
}

/** One finger draws, moves, resizes and taps, entirely on the UI runtime. A second finger cancels its drag. */
export function useEditGesture({
  state,
  scene,
  layout,
  drawing,
  onPutShape,
  onTap,
}: EditGestureOptions): ComposedGesture {
  const { tool, color, isMarkupHidden } = state;
  const { shapes, selectedIndex, drag, draggedShape, viewport } = scene;
  const { sheet } = layout;
  /** Where the finger landed in the frame. Null once the touch is over or a second finger has joined it. */
  const touchStart = useSharedValue<Point | null>(null);

  const getTolerance = (): number => {
    'worklet';
    return TOUCH_TOLERANCE / getSheetScale(layout, viewport.get().zoom);
  };
  const reportTap = (framePoint: Point): void => {
    'worklet';
    scheduleOnRN(onTap, getSheetPoint(layout, viewport.get(), framePoint), getTolerance());
  };
  const moveDraggedShape = (framePoint: Point): void => {
    'worklet';
    const activeDrag = drag.get();
    if (activeDrag === null) return;
    const point = getSheetPoint(layout, viewport.get(), framePoint);
    draggedShape.set(applyDrag(activeDrag, draggedShape.get() ?? activeDrag.shape, point, sheet));
  };
  const clearDrag = (): void => {
    'worklet';
    touchStart.set(null);
    drag.set(null);
    draggedShape.set(null);
  };

  const pan = Gesture.Pan()
    .withTestId('markup-drag')
    .minDistance(DRAG_THRESHOLD)
    .onBegin(({ x, y }) => {
      'worklet';
      touchStart.set({ x, y });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      'worklet';
      if (numberOfTouches > 1) clearDrag();
    })
    .onStart(({ x, y, numberOfPointers }) => {
      'worklet';
      const start = touchStart.get();
      if (start === null || numberOfPointers > 1 || isMarkupHidden) return;
      const dragScene = {
        shapes: shapes.get().map((shape) => measureShape(drawing, shape)),
        selectedIndex: selectedIndex.get(),
        tool,
        color,
        sheet,
        tolerance: getTolerance(),
      };
      drag.set(startDrag(dragScene, getSheetPoint(layout, viewport.get(), start)));
      moveDraggedShape({ x, y });
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) clearDrag();
      if (touchStart.get() === null) return;
      if (drag.get() === null) viewport.set(panViewport(layout, viewport.get(), { x: changeX, y: changeY }));
      else moveDraggedShape({ x, y });
    })
    .onEnd(({ x, y }, isCompleted) => {
      'worklet';
      const start = touchStart.get();
      const activeDrag = drag.get();
      const shape = draggedShape.get();
      if (!isCompleted || start === null || isMarkupHidden) return;
      const isShort = Math.hypot(x - start.x, y - start.y) < MIN_DRAWN_LENGTH;
      if (activeDrag === null || shape === null) {
        if (isShort) reportTap(start);
      } else if (isShort && activeDrag.kind === 'draw' && shape.type !== 'path') {
        reportTap(start);
      } else {
        shapes.set(putShape(shapes.get(), activeDrag.index, shape));
        selectedIndex.set(activeDrag.kind === 'draw' ? null : activeDrag.index);
        scheduleOnRN(onPutShape, activeDrag.index, shape);
      }
    })
    .onFinalize(clearDrag);

  const tap = createOneFingerTap()
    .withTestId('markup-tap')
    .maxDuration(1000)
    .onEnd(({ x, y }, isCompleted) => {
      'worklet';
      if (isCompleted) reportTap({ x, y });
    });

  return Gesture.Race(pan, tap);
}
