import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LayerProps {
  children: ReactNode;
  /** `covered` is drawn but unreachable by touch and screen reader; `hidden` is not drawn either. */
  state: 'active' | 'covered' | 'hidden';
}

/** Fills its parent. Its children stay mounted in every `state`, so they keep their own state. */
export function Layer({ children, state }: LayerProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={state !== 'active'}
      style={[StyleSheet.absoluteFill, styles[state]]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  active: { pointerEvents: 'box-none' },
  covered: { pointerEvents: 'none' },
  hidden: { pointerEvents: 'none', opacity: 0 },
});
