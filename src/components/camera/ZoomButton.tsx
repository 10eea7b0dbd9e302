import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { CameraControl } from '../../hooks/useCamera';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

interface ZoomButtonProps {
  camera: CameraControl;
  style?: StyleProp<ViewStyle>;
}

/** Steps through the zoom factors with one thumb. */
export function ZoomButton({ camera, style }: ZoomButtonProps): ReactElement | null {
  if (camera.problem !== null) return null;
  const { zoomFactor } = camera.viewProps;
  const isZoomed = zoomFactor > 1;
  return (
    <AppPressable
      label={`Zoom, ${zoomFactor}×`}
      onPress={camera.selectNextZoom}
      style={[styles.button, isZoomed && styles.zoomed, style]}
    >
      <AppText variant="bodyBold" color={isZoomed ? 'onAccent' : 'onDark'}>
        {zoomFactor}×
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.darkControl,
  },
  zoomed: { backgroundColor: colors.accent },
});
