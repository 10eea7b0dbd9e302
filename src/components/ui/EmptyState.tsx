import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
  /** For a dark or brand-coloured screen. */
  isDark?: boolean;
}

export function EmptyState({
  icon,
  message,
  detail,
  tone = 'info',
  action,
  isDark = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} size={88} color={tones[tone].foreground} background={tones[tone].background} />
      <View style={styles.texts}>
        <AppText variant="lead" color={isDark ? 'onDark' : 'text'} align="center">
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText color={isDark ? 'onDarkSecondary' : 'textSecondary'} align="center">
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button {...action} variant={isDark ? 'accent' : 'primary'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: spacing.lg },
  texts: { gap: spacing.sm, maxWidth: 340 },
});
