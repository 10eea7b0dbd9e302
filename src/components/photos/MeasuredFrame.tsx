import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/markup/geometry';

interface MeasuredFrameProps {
  children: (frame: Size) => ReactNode;
}

/** Fills the remaining space, clips its content, and renders `children` once its size is known. */
export function MeasuredFrame({ children }: MeasuredFrameProps): ReactElement {
  const [frame, setFrame] = useState<Size | null>(null);
  return (
    <View
      testID="measured-frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setFrame({ width: layout.width, height: layout.height });
      }}
    >
      {frame !== null && children(frame)}
    </View>
  );
}

const styles = StyleSheet.create({
  // A photo and its markup are never mirrored in a right-to-left layout.
  frame: { flex: 1, overflow: 'hidden', direction: 'ltr' },
});
