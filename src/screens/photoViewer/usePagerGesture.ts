import { I18nManager } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createOneFingerTap } from '../../components/photos/createOneFingerTap';
import { useZoomGesture } from '../../components/photos/useZoomGesture';
import { clampNumber, type Point } from '../../domain/markup/geometry';
import {
  FITTED_VIEWPORT,
  panViewport,
  zoomViewport,
  type Viewport,
  type ViewportLayout,
} from '../../domain/markup/viewport';

const DOUBLE_TAP_ZOOM = 3;
/** A release is judged by where its velocity would carry the page in this time. */
const FLING_SECONDS = 0.2;
/** How far the first and last page can be pulled past the edge, in pages. */
const OVERSCROLL = 0.15;

export const PAGE_ANIMATION = { duration: 220 };
/** The sign of the horizontal axis along which later pages lie. */
export const PAGE_DIRECTION = I18nManager.isRTL ? -1 : 1;

interface PagerGestureOptions {
  layout: ViewportLayout;
  viewport: SharedValue<Viewport>;
  /** The page at the frame's centre, with a fraction during a swipe. */
  position: SharedValue<number>;
  index: number;
  pageCount: number;
  onSelectIndex: (index: number) => void;
}

export function toggleZoom(layout: ViewportLayout, viewport: SharedValue<Viewport>, focus: Point): void {
  'worklet';
  const { zoom, x, y } =
    viewport.get().zoom > 1 ? FITTED_VIEWPORT : zoomViewport(layout, FITTED_VIEWPORT, DOUBLE_TAP_ZOOM, focus);
  viewport.set(withTiming({ zoom, x, y }));
}

/** One finger pans a zoomed photo and otherwise turns the page. Two fingers or a double tap zoom. */
export function usePagerGesture({
  layout,
  viewport,
  position,
  index,
  pageCount,
  onSelectIndex,
}: PagerGestureOptions): ComposedGesture {
  const zoomGesture = useZoomGesture(layout, viewport);
  const isPinching = useSharedValue(false);
  const pageStride = layout.frame.width * PAGE_DIRECTION;

  const pan = Gesture.Pan()
    .withTestId('viewer-swipe')
    .onBegin(() => {
      'worklet';
      isPinching.set(false);
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) {
        if (!isPinching.get()) position.set(withTiming(index, PAGE_ANIMATION));
        isPinching.set(true);
      } else if (viewport.get().zoom > 1) {
        viewport.set(panViewport(layout, viewport.get(), { x: changeX, y: changeY }));
      } else if (!isPinching.get()) {
        position.set(
          clampNumber(position.get() - changeX / pageStride, -OVERSCROLL, pageCount - 1 + OVERSCROLL),
        );
      }
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      if (isPinching.get() || viewport.get().zoom > 1) return;
      const projectedIndex = Math.round(position.get() - (velocityX * FLING_SECONDS) / pageStride);
      const nextIndex = clampNumber(
        projectedIndex,
        Math.max(0, index - 1),
        Math.min(pageCount - 1, index + 1),
      );
      position.set(withTiming(nextIndex, PAGE_ANIMATION));
      if (nextIndex !== index) scheduleOnRN(onSelectIndex, nextIndex);
    });

  const doubleTap = createOneFingerTap()
    .withTestId('viewer-double-tap')
    .numberOfTaps(2)
    .onEnd(({ x, y }, isCompleted) => {
      'worklet';
      if (isCompleted) toggleZoom(layout, viewport, { x, y });
    });

  return Gesture.Simultaneous(Gesture.Race(pan, doubleTap), zoomGesture);
}
