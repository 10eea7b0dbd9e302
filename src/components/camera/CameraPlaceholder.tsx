import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';

/** Says what still works without the camera. */
export function CameraPlaceholder({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <IconCircle icon={icon} size={56} color="accentOnDark" background="darkSurface" />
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
