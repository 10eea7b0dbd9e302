import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { useZoomGesture } from '../../components/photos/useZoomGesture';
import { createShapeAt } from '../../domain/markup/createShapes';
import type { Point, Size } from '../../domain/markup/geometry';
import { findShapeIndex } from '../../domain/markup/hitTest';
import { simplifyPath } from '../../domain/markup/simplifyPath';
import { getSheetScale } from '../../domain/markup/viewport';
import type { Shape } from '../../domain/records';
import { measureShape } from '../../services/photos/drawing/measureShape';
import type { EditorProps } from './EditorProps';
import type { LabelEdit } from './LabelSheet';
import { describeShape } from './markupNames';
import { recordHandles, recordPhoto, recordShapes } from './recordPictures';
import { useCanvasScene } from './useCanvasScene';
import { useEditGesture } from './useEditGesture';
import type { EditorResources } from './useEditorResources';

interface MarkupCanvasProps extends EditorProps, EditorResources {
  frame: Size;
  onEditLabel: (edit: LabelEdit) => void;
}

export function MarkupCanvas({
  state,
  dispatch,
  image,
  drawing,
  frame,
  onEditLabel,
}: MarkupCanvasProps): ReactElement {
  const { sheet } = drawing;
  const layout = useMemo(() => ({ frame, sheet }), [frame, sheet]);
  const scene = useCanvasScene(state);
  const { shapes, selectedIndex, drag, draggedShape, viewport } = scene;

  function handlePutShape(index: number, shape: Shape): void {
    const points = shape.type === 'path' ? simplifyPath(shape.points, sheet) : shape.points;
    dispatch({ type: 'putShape', index, shape: { ...shape, points } });
  }

  function handleTap(point: Point, tolerance: number): void {
    if (state.isMarkupHidden) return;
    const measuredShapes = state.shapes.map((shape) => measureShape(drawing, shape));
    const index = findShapeIndex(measuredShapes, point, tolerance, sheet);
    const shape = index === null ? undefined : state.shapes[index];
    if (
      index !== null &&
      shape?.type === 'label' &&
      (index === state.selectedIndex || state.tool === 'label')
    ) {
      onEditLabel({ index, label: shape });
    } else if (state.tool === 'label') {
      onEditLabel({ index: state.shapes.length, label: createShapeAt('label', point, state.color, sheet) });
    } else {
      dispatch({ type: 'selectShape', index });
    }
  }

  const editGesture = useEditGesture({
    state,
    scene,
    layout,
    drawing,
    onPutShape: handlePutShape,
    onTap: handleTap,
  });

  const zoomGesture = useZoomGesture(layout, viewport);

  const transform = useDerivedValue(() => {
    const { x, y, zoom } = viewport.get();
    const scale = getSheetScale(layout, zoom);
    return [
      { translateX: x + (layout.frame.width - layout.sheet.width * scale) / 2 },
      { translateY: y + (layout.frame.height - layout.sheet.height * scale) / 2 },
      { scale },
    ];
  });
  const photoPicture = useMemo(() => recordPhoto(drawing, image), [drawing, image]);
  const staticPicture = useDerivedValue(() => {
    const draggedIndex = drag.get()?.index;
    return recordShapes(
      drawing,
      shapes.get().filter((_, index) => index !== draggedIndex),
    );
  });
  const draggedPicture = useDerivedValue(() => {
    const shape = draggedShape.get();
    return recordShapes(drawing, shape === null ? [] : [shape]);
  });
  const handlePicture = useDerivedValue(() => {
    // Handles would cover what the finger is placing.
    const index = drag.get() === null ? selectedIndex.get() : null;
    const shape = index === null ? undefined : shapes.get()[index];
    return recordHandles(drawing, shape, getSheetScale(layout, viewport.get().zoom));
  });

  const sheetRect = { x: 0, y: 0, ...sheet };
  const description = state.shapes.map(describeShape).join(', ') || 'no markup';
  return (
    <GestureDetector gesture={Gesture.Simultaneous(editGesture, zoomGesture)}>
      <View accessible role="img" aria-label={`Photo with ${description}`} style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={frame}>
          <Group transform={transform}>
            <Picture picture={photoPicture} />
            <Group clip={sheetRect}>
              <Picture picture={staticPicture} />
              <Picture picture={draggedPicture} />
            </Group>
            <Picture picture={handlePicture} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
