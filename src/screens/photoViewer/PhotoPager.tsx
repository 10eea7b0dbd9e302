import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components/ui/IconButton';
import { spacing } from '../../constants/theme';
import { getSheetSize, type Size } from '../../domain/markup/geometry';
import { FITTED_VIEWPORT } from '../../domain/markup/viewport';
import type { AnnotatedPhoto } from '../../domain/records';
import { PhotoPage } from './PhotoPage';
import { PAGE_ANIMATION, PAGE_DIRECTION, toggleZoom, usePagerGesture } from './usePagerGesture';

interface PhotoPagerProps {
  photos: readonly AnnotatedPhoto[];
  /** The one of `photos` that is on screen. */
  photo: AnnotatedPhoto;
  frame: Size;
  onSelectIndex: (index: number) => void;
}

/** Paging is a gesture here, not a scroll view, which would take the first finger of a pinch for itself. */
export function PhotoPager({ photos, photo, frame, onSelectIndex }: PhotoPagerProps): ReactElement {
  const index = photos.indexOf(photo);
  const layout = { frame, sheet: getSheetSize(photo) };
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const position = useSharedValue(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const gesture = usePagerGesture({
    layout,
    viewport,
    position,
    index,
    pageCount: photos.length,
    onSelectIndex,
  });
  const pageStride = frame.width * PAGE_DIRECTION;

  useEffect(() => {
    viewport.set(FITTED_VIEWPORT);
    position.set(withTiming(index, PAGE_ANIMATION));
  }, [photo.id, index, frame, viewport, position]);

  useAnimatedReaction(
    () => viewport.get().zoom > 1,
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== wasZoomed) scheduleOnRN(setIsZoomed, isNowZoomed);
    },
  );

  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * pageStride }] }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
            {photos.map(
              (pagePhoto, pageIndex) =>
                Math.abs(pageIndex - index) <= 1 && (
                  <PhotoPage
                    key={pagePhoto.id}
                    photo={pagePhoto}
                    offsetX={pageIndex * pageStride}
                    isCurrent={pageIndex === index}
                    isZoomed={isZoomed}
                    viewport={viewport}
                  />
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        variant="dark"
        onPress={() => toggleZoom(layout, viewport, { x: frame.width / 2, y: frame.height / 2 })}
        style={styles.zoomButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', end: spacing.md, bottom: spacing.md },
});
