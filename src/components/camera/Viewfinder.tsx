import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { CameraProps } from '../../platform/Camera';

/** Darkens the top and bottom, so that the status bar and the controls stay readable above a bright scene. */
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.18, opacity: 0 },
  { offset: 0.52, opacity: 0 },
  { offset: 0.8, opacity: 0.75 },
  { offset: 1, opacity: 0.9 },
];

/** The live picture, filling the screen. It renders only when the torch or the zoom changes. */
export const Viewfinder = memo(function Viewfinder(cameraProps: CameraProps): ReactElement {
  const { Camera } = useServiceContext();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Camera {...cameraProps} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_STOPS.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={colors.darkPage} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
