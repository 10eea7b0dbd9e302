import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { FindingPhoto } from '../../db/queries/photos';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Thumbnail } from '../findings/Thumbnail';
import { AppPressable } from '../ui/AppPressable';

interface ResultPhotosProps {
  resultId: string;
  /** All of the finding's photos; those of other results are left out. */
  photos: readonly FindingPhoto[];
  /** Shown after the photos. */
  children?: ReactNode;
}

/** A result's photos. Each opens the viewer, where it can be marked up or removed. */
export function ResultPhotos({ resultId, photos, children }: ResultPhotosProps): ReactElement | null {
  const navigation = useAppNavigation();
  const resultPhotos = photos.filter((photo) => photo.reinspectionResultId === resultId);
  if (resultPhotos.length === 0 && children === undefined) return null;
  return (
    <View style={styles.photos}>
      {resultPhotos.map((photo, index) => (
        <AppPressable
          key={photo.id}
          label={`Open re-inspection photo ${index + 1}`}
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
