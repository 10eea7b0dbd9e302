import { Gesture, type GestureTouchEvent, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getBoundingRect, getRectCenter } from '../../domain/markup/geometry';
import { panViewport, zoomViewport, type Viewport, type ViewportLayout } from '../../domain/markup/viewport';

/** Two fingers zoom and pan `viewport`. A pinch alone would not do: on Android it waits for the span to change. */
export function useZoomGesture(layout: ViewportLayout, viewport: SharedValue<Viewport>): SimultaneousGesture {
  // Taken from the touches, because the pinch's own focal point is not relative to the view on every platform.
  const focus = useSharedValue({ x: layout.frame.width / 2, y: layout.frame.height / 2 });
  const trackFocus = ({ allTouches }: GestureTouchEvent): void => {
    'worklet';
    if (allTouches.length > 1) focus.set(getRectCenter(getBoundingRect(allTouches)));
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onTouchesDown(trackFocus)
    .onTouchesMove(trackFocus)
    .onChange(({ scaleChange }) => {
      'worklet';
      viewport.set(zoomViewport(layout, viewport.get(), scaleChange, focus.get()));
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
