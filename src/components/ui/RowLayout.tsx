import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface RowContentProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  /** `strong` suits a value that is the row's content; `muted` suits a status. */
  valueTone?: 'strong' | 'muted';
  /** Shown before `value`, for example a badge. Describe it in `accessibilityLabel`. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

interface RowLayoutProps extends RowContentProps {
  onPress?: () => void;
  role?: 'button' | 'switch' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isInSheet?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that all rows share. What does not fit beside the label wraps below it instead of shrinking. */
export function RowLayout(props: RowLayoutProps): ReactElement {
  const { label, icon, description, value, valueTone = 'strong', isDestructive = false } = props;
  const hasValue = value !== undefined || Boolean(props.accessory);
  const content = (
    <>
      {props.leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'critical' : 'link'} size={sizes.rowIcon} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText color={isDestructive ? 'critical' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {hasValue && (
            <View style={[styles.line, styles.value]}>
              {props.accessory}
              {value !== undefined && (
                <AppText
                  variant={valueTone === 'strong' ? 'bodyMedium' : 'caption'}
                  color={valueTone === 'strong' ? 'text' : 'textSecondary'}
                  numberOfLines={2}
                  style={styles.value}
                >
                  {value}
                </AppText>
              )}
            </View>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {props.trailing}
    </>
  );

  if (!props.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <AppPressable
      label={props.accessibilityLabel ?? (value === undefined ? label : `${label}, ${value}`)}
      accessibilityHint={description}
      role={props.role}
      aria-checked={props.isChecked}
      disabled={props.disabled}
      onPress={props.onPress}
      style={[styles.row, props.isInSheet && styles.sheetRow]}
      pressedStyle={styles.pressed}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.surfaceMuted,
  },
  sheetRow: { minHeight: sizes.sheetRow },
  pressed: { backgroundColor: colors.brandTint },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
