import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { colors, radii } from '../../constants/theme';
import { assertPhotoCountAllowed } from '../../domain/mediaLimits';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import type { CachedImage } from '../../platform/CachedImage';
import { AppPressable } from '../ui/AppPressable';
import { Icon } from '../ui/Icon';

interface ImportButtonProps {
  /** The photos that the finding has already. */
  photoCount: number;
  /** Not called when the user cancels. */
  onImport: (images: CachedImage[]) => void;
}

export function ImportButton({ photoCount, onImport }: ImportButtonProps): ReactElement {
  const photoImport = useServiceMutation(
    async ({ photoLibrary }) => {
      assertPhotoCountAllowed(photoCount + 1);
      const images = await photoLibrary.pickPhotos({ maxCount: LIMITS.photosPerFinding - photoCount });
      if (images.length > 0) onImport(images);
    },
    { errorMessage: 'Couldn’t add the photo. Check that the phone has free space.' },
  );
  return (
    <AppPressable
      label="Add from photo library"
      aria-busy={photoImport.isPending}
      onPress={photoImport.isPending ? undefined : () => photoImport.mutate()}
      style={styles.button}
    >
      {photoImport.isPending ? (
        <ActivityIndicator aria-hidden color={colors.onDark} />
      ) : (
        <Icon icon={ImagePlus} color="onDark" />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.darkControl,
  },
});
