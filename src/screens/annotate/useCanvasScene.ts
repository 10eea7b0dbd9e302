import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Drag } from '../../domain/markup/drag';
import type { EditorState } from '../../domain/markup/editorState';
import { FITTED_VIEWPORT, type Viewport } from '../../domain/markup/viewport';
import type { Shape } from '../../domain/records';

/** What the UI runtime draws. A gesture changes it first and tells React when the finger lifts. */
export interface CanvasScene {
  shapes: SharedValue<Shape[]>;
  selectedIndex: SharedValue<number | null>;
  drag: SharedValue<Drag | null>;
  /** Stands in for the shape at `drag.index`, so that the other shapes are not recorded again for each point. */
  draggedShape: SharedValue<Shape | null>;
  viewport: SharedValue<Viewport>;
}

export function useCanvasScene(state: EditorState): CanvasScene {
  const shapes = useSharedValue(state.shapes);
  const selectedIndex = useSharedValue(state.selectedIndex);
  const drag = useSharedValue<Drag | null>(null);
  const draggedShape = useSharedValue<Shape | null>(null);
  const viewport = useSharedValue(FITTED_VIEWPORT);

  useEffect(() => {
    shapes.set(state.isMarkupHidden ? [] : state.shapes);
    selectedIndex.set(state.selectedIndex);
  }, [state, shapes, selectedIndex]);

  return { shapes, selectedIndex, drag, draggedShape, viewport };
}
