import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';

/** A shorter window has room only for the message. */
const MIN_ICON_WINDOW_HEIGHT = 660;

/** Says what still works without the camera. */
export function CameraPlaceholder({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.placeholder}>
      {height >= MIN_ICON_WINDOW_HEIGHT && (
        <IconCircle icon={icon} size={56} color="accentOnDark" background="darkSurface" />
      )}
      <AppText color="onDarkSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
