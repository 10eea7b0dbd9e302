import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { Icon } from './Icon';

interface CheckboxProps {
  isChecked: boolean;
  /** Draws a circle, for one choice among several. */
  isRound?: boolean;
}

/** The picture of a checkbox. The pressable around it, such as `CheckboxRow`, is the control. */
export function Checkbox({ isChecked, isRound = false }: CheckboxProps): ReactElement {
  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onDark" size={16} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 2,
    borderColor: colors.controlOutline,
    borderRadius: 6,
  },
  round: { borderRadius: radii.pill },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
