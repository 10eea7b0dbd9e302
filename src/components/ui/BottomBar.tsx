import { use, useEffect, useId, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { omitKey, OverlayContext } from '../../store/overlayStore';

/** A view at the bottom edge of a screen. Toasts and focused inputs stay above it. */
export function BottomBar(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const store = use(OverlayContext);
  const id = useId();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    store.setState((state) => ({ bottomBarHeights: new Map(state.bottomBarHeights).set(id, height) }));
    return () => store.setState((state) => ({ bottomBarHeights: omitKey(state.bottomBarHeights, id) }));
  }, [store, id, isFocused, height]);

  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
