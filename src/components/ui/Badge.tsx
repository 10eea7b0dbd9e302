import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DEFAULT_ICONS = { done: CircleCheck, open: Circle, critical: TriangleAlert, info: null, add: null };

interface BadgeProps {
  label: string;
  /** `add` is the dashed outline that marks an empty field. */
  tone: Tone | 'add';
  /** Replaces the tone's icon; `null` shows none. */
  icon?: LucideIcon | null;
}

export function Badge({ label, tone, icon = DEFAULT_ICONS[tone] }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone === 'add' ? 'open' : tone];
  return (
    <View style={[styles.badge, tone === 'add' ? styles.dashed : { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={13} strokeWidth={2.4} />}
      <AppText variant="badge" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.openFill },
  label: { flexShrink: 1 },
});
