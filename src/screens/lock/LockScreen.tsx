import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useBackButton } from '../../components/ui/useBackButton';
import { WrenMark } from '../../components/ui/WrenMark';
import { spacing } from '../../constants/theme';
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
  const { mutate, data, isError, isPending } = useServiceMutation(unlockApp, {
    onSuccess(outcome) {
      if (outcome === 'refused') return;
      unlock();
      if (outcome !== 'unlocked')
        showToast({ message: TURNED_OFF_MESSAGES[outcome], tone: 'info', durationMs: 8000 });
    },
    handleError: () => true,
  });

  useEffect(() => {
    mutate();
  }, [mutate]);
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
