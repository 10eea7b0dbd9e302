import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { omitKey, OverlayContext } from '../../store/overlayStore';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet that is open for as long as it is mounted, and hidden while its screen is not focused.
 * Its children render in `SheetProvider`: they get the app's contexts and the screen's navigation.
 */
export function Sheet(props: SheetProps): null {
  const store = use(OverlayContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isScreenFocused = useIsScreenFocused();
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store.setState((state) => ({ sheets: omitKey(state.sheets, id) }));
  }, [store, id]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    );
    store.setState((state) => ({ sheets: new Map(state.sheets).set(id, { content, isScreenFocused }) }));
  });

  return null;
}
