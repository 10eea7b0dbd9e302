import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { CameraControl } from '../../hooks/useCamera';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

/** Steps through the zoom factors with one thumb. */
export function ZoomButton({ camera }: { camera: CameraControl }): ReactElement | null {
  if (camera.problem !== null) return null;
  const { zoomFactor } = camera.viewProps;
  const isZoomed = zoomFactor > 1;
  return (
    <AppPressable
      label={`Zoom, ${zoomFactor}×`}
      onPress={camera.selectNextZoom}
      style={[styles.button, isZoomed && styles.zoomed]}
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
