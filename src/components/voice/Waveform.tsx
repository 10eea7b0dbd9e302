import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '../../constants/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

interface WaveformProps {
  /** One bar each, from 0 to 1. */
  levels: readonly number[];
  /** The first bars, drawn in `activeColor`. */
  activeCount: number;
  activeColor: ColorName;
}

export const Waveform = memo(function Waveform({
  levels,
  activeCount,
  activeColor,
}: WaveformProps): ReactElement {
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + Math.min(1, level) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
              backgroundColor: colors[index < activeCount ? activeColor : 'brandTintStrong'],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  waveform: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_BAR_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: 3, borderRadius: radii.pill },
});
