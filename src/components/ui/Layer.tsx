import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayerContext, type LayerState } from '../../hooks/layerContext';

interface LayerProps {
  children: ReactNode;
  state: LayerState;
}

/** Fills its parent. Its children stay mounted in every `state`, so they keep their own state. */
export function Layer({ children, state }: LayerProps): ReactElement {
  const outerState = use(LayerContext);
  return (
    <View
      collapsable={false}
      aria-hidden={state !== 'active'}
      style={[StyleSheet.absoluteFill, styles[state]]}
    >
      <LayerContext value={outerState === 'active' ? state : outerState}>{children}</LayerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  active: { pointerEvents: 'box-none' },
  covered: { pointerEvents: 'none' },
  hidden: { pointerEvents: 'none', opacity: 0 },
});
