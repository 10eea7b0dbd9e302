import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { FindingPhoto } from '../../db/queries/photos';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Thumbnail } from '../findings/Thumbnail';
import { AppPressable } from '../ui/AppPressable';

interface PhotoLinksProps {
  photos: readonly FindingPhoto[];
  /** Names each link for a screen reader: "Open <noun> 1". */
  noun: string;
  /** Shown after the photos, when there are any. */
  children?: ReactNode;
}

/** A row of thumbnails. Each opens the viewer, where the photo can be marked up or removed. */
export function PhotoLinks({ photos, noun, children }: PhotoLinksProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (photos.length === 0) return null;
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <AppPressable
          key={photo.id}
          label={`Open ${noun} ${index + 1}`}
          onPress={() =>
            navigation.navigate('PhotoViewer', { findingId: photo.findingId, photoId: photo.id })
          }
        >
          <Thumbnail photo={photo} icon={Camera} />
        </AppPressable>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
