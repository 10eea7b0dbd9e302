import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn } from '../../constants/theme';
import { LayerContext } from '../../hooks/layerContext';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

const BACKGROUNDS = { light: colors.page, dark: colors.darkPage, brand: colors.brand };

interface ScreenProps {
  children: ReactNode;
  tone?: keyof typeof BACKGROUNDS;
  /** Applies no insets and no width cap, for a camera or a photo that fills the display. */
  isFullBleed?: boolean;
  /** A `Footer`. It spans the display, unlike `children`. */
  footer?: ReactNode;
}

/** The root of a screen. `ScrollBody`, `Footer` and the tab bar apply the bottom inset. */
export function Screen({ children, tone = 'light', isFullBleed = false, footer }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const isHidden = use(LayerContext) === 'hidden';
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.fill, { backgroundColor: BACKGROUNDS[tone] }, !isFullBleed && safeArea]}>
      {isFocused && !isHidden && <StatusBar style={tone === 'light' ? 'dark' : 'light'} />}
      <View style={[styles.fill, !isFullBleed && contentColumn]}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
