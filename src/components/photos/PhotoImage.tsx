import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../constants/theme';
import type { ImageVariant } from '../../domain/derivedImages';
import { getUserMessage, hasErrorCode } from '../../domain/errors';
import type { AnnotatedPhoto } from '../../domain/records';
import { useDerivedImage } from '../../hooks/useDerivedImage';
import { useIsDownloading } from '../../hooks/useIsDownloading';
import { useServiceContext } from '../../hooks/useServiceContext';
import { PhotoMessage } from './PhotoMessage';

interface PhotoImageProps {
  photo: AnnotatedPhoto;
  /** `thumbnail` suits frames of up to about 100 points, `report` up to the width of a phone. */
  variant?: ImageVariant;
  contentFit?: 'cover' | 'contain';
  /** For a dark screen: the frame has no fill, and its message is light. */
  isDark?: boolean;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
}

/** A photo with its markup drawn in. The picture is decorative: the control around it carries the label. */
export function PhotoImage({
  photo,
  variant = 'thumbnail',
  contentFit = 'cover',
  isDark = false,
  style,
}: PhotoImageProps): ReactElement {
  const { fileStore } = useServiceContext();
  const { data: image, dataUpdatedAt, error } = useDerivedImage(photo, variant);
  const isDownloading = useIsDownloading(photo.filePath, hasErrorCode(error, 'photoMissing'));
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function renderContent(): ReactElement | null {
    if (isDownloading)
      return <PhotoMessage icon={CloudDownload} message="Downloading photo…" isDark={isDark} />;
    if (error) {
      const message = getUserMessage(error, 'Couldn’t show this photo.');
      return <PhotoMessage icon={ImageOff} message={message} isDark={isDark} />;
    }
    if (image === undefined) {
      const color = isDark ? colors.onDarkSecondary : colors.textSecondary;
      return variant === 'thumbnail' ? null : <ActivityIndicator aria-hidden color={color} />;
    }
    return (
      <Image
        // A cached result can name a deleted file, which the query then renders again at the same path.
        key={hasLoadFailed ? dataUpdatedAt : undefined}
        onError={() => setHasLoadFailed(true)}
        testID="photo-image"
        accessibilityLabel=""
        accessibilityIgnoresInvertColors
        source={{ uri: fileStore.getUri(image.filePath) }}
        recyclingKey={photo.filePath}
        contentFit={contentFit}
        // The file is already local, and a disk cache would keep a copy after the photo is deleted.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return <View style={[styles.frame, !isDark && styles.lightFrame, style]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  lightFrame: { backgroundColor: colors.surfaceMuted },
});
