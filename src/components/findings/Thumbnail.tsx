import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { AnnotatedPhoto } from '../../domain/records';
import { PhotoImage } from '../photos/PhotoImage';
import { Icon } from '../ui/Icon';

const THUMBNAIL_SIZE = 72;

interface ThumbnailProps {
  photo: AnnotatedPhoto | null;
  /** Shown when there is no photo. */
  icon: LucideIcon;
}

/** The square picture at the start of a list card. The card's label describes it. */
export function Thumbnail({ photo, icon }: ThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {photo ? (
        <PhotoImage photo={photo} variant="thumbnail" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={icon} color="brand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
});
