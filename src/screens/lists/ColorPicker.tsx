import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { colors, listItemColors, radii, sizes, spacing } from '../../constants/theme';

const SWATCH_SIZE = 36;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="captionMedium">Colour</AppText>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {Object.entries(listItemColors).map(([name, color]) => (
          <AppPressable
            key={name}
            role="radio"
            label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.ring, color === value && { borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && (
                  <Icon icon={Check} color="onDark" size={sizes.iconSmall} strokeWidth={3} />
                )}
              </View>
            </View>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '20%', alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.pill },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
