import { FlashList } from '@shopify/flash-list';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../../components/photos/PhotoImage';
import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { colors, radii, spacing } from '../../constants/theme';
import type { AnnotatedPhoto } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Viewability gives the current page in both layout directions, which the scroll offset does not. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 51, minimumViewTime: 0 };

interface PhotoCarouselProps {
  findingId: string;
  photos: AnnotatedPhoto[];
}

export function PhotoCarousel({ findingId, photos }: PhotoCarouselProps): ReactElement {
  const navigation = useAppNavigation();
  const [pageSize, setPageSize] = useState({ width: 1, height: 1 });
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const currentIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const currentPhoto = photos[currentIndex];
  const addPhoto = (): void => navigation.navigate('AddPhoto', { findingId });

  if (currentPhoto === undefined) {
    return <Button label="Add photo" icon={ImagePlus} variant="secondary" onPress={addPhoto} />;
  }
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setPageSize({ width: layout.width, height: layout.height })}
    >
      <FlashList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(photo) => photo.id}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setScrolledIndex((index) => viewableItems[0]?.index ?? index)
        }
        renderItem={({ item, index }) => (
          <AppPressable
            label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { findingId, photoId: item.id })}
            style={pageSize}
          >
            <PhotoImage
              photo={item}
              variant="report"
              contentFit="contain"
              isDark
              style={StyleSheet.absoluteFill}
            />
          </AppPressable>
        )}
      />
      {photos.length > 1 && (
        <AppText variant="badge" color="onDark" style={styles.position}>
          {currentIndex + 1} of {photos.length}
        </AppText>
      )}
      <View style={styles.addPhoto}>
        <IconButton icon={ImagePlus} label="Add photo" variant="dark" onPress={addPhoto} />
      </View>
      <View style={styles.markUp}>
        <Chip
          label="Mark up"
          icon={Pencil}
          variant="dark"
          onPress={() => navigation.navigate('Annotate', { source: 'finding', photoId: currentPhoto.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
  },
  position: {
    position: 'absolute',
    start: spacing.sm,
    bottom: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.darkControl,
  },
  addPhoto: { position: 'absolute', end: spacing.sm, top: spacing.sm },
  markUp: { position: 'absolute', end: spacing.sm, bottom: spacing.xs },
});
