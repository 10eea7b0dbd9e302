import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoImage } from '../../components/photos/PhotoImage';
import type { ImageVariant } from '../../domain/derivedImages';
import { FITTED_VIEWPORT, type Viewport } from '../../domain/markup/viewport';
import type { AnnotatedPhoto } from '../../domain/records';
import { useDerivedImage } from '../../hooks/useDerivedImage';
import { useServiceContext } from '../../hooks/useServiceContext';

/** Covers the coarser copy below it once it is rendered. That copy shows the loading and error states. */
function DetailLayer({
  photo,
  variant,
}: {
  photo: AnnotatedPhoto;
  variant: ImageVariant;
}): ReactElement | null {
  const { fileStore } = useServiceContext();
  const { data: image, isError } = useDerivedImage(photo, variant);
  if (image === undefined || isError) return null;
  return (
    <Image
      testID={`photo-${variant}`}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      source={{ uri: fileStore.getUri(image.filePath) }}
      contentFit="contain"
      // The default would decode at the view's size, and zooming would enlarge those pixels.
      allowDownscaling={false}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PhotoPageProps {
  photo: AnnotatedPhoto;
  offsetX: number;
  isCurrent: boolean;
  isZoomed: boolean;
  viewport: SharedValue<Viewport>;
}

export function PhotoPage({ photo, offsetX, isCurrent, isZoomed, viewport }: PhotoPageProps): ReactElement {
  const pageStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = isCurrent ? viewport.get() : FITTED_VIEWPORT;
    return { transform: [{ translateX: offsetX + x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      <PhotoImage
        photo={photo}
        variant="report"
        contentFit="contain"
        isDark
        style={StyleSheet.absoluteFill}
      />
      {isCurrent && <DetailLayer photo={photo} variant="high" />}
      {isCurrent && isZoomed && <DetailLayer photo={photo} variant="zoom" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Touches go to the pager's frame, whose coordinates do not change with the zoom.
  page: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
