import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const MESSAGE_TONES = {
  info: { ...tones.info, icon: Info },
  success: { ...tones.done, icon: CircleCheck },
  warning: { ...tones.open, icon: Info },
  error: { ...tones.critical, icon: TriangleAlert },
};

interface BannerProps {
  message: string;
  tone?: keyof typeof MESSAGE_TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactElement {
  const { foreground, background, icon: defaultIcon } = MESSAGE_TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.message}>
        <Icon icon={icon ?? defaultIcon} color={foreground} size={sizes.iconSmall} />
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          color={foreground}
          style={styles.text}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <AppPressable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="captionBold" color={foreground}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 160,
    gap: spacing.sm,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
