import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MIN_TEXT_FRAME_SIZE = 120;

interface PhotoMessageProps {
  icon: LucideIcon;
  message: string;
  isDark: boolean;
}

/** Fills a photo's frame in place of the photo. A small frame shows the icon alone. */
export function PhotoMessage({ icon, message, isDark }: PhotoMessageProps): ReactElement {
  const [hasRoomForText, setHasRoomForText] = useState(false);
  const color = isDark ? 'onDarkSecondary' : 'textSecondary';
  return (
    <View
      accessible
      role="img"
      aria-label={message}
      style={styles.message}
      onLayout={({ nativeEvent: { layout } }) => {
        setHasRoomForText(Math.min(layout.width, layout.height) >= MIN_TEXT_FRAME_SIZE);
      }}
    >
      <Icon icon={icon} color={color} size={hasRoomForText ? 32 : sizes.icon} />
      {hasRoomForText && (
        <AppText variant="captionMedium" color={color} align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
