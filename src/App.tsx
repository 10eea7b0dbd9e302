import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetProvider } from './components/ui/SheetProvider';
import { ToastHost } from './components/ui/ToastHost';
import { FONT_ASSETS } from './constants/fonts';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Dependencies } from './platform/Dependencies';
import { DatabaseFailureScreen } from './screens/backup/DatabaseFailureScreen';
import { AppLockGate } from './screens/lock/AppLockGate';

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(dependencies);

  // Without its fonts the app runs in the system's.
  useEffect(() => {
    if (fontError !== null) dependencies.logError(fontError);
  }, [fontError, dependencies]);

  // The native splash screen stays until the first view is mounted.
  if (startup.status === 'opening' || (!areFontsLoaded && fontError === null)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'failed' ? (
            <SheetProvider>
              <DatabaseFailureScreen
                dependencies={dependencies}
                error={startup.error}
                onRetry={startup.retry}
              />
            </SheetProvider>
          ) : (
            <AppProviders context={startup.context}>
              <AppLockGate>
                <ErrorBoundary onError={dependencies.logError}>
                  <SheetProvider topLayer={<ToastHost />}>
                    <RootNavigator />
                  </SheetProvider>
                </ErrorBoundary>
              </AppLockGate>
            </AppProviders>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
