import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { panViewport, zoomViewport, type Viewport, type ViewportLayout } from '../../domain/markup/viewport';

/** Two fingers zoom and pan `viewport`. A pinch alone would not do: on Android it waits for the span to change. */
export function createZoomGesture(
  layout: ViewportLayout,
  viewport: SharedValue<Viewport>,
): SimultaneousGesture {
  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      viewport.set(zoomViewport(layout, viewport.get(), scaleChange, { x: focalX, y: focalY }));
    });
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) viewport.set(panViewport(layout, viewport.get(), { x: changeX, y: changeY }));
    });
  return Gesture.Simultaneous(pinch, pan);
}
