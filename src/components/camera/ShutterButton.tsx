import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { AppPressable } from '../ui/AppPressable';

const SHUTTER_SIZE = 80;

export function ShutterButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <AppPressable
      label="Take photo"
      disabled={disabled}
      onPress={onPress}
      style={styles.ring}
      pressedStyle={styles.pressed}
    >
      <View style={styles.disc} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 4,
    borderColor: colors.onDark,
    borderRadius: radii.pill,
  },
  pressed: { padding: 9 },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onDark },
});
