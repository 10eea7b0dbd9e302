import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { ProBadge } from './ProBadge';

/** Below this window width per option, labels use the caption size. */
const MIN_BODY_SEGMENT_WIDTH = 90;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; hasProBadge?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { width } = useWindowDimensions();
  const textSize = width / options.length < MIN_BODY_SEGMENT_WIDTH ? 'caption' : 'body';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            label={option.hasProBadge ? `${option.label}, Pro` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? `${textSize}Bold` : `${textSize}Medium`}
              color={isSelected ? 'brand' : 'text'}
            >
              {option.label}
            </AppText>
            {option.hasProBadge && <ProBadge />}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control + 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.card, ...shadows.card },
});
