import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { colors, radii } from '../../constants/theme';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { CachedImage } from '../../platform/CachedImage';
import { AppPressable } from '../ui/AppPressable';
import { Icon } from '../ui/Icon';

interface ImportButtonProps {
  /** The photos that the finding has already. */
  photoCount: number;
  /** Called at the tap. `pickImages` opens the picker, and resolves to no images when the user cancels. */
  onImport: (pickImages: () => Promise<CachedImage[]>) => void;
}

export function ImportButton({ photoCount, onImport }: ImportButtonProps): ReactElement {
  const { photoLibrary } = useServiceContext();
  const [isPicking, setIsPicking] = useState(false);

  function pickImages(): Promise<CachedImage[]> {
    setIsPicking(true);
    return photoLibrary
      .pickPhotos({ maxCount: LIMITS.photosPerFinding - photoCount })
      .finally(() => setIsPicking(false));
  }

  return (
    <AppPressable
      label="Add from photo library"
      aria-busy={isPicking}
      onPress={isPicking ? undefined : () => onImport(pickImages)}
      style={styles.button}
    >
      {isPicking ? (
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
