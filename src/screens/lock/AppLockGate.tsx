import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Layer } from '../../components/ui/Layer';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { colors } from '../../constants/theme';
import { useAppLockLifecycle } from '../../hooks/useAppLockLifecycle';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so unlocking returns to the same state. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const settingsQuery = useSettings();
  const isHidden = useIsLocked();
  const needsAuthentication = useStore(useStores().lock, (state) => state.isLocked);
  useAppLockLifecycle(settingsQuery.data?.appLockOn);

  // The keyboard is a native view, and its suggestions repeat what was typed.
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View style={styles.root}>
      <QueryBoundary query={settingsQuery} errorMessage="Couldn’t open your data." isDark>
        {({ appLockOn }) => (
          <>
            <Layer state={isHidden ? 'hidden' : 'active'}>{children}</Layer>
            {appLockOn && needsAuthentication && <LockScreen />}
          </>
        )}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.brand },
});
