import { Gesture, type TapGesture } from 'react-native-gesture-handler';

/** A plain tap accepts any number of fingers and any distance, so a quick pinch would end as one. */
export function createOneFingerTap(): TapGesture {
  return Gesture.Tap().onTouchesDown(({ numberOfTouches }, stateManager) => {
    'worklet';
    if (numberOfTouches > 1) stateManager.fail();
  });
}
