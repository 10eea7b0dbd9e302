import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { WrenMark } from '../../components/ui/WrenMark';
import { spacing } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { unlockApp } from '../../services/lock/appLock';

const TURNED_OFF_MESSAGES = {
  lapsed: 'App Lock is off because Pro has ended.',
  noPasscode: 'App Lock is off because this phone has no passcode.',
};

export function LockScreen(): ReactElement {
  const { unlock } = useStores().lock.getState();
  const { showToast } = useToast();
  const { appLifecycle } = useServiceContext();
  const isActive = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState) === 'active';
  const { mutate, data, isError, isIdle, isPending } = useServiceMutation(unlockApp, {
    onSuccess(outcome) {
      if (outcome === 'refused') return;
      unlock();
      if (outcome !== 'unlocked')
        showToast({ message: TURNED_OFF_MESSAGES[outcome], tone: 'info', durationMs: 8000 });
    },
    handleError: () => true,
  });

  // Prompts once, in the foreground. In the background iOS fails the prompt, and Android never settles it.
  useEffect(() => {
    if (isActive && isIdle) mutate();
  }, [isActive, isIdle, mutate]);
  // Otherwise the back button would reach the hidden navigator.
  useBackButton(() => BackHandler.exitApp());

  return (
    <Screen tone="brand">
      <ScrollBody contentStyle={styles.body}>
        <View style={styles.message}>
          <WrenMark size={128} />
          <AppText role="heading" variant="headline" color="onDark" align="center">
            Snagwren is locked
          </AppText>
          <AppText aria-live="polite" color="onDarkSecondary" align="center">
            {data === 'refused' || isError
              ? 'Couldn’t confirm it’s you. Try again.'
              : 'Use your face, fingerprint or passcode.'}
          </AppText>
        </View>
        <Button
          label="Unlock"
          variant="accent"
          icon={LockOpen}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
